import {
  type ChangePasswordRequest,
  type ForgotPasswordResponse,
  forgotPasswordResponseSchema,
  passwordResetLookupSchema,
  type ResetPasswordRequest,
  type SessionResponse,
  sessionResponseSchema,
} from '@putlog/domain';
import { baseApi } from './baseApi';
import { sessionRequests } from './sessionRequests';

const passwordsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestPasswordReset: build.mutation<ForgotPasswordResponse, string>({
      query: (email) => ({
        url: '/auth/password/forgot',
        method: 'POST',
        data: { email },
        schema: forgotPasswordResponseSchema,
        isPublic: true,
      }),
    }),
    lookUpPasswordReset: build.query<{ email: string }, string>({
      query: (token) => ({
        url: '/auth/password/lookup',
        method: 'POST',
        data: { token },
        schema: passwordResetLookupSchema,
        isPublic: true,
      }),
    }),
    resetPassword: build.mutation<SessionResponse, ResetPasswordRequest>({
      query: sessionRequests.resetPassword,
    }),
    changePassword: build.mutation<SessionResponse, ChangePasswordRequest>({
      query: (data) => ({
        url: '/auth/password/change',
        method: 'POST',
        data,
        schema: sessionResponseSchema,
      }),
    }),
  }),
});

export const {
  useChangePasswordMutation,
  useLookUpPasswordResetQuery,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
} = passwordsApi;
