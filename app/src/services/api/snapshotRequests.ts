import type { Snapshot } from '@putlog/domain';
import { createSnapshotSchema } from '../sync/snapshotRows';
import type { ApiRequest } from './httpClient';

export const snapshotRequests = {
  /** The body is null when the server's snapshot still has `etag`, that of `previous`. */
  getSnapshot(previous: Snapshot | null, etag: string | null): ApiRequest<Snapshot | null> {
    return {
      url: '/sync/tags',
      headers: etag === null ? {} : { 'If-None-Match': etag },
      schema: createSnapshotSchema(previous).nullable(),
    };
  },
};
