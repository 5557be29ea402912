import { assertContentType, type FileDownloader, STALL_TIMEOUT_MS } from '../download';
import { PlatformError } from '../PlatformError';

/** The browser reads the object URL after the click, and reports no completion. */
const OBJECT_URL_LIFETIME_MS = 60_000;

function saveFile(file: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** The Content-Length of a compressed response does not count the bytes that are read. */
function getTotalBytes(headers: Headers): number | null {
  const contentLength = headers.get('content-length');
  return contentLength === null || headers.has('content-encoding') ? null : Number(contentLength);
}

/** Rejects when the connection ends before the declared length or the last chunk. */
function readBody(response: Response, onChunk: (receivedBytes: number) => void): Promise<Blob> {
  let receivedBytes = 0;
  const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedBytes += chunk.byteLength;
      onChunk(receivedBytes);
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(byteCounter), response).blob();
}

export const webFileDownloader: FileDownloader = {
  async downloadFile({ url, headers, fileName, mimeType, signal, onProgress }) {
    const controller = new AbortController();
    const abortTransfer = (): void => controller.abort();
    let stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
    signal.addEventListener('abort', abortTransfer, { signal: controller.signal });

    try {
      signal.throwIfAborted();
      const response = await fetch(url, { headers, cache: 'no-store', signal: controller.signal });
      if (response.status !== 200) {
        return { outcome: 'refused', status: response.status, body: await response.text() };
      }
      assertContentType(response.headers.get('content-type') ?? '', mimeType);
      const totalBytes = getTotalBytes(response.headers);
      const file = await readBody(response, (receivedBytes) => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
        onProgress(receivedBytes, totalBytes);
      });
      saveFile(file, fileName);
      return { outcome: 'delivered' };
    } catch (cause) {
      if (signal.aborted) return { outcome: 'cancelled' };
      throw new PlatformError('DOWNLOAD_FAILED', `Cannot download ${fileName}`, { cause });
    } finally {
      clearTimeout(stallTimer);
      abortTransfer();
    }
  },
};
