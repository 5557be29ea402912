import { MIME_TYPE_BY_FILE_FORMAT } from '@putlog/domain';
import axios from 'axios';
import type { DownloadRequest } from '../../platform/download';
import type { PlatformServices } from '../../platform/PlatformServices';
import { parseErrorBody, toFailure } from '../errors';
import type { FileRequest } from './downloadRequests';

interface DownloadOptions extends Pick<DownloadRequest, 'signal' | 'onProgress'> {
  getHeaders: (forceRefresh: boolean) => Promise<Record<string, string>>;
}

/** Resolves with true once the file is saved or shared, and with false when it is cancelled. */
export async function downloadFile(
  { fileDownloader, serverUrl }: PlatformServices,
  { url, params, fileName, format }: FileRequest,
  { getHeaders, signal, onProgress }: DownloadOptions,
): Promise<boolean> {
  async function sendRequest(forceRefresh: boolean): Promise<boolean> {
    const result = await fileDownloader.downloadFile({
      url: axios.getUri({ baseURL: `${serverUrl}/api`, url, params }),
      headers: await getHeaders(forceRefresh),
      fileName,
      mimeType: MIME_TYPE_BY_FILE_FORMAT[format],
      signal,
      onProgress,
    });
    if (result.outcome === 'refused') throw parseErrorBody(result.body);
    return result.outcome === 'delivered';
  }

  try {
    return await sendRequest(false);
  } catch (error) {
    const { code } = toFailure(error);
    // The refresh is refused for a deactivated user, which ends the session.
    if (code === 'ACCESS_TOKEN_INVALID' || code === 'USER_DEACTIVATED') return sendRequest(true);
    throw error;
  }
}
