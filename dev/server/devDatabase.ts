import type { Database } from '@putlog/server/database/connection';
import pg from 'pg';
import { DEMO_MANAGER } from '../demo/logins';

const UNDEFINED_DATABASE_CODE = '3D000';
const UNDEFINED_TABLE_CODE = '42P01';

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof pg.DatabaseError && error.code === code;
}

async function runStatement(databaseUrl: URL, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl.href,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  try {
    await runStatement(url, 'select 1').catch((error: unknown) => {
      if (!hasErrorCode(error, UNDEFINED_DATABASE_CODE)) throw error;
      const statement = `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`;
      return runStatement(new URL(`/postgres${url.search}`, url), statement);
    });
  } catch (cause) {
    const { message, code = 'unknown error' } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot open database ${databaseName} at ${url.host}: ${message || code}\n` +
        'Start PostgreSQL, or set DATABASE_URL, for example:\n' +
        '  DATABASE_URL=postgresql://user:password@localhost:5432/putlog_dev npm run dev',
      { cause },
    );
  }
}

export async function getDatabaseContent({
  $client: pool,
}: Database): Promise<'empty' | 'demo' | 'other'> {
  try {
    const { rows } = await pool.query<{ isDemo: boolean }>(
      'select email = $1 as "isDemo" from users order by 1 desc limit 1',
      [DEMO_MANAGER.email],
    );
    if (!rows[0]) return 'empty';
    return rows[0].isDemo ? 'demo' : 'other';
  } catch (error) {
    if (hasErrorCode(error, UNDEFINED_TABLE_CODE)) return 'empty';
    throw error;
  }
}

export async function dropSchemas({ $client: pool }: Database): Promise<void> {
  await pool.query(
    'drop schema if exists public, drizzle, graphile_worker cascade; create schema public',
  );
}
