import * as z from 'zod';
import type { KeyValueStore } from '../../platform/storage';
import { parseJson } from '../parseJson';

interface RecordFormat<Value> {
  /** Yields null for an absent or invalid record and for another version. A failed read rejects. */
  readRecord(store: KeyValueStore, key: string): Promise<Value | null>;
  writeRecord(store: KeyValueStore, key: string, value: Value): Promise<void>;
}

/** Defines a record that is stored as the JSON `{ formatVersion, value }`. */
export function defineRecordFormat<Value>(
  formatVersion: number,
  valueSchema: z.ZodType<Value>,
): RecordFormat<Value> {
  const recordSchema = z.object({ formatVersion: z.literal(formatVersion), value: valueSchema });
  return {
    async readRecord(store, key) {
      const text = await store.getItem(key);
      return text === null ? null : (recordSchema.safeParse(parseJson(text)).data?.value ?? null);
    },
    writeRecord: (store, key, value) =>
      store.setItem(key, JSON.stringify({ formatVersion, value })),
  };
}

export async function listKeys(store: KeyValueStore, prefix: string): Promise<string[]> {
  return (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(store: KeyValueStore, keys: string[]): Promise<void> {
  await Promise.all(keys.map((key) => store.removeItem(key)));
}

export async function removeKeysWithPrefix(store: KeyValueStore, prefix: string): Promise<void> {
  await removeKeys(store, await listKeys(store, prefix));
}
