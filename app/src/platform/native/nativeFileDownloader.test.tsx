import { downloadFile, stopDownload, unlink } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { nativeFileDownloader } from './nativeFileDownloader';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  exists: async () => true,
  mkdir: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const JOB_ID = 7;
const FILE_PATH = '/cache/downloads/Gerüst #1.zip';
const PENDING_PROMISE = new Promise(() => undefined);
const ZIP_RESPONSE = {
  statusCode: 200,
  bytesWritten: 100,
  headers: { 'Content-Type': 'application/zip', 'content-length': '100' },
};

/** `runTransfer` receives the library's options and returns the library's result. */
function startDownload(runTransfer, overrides = {}) {
  downloadFile.mockImplementation((options) => ({
    jobId: JOB_ID,
    promise: Promise.resolve(options).then(runTransfer),
  }));
  return nativeFileDownloader.downloadFile({
    url: 'https://putlog.example.com/api/projects/1/photos.zip',
    headers: { Authorization: 'Bearer access-token' },
    fileName: 'Gerüst #1.zip',
    mimeType: 'application/zip',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  Share.open.mockResolvedValue({ success: true });
});

it('downloads to the cache directory with the token, reports progress and shares the file', async () => {
  const onProgress = jest.fn();
  const runTransfer = ({ progress }) => {
    progress({ bytesWritten: 40, contentLength: 100 });
    progress({ bytesWritten: 60, contentLength: -1 });
    return ZIP_RESPONSE;
  };

  expect(await startDownload(runTransfer, { onProgress })).toEqual({ outcome: 'delivered' });
  expect(downloadFile.mock.lastCall[0]).toMatchObject({
    toFile: FILE_PATH,
    headers: { Authorization: 'Bearer access-token' },
    readTimeout: 30_000,
  });
  expect(onProgress.mock.calls).toEqual([
    [40, 100],
    [60, null],
  ]);
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/downloads/Ger%C3%BCst%20%231.zip',
    type: 'application/zip',
  });
});

it('accepts a compressed response that is larger than its Content-Length', async () => {
  const headers = { ...ZIP_RESPONSE.headers, 'Content-Encoding': 'gzip' };
  expect(await startDownload(() => ({ statusCode: 200, bytesWritten: 900, headers }))).toEqual({
    outcome: 'delivered',
  });
});

it.each([401, 413])('returns status %i with its body and shares nothing', async (status) => {
  const body = '{"error":{}}';
  expect(await startDownload(() => ({ statusCode: status, body }))).toEqual({
    outcome: 'refused',
    status,
    body,
  });
  expect(Share.open).not.toHaveBeenCalled();
});

it.each([
  ['a Wi-Fi login page', () => ({ ...ZIP_RESPONSE, headers: { 'content-type': 'text/html' } })],
  ['a truncated file', () => ({ ...ZIP_RESPONSE, bytesWritten: 99 })],
  ['a read timeout', () => Promise.reject(new Error('timeout'))],
  [
    'an interruption that iOS never settles',
    ({ resumable }) => {
      resumable();
      return PENDING_PROMISE;
    },
  ],
])(
  'rejects %s with DOWNLOAD_FAILED, deletes the file and shares nothing',
  async (_description, runTransfer) => {
    await expect(startDownload(runTransfer)).rejects.toMatchObject({ code: 'DOWNLOAD_FAILED' });
    expect(unlink).toHaveBeenCalledWith(FILE_PATH);
    expect(Share.open).not.toHaveBeenCalled();
  },
);

it('stops a stalled transfer as soon as the signal aborts', async () => {
  const controller = new AbortController();
  const runTransfer = () => {
    controller.abort();
    return PENDING_PROMISE;
  };
  expect(await startDownload(runTransfer, { signal: controller.signal })).toEqual({
    outcome: 'cancelled',
  });
  expect(stopDownload).toHaveBeenCalledWith(JOB_ID);
  expect(Share.open).not.toHaveBeenCalled();
});

it('treats a dismissed share sheet as a cancellation', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  });
  expect(await startDownload(() => ZIP_RESPONSE)).toEqual({ outcome: 'cancelled' });
});
