import path from 'node:path';
import fastifyHelmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './ApiError';

const FILE_EXTENSION_PATTERN = /^[^?]*\.\w+(\?|$)/;

/** Serves the web build, and its index.html for every client-side route. */
export async function registerWebApp(
  server: FastifyInstance,
  { webDirectory, publicUrl }: { webDirectory: string; publicUrl: string },
): Promise<void> {
  const isHttps = publicUrl.startsWith('https:');
  await server.register(fastifyHelmet, {
    contentSecurityPolicy: {
      directives: {
        // The QR decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web inserts its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        // Queued photos are shown and read through object URLs.
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:'],
        // A page opened over HTTP must load the script that asks for HTTPS.
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: isHttps,
  });

  const hashedAssetDirectory = path.join(webDirectory, 'assets', path.sep);
  await server.register(fastifyStatic, {
    root: webDirectory,
    // A wildcard route would also match unknown paths under /api.
    wildcard: false,
    preCompressed: true,
    setHeaders: (reply, filePath) => {
      const isHashed = filePath.startsWith(hashedAssetDirectory);
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  server.setNotFoundHandler(({ method, url }, reply) => {
    const isFileRequest = FILE_EXTENSION_PATTERN.test(url);
    if (isFileRequest || (method !== 'GET' && method !== 'HEAD')) {
      throw new ApiError('NOT_FOUND', `no file or page matches this ${method} request`);
    }
    return reply.sendFile('index.html');
  });
}
