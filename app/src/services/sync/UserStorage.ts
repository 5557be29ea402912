import type { KeyValueStore } from '../../platform/storage';

/** The device's storage, and the user whose records an operation reads and writes. */
export interface UserStorage {
  store: KeyValueStore;
  userId: string;
}
