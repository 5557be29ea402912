import { constants as zlibConstants } from 'node:zlib';
import fastifyCompress from '@fastify/compress';
import fastifyCookie from '@fastify/cookie';
import fastifyRateLimit from '@fastify/rate-limit';
import { SERVER_TIME_HEADER } from '@putlog/domain';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Clock } from '../adapters/clock';
import type { ServerDependencies } from '../dependencies';
import { ROUTE_PLUGINS } from '../modules/routePlugins';
import { ApiError } from './ApiError';
import { registerAccessControl } from './access';
import { registerOpenApi } from './openApi';

/** A third of the default's CPU time on a large snapshot, for 13% more bytes. */
const BROTLI_OPTIONS = {
  chunkSize: 64 * 1024,
  params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 3, [zlibConstants.BROTLI_PARAM_LGWIN]: 18 },
};

/** Call this as the response is sent: an earlier time would set the app's clock back. */
export function setApiHeaders(reply: FastifyReply, clock: Clock): FastifyReply {
  if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
  return reply
    .header(SERVER_TIME_HEADER, clock.now().toISOString())
    .header('x-content-type-options', 'nosniff');
}

export async function registerApi(
  server: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  server.addHook('onSend', (_request, reply, _payload, done) => {
    setApiHeaders(reply, dependencies.clock);
    done();
  });
  server.setNotFoundHandler(({ method }) => {
    throw new ApiError('NOT_FOUND', `no API route matches this ${method} request`);
  });
  await server.register(fastifyCompress, {
    encodings: ['br', 'gzip'],
    brotliOptions: BROTLI_OPTIONS,
    globalDecompression: false,
    // Up to this size, a stream pipeline costs more than the compression itself.
    syncThreshold: 64 * 1024,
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
