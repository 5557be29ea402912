import type { Snapshot } from '@putlog/domain';
import { nanoid } from '@reduxjs/toolkit';
import * as z from 'zod';
import { parseJson } from '../parseJson';
import { getCacheKey } from './storageKeys';
import { listKeys, removeKeys } from './storedRecord';
import type { UserStorage } from './UserStorage';

/** In UTF-16 code units. At three bytes each, a chunk stays well below Android's 2 MB per value. */
const FULL_CHUNK_LENGTH = 200_000;
const TABLE_NAMES = ['projects', 'scaffolds', 'tags'] as const;

type TableName = (typeof TABLE_NAMES)[number];
type SnapshotTables = Pick<Snapshot, TableName>;

export const chunkSchema = z.object({
  key: z.string(),
  table: z.enum(TABLE_NAMES),
  rowCount: z.int(),
  isFull: z.boolean(),
});
type Chunk = z.infer<typeof chunkSchema>;

/** Rows are immutable and keep their identity while unchanged, so identity finds unchanged chunks. */
const chunkKeysByRow = new WeakMap<object, string>();

function getChunkPrefix(userId: string): string {
  return getCacheKey(userId, 'chunk/');
}

/** Returns null when a chunk is missing or damaged. Rows were validated before they were stored. */
export async function readChunks(
  { store }: UserStorage,
  chunks: Chunk[],
): Promise<SnapshotTables | null> {
  const texts = await Promise.all(chunks.map(({ key }) => store.getItem(key)));
  const tables: Record<TableName, object[]> = { projects: [], scaffolds: [], tags: [] };
  for (const [index, { key, table }] of chunks.entries()) {
    const rows = parseJson(texts[index] ?? '');
    if (!Array.isArray(rows)) return null;
    for (const row of rows as object[]) {
      tables[table].push(row);
      chunkKeysByRow.set(row, key);
    }
  }
  return tables as SnapshotTables;
}

/** A partial chunk is never kept, so that each table has at most one. */
function getUnchangedChunks(rows: object[], storedChunks: Chunk[]): Chunk[] {
  const rowCounts = new Map<string | undefined, number>();
  for (const row of rows) {
    const key = chunkKeysByRow.get(row);
    rowCounts.set(key, (rowCounts.get(key) ?? 0) + 1);
  }
  return storedChunks.filter(
    ({ key, rowCount, isFull }) => isFull && rowCounts.get(key) === rowCount,
  );
}

async function writeRows(
  { store, userId }: UserStorage,
  table: TableName,
  rows: object[],
): Promise<Chunk[]> {
  const chunks: Chunk[] = [];
  for (let index = 0; index < rows.length;) {
    const startIndex = index;
    let text = '';
    while (index < rows.length && text.length < FULL_CHUNK_LENGTH) {
      text += `${text && ','}${JSON.stringify(rows[index++])}`;
    }
    const key = getChunkPrefix(userId) + nanoid();
    await store.setItem(key, `[${text}]`);
    for (const row of rows.slice(startIndex, index)) chunkKeysByRow.set(row, key);
    const isFull = text.length >= FULL_CHUNK_LENGTH;
    chunks.push({ key, table, rowCount: index - startIndex, isFull });
  }
  return chunks;
}

/** Writes the rows that `storedChunks` lack under new keys, and returns all chunks of `tables`. */
export async function writeChunks(
  storage: UserStorage,
  tables: SnapshotTables,
  storedChunks: Chunk[],
): Promise<Chunk[]> {
  const chunks: Chunk[] = [];
  for (const table of TABLE_NAMES) {
    const rows: object[] = tables[table];
    const unchangedChunks = getUnchangedChunks(rows, storedChunks);
    const unchangedKeys = new Set<string | undefined>(unchangedChunks.map(({ key }) => key));
    const otherRows = rows.filter((row) => !unchangedKeys.has(chunkKeysByRow.get(row)));
    chunks.push(...unchangedChunks, ...(await writeRows(storage, table, otherRows)));
  }
  return chunks;
}

export async function deleteUnusedChunks(
  { store, userId }: UserStorage,
  usedChunks: Chunk[],
): Promise<void> {
  const usedKeys = new Set(usedChunks.map(({ key }) => key));
  const keys = await listKeys(store, getChunkPrefix(userId));
  await removeKeys(
    store,
    keys.filter((key) => !usedKeys.has(key)),
  );
}
