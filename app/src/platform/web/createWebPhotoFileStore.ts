import { PlatformError } from '../PlatformError';
import type { PhotoFileStore } from '../storage';
import { createIndexedDbStore } from './createIndexedDbStore';

export function createWebPhotoFileStore(databaseName: string): PhotoFileStore {
  // Safari's private windows refuse to store a Blob.
  const store = createIndexedDbStore<ArrayBuffer>(databaseName);
  const displayUrisByPhotoId = new Map<string, string>();

  async function readFile(photoId: string): Promise<Blob | null> {
    const bytes = await store.getItem(photoId);
    return bytes && new Blob([bytes], { type: 'image/jpeg' });
  }

  return {
    async saveFile(photoId, temporaryUri) {
      const bytes = await (await fetch(temporaryUri)).arrayBuffer();
      URL.revokeObjectURL(temporaryUri);
      if (bytes.byteLength === 0) {
        throw new PlatformError('FILE_EMPTY', `Photo ${photoId} has 0 bytes`);
      }
      await store.setItem(photoId, bytes);
    },
    async getDisplayUri(photoId) {
      const file = await readFile(photoId);
      if (!file) return null;
      const displayUri = displayUrisByPhotoId.get(photoId) ?? URL.createObjectURL(file);
      displayUrisByPhotoId.set(photoId, displayUri);
      return displayUri;
    },
    async appendFile(formData, fieldName, photoId) {
      const file = await readFile(photoId);
      if (file) formData.append(fieldName, file, `${photoId}.jpg`);
      return file !== null;
    },
    async deleteFile(photoId) {
      await store.removeItem(photoId);
      const displayUri = displayUrisByPhotoId.get(photoId);
      if (displayUri) URL.revokeObjectURL(displayUri);
      displayUrisByPhotoId.delete(photoId);
    },
  };
}
