import { connectDatabase } from '@putlog/server/database/connection';
import { migrateDatabase } from '@putlog/server/database/migrateDatabase';
import { signUpCompany } from '@putlog/server/test/accounts';
import { createTemporaryDatabase } from '@putlog/server/test/temporaryDatabase';
import { setUpTestServer } from '@putlog/server/test/testServer';
import { expect, onTestFinished, test } from 'vitest';
import { DEMO_MANAGER } from '../demo/logins';
import { createDatabaseIfAbsent, dropSchemas, getDatabaseContent } from './devDatabase';

const server = setUpTestServer();

test('creates an absent database and keeps an existing one', async () => {
  const { url, drop } = await createTemporaryDatabase();
  await drop();

  await createDatabaseIfAbsent(url);
  const database = connectDatabase(url);
  onTestFinished(() => database.$client.end().then(drop));
  await database.$client.query('create table marker as select 1 as id');
  await createDatabaseIfAbsent(url);

  expect((await database.$client.query('table marker')).rows).toEqual([{ id: 1 }]);
});

test('explains a failed connection without printing the password', async () => {
  const url = new URL(server.databaseUrl);
  url.username = 'putlog_missing_role';
  url.password = 'unprinted-secret';

  const { message } = await createDatabaseIfAbsent(url.href).catch((error) => error);

  expect(message).toContain('set DATABASE_URL');
  expect(message).not.toContain(url.password);
});

test('distinguishes demo data from other accounts, and is empty after a reset', async () => {
  await signUpCompany(server);
  expect(await getDatabaseContent(server.database)).toBe('other');
  await signUpCompany(server, { email: DEMO_MANAGER.email });
  expect(await getDatabaseContent(server.database)).toBe('demo');

  await dropSchemas(server.database);
  expect(await getDatabaseContent(server.database)).toBe('empty');
  await migrateDatabase(server.database);
  expect(await getDatabaseContent(server.database)).toBe('empty');
});
