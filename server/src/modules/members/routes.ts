import {
  idParamsSchema,
  memberPageSchema,
  memberSchema,
  updateMemberRequestSchema,
} from '@putlog/domain';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { listMembers } from './listMembers';
import { updateMember } from './updateMember';

export const registerMemberRoutes: RoutePlugin = (server, dependencies) => {
  server.get(
    '/members',
    { config: { access: 'manager' }, schema: { response: { 200: memberPageSchema } } },
    ({ actor }) => listMembers(dependencies, actor.companyId),
  );

  server.patch(
    '/members/:id',
    {
      config: { access: 'manager', isAllowedWhileReadOnly: true },
      schema: {
        params: idParamsSchema,
        body: updateMemberRequestSchema,
        response: { 200: memberSchema },
      },
    },
    ({ actor, params, body }) => updateMember(dependencies, actor, params.id, body),
  );
};
