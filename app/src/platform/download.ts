export const STALL_TIMEOUT_MS = 30_000;

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  /** A 200 response of another type, such as a Wi-Fi login page, is a failed download. */
  mimeType: string;
  signal: AbortSignal;
  /** `totalBytes` is null when the response has no Content-Length. */
  onProgress: (receivedBytes: number, totalBytes: number | null) => void;
}

export type DownloadResult =
  { outcome: 'delivered' | 'cancelled' } | { outcome: 'refused'; status: number; body: string };

export interface FileDownloader {
  /**
   * Downloads the whole file, then shares it (phone) or saves it (web). A stalled, interrupted or
   * truncated transfer delivers nothing and rejects with the PlatformError `DOWNLOAD_FAILED`.
   */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
}

export function assertContentType(contentType: string, expectedMimeType: string): void {
  if (!contentType.startsWith(expectedMimeType)) {
    throw new Error(`Content-Type must be ${expectedMimeType}, received "${contentType}"`);
  }
}
