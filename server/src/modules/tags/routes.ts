import {
  createTagBatchRequestSchema,
  replaceTagRequestSchema,
  scaffoldSchema,
  tagBatchSchema,
  tagLookupSchema,
} from '@putlog/domain';
import * as z from 'zod';
import { runInTransaction } from '../../database/connection';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { createTagBatch } from './createTagBatch';
import { replaceTag } from './replaceTag';
import { lookUpTag } from './tagQueries';

export const registerTagRoutes: RoutePlugin = (server, dependencies) => {
  server.get(
    '/tags/:code',
    {
      config: { access: 'member' },
      schema: { params: z.object({ code: z.string() }), response: { 200: tagLookupSchema } },
    },
    ({ actor, params }) => lookUpTag(dependencies, actor, params.code),
  );

  server.post(
    '/tags/replace',
    {
      config: { access: 'member' },
      schema: { body: replaceTagRequestSchema, response: { 200: scaffoldSchema } },
    },
    ({ actor, body }) => replaceTag(dependencies, actor, body),
  );

  server.post(
    '/tag-batches',
    {
      config: { access: 'manager' },
      schema: { body: createTagBatchRequestSchema, response: { 201: tagBatchSchema } },
    },
    async ({ actor: { companyId }, body: { quantity } }, reply) => {
      const createdAt = dependencies.clock.now().toISOString();
      const batch = await runInTransaction(dependencies.database, (transaction) =>
        createTagBatch(transaction, { companyId, quantity, createdAt }),
      );
      return reply.status(201).send(batch);
    },
  );
};
