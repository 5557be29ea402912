import type { Readable } from 'node:stream';
import { type FileMetadata, MIME_TYPE_BY_FILE_FORMAT } from '@putlog/domain';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';

export interface Download extends FileMetadata {
  content: Readable;
  /** The exact length of `content`, when it is known in advance. */
  byteCount?: number;
}

/** Fastify destroys `content` when the client disconnects, and the socket when `content` fails. */
export function sendDownload(
  reply: FastifyReply,
  { fileName, format, content, byteCount }: Download,
): FastifyReply {
  if (byteCount !== undefined) reply.header('content-length', byteCount);
  return reply
    .type(MIME_TYPE_BY_FILE_FORMAT[format])
    .header('content-disposition', createContentDisposition(fileName))
    .send(content);
}
