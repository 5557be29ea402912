import { type DecodedDelta, decodedDeltaSchema } from '../sync/snapshotRows';
import type { ApiRequest } from './httpClient';

export const snapshotRequests = {
  /** The body is null when the server's snapshot still has `checksums`. */
  getSnapshotDelta(checksums: string): ApiRequest<DecodedDelta | null> {
    return { url: '/sync/tags', params: { checksums }, schema: decodedDeltaSchema.nullable() };
  },
};
