import {
  markNotificationsReadRequestSchema,
  notificationPageQuerySchema,
  notificationPageSchema,
} from '@putlog/domain';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { listNotifications } from './listNotifications';
import { markNotificationsRead } from './markNotificationsRead';

export const registerNotificationRoutes: RoutePlugin = (server, dependencies) => {
  server.get(
    '/notifications',
    {
      config: { access: 'member' },
      schema: {
        summary: "List the user's notifications, newest first",
        querystring: notificationPageQuerySchema,
        response: { 200: notificationPageSchema },
      },
    },
    ({ actor, query }) => listNotifications(dependencies, actor, query),
  );

  server.post(
    '/notifications/read',
    {
      config: { access: 'member', isAllowedWhileReadOnly: true },
      schema: { summary: 'Mark notifications as read', body: markNotificationsReadRequestSchema },
    },
    async ({ actor, body }, reply) => {
      await markNotificationsRead(dependencies, actor, body);
      return reply.status(204).send();
    },
  );
};
