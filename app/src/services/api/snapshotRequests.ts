import { type Snapshot, snapshotSchema } from '@putlog/domain';
import type { ApiRequest } from './httpClient';

const conditionalSnapshotSchema = snapshotSchema.nullable();

export const snapshotRequests = {
  /** The body is null when the snapshot still has `etag`. */
  getSnapshot(etag: string | null): ApiRequest<Snapshot | null> {
    return {
      url: '/sync/tags',
      headers: etag === null ? {} : { 'If-None-Match': etag },
      schema: conditionalSnapshotSchema,
    };
  },
};
