import type {
  DownloadRequest,
  DownloadResult,
  FileDownloader,
} from '../../../app/src/platform/download';

/** Records each request and answers with `result`. */
export interface FakeFileDownloader extends FileDownloader {
  readonly requests: DownloadRequest[];
  result: DownloadResult;
}

export function createFakeFileDownloader(): FakeFileDownloader {
  const downloader: FakeFileDownloader = {
    requests: [],
    result: { outcome: 'delivered' },
    downloadFile: (request) => {
      downloader.requests.push(request);
      return Promise.resolve(downloader.result);
    },
  };
  return downloader;
}
