import { photoUploadFieldsSchema } from '@putlog/domain';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ApiError } from '../../http/ApiError';
import type { PhotoUpload } from './storePhoto';

const partsSchema = photoUploadFieldsSchema.extend({
  file: z.instanceof(Buffer, { error: 'Attach a photo' }),
});

async function readParts(request: FastifyRequest): Promise<Map<string, unknown>> {
  const valueByName = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      valueByName.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    // Limit violations carry a status code; the parser's syntax errors do not.
    if (!(error instanceof Error) || 'statusCode' in error) throw error;
    throw new ApiError('VALIDATION_FAILED', `multipart body is malformed: ${error.message}`);
  }
  return valueByName;
}

export async function readPhotoUpload(request: FastifyRequest): Promise<PhotoUpload> {
  const { id, takenAt, file } = partsSchema.parse(Object.fromEntries(await readParts(request)));
  return { id, takenAt, content: file };
}
