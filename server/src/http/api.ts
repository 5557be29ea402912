import fastifyCompress from '@fastify/compress';
import fastifyCookie from '@fastify/cookie';
import fastifyRateLimit from '@fastify/rate-limit';
import { SERVER_TIME_HEADER } from '@putlog/domain';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Clock } from '../adapters/clock';
import type { ServerDependencies } from '../dependencies';
import { ROUTE_PLUGINS } from '../modules/routePlugins';
import { registerAccessControl } from './access';
import { ApiError } from './ApiError';
import { registerOpenApi } from './openApi';

export function setApiHeaders(reply: FastifyReply, clock: Clock): FastifyReply {
  return reply
    .header(SERVER_TIME_HEADER, clock.now().toISOString())
    .header('cache-control', 'no-store')
    .header('x-content-type-options', 'nosniff');
}

export async function registerApi(
  server: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  server.addHook('onRequest', (_request, reply, done) => {
    setApiHeaders(reply, dependencies.clock);
    done();
  });
  server.setNotFoundHandler(({ method }) => {
    throw new ApiError('NOT_FOUND', `no API route matches this ${method} request`);
  });
  await server.register(fastifyCompress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
  });
  await server.register(fastifyCookie, {
    parseOptions: { secure: dependencies.settings.publicUrl.startsWith('https:') },
  });
  await server.register(fastifyRateLimit, { global: false });
  await registerAccessControl(server, dependencies);
  await registerOpenApi(server);

  for (const registerRoutes of ROUTE_PLUGINS) {
    server.register(async (scope) => registerRoutes(scope, dependencies));
  }
}
