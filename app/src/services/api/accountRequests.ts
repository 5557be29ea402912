import {
  type Company,
  companySchema,
  type UpdateCompanyRequest,
  type UpdateUserRequest,
  type User,
  userSchema,
} from '@putlog/domain';
import type { ApiRequest } from './httpClient';

export const accountRequests = {
  updateUser(data: UpdateUserRequest): ApiRequest<User> {
    return { url: '/me', method: 'PATCH', data, schema: userSchema };
  },
  updateCompany(data: UpdateCompanyRequest): ApiRequest<Company> {
    return { url: '/company', method: 'PATCH', data, schema: companySchema };
  },
};
