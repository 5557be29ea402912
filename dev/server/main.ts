import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createServer } from '@putlog/server/createServer';
import { migrateDatabase } from '@putlog/server/database/migrateDatabase';
import { startWorker } from '@putlog/server/jobs/worker';
import { createServer as createViteServer } from 'vite';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/logins';
import { seedDemoCompany } from '../demo/seedDemoCompany';
import { registerFakeCheckoutRoutes } from './checkoutRoutes';
import { registerConsoleRoutes } from './consoleRoutes';
import { createDevDependencies, getDataPaths } from './createDevDependencies';
import { createDatabaseIfAbsent, getDatabaseContent } from './devDatabase';
import { type DevSettings, LOOPBACK_HOST, readDevSettings } from './readDevSettings';
import { runCommand } from './runCommand';

async function startVite({ apiPort, webPort, dataDirectory }: DevSettings): Promise<void> {
  const viteServer = await createViteServer({
    root: path.resolve(import.meta.dirname, '../web'),
    cacheDir: path.join(dataDirectory, 'node_modules/.vite'),
    clearScreen: false,
    server: {
      host: LOOPBACK_HOST,
      port: webPort,
      strictPort: true,
      proxy: { '^/(api|dev)/': `http://${LOOPBACK_HOST}:${apiPort}` },
    },
  });
  await viteServer.listen();
}

function printSummary({ publicUrl, apiPort, webDirectory }: DevSettings): void {
  const rows: [label: string, value: string][] = [['Web app', publicUrl]];
  if (!webDirectory) rows.push(['Dev console', `${publicUrl}/console/`]);
  rows.push(['API', `http://localhost:${apiPort}/api`]);
  for (const { name, email } of DEMO_LOGINS) rows.push([name, `${email} / ${DEMO_PASSWORD}`]);
  const lines = rows.map(([label, value]) => `  ${label.padEnd(18)}${value}`);
  console.log(`\nPutlog is running.\n\n${lines.join('\n')}\n`);
}

await runCommand(async () => {
  const settings = readDevSettings();
  await createDatabaseIfAbsent(settings.databaseUrl);
  const dependencies = createDevDependencies(settings);
  await migrateDatabase(dependencies.database);

  const content = await getDatabaseContent(dependencies.database);
  if (content === 'empty') {
    console.log('Seeding the demo company…');
    await seedDemoCompany(dependencies);
  } else if (content === 'other') {
    console.warn('The database already has accounts, so the demo logins were not added.');
  } else if (readdirSync(getDataPaths(settings.dataDirectory).photoDirectory).length === 0) {
    console.warn('The demo photos are missing from this checkout. Run: npm run dev:reset');
  }

  const server = createServer(dependencies);
  registerFakeCheckoutRoutes(server, dependencies);
  registerConsoleRoutes(server, dependencies);
  await server.listen({ host: settings.apiHost, port: settings.apiPort });
  await startWorker(dependencies);
  if (!settings.webDirectory) await startVite(settings);
  printSummary(settings);
});
