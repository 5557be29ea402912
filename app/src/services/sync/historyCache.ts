import { type HistoryPage, historyPageSchema, type Inspection } from '@putlog/domain';
import * as z from 'zod';
import { getCacheKey } from './storageKeys';
import { defineRecordFormat, removeKeys } from './storedRecord';
import type { UserStorage } from './UserStorage';

const MAX_CACHED_PAGE_COUNT = 50;

const pageFormat = defineRecordFormat(1, historyPageSchema);

/** The cached pages, most recently written first. */
const indexFormat = defineRecordFormat(
  1,
  z.array(z.object({ key: z.string(), entryIds: z.array(z.string()) })),
);

function getPageKey(userId: string, scaffoldId: string): string {
  return getCacheKey(userId, `history/${scaffoldId}`);
}

function getIndexKey(userId: string): string {
  return getCacheKey(userId, 'history-index');
}

export function readHistoryPage(
  { store, userId }: UserStorage,
  scaffoldId: string,
): Promise<HistoryPage | null> {
  return pageFormat.readRecord(store, getPageKey(userId, scaffoldId));
}

/** Stores the latest page of a scaffold's history and evicts the least recently written pages. */
export async function writeHistoryPage(
  { store, userId }: UserStorage,
  scaffoldId: string,
  page: HistoryPage,
): Promise<void> {
  const pageKey = getPageKey(userId, scaffoldId);
  const storedIndex = (await indexFormat.readRecord(store, getIndexKey(userId))) ?? [];
  const index = [
    { key: pageKey, entryIds: page.items.map(({ id }) => id) },
    ...storedIndex.filter(({ key }) => key !== pageKey),
  ];
  const evictedKeys = index.splice(MAX_CACHED_PAGE_COUNT).map(({ key }) => key);
  await removeKeys(store, evictedKeys);
  await indexFormat.writeRecord(store, getIndexKey(userId), index);
  await pageFormat.writeRecord(store, pageKey, page);
}

export async function readCachedInspection(
  { store, userId }: UserStorage,
  inspectionId: string,
): Promise<Inspection | null> {
  const index = await indexFormat.readRecord(store, getIndexKey(userId));
  const pageKey = index?.find(({ entryIds }) => entryIds.includes(inspectionId))?.key;
  const page = pageKey ? await pageFormat.readRecord(store, pageKey) : null;
  const inspections = page?.items.filter((entry) => entry.type === 'inspection');
  return inspections?.find(({ id }) => id === inspectionId) ?? null;
}
