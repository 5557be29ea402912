import { PlatformError } from '../../../app/src/platform/PlatformError';
import type { KeyValueStore, PhotoFileStore, TokenStore } from '../../../app/src/platform/storage';

export interface FakeKeyValueStore extends KeyValueStore {
  readonly values: Map<string, string>;
  /** While true, every write rejects with `STORAGE_WRITE_FAILED`. */
  isFull: boolean;
}

/** Temporary and display URIs are base64 data URIs. */
export interface FakePhotoFileStore extends PhotoFileStore {
  readonly dataUrisByPhotoId: Map<string, string>;
  /** While true, every write rejects with `STORAGE_WRITE_FAILED`. */
  isFull: boolean;
}

function rejectWrite(key: string): Promise<never> {
  return Promise.reject(new PlatformError('STORAGE_WRITE_FAILED', `No space left for key ${key}`));
}

function decodeDataUri(dataUri: string): Uint8Array<ArrayBuffer> {
  const binary = atob(dataUri.slice(dataUri.indexOf(',') + 1));
  return Uint8Array.from(binary, (character) => character.charCodeAt(0));
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const values = new Map<string, string>();
  const store: FakeKeyValueStore = {
    values,
    isFull: false,
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => {
      if (store.isFull) return rejectWrite(key);
      values.set(key, value);
      return Promise.resolve();
    },
    removeItem: (key) => {
      values.delete(key);
      return Promise.resolve();
    },
    getAllKeys: () => Promise.resolve([...values.keys()]),
  };
  return store;
}

export function createFakePhotoFileStore(): FakePhotoFileStore {
  const dataUrisByPhotoId = new Map<string, string>();
  const store: FakePhotoFileStore = {
    dataUrisByPhotoId,
    isFull: false,
    saveFile: (photoId, temporaryUri) => {
      if (decodeDataUri(temporaryUri).length === 0) {
        return Promise.reject(new PlatformError('FILE_EMPTY', `Photo ${photoId} has 0 bytes`));
      }
      if (store.isFull) return rejectWrite(photoId);
      dataUrisByPhotoId.set(photoId, temporaryUri);
      return Promise.resolve();
    },
    getDisplayUri: (photoId) => Promise.resolve(dataUrisByPhotoId.get(photoId) ?? null),
    appendFile: (formData, fieldName, photoId) => {
      const dataUri = dataUrisByPhotoId.get(photoId);
      if (dataUri) {
        const file = new Blob([decodeDataUri(dataUri)], { type: 'image/jpeg' });
        formData.append(fieldName, file, `${photoId}.jpg`);
      }
      return Promise.resolve(dataUri !== undefined);
    },
    deleteFile: (photoId) => {
      dataUrisByPhotoId.delete(photoId);
      return Promise.resolve();
    },
  };
  return store;
}

/** Holds the refresh token in `keyValueStore`, as the phone holds it in the keychain. */
export function createFakeTokenStore(
  keyValueStore: KeyValueStore = createFakeKeyValueStore(),
): TokenStore {
  const key = 'refreshToken';
  return {
    transport: 'body',
    readRefreshToken: () => keyValueStore.getItem(key),
    writeRefreshToken: (refreshToken) => keyValueStore.setItem(key, refreshToken),
    clearRefreshToken: () => keyValueStore.removeItem(key),
  };
}
