import { DocumentDirectoryPath, exists, mkdir, moveFile, stat } from '@dr.pogodin/react-native-fs';
import { PlatformError } from '../PlatformError';
import type { PhotoFileStore } from '../storage';
import { deleteFileIfExists } from './deleteFileIfExists';

/** iOS moves the documents directory on each app update, so no absolute path is ever stored. */
function getPhotoDirectory(): string {
  return `${DocumentDirectoryPath}/photos`;
}

function getPhotoPath(photoId: string): string {
  return `${getPhotoDirectory()}/${photoId}.jpg`;
}

async function getPhotoUri(photoId: string): Promise<string | null> {
  const photoPath = getPhotoPath(photoId);
  return (await exists(photoPath)) ? `file://${encodeURI(photoPath)}` : null;
}

export const nativePhotoFileStore: PhotoFileStore = {
  async saveFile(photoId, temporaryUri) {
    try {
      const temporaryPath = decodeURI(temporaryUri.replace(/^file:\/\//, ''));
      const { size } = await stat(temporaryPath);
      if (size === 0) throw new PlatformError('FILE_EMPTY', `${temporaryUri} is empty`);
      await mkdir(getPhotoDirectory());
      await moveFile(temporaryPath, getPhotoPath(photoId));
    } catch (cause) {
      if (cause instanceof PlatformError) throw cause;
      throw new PlatformError('STORAGE_WRITE_FAILED', `Cannot save photo ${photoId}`, { cause });
    }
  },

  getDisplayUri: getPhotoUri,

  async appendFile(formData, fieldName, photoId) {
    // Uploading a missing file would fail as a network error, and so be retried without end.
    const uri = await getPhotoUri(photoId);
    if (uri === null) return false;
    // React Native's FormData takes a file reference where the DOM's takes a Blob.
    const filePart = { uri, name: `${photoId}.jpg`, type: 'image/jpeg' };
    formData.append(fieldName, filePart as unknown as Blob);
    return true;
  },

  deleteFile: (photoId) => deleteFileIfExists(getPhotoPath(photoId)),
};
