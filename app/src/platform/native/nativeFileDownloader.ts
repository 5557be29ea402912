import {
  CachesDirectoryPath,
  downloadFile,
  type DownloadResultT,
  mkdir,
  stopDownload,
} from '@dr.pogodin/react-native-fs';
import { AxiosHeaders } from 'axios';
import Share from 'react-native-share';
import {
  assertContentType,
  type DownloadRequest,
  type FileDownloader,
  STALL_TIMEOUT_MS,
} from '../download';
import { PlatformError } from '../PlatformError';
import { deleteFileIfExists } from './deleteFileIfExists';

const PROGRESS_INTERVAL_MS = 200;

/** Resolves for every HTTP status. Rejects on a network failure, and at once on an abort. */
function transferFile(
  { url, headers, signal, onProgress }: DownloadRequest,
  filePath: string,
): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: filePath,
      headers,
      cacheable: false,
      connectionTimeout: STALL_TIMEOUT_MS,
      readTimeout: STALL_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) =>
        onProgress(bytesWritten, contentLength > 0 ? contentLength : null),
      // iOS never settles the promise of an interrupted transfer that it could resume.
      resumable: () => reject(new Error(`Download job ${jobId} was interrupted`)),
    });
    const abortTransfer = (): void => {
      stopDownload(jobId);
      reject(new Error(`Download job ${jobId} was aborted`));
    };
    signal.addEventListener('abort', abortTransfer);
    if (signal.aborted) abortTransfer();
    promise.finally(() => signal.removeEventListener('abort', abortTransfer)).then(resolve, reject);
  });
}

function validateResponse({ headers, bytesWritten }: DownloadResultT, mimeType: string): void {
  // The case of the header names differs between platforms and HTTP versions.
  const responseHeaders = AxiosHeaders.from(headers);
  assertContentType(String(responseHeaders.get('content-type')), mimeType);
  // The Content-Length of a compressed response does not count the bytes that are written.
  const hasLength =
    responseHeaders.has('content-length') && !responseHeaders.has('content-encoding');
  const expectedBytes = hasLength ? Number(responseHeaders.get('content-length')) : bytesWritten;
  // iOS reports 0 bytes, and no error, when it cannot store the file.
  if (bytesWritten === 0 || bytesWritten !== expectedBytes) {
    throw new Error(`The file is empty or truncated: ${bytesWritten} of ${expectedBytes} bytes`);
  }
}

export const nativeFileDownloader: FileDownloader = {
  async downloadFile(request) {
    const { fileName, mimeType, signal } = request;
    // Android shares files only from the cache directory. A shared file stays until the system
    // evicts it, because the receiving app reads it after the share sheet has closed.
    const outputDirectory = `${CachesDirectoryPath}/downloads`;
    const filePath = `${outputDirectory}/${fileName}`;
    try {
      await mkdir(outputDirectory);
      const response = await transferFile(request, filePath);
      if (response.statusCode !== 200) {
        return { outcome: 'refused', status: response.statusCode, body: response.body ?? '' };
      }
      validateResponse(response, mimeType);
      const { success } = await Share.open({
        url: `file://${encodeURI(outputDirectory)}/${encodeURIComponent(fileName)}`,
        type: mimeType,
        failOnCancel: false,
      });
      return { outcome: success ? 'delivered' : 'cancelled' };
    } catch (cause) {
      await deleteFileIfExists(filePath).catch(() => undefined);
      if (signal.aborted) return { outcome: 'cancelled' };
      throw new PlatformError('DOWNLOAD_FAILED', `Cannot download ${fileName}`, { cause });
    }
  },
};
