import {
  createPageSchema,
  createScaffoldRequestSchema,
  idParamsSchema,
  scaffoldListQuerySchema,
  scaffoldSchema,
  updateScaffoldRequestSchema,
} from '@putlog/domain';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { createScaffold } from './createScaffold';
import { dismantleScaffold } from './dismantleScaffold';
import { listScaffolds } from './listScaffolds';
import { getScaffold } from './scaffoldQueries';
import { updateScaffold } from './updateScaffold';

export const registerScaffoldRoutes: RoutePlugin = (server, dependencies) => {
  server.get(
    '/scaffolds',
    {
      config: { access: 'member' },
      schema: {
        querystring: scaffoldListQuerySchema,
        response: { 200: createPageSchema(scaffoldSchema) },
      },
    },
    ({ actor, query }) => listScaffolds(dependencies, actor, query),
  );

  server.post(
    '/scaffolds',
    {
      config: { access: 'member' },
      schema: { body: createScaffoldRequestSchema, response: { 201: scaffoldSchema } },
    },
    async ({ actor, body }, reply) =>
      reply.status(201).send(await createScaffold(dependencies, actor, body)),
  );

  server.get(
    '/scaffolds/:id',
    {
      config: { access: 'member' },
      schema: { params: idParamsSchema, response: { 200: scaffoldSchema } },
    },
    ({ actor, params }) => getScaffold(dependencies, actor, params.id),
  );

  server.patch(
    '/scaffolds/:id',
    {
      config: { access: 'member' },
      schema: {
        params: idParamsSchema,
        body: updateScaffoldRequestSchema,
        response: { 200: scaffoldSchema },
      },
    },
    ({ actor, params, body }) => updateScaffold(dependencies, actor, params.id, body),
  );

  server.post(
    '/scaffolds/:id/dismantle',
    {
      config: { access: 'manager' },
      schema: { params: idParamsSchema, response: { 200: scaffoldSchema } },
    },
    ({ actor, params }) => dismantleScaffold(dependencies, actor, params.id),
  );
};
