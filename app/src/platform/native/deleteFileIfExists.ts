import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** `unlink` rejects when the file is missing. */
export async function deleteFileIfExists(filePath: string): Promise<void> {
  if (await exists(filePath)) await unlink(filePath);
}
