import {
  changePasswordRequestSchema,
  forgotPasswordRequestSchema,
  forgotPasswordResponseSchema,
  linkTokenRequestSchema,
  passwordResetLookupSchema,
  resetPasswordRequestSchema,
  sessionResponseSchema,
} from '@putlog/domain';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { createAccountRateLimiter, IP_RATE_LIMIT } from '../auth/rateLimits';
import { createSessionResponse } from '../auth/sessionTransport';
import { changePassword } from './changePassword';
import { getUsablePasswordReset } from './getUsablePasswordReset';
import { requestPasswordReset } from './requestPasswordReset';
import { resetPassword } from './resetPassword';

export const registerPasswordRoutes: RoutePlugin = (server, dependencies) => {
  server.post(
    '/auth/password/forgot',
    {
      config: { access: 'public', rateLimit: IP_RATE_LIMIT },
      schema: {
        body: forgotPasswordRequestSchema,
        response: { 200: forgotPasswordResponseSchema },
      },
      preHandler: createAccountRateLimiter(server).countAttempt,
    },
    ({ body }) => requestPasswordReset(dependencies, body.email),
  );

  server.post(
    '/auth/password/lookup',
    {
      config: { access: 'public' },
      schema: { body: linkTokenRequestSchema, response: { 200: passwordResetLookupSchema } },
    },
    ({ body }) => getUsablePasswordReset(dependencies.database, body.token),
  );

  server.post(
    '/auth/password/reset',
    {
      config: { access: 'public', rateLimit: IP_RATE_LIMIT },
      schema: { body: resetPasswordRequestSchema, response: { 200: sessionResponseSchema } },
    },
    async ({ body }, reply) =>
      createSessionResponse(reply, await resetPassword(dependencies, body)),
  );

  server.post(
    '/auth/password/change',
    {
      config: { access: 'member', isAllowedWhileReadOnly: true },
      schema: { body: changePasswordRequestSchema, response: { 200: sessionResponseSchema } },
      preHandler: createAccountRateLimiter(server).countAttempt,
    },
    async ({ actor, body }, reply) =>
      createSessionResponse(reply, await changePassword(dependencies, actor.userId, body)),
  );
};
