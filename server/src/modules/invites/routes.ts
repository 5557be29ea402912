import {
  acceptInviteRequestSchema,
  createInviteRequestSchema,
  idParamsSchema,
  inviteLookupSchema,
  invitePageSchema,
  inviteSchema,
  linkTokenRequestSchema,
  sessionResponseSchema,
} from '@putlog/domain';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { createAccountRateLimiter, IP_RATE_LIMIT } from '../auth/rateLimits';
import { createSessionResponse } from '../auth/sessionTransport';
import { acceptInvite } from './acceptInvite';
import { createInvite } from './createInvite';
import { getUsableInvite } from './getUsableInvite';
import { listInvites } from './listInvites';
import { revokeInvite } from './revokeInvite';

export const registerInviteRoutes: RoutePlugin = (server, dependencies) => {
  server.get(
    '/invites',
    { config: { access: 'manager' }, schema: { response: { 200: invitePageSchema } } },
    ({ actor }) => listInvites(dependencies, actor.companyId),
  );

  server.post(
    '/invites',
    {
      config: { access: 'manager', rateLimit: IP_RATE_LIMIT },
      schema: { body: createInviteRequestSchema, response: { 201: inviteSchema } },
      preHandler: createAccountRateLimiter(server).countAttempt,
    },
    async ({ actor, body }, reply) =>
      reply.status(201).send(await createInvite(dependencies, actor, body)),
  );

  server.delete(
    '/invites/:id',
    {
      // An invite can be accepted while the company is read-only, so it can be revoked too.
      config: { access: 'manager', isAllowedWhileReadOnly: true },
      schema: { params: idParamsSchema },
    },
    async ({ actor, params }, reply) => {
      await revokeInvite(dependencies, actor.companyId, params.id);
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/invite/lookup',
    {
      config: { access: 'public' },
      schema: { body: linkTokenRequestSchema, response: { 200: inviteLookupSchema } },
    },
    ({ body }) => getUsableInvite(dependencies.database, dependencies, body.token),
  );

  server.post(
    '/auth/invite/accept',
    {
      config: { access: 'public', rateLimit: IP_RATE_LIMIT },
      schema: { body: acceptInviteRequestSchema, response: { 201: sessionResponseSchema } },
    },
    async ({ body }, reply) =>
      createSessionResponse(reply.status(201), await acceptInvite(dependencies, body)),
  );
};
