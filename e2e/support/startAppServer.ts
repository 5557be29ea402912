import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createServer } from '@putlog/server/createServer';
import { runHourlyJob } from '@putlog/server/jobs/runHourlyJob';
import { createWorkerOptions } from '@putlog/server/jobs/worker';
import { createTemporaryDatabase } from '@putlog/server/test/temporaryDatabase';
import { runOnce } from 'graphile-worker';
import { registerFakeCheckoutRoutes } from '../../dev/server/checkoutRoutes';
import { createDevDependencies } from '../../dev/server/createDevDependencies';
import { getAvailablePort } from './getAvailablePort';
import { WEB_DIRECTORY } from './paths';

/** Serves the production web build with the dev fakes, on a copy of `templateDatabaseName`. */
export async function startAppServer(templateDatabaseName: string) {
  assert(existsSync(WEB_DIRECTORY), `${WEB_DIRECTORY} does not exist. Run: npm run build`);
  const temporaryDatabase = await createTemporaryDatabase(templateDatabaseName);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'putlog-e2e-'));
  const port = await getAvailablePort();
  const url = `http://127.0.0.1:${port}`;
  const dependencies = createDevDependencies({
    databaseUrl: temporaryDatabase.url,
    dataDirectory,
    publicUrl: url,
    webDirectory: WEB_DIRECTORY,
  });
  const server = createServer(dependencies);
  registerFakeCheckoutRoutes(server, dependencies);
  await server.listen({ host: '127.0.0.1', port });

  return {
    ...dependencies,
    url,
    runHourlyJob: () => runHourlyJob(dependencies),
    /** Sends the queued emails, then returns every sent email, oldest first. */
    async getSentEmails() {
      await runOnce(createWorkerOptions(dependencies));
      return dependencies.mailer.sentEmails;
    },
    async close() {
      server.server.close().closeAllConnections();
      await server.close();
      await dependencies.database.$client.end();
      await Promise.all([
        temporaryDatabase.drop(),
        rm(dataDirectory, { recursive: true, maxRetries: 3 }),
      ]);
    },
  };
}
