import { PassThrough, type Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import { type Database, runInTransaction, type Transaction } from '../../database/connection';
import { selectJsonArray } from '../../database/json';
import type { Actor } from '../../http/access';
import { getCompany } from '../companies/getCompany';
import { PROJECT_COLUMNS } from '../projects/projectQueries';
import { isScaffoldInService, SCAFFOLD_COLUMNS } from '../scaffolds/scaffoldQueries';
import { isOpenOrRetiredLink, TAG_COLUMNS } from '../tags/tagQueries';
import { getUser } from '../users/getUser';

async function* generateSnapshotJson(
  transaction: Transaction,
  { companyId, userId }: Actor,
): AsyncGenerator<string> {
  const user = await getUser(transaction, userId);
  const company = await getCompany(transaction, companyId);
  // Every cursor is read to its end.
  await transaction.execute(sql`set local cursor_tuple_fraction = 1`);
  yield `{"user":${JSON.stringify(user)},"company":${JSON.stringify(company)}`;

  yield ',"projects":';
  yield* selectJsonArray(
    transaction,
    PROJECT_COLUMNS,
    sql`projects where company_id = ${companyId} order by id`,
  );
  // A project's scaffolds resemble each other, so this order compresses best.
  yield ',"scaffolds":';
  yield* selectJsonArray(
    transaction,
    SCAFFOLD_COLUMNS,
    sql`scaffolds where company_id = ${companyId} and ${isScaffoldInService}
      order by project_id, ref_key`,
  );
  yield ',"tags":';
  yield* selectJsonArray(
    transaction,
    TAG_COLUMNS,
    sql`tags left join tag_links on ${isOpenOrRetiredLink}
      where tags.company_id = ${companyId} order by tags.id`,
  );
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
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  ).then(
    () => output.end(),
    (error: unknown) => output.destroy(error as Error),
  );
  return output;
}
