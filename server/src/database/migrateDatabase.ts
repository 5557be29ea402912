import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Database } from './connection';

/** The build copies this directory beside the bundle. */
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));

/** Applies Putlog's and the job queue's pending migrations, in one process at a time. */
export async function migrateDatabase({ $client: pool }: Database): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('putlog_migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool });
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
