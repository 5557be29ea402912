import { type SQL, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { defineQuery, getOnlyRow } from '../../database/queries';
import type { Actor } from '../../http/access';
import { isScaffoldInService } from '../scaffolds/scaffoldQueries';
import { isActiveInspector } from '../users/conditions';

/** `xmin` is PostgreSQL's row version: the transaction that last wrote the row. */
function sumRowHashes(source: SQL): SQL {
  return sql`(select sum(uuid_hash_extended(id, xmin::text::bigint)) from ${source})`;
}

const getVersionQuery = defineQuery((executor) => {
  const companyId = sql.placeholder('companyId');
  const checksums = [
    sql`users where id = ${sql.placeholder('userId')}`,
    sql`companies where id = ${companyId}`,
    sql`projects where company_id = ${companyId}`,
    sql`scaffolds where company_id = ${companyId} and ${isScaffoldInService}`,
    sql`tags where company_id = ${companyId}`,
  ].map(sumRowHashes);
  // `inspectorIds` depends on which users are active inspectors, and on none of their other fields.
  checksums.push(sql`(select sum(uuid_hash_extended(id, 0)) from users
    where company_id = ${companyId} and ${isActiveInspector})`);
  return executor
    .select({ version: sql<string>`version` })
    .from(sql`md5(row${checksums}::text) as version`)
    .prepare('select_snapshot_version');
});

/**
 * Returns a hash that changes whenever the actor's snapshot does, without building it. It covers
 * every row, because a maximum would miss a transaction that commits late. A change to a
 * project's inspectors or a tag's link also writes the project's or the tag's row.
 */
export async function getSnapshotVersion(
  executor: QueryExecutor,
  { companyId, userId }: Actor,
): Promise<string> {
  return getOnlyRow(await getVersionQuery(executor).execute({ companyId, userId })).version;
}
