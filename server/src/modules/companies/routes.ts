import { companySchema, updateCompanyRequestSchema } from '@putlog/domain';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { updateCompany } from './updateCompany';

export const registerCompanyRoutes: RoutePlugin = (server, dependencies) => {
  server.patch(
    '/company',
    {
      config: { access: 'manager' },
      schema: { body: updateCompanyRequestSchema, response: { 200: companySchema } },
    },
    ({ actor, body }) => updateCompany(dependencies, actor.companyId, body),
  );
};
