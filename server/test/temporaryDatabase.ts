import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Returns the URL of database `name` on the server of DATABASE_URL, by default localhost. */
function getDatabaseUrl(name: string) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost:5432');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = name;
  return url.href;
}

export async function runAdminQuery(text: string, values: unknown[] = []) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch((cause: unknown) => {
    throw new Error('Cannot connect to PostgreSQL. Start it, or set DATABASE_URL.', { cause });
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates a copy of `templateName`, by default an empty database. */
export async function createTemporaryDatabase(templateName = 'template0') {
  const name = `putlog_test_${randomBytes(8).toString('hex')}`;
  await runAdminQuery(`create database ${name} template ${templateName} encoding 'UTF8'`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: async () => {
      await runAdminQuery(`drop database ${name} with (force)`);
    },
  };
}
