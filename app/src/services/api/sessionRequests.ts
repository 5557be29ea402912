import {
  type AcceptInviteRequest,
  type ResetPasswordRequest,
  type SessionResponse,
  sessionResponseSchema,
  type SignInRequest,
  type SignUpRequest,
} from '@putlog/domain';
import type { ApiRequest } from './httpClient';
import { noContentSchema } from './transport';

function buildSessionRequest(url: string, data: object): ApiRequest<SessionResponse> {
  return { url, method: 'POST', data, schema: sessionResponseSchema, isPublic: true };
}

export const sessionRequests = {
  signUp: (data: SignUpRequest) => buildSessionRequest('/auth/signup', data),
  signIn: (data: SignInRequest) => buildSessionRequest('/auth/login', data),
  acceptInvite: (data: AcceptInviteRequest) => buildSessionRequest('/auth/invite/accept', data),
  resetPassword: (data: ResetPasswordRequest) => buildSessionRequest('/auth/password/reset', data),
  signOut: (refreshToken: string | null): ApiRequest<null> => ({
    url: '/auth/logout',
    method: 'POST',
    data: { refreshToken: refreshToken ?? undefined },
    schema: noContentSchema,
    isPublic: true,
  }),
};
