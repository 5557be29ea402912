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
import { COMPRESSION_OPTIONS } from './compressionOptions';
import { registerOpenApi } from './openApi';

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
  await server.register(fastifyCompress, COMPRESSION_OPTIONS);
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
