import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ServerDependencies } from '../dependencies';

export type ApiServer = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Adds one module's routes. `server` is an encapsulated scope with the prefix /api. */
export type RoutePlugin = (
  server: ApiServer,
  dependencies: ServerDependencies,
) => void | Promise<void>;
