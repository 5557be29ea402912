import {
  decodeColumnarTable,
  PARTITION_PREFIX_LENGTHS,
  type Snapshot,
  snapshotDeltaSchema,
  type SnapshotRowKey,
  snapshotSchema,
} from '@putlog/domain';
import isDeepEqual from 'fast-deep-equal';
import type * as z from 'zod';

/** A `SnapshotDelta` whose tables are validated rows. */
export const decodedDeltaSchema = snapshotDeltaSchema
  .transform((delta): unknown => ({
    ...delta,
    projects: decodeColumnarTable(delta.projects),
    scaffolds: decodeColumnarTable(delta.scaffolds),
    tags: decodeColumnarTable(delta.tags),
  }))
  .pipe(snapshotDeltaSchema.extend(snapshotSchema.shape));
export type DecodedDelta = z.infer<typeof decodedDeltaSchema>;

/** With duplicate keys, the last row wins. */
export function indexRows<Row, Key extends keyof Row>(rows: Row[], key: Key): Map<Row[Key], Row> {
  const rowsByKey = new Map<Row[Key], Row>();
  for (const row of rows) rowsByKey.set(row[key], row);
  return rowsByKey;
}

function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && isDeepEqual(previous, next) ? previous : next;
}

function mergeRows<Key extends SnapshotRowKey, Row extends Record<Key, string>>(
  previousRows: Row[],
  receivedRows: Row[],
  key: Key,
  unchangedPartitions: Set<string>,
): Row[] {
  const prefixLength = PARTITION_PREFIX_LENGTHS[key];
  const receivedRowsByKey = indexRows(receivedRows, key);
  const rows: Row[] = [];
  for (const previous of previousRows) {
    if (unchangedPartitions.has(previous[key].slice(0, prefixLength))) {
      rows.push(previous);
      continue;
    }
    const received = receivedRowsByKey.get(previous[key]);
    if (received) rows.push(reuseIfEqual(previous, received));
    receivedRowsByKey.delete(previous[key]);
  }
  for (const addedRow of receivedRowsByKey.values()) rows.push(addedRow);
  const isUnchanged =
    rows.length === previousRows.length && rows.every((row, index) => row === previousRows[index]);
  return isUnchanged ? previousRows : rows;
}

/**
 * Applies `delta` to the snapshot whose checksums it was requested with. An unchanged row or table
 * keeps its identity, so that it is not assessed or stored again.
 */
export function applyDelta(previous: Snapshot | null, delta: DecodedDelta): Snapshot {
  const unchangedPartitions = new Set(delta.unchangedPartitions);
  return {
    user: reuseIfEqual(previous?.user, delta.user),
    company: reuseIfEqual(previous?.company, delta.company),
    projects: mergeRows(previous?.projects ?? [], delta.projects, 'id', unchangedPartitions),
    scaffolds: mergeRows(previous?.scaffolds ?? [], delta.scaffolds, 'id', unchangedPartitions),
    tags: mergeRows(previous?.tags ?? [], delta.tags, 'code', unchangedPartitions),
  };
}
