import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { PlatformError } from '../PlatformError';
import type { KeyValueStore } from '../storage';

export function createNativeKeyValueStore(databaseName: string): KeyValueStore {
  const storage = createAsyncStorage(databaseName);
  return {
    getItem: (key) => storage.getItem(key),
    async setItem(key, value) {
      try {
        await storage.setItem(key, value);
      } catch (cause) {
        throw new PlatformError('STORAGE_WRITE_FAILED', `Cannot write key ${key}`, { cause });
      }
    },
    removeItem: (key) => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
