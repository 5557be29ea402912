import { PassThrough, type Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import {
  CONSISTENT_READ_OPTIONS,
  type Database,
  runInTransaction,
  type Transaction,
} from '../../database/connection';
import { selectJsonArray } from '../../database/json';
import type { Actor } from '../../http/access';
import { getCompany } from '../companies/getCompany';
import { getUser } from '../users/getUser';
import { getRowSource, SNAPSHOT_TABLES } from './snapshotTables';

async function* generateSnapshotJson(
  transaction: Transaction,
  { companyId, userId }: Actor,
): AsyncGenerator<string> {
  const user = await getUser(transaction, userId);
  const company = await getCompany(transaction, companyId);
  // Every cursor is read to its end.
  await transaction.execute(sql`set local cursor_tuple_fraction = 1`);
  yield `{"user":${JSON.stringify(user)},"company":${JSON.stringify(company)}`;

  for (const [name, definition] of Object.entries(SNAPSHOT_TABLES)) {
    yield `,"${name}":`;
    yield* selectJsonArray(transaction, definition.fields, getRowSource(definition, companyId));
  }
  yield '}';
}

/**
 * Streams the actor's `Snapshot` as JSON, from one consistent read. The writer ignores
 * backpressure, so that a slow client never holds a database connection.
 */
export function streamSnapshot(database: Database, actor: Actor): Readable {
  const output = new PassThrough();
  runInTransaction(
    database,
    async (transaction) => {
      for await (const chunk of generateSnapshotJson(transaction, actor)) {
        if (output.destroyed) return;
        output.write(chunk);
      }
    },
    CONSISTENT_READ_OPTIONS,
  ).then(
    () => output.end(),
    (error: unknown) => output.destroy(error as Error),
  );
  return output;
}
