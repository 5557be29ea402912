import { type QueueItem, queueItemSchema } from './queueItem';
import { getQueueKey } from './storageKeys';
import { defineRecordFormat, listKeys } from './storedRecord';
import type { UserStorage } from './UserStorage';

const queueItemFormat = defineRecordFormat(1, queueItemSchema);

export interface StoredQueue {
  /** Oldest first. */
  items: QueueItem[];
  /** Records in a format that this release cannot read. They stay in storage. */
  unreadableCount: number;
}

export async function readQueue({ store, userId }: UserStorage): Promise<StoredQueue> {
  const keys = await listKeys(store, getQueueKey(userId));
  const records = await Promise.all(keys.map((key) => queueItemFormat.readRecord(store, key)));
  const items = records
    .filter((item) => item !== null)
    .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
  return { items, unreadableCount: keys.length - items.length };
}

export function readQueueItem(
  { store, userId }: UserStorage,
  inspectionId: string,
): Promise<QueueItem | null> {
  return queueItemFormat.readRecord(store, getQueueKey(userId, inspectionId));
}

export function writeQueueItem({ store, userId }: UserStorage, item: QueueItem): Promise<void> {
  return queueItemFormat.writeRecord(store, getQueueKey(userId, item.request.id), item);
}

export function deleteQueueItem({ store, userId }: UserStorage, item: QueueItem): Promise<void> {
  return store.removeItem(getQueueKey(userId, item.request.id));
}
