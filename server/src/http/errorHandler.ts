import { MAX_JSON_BODY_BYTES, MAX_PHOTO_BYTES, type ErrorResponse } from '@putlog/domain';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';
import { ZodError } from 'zod';
import { ApiError } from './ApiError';
import { translateConstraintViolation } from './constraintErrors';

/** SQLSTATE classes 08, 53 and 57 (connection, resources, operator), and socket errors. */
const UNAVAILABLE_CODE_PATTERN =
  /^((08|53|57)\w{3}|EAI_AGAIN|ECONNREFUSED|ECONNRESET|EHOSTUNREACH|ENOTFOUND|EPIPE|ETIMEDOUT)$/;
/** pg reports these connection failures without a code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

function createValidationError({ issues }: ZodError): ApiError {
  const details = issues.map(({ path, message }) => ({ path: path.join('.'), message }));
  const summary = details.map(({ path, message }) => `${path || 'request'}: ${message}`).join('; ');
  return new ApiError('VALIDATION_FAILED', summary, details);
}

function translateError(error: Error & Partial<FastifyError>): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return createValidationError(error);
  if (error instanceof DrizzleQueryError) return error.cause ? translateError(error.cause) : null;

  const { code = '', message, statusCode = 500 } = error;
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError('BODY_TOO_LARGE', `body must be at most ${MAX_JSON_BODY_BYTES / 1024} KB`);
  }
  if (code === 'FST_REQ_FILE_TOO_LARGE') {
    return new ApiError('PHOTO_TOO_LARGE', `file must be at most ${MAX_PHOTO_BYTES / 2 ** 20} MB`);
  }
  if (statusCode === 404) return new ApiError('NOT_FOUND', message);
  if (statusCode === 413) return new ApiError('BODY_TOO_LARGE', message);
  if (statusCode === 415 || code === 'FST_INVALID_MULTIPART_CONTENT_TYPE') {
    return new ApiError('UNSUPPORTED_MEDIA_TYPE', message);
  }
  if (statusCode === 429) return new ApiError('RATE_LIMITED', message);
  if (statusCode < 500) return new ApiError('VALIDATION_FAILED', message);
  if (UNAVAILABLE_CODE_PATTERN.test(code) || UNAVAILABLE_MESSAGE_PATTERN.test(message)) {
    return new ApiError('SERVICE_UNAVAILABLE', 'a connection failed; retry the request');
  }
  return error instanceof DatabaseError ? translateConstraintViolation(error.constraint) : null;
}

export function handleError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, details } =
    translateError(error) ?? new ApiError('INTERNAL_ERROR', `request ${request.id} failed`);
  if (statusCode >= 500) request.log.error({ req: request, err: error }, 'request failed');

  const body: ErrorResponse = { error: { code, message, details } };
  // A download may have set its own headers before it failed.
  reply
    .removeHeader('content-disposition')
    .removeHeader('content-encoding')
    .removeHeader('etag')
    .header('cache-control', 'no-store')
    .type('application/json')
    .status(statusCode)
    .send(body);
}
