import { createHash, randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoStorage } from './photoStorage';

async function flushDirectory(directory: string): Promise<void> {
  // Windows cannot flush a directory handle.
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/**
 * Keys each file by the SHA-256 of its content, so that repeated and concurrent uploads write
 * the same file. A temporary file is renamed only after it has been flushed to disk.
 */
export function createFileSystemPhotoStorage(rootDirectory: string): PhotoStorage {
  const getFilePath = (key: string): string =>
    path.join(rootDirectory, key.slice(0, 2), `${key}.jpg`);

  return {
    async writeFile(content) {
      const key = createHash('sha256').update(content).digest('hex');
      const filePath = getFilePath(key);
      const directory = path.dirname(filePath);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(directory, { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
      await Promise.all([directory, rootDirectory].map(flushDirectory));
      return key;
    },
    readFile: (key) => readFile(getFilePath(key)),
    openReadStream: async (key) => (await open(getFilePath(key))).createReadStream(),
  };
}
