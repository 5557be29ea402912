import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent } from 'pino';

/** Lists the logged properties, because query errors carry parameters and row values. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.constructor.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route pattern, because URLs carry link tokens and photo signatures. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url, ip: request.ip };
}

/** Writes JSON lines to `destination`, by default standard output. */
export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream,
): FastifyBaseLogger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
