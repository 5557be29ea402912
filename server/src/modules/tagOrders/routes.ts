import { createTagOrderRequestSchema, tagOrderPageSchema, tagOrderSchema } from '@putlog/domain';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { createTagOrder } from './createTagOrder';
import { listTagOrders } from './tagOrderQueries';

export const registerTagOrderRoutes: RoutePlugin = (server, dependencies) => {
  server.get(
    '/tag-orders',
    {
      config: { access: 'member' },
      schema: {
        summary: "List the company's tag orders, newest first",
        response: { 200: tagOrderPageSchema },
      },
    },
    async ({ actor: { companyId } }) => ({
      items: await listTagOrders(dependencies.database, { companyId }),
      nextCursor: null,
    }),
  );

  server.post(
    '/tag-orders',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Order printed tags',
        body: createTagOrderRequestSchema,
        response: { 201: tagOrderSchema },
      },
    },
    async ({ actor, body }, reply) =>
      reply.status(201).send(await createTagOrder(dependencies, actor, body)),
  );
};
