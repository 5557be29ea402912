import { MAX_JSON_BODY_BYTES, MINUTE_MS } from '@putlog/domain';
import { fastify, type FastifyInstance } from 'fastify';
import type { ServerDependencies } from './dependencies';
import { registerApi, setApiHeaders } from './http/api';
import { handleError } from './http/errorHandler';
import { RequestLogController } from './http/RequestLogController';
import { compileSerializer, compileValidator } from './http/schemaCompilers';
import { registerWebApp } from './http/webApp';

/** Longer than the app's photo upload timeout. */
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

/** Routes load on `ready()` or `listen()`, so the caller can still add hooks and routes. */
export function createServer(dependencies: ServerDependencies): FastifyInstance {
  const { clock, logger, settings } = dependencies;
  const server = fastify({
    loggerInstance: logger,
    logController: new RequestLogController(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    trustProxy: settings.trustedProxies,
    frameworkErrors: (error, request, reply) =>
      handleError(error, request, setApiHeaders(reply, clock)),
  });
  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(compileSerializer);
  server.setErrorHandler(handleError);
  server.addHook('preClose', (done) => {
    // Otherwise a connection that is busy now stays open after its response, and delays the close.
    server.server.keepAliveTimeout = 1;
    done();
  });

  server.register((scope) => registerApi(scope, dependencies), { prefix: '/api' });
  const { webDirectory, publicUrl } = settings;
  if (webDirectory) server.register(registerWebApp, { webDirectory, publicUrl });
  return server;
}
