import type { Readable } from 'node:stream';
import { snapshotSchema } from '@putlog/domain';
import * as z from 'zod';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { getSnapshotVersion } from './getSnapshotVersion';
import { streamSnapshot } from './streamSnapshot';

export const registerSyncRoutes: RoutePlugin = (server, { database }) => {
  server.get<{ Reply: Readable | undefined }>(
    '/sync/tags',
    {
      config: { access: 'member' },
      schema: { response: { 200: snapshotSchema, 304: z.undefined() } },
    },
    async ({ actor, headers }, reply) => {
      // The version is read first: a write in between costs one more download, never a stale 304.
      const version = await getSnapshotVersion(database, actor);
      reply.header('etag', `W/"${version}"`);
      if (headers['if-none-match']?.includes(version)) return reply.status(304).send(undefined);
      return reply.type('application/json').send(streamSnapshot(database, actor));
    },
  );
};
