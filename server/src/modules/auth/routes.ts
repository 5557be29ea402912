import {
  accessTokenResponseSchema,
  refreshTokenRequestSchema,
  sessionResponseSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from '@putlog/domain';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { createAccountRateLimiter, IP_RATE_LIMIT } from './rateLimits';
import { deleteSession, refreshSession } from './sessions';
import { clearSessionCookie, createSessionResponse, readRefreshToken } from './sessionTransport';
import { signIn } from './signIn';
import { signUp } from './signUp';

export const registerAuthRoutes: RoutePlugin = (server, dependencies) => {
  const { database } = dependencies;

  server.post(
    '/auth/signup',
    {
      config: { access: 'public', rateLimit: IP_RATE_LIMIT },
      schema: { body: signUpRequestSchema, response: { 201: sessionResponseSchema } },
      preHandler: createAccountRateLimiter(server).countAttempt,
    },
    async ({ body }, reply) =>
      createSessionResponse(reply.status(201), await signUp(dependencies, body)),
  );

  const signInLimiter = createAccountRateLimiter(server);
  server.post(
    '/auth/login',
    {
      config: { access: 'public', rateLimit: IP_RATE_LIMIT },
      schema: { body: signInRequestSchema, response: { 200: sessionResponseSchema } },
      preHandler: signInLimiter.countAttempt,
    },
    async (request, reply) => {
      const session = await signIn(dependencies, request.body);
      await signInLimiter.refundAttempt(request);
      return createSessionResponse(reply, session);
    },
  );

  server.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        body: refreshTokenRequestSchema.nullish(),
        response: { 200: accessTokenResponseSchema },
      },
    },
    async (request, reply) => {
      const refreshToken = readRefreshToken(request, request.body?.refreshToken);
      return createSessionResponse(reply, await refreshSession(database, refreshToken));
    },
  );

  server.post(
    '/auth/logout',
    { config: { access: 'public' }, schema: { body: refreshTokenRequestSchema.nullish() } },
    async (request, reply) => {
      await deleteSession(database, readRefreshToken(request, request.body?.refreshToken));
      clearSessionCookie(reply);
      return reply.status(204).send();
    },
  );
};
