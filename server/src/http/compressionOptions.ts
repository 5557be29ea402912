import { constants } from 'node:zlib';
import type { FastifyCompressOptions } from '@fastify/compress';

const CHUNK_BYTES = 64 * 1024;

/** On a large snapshot, the default levels save 7% of the bytes for up to 3 times the CPU time. */
export const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  encodings: ['br', 'gzip'],
  brotliOptions: {
    chunkSize: CHUNK_BYTES,
    params: { [constants.BROTLI_PARAM_QUALITY]: 2, [constants.BROTLI_PARAM_LGWIN]: 18 },
  },
  // Z_FILTERED skips the short matches that occur by chance in UUIDs and cost more than they save.
  zlibOptions: { chunkSize: CHUNK_BYTES, level: 4, strategy: constants.Z_FILTERED },
  globalDecompression: false,
  // Up to this size, a stream pipeline costs more than the compression itself.
  syncThreshold: CHUNK_BYTES,
};
