import { historyPageSchema, historyQuerySchema, idParamsSchema } from '@putlog/domain';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { getHistoryPage } from './getHistoryPage';

export const registerHistoryRoutes: RoutePlugin = (server, dependencies) => {
  server.get(
    '/scaffolds/:id/history',
    {
      config: { access: 'member' },
      schema: {
        params: idParamsSchema,
        querystring: historyQuerySchema,
        response: { 200: historyPageSchema },
      },
    },
    ({ actor, params, query }) => getHistoryPage(dependencies, actor, params.id, query),
  );
};
