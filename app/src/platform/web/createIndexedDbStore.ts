import { type DBSchema, type IDBPDatabase, openDB } from 'idb';
import { PlatformError } from '../PlatformError';

interface Schema<Value> extends DBSchema {
  entries: { key: string; value: Value };
}

interface IndexedDbStore<Value> {
  getItem(key: string): Promise<Value | null>;
  setItem(key: string, value: Value): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** A write resolves once the browser has flushed it to disk. */
export function createIndexedDbStore<Value>(databaseName: string): IndexedDbStore<Value> {
  let connection: Promise<IDBPDatabase<Schema<Value>>> | undefined;

  /** Reconnects after a failure, because Safari closes the connections of background tabs. */
  function openDatabase(): Promise<IDBPDatabase<Schema<Value>>> {
    connection ??= openDB<Schema<Value>>(databaseName, 1, {
      upgrade: (database) => database.createObjectStore('entries'),
      terminated: () => (connection = undefined),
    }).catch((error: unknown) => {
      connection = undefined;
      throw error;
    });
    return connection;
  }

  return {
    getItem: async (key) => (await (await openDatabase()).get('entries', key)) ?? null,
    async setItem(key, value) {
      try {
        const database = await openDatabase();
        const transaction = database.transaction('entries', 'readwrite', { durability: 'strict' });
        await Promise.all([transaction.store.put(value, key), transaction.done]);
      } catch (cause) {
        const message = `Cannot write key ${key} to database ${databaseName}`;
        throw new PlatformError('STORAGE_WRITE_FAILED', message, { cause });
      }
    },
    removeItem: async (key) => (await openDatabase()).delete('entries', key),
    getAllKeys: async () => (await openDatabase()).getAllKeys('entries'),
  };
}
