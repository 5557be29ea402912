import { access, constants, mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { loadConfig, type Config } from './config';
import { createProductionDependencies } from './createProductionDependencies';
import { createServer } from './createServer';
import { migrateDatabase } from './database/migrateDatabase';
import { startWorker } from './jobs/worker';

const WEB_DIRECTORY = fileURLToPath(new URL('../../app/dist', import.meta.url));
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Returns a rejection handler that names the setting to check. */
function rethrowWithContext(context: string): (cause: NodeJS.ErrnoException) => never {
  return (cause) => {
    throw new Error(`${context}: ${cause.message || String(cause.code)}`, { cause });
  };
}

async function startServer(config: Config): Promise<void> {
  await mkdir(config.PHOTO_DIRECTORY, { recursive: true })
    .then(() => access(config.PHOTO_DIRECTORY, constants.W_OK))
    .catch(rethrowWithContext('Cannot write to PHOTO_DIRECTORY'));

  const dependencies = createProductionDependencies(config);
  const { database, logger, settings } = dependencies;
  await migrateDatabase(database).catch(
    rethrowWithContext('Cannot migrate the database at DATABASE_URL'),
  );

  const worker = await startWorker(dependencies);
  const server = createServer({
    ...dependencies,
    settings: { ...settings, webDirectory: WEB_DIRECTORY },
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    logger[err ? 'error' : 'info']({ err, signal }, 'shutting down');
    await Promise.all([server.close(), worker.stop()]);
    await database.$client.end();
  });
  await server
    .listen({ host: config.HOST, port: config.PORT })
    .catch(rethrowWithContext('Cannot listen on HOST and PORT'));
}

try {
  await startServer(loadConfig());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
