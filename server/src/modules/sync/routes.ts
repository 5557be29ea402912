import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { snapshotDeltaSchema, snapshotQuerySchema, snapshotSchema } from '@putlog/domain';
import * as z from 'zod';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { getPartitionChecksums } from './getPartitionChecksums';
import { getSnapshotDelta } from './getSnapshotDelta';
import { streamSnapshot } from './streamSnapshot';

export const registerSyncRoutes: RoutePlugin = (server, { database }) => {
  server.get<{
    Querystring: z.infer<typeof snapshotQuerySchema>;
    Reply: Readable | undefined;
  }>(
    '/sync/tags',
    {
      config: { access: 'member' },
      schema: {
        querystring: snapshotQuerySchema,
        response: {
          200: z.union([snapshotSchema, snapshotDeltaSchema]),
          204: z.undefined(),
          304: z.undefined(),
        },
      },
    },
    async ({ actor, headers, query, signal }, reply) => {
      if (query.checksums !== undefined) {
        const delta = await getSnapshotDelta(database, actor, query.checksums, signal);
        if (delta === null) return reply.status(204).send(undefined);
        return reply.type('application/json').send(Readable.from(delta));
      }
      // The version is read first: a write in between costs one more download, never a stale 304.
      const checksums = await getPartitionChecksums(database, actor);
      const version = createHash('sha256').update(JSON.stringify(checksums)).digest('base64url');
      reply.header('etag', `W/"${version}"`);
      if (headers['if-none-match']?.includes(version)) return reply.status(304).send(undefined);
      return reply.type('application/json').send(streamSnapshot(database, actor));
    },
  );
};
