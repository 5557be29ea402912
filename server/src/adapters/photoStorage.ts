import type { Readable } from 'node:stream';

/** Immutable JPEG files, shared by all server processes. */
export interface PhotoStorage {
  /** Resolves with the file's key once `content` is complete and durable. */
  writeFile(content: Buffer): Promise<string>;
  readFile(key: string): Promise<Buffer>;
  /** Rejects when the file cannot be opened. The caller consumes or destroys the stream. */
  openReadStream(key: string): Promise<Readable>;
}
