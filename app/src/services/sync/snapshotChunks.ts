import { type Snapshot, SNAPSHOT_TABLE_NAMES, type SnapshotTableName } from '@putlog/domain';
import { nanoid } from '@reduxjs/toolkit';
import * as z from 'zod';
import { parseJson } from '../parseJson';
import { getCacheKey } from './storageKeys';
import { listKeys, removeKeys } from './storedRecord';
import type { UserStorage } from './UserStorage';

/**
 * In UTF-16 code units, and far below Android's 2 MB per value. A changed row rewrites its chunk,
 * and smaller chunks are slower to read at start.
 */
const FULL_CHUNK_LENGTH = 100_000;

type SnapshotTables = Pick<Snapshot, SnapshotTableName>;

export const chunkSchema = z.object({
  key: z.string(),
  table: z.enum(SNAPSHOT_TABLE_NAMES),
  rowCount: z.int(),
  isFull: z.boolean(),
});
type Chunk = z.infer<typeof chunkSchema>;

/** Rows are immutable and keep their identity while unchanged, so identity finds unchanged chunks. */
const chunkKeysByRow = new WeakMap<object, string>();

function getChunkPrefix(userId: string): string {
  return getCacheKey(userId, 'chunk/');
}

/** Returns the rows of each of `chunks` that `rows` holds whole. */
function findIntactChunks(rows: object[], chunks: Chunk[]): Map<Chunk, object[]> {
  const rowsByKey = new Map<string | undefined, object[]>(chunks.map(({ key }) => [key, []]));
  for (const row of rows) rowsByKey.get(chunkKeysByRow.get(row))?.push(row);
  const rowsByChunk = new Map<Chunk, object[]>();
  for (const chunk of chunks) {
    const chunkRows = rowsByKey.get(chunk.key);
    if (chunkRows?.length === chunk.rowCount) rowsByChunk.set(chunk, chunkRows);
  }
  return rowsByChunk;
}

function countRows(chunks: Chunk[]): number {
  return chunks.reduce((sum, { rowCount }) => sum + rowCount, 0);
}

async function readChunk({ store }: UserStorage, { key }: Chunk): Promise<object[] | null> {
  const rows = parseJson((await store.getItem(key)) ?? '');
  if (!Array.isArray(rows)) return null;
  for (const row of rows as object[]) chunkKeysByRow.set(row, key);
  return rows as object[];
}

async function readRows(
  storage: UserStorage,
  chunks: Chunk[],
  loadedRows: object[],
): Promise<object[] | null> {
  const intactChunks = findIntactChunks(loadedRows, chunks);
  if (intactChunks.size === chunks.length && countRows(chunks) === loadedRows.length) {
    return loadedRows;
  }
  const chunkRows = await Promise.all(
    chunks.map(async (chunk) => intactChunks.get(chunk) ?? readChunk(storage, chunk)),
  );
  return chunkRows.every((rows) => rows !== null) ? chunkRows.flat() : null;
}

/**
 * Reads only the chunks that `loadedTables` lack. Returns null when one is missing or damaged. Rows
 * were validated before they were stored.
 */
export async function readChunks(
  storage: UserStorage,
  chunks: Chunk[],
  loadedTables: SnapshotTables | null,
): Promise<SnapshotTables | null> {
  const entries = await Promise.all(
    SNAPSHOT_TABLE_NAMES.map(async (table) => {
      const tableChunks = chunks.filter((chunk) => chunk.table === table);
      return [table, await readRows(storage, tableChunks, loadedTables?.[table] ?? [])] as const;
    }),
  );
  return entries.every(([, rows]) => rows) ? (Object.fromEntries(entries) as SnapshotTables) : null;
}

/** A partial chunk is rewritten along with any other rows, so that each table has at most one. */
function getUnchangedChunks(rows: object[], storedChunks: Chunk[]): Chunk[] {
  const chunks = [...findIntactChunks(rows, storedChunks).keys()];
  return countRows(chunks) === rows.length ? chunks : chunks.filter(({ isFull }) => isFull);
}

async function writeRows(
  { store, userId }: UserStorage,
  table: SnapshotTableName,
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
  for (const table of SNAPSHOT_TABLE_NAMES) {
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
