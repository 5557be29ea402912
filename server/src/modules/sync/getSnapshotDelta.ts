import { and, sql } from 'drizzle-orm';
import { selectColumnarTable } from '../../database/columnarTable';
import {
  CONSISTENT_READ_OPTIONS,
  type Database,
  runInTransaction,
  type Transaction,
} from '../../database/connection';
import type { Actor } from '../../http/access';
import { getCompany } from '../companies/getCompany';
import { getUser } from '../users/getUser';
import { getPartitionChecksums } from './getPartitionChecksums';
import { getRowSource, selectPartition, SNAPSHOT_TABLES } from './snapshotTables';

const CHECKSUM_SEPARATOR = '.';

async function readDeltaJson(
  transaction: Transaction,
  actor: Actor,
  clientChecksums: string,
): Promise<string | null> {
  const partitions = await getPartitionChecksums(transaction, actor);
  const checksums = partitions.map(({ checksum }) => checksum).join(CHECKSUM_SEPARATOR);
  if (checksums === clientChecksums) return null;

  const knownChecksums = new Set(clientChecksums.split(CHECKSUM_SEPARATOR));
  const unchangedPartitions: string[] = [];
  const changedPartitions: string[] = [];
  for (const { partition, checksum } of partitions) {
    (knownChecksums.has(checksum) ? unchangedPartitions : changedPartitions).push(partition);
  }

  const user = await getUser(transaction, actor.userId);
  const company = await getCompany(transaction, actor.companyId);
  let json = JSON.stringify({ checksums, unchangedPartitions, user, company }).slice(0, -1);
  for (const [name, definition] of Object.entries(SNAPSHOT_TABLES)) {
    const { key, fields, deltaFields, deltaCondition } = definition;
    const isChanged = sql`${selectPartition(key)} = any(${sql.param(changedPartitions)})`;
    const source = getRowSource(definition, actor.companyId, and(deltaCondition, isChanged));
    const table = await selectColumnarTable(transaction, { ...fields, ...deltaFields }, source);
    json += `,"${name}":${table}`;
  }
  return `${json}}`;
}

/**
 * Returns the actor's `SnapshotDelta` as JSON, or null when `clientChecksums` is current. The
 * checksums and the rows come from one consistent read. A malformed checksum matches no partition.
 */
export function getSnapshotDelta(
  database: Database,
  actor: Actor,
  clientChecksums: string,
): Promise<string | null> {
  return runInTransaction(
    database,
    (transaction) => readDeltaJson(transaction, actor, clientChecksums),
    CONSISTENT_READ_OPTIONS,
  );
}
