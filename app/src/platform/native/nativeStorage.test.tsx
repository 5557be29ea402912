import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createNativeKeyValueStore } from './createNativeKeyValueStore';
import { createNativeTokenStore } from './createNativeTokenStore';
import { nativePhotoFileStore } from './nativePhotoFileStore';

const mockFileSizes = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '',
  exists: async (filePath) => mockFileSizes.has(filePath),
  stat: async (filePath) => ({ size: mockFileSizes.get(filePath) }),
  mkdir: jest.fn(),
  async moveFile(sourcePath, targetPath) {
    mockFileSizes.set(targetPath, mockFileSizes.get(sourcePath)).delete(sourcePath);
  },
  async unlink(filePath) {
    if (!mockFileSizes.delete(filePath)) throw new Error('ENOENT');
  },
}));

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(() => {
    const values = new Map();
    return {
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => values.set(key, value),
      removeItem: async (key) => values.delete(key),
    };
  }),
}));

jest.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: jest.fn(async () => credentials),
    setGenericPassword: jest.fn(
      async (username, password) => (credentials = { username, password }),
    ),
    resetGenericPassword: async () => (credentials = false),
  };
});

describe('nativePhotoFileStore', () => {
  const fileSystem = jest.requireMock('@dr.pogodin/react-native-fs');
  const savePhoto = () => nativePhotoFileStore.saveFile('photo-1', 'file:///tmp/new%20photo.jpg');

  beforeEach(() => {
    fileSystem.DocumentDirectoryPath = '/container-1/Documents';
    mockFileSizes.clear();
    mockFileSizes.set('/tmp/new photo.jpg', 300_000);
  });

  it('moves the temporary file into the documents directory', async () => {
    await savePhoto();
    expect([...mockFileSizes]).toEqual([['/container-1/Documents/photos/photo-1.jpg', 300_000]]);
  });

  it('displays and uploads a photo after an update has moved the documents directory', async () => {
    await savePhoto();
    const movedPath = '/container-2/Documents/photos/photo-1.jpg';
    await fileSystem.moveFile('/container-1/Documents/photos/photo-1.jpg', movedPath);
    fileSystem.DocumentDirectoryPath = '/container-2/Documents';

    const formData = { append: jest.fn() };
    const uri = `file://${movedPath}`;
    expect(await nativePhotoFileStore.getDisplayUri('photo-1')).toBe(uri);
    expect(await nativePhotoFileStore.appendFile(formData, 'file', 'photo-1')).toBe(true);
    expect(formData.append).toHaveBeenCalledWith('file', {
      uri,
      name: 'photo-1.jpg',
      type: 'image/jpeg',
    });
  });

  it('reports a deleted photo as missing, and deletes it again without an error', async () => {
    await savePhoto();
    await nativePhotoFileStore.deleteFile('photo-1');
    await nativePhotoFileStore.deleteFile('photo-1');
    expect(await nativePhotoFileStore.getDisplayUri('photo-1')).toBeNull();
    expect(await nativePhotoFileStore.appendFile({}, 'file', 'photo-1')).toBe(false);
  });

  it('rejects an empty file with FILE_EMPTY', async () => {
    mockFileSizes.set('/tmp/new photo.jpg', 0);
    await expect(savePhoto()).rejects.toMatchObject({ code: 'FILE_EMPTY' });
    expect(await nativePhotoFileStore.getDisplayUri('photo-1')).toBeNull();
  });

  it('rejects with STORAGE_WRITE_FAILED when storage is full', async () => {
    fileSystem.mkdir.mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(savePhoto()).rejects.toMatchObject({ code: 'STORAGE_WRITE_FAILED' });
  });
});

describe('createNativeKeyValueStore', () => {
  it('rejects a failed read, and a failed write with STORAGE_WRITE_FAILED', async () => {
    const rejectCall = () => Promise.reject(new Error('SQLITE_IOERR'));
    createAsyncStorage.mockReturnValueOnce({ getItem: rejectCall, setItem: rejectCall });
    const store = createNativeKeyValueStore('test');
    await expect(store.getItem('key')).rejects.toThrow('SQLITE_IOERR');
    await expect(store.setItem('key', 'value')).rejects.toMatchObject({
      code: 'STORAGE_WRITE_FAILED',
    });
  });
});

describe('createNativeTokenStore', () => {
  const createTokenStore = () => createNativeTokenStore(createNativeKeyValueStore('installation'));
  let tokenStore;

  beforeEach(async () => {
    tokenStore = createTokenStore();
    await tokenStore.writeRefreshToken('token-1');
  });

  it('stores the token for this device only, with no biometric prompt', async () => {
    expect(await tokenStore.readRefreshToken()).toBe('token-1');
    expect(setGenericPassword.mock.lastCall[2]).toEqual({
      service: expect.any(String),
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  it('ignores the token of an earlier installation', async () => {
    expect(await createTokenStore().readRefreshToken()).toBeNull();
  });

  it('rejects a failed keychain read and keeps the token', async () => {
    getGenericPassword.mockRejectedValueOnce(new Error('Keystore operation failed'));
    await expect(tokenStore.readRefreshToken()).rejects.toThrow('Keystore operation failed');
    expect(await tokenStore.readRefreshToken()).toBe('token-1');
  });

  it('removes a cleared token from the keychain', async () => {
    await tokenStore.clearRefreshToken();
    expect(await tokenStore.readRefreshToken()).toBeNull();
    expect(await getGenericPassword()).toBe(false);
  });
});
