import type { Snapshot } from '@putlog/domain';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

/** With duplicate keys, the last row wins. */
export function indexRows<Row, Key extends keyof Row>(rows: Row[], key: Key): Map<Row[Key], Row> {
  const rowsByKey = new Map<Row[Key], Row>();
  for (const row of rows) rowsByKey.set(row[key], row);
  return rowsByKey;
}

function shareRows<Row>(previousRows: Row[], rows: Row[], key: keyof Row): Row[] {
  const previousRowsByKey = indexRows(previousRows, key);
  const sharedRows = rows.map((row) =>
    copyWithStructuralSharing(previousRowsByKey.get(row[key]), row),
  );
  const isUnchanged =
    rows.length === previousRows.length &&
    sharedRows.every((row) => row === previousRowsByKey.get(row[key]));
  return isUnchanged ? previousRows : sharedRows;
}

/** Returns `next` with the identity of each row and table that equals its part of `previous`. */
export function shareUnchangedRows(previous: Snapshot, next: Snapshot): Snapshot {
  return {
    user: copyWithStructuralSharing(previous.user, next.user),
    company: copyWithStructuralSharing(previous.company, next.company),
    projects: shareRows(previous.projects, next.projects, 'id'),
    scaffolds: shareRows(previous.scaffolds, next.scaffolds, 'id'),
    tags: shareRows(previous.tags, next.tags, 'code'),
  };
}
