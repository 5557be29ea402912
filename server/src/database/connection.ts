import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_CONNECTION_COUNT = 16;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** Runs queries: either the pooled database or the connection of one transaction. */
export type QueryExecutor = Omit<NodePgDatabase, 'transaction'>;
export type Database = QueryExecutor & { $client: pg.Pool };
export type Transaction = QueryExecutor & { $client: pg.PoolClient };

/**
 * Opens a pool, which `database.$client.end()` closes. The pool replaces a connection that
 * PostgreSQL drops; only a query in progress on it fails.
 */
export function connectDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void = () => undefined,
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: MAX_CONNECTION_COUNT,
    keepAlive: true,
    // JIT compilation costs more than any of these short queries.
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
  });
  // An `error` event without a listener ends the process. The pool repeats its idle clients' events.
  pool.on('connect', (client) => client.on('error', onConnectionError));
  pool.on('error', () => undefined);
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Every query of such a transaction sees the same state of the database. */
export const CONSISTENT_READ_OPTIONS = {
  isolationLevel: 'repeatable read',
  accessMode: 'read only',
} as const;

const connectionByClient = new WeakMap<pg.PoolClient, NodePgDatabase & Transaction>();

/**
 * Commits when `operation` resolves and rolls back when it rejects. Unlike drizzle's pooled
 * `transaction`, this releases a connection whose BEGIN fails, and passes the same executor for
 * the same connection, so that its prepared queries are reused.
 */
export async function runInTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
  options?: Parameters<NodePgDatabase['transaction']>[1],
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const connection = connectionByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    connectionByClient.set(client, connection);
    return await connection.transaction(() => operation(connection), options);
  } finally {
    client.release();
  }
}
