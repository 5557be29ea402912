import { mkdir, rm } from 'node:fs/promises';
import { migrateDatabase } from '@putlog/server/database/migrateDatabase';
import { seedDemoCompany } from '../demo/seedDemoCompany';
import { createDevDependencies, getDataPaths } from './createDevDependencies';
import { createDatabaseIfAbsent, dropSchemas, getDatabaseContent } from './devDatabase';
import { readDevSettings } from './readDevSettings';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const settings = readDevSettings();
  await createDatabaseIfAbsent(settings.databaseUrl);
  const dependencies = createDevDependencies(settings);
  const { database } = dependencies;
  if ((await getDatabaseContent(database)) === 'other') {
    throw new Error(
      'DATABASE_URL names a database with accounts but no demo company. Nothing was deleted.',
    );
  }

  const { photoDirectory, offsetFilePath } = getDataPaths(settings.dataDirectory);
  await dropSchemas(database);
  await rm(offsetFilePath, { force: true });
  await rm(photoDirectory, { recursive: true });
  await mkdir(photoDirectory);

  await migrateDatabase(database);
  await seedDemoCompany(dependencies);
  await database.$client.end();
  console.log('Reseeded the demo company and reset the clock.');
});
