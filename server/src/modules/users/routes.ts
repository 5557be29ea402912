import { updateUserRequestSchema, userSchema } from '@putlog/domain';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { getUser } from './getUser';
import { updateUser } from './updateUser';

export const registerUserRoutes: RoutePlugin = (server, dependencies) => {
  server.get(
    '/me',
    { config: { access: 'member' }, schema: { response: { 200: userSchema } } },
    ({ actor }) => getUser(dependencies.database, actor.userId),
  );

  server.patch(
    '/me',
    {
      config: { access: 'member' },
      schema: { body: updateUserRequestSchema, response: { 200: userSchema } },
    },
    ({ actor, body }) => updateUser(dependencies, actor.userId, body),
  );
};
