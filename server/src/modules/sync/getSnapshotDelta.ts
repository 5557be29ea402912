import { Semaphore } from 'async-mutex';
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
const MAX_SMALL_DELTA_ROW_COUNT = 1000;

/** Bounds the memory and the connections that many first syncs take. A waiting request holds neither. */
const largeDeltaSemaphore = new Semaphore(2);

async function readDeltaJson(
  transaction: Transaction,
  actor: Actor,
  clientChecksums: string,
  maxRowCount: number,
): Promise<Buffer[] | 'overLimit' | null> {
  const partitions = await getPartitionChecksums(transaction, actor);
  const checksums = partitions.map(({ checksum }) => checksum).join(CHECKSUM_SEPARATOR);
  if (checksums === clientChecksums) return null;

  const knownChecksums = new Set(clientChecksums.split(CHECKSUM_SEPARATOR));
  const unchangedPartitions: string[] = [];
  const changedPartitions: string[] = [];
  let changedRowCount = 0;
  for (const { partition, checksum, rowCount } of partitions) {
    const isKnown = knownChecksums.has(checksum);
    (isKnown ? unchangedPartitions : changedPartitions).push(partition);
    if (!isKnown) changedRowCount += rowCount;
  }
  if (changedRowCount > maxRowCount) return 'overLimit';

  const user = await getUser(transaction, actor.userId);
  const company = await getCompany(transaction, actor.companyId);
  const header = JSON.stringify({ checksums, unchangedPartitions, user, company });
  const chunks: Buffer[] = [Buffer.from(header.slice(0, -1))];
  for (const [name, definition] of Object.entries(SNAPSHOT_TABLES)) {
    const { key, fields, deltaFields, deltaCondition } = definition;
    const isChanged = sql`${selectPartition(key)} = any(${sql.param(changedPartitions)})`;
    const source = getRowSource(definition, actor.companyId, and(deltaCondition, isChanged));
    const table = await selectColumnarTable(transaction, { ...fields, ...deltaFields }, source);
    chunks.push(Buffer.from(`,"${name}":`), ...table);
  }
  return [...chunks, Buffer.from('}')];
}

/**
 * Returns the actor's `SnapshotDelta` as chunks of JSON, or null when `clientChecksums` is current.
 * The checksums and the rows come from one consistent read. A malformed checksum matches no
 * partition. A request whose `signal` aborts while it waits gets no chunks.
 */
export async function getSnapshotDelta(
  database: Database,
  actor: Actor,
  clientChecksums: string,
  signal: AbortSignal,
): Promise<Buffer[] | null> {
  async function readDelta(maxRowCount: number): Promise<Buffer[] | null> {
    const delta = await runInTransaction(
      database,
      (transaction) => readDeltaJson(transaction, actor, clientChecksums, maxRowCount),
      CONSISTENT_READ_OPTIONS,
    );
    if (delta !== 'overLimit') return delta;
    return largeDeltaSemaphore.runExclusive(() => (signal.aborted ? [] : readDelta(Infinity)));
  }
  return readDelta(MAX_SMALL_DELTA_ROW_COUNT);
}
