import assert from 'node:assert/strict';
import { addAbortSignal, Readable } from 'node:stream';
import { ZipFile } from 'yazl';

/** A central directory record without its file name: the fixed part and the timestamp field. */
const DIRECTORY_RECORD_BYTES = 55;
const YAZL_ZIP64_ESTIMATE_THRESHOLD_BYTES = 0xffff;

interface ZipEntry {
  fileName: string;
  byteCount: number;
  modifiedAt: Date;
  openReadStream: () => Promise<Readable>;
}

/**
 * yazl's size estimate counts Zip64 end records from a 64 KiB central directory, but it writes them
 * only from 4 GiB. Forcing them in that case keeps the estimate exact.
 */
function isZip64Estimated(entries: ZipEntry[]): boolean {
  const directoryByteCount = entries.reduce(
    (total, { fileName }) => total + DIRECTORY_RECORD_BYTES + Buffer.byteLength(fileName),
    0,
  );
  return directoryByteCount >= YAZL_ZIP64_ESTIMATE_THRESHOLD_BYTES;
}

/** Stores `entries` uncompressed, with one source open at a time. Destroying `content` closes it. */
export async function streamZip(
  entries: ZipEntry[],
): Promise<{ content: Readable; byteCount?: number }> {
  const zipFile = new ZipFile();
  const content = zipFile.outputStream;
  assert(content instanceof Readable);
  const closeController = new AbortController();
  const destroyContent = (error: unknown): void => void content.destroy(error as Error);
  content.on('close', () => closeController.abort());
  zipFile.on('error', destroyContent);

  for (const { fileName, byteCount, modifiedAt, openReadStream } of entries) {
    const options = { compress: false, size: byteCount, mtime: modifiedAt };
    zipFile.addReadStreamLazy(fileName, options, (provideSource) => {
      openReadStream().then((source) => {
        source.on('error', destroyContent);
        provideSource(null, addAbortSignal(closeController.signal, source));
      }, destroyContent);
    });
  }
  return new Promise((resolve) => {
    const options = { forceZip64Format: isZip64Estimated(entries), comment: '' };
    zipFile.end(options, (byteCount?: number) => resolve({ content, byteCount }));
  });
}
