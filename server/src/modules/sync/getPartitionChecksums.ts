import type { SnapshotRowKey } from '@putlog/domain';
import { count, type SQL, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { defineQuery } from '../../database/queries';
import type { Actor } from '../../http/access';
import { isActiveInspector } from '../users/conditions';
import { matchSnapshotRows, selectPartition, SNAPSHOT_TABLES } from './snapshotTables';

interface PartitionChecksum {
  partition: string;
  /** The partition, then a 48-bit hash of its rows in base64url. */
  checksum: string;
  rowCount: number;
}

/**
 * `xmin` is the transaction that last wrote the row. A restored cluster issues the same transaction
 * ids again, but has another start time.
 */
const ROW_VERSION = sql`xmin::text::bigint
  # (select extract(epoch from pg_postmaster_start_time())::bigint << 32)`;

function selectRowHashes(key: SnapshotRowKey, source: SQL): SQL {
  return sql`select ${selectPartition(key)}, uuid_hash_extended(id, ${ROW_VERSION}) from ${source}`;
}

const getChecksumsQuery = defineQuery((executor) => {
  const companyId = sql.placeholder('companyId');
  const hashQueries = [
    selectRowHashes('id', sql`users where id = ${sql.placeholder('userId')}`),
    selectRowHashes('id', sql`companies where id = ${companyId}`),
    ...Object.values(SNAPSHOT_TABLES).map((definition) => {
      const condition = matchSnapshotRows(definition, companyId, definition.deltaCondition);
      return selectRowHashes(definition.key, sql`${definition.table} where ${condition}`);
    }),
    // The chosen users whom `inspectorIds` omits change without a write to the project's row.
    sql`select ${selectPartition('id', 'project_id')},
        uuid_hash_extended(project_id, uuid_hash_extended(user_id, 0))
      from project_inspectors join users using (company_id)
      where company_id = ${companyId} and users.id = user_id and not ${isActiveInspector}`,
  ];
  return executor
    .select({
      partition: sql<string>`partition`,
      checksum: sql<string>`partition
        || translate(left(encode(int8send(bit_xor(hash)), 'base64'), 8), '+/', '-_')`,
      rowCount: count(),
    })
    .from(sql`(${sql.join(hashQueries, sql` union all `)}) as hashes (partition, hash)`)
    .groupBy(sql`partition`)
    .orderBy(sql`partition collate "C"`)
    .prepare('select_partition_checksums');
});

/**
 * Returns, for each non-empty partition of the actor's snapshot, a checksum that changes whenever
 * the partition does. It covers every row, because a maximum would miss a transaction that commits
 * late. A change to a project's inspectors also writes the project's row, and a change to a tag's
 * link writes the tag's and the scaffold's.
 */
export function getPartitionChecksums(
  executor: QueryExecutor,
  { companyId, userId }: Actor,
): Promise<PartitionChecksum[]> {
  return getChecksumsQuery(executor).execute({ companyId, userId });
}
