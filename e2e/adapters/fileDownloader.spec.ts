import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { test as adapterTest } from '../support/adapterFixtures';

const ZIP_HEADERS = { 'content-type': 'application/zip', 'content-length': 10 };

const test = adapterTest.extend({
  /** A download whose request has reached the server. The test writes the `response`. */
  transfer: async ({ adapters, origin, page }, use) => {
    await page.clock.install();
    const savedFiles = [];
    page.on('download', (download) => savedFiles.push(download));
    const exchange = new Promise((resolve) => {
      origin.handlersByPath['/photos.zip'] = (response, request) => resolve({ response, request });
    });
    const state = await adapters.evaluateHandle(({ fileDownloader }) => {
      const state = { controller: new AbortController() };
      state.result = fileDownloader
        .downloadFile({
          url: '/photos.zip',
          headers: { authorization: 'Bearer token' },
          fileName: 'Riverside photos.zip',
          mimeType: 'application/zip',
          signal: state.controller.signal,
          onProgress: (...progress) => (state.progress = progress),
        })
        .catch((error) => error.code);
      return state;
    });
    await use({
      ...(await exchange),
      savedFiles,
      getProgress: () => state.evaluate(({ progress }) => progress),
      getResult: () => state.evaluate(({ result }) => result),
      abortSignal: () => state.evaluate(({ controller }) => controller.abort()),
    });
  },
});

test('reports progress and saves a slow file under its name', async ({ transfer, page }) => {
  transfer.response.writeHead(200, ZIP_HEADERS);
  for (const receivedBytes of [4, 8]) {
    transfer.response.write('abcd');
    await expect.poll(transfer.getProgress).toEqual([receivedBytes, 10]);
    await page.clock.fastForward(16_000);
  }
  transfer.response.end('ef');

  expect(await transfer.getResult()).toEqual({ outcome: 'delivered' });
  expect(transfer.request.headers.authorization).toBe('Bearer token');
  await expect.poll(() => transfer.savedFiles[0]?.suggestedFilename()).toBe('Riverside photos.zip');
  expect(await readFile(await transfer.savedFiles[0].path(), 'utf8')).toBe('abcdabcdef');
});

for (const [condition, interruptTransfer, expectedResult] of [
  ['is truncated', ({ response }) => response.socket.end(), 'DOWNLOAD_FAILED'],
  ['stalls for 30 s', (_, page) => page.clock.fastForward(30_000), 'DOWNLOAD_FAILED'],
  ['is cancelled', ({ abortSignal }) => abortSignal(), { outcome: 'cancelled' }],
]) {
  test(`saves nothing when the transfer ${condition}`, async ({ transfer, page }) => {
    transfer.response.writeHead(200, ZIP_HEADERS).write('abcd');
    await expect.poll(transfer.getProgress).toEqual([4, 10]);
    await interruptTransfer(transfer, page);

    expect(await transfer.getResult()).toEqual(expectedResult);
    expect(transfer.savedFiles).toEqual([]);
  });
}

test('rejects a 200 response of another content type', async ({ transfer }) => {
  transfer.response.writeHead(200, { 'content-type': 'text/html' }).end('Wi-Fi login');
  expect(await transfer.getResult()).toBe('DOWNLOAD_FAILED');
});

test('returns the status and body of a refusal', async ({ transfer }) => {
  transfer.response.writeHead(413).end('{"error":{}}');
  expect(await transfer.getResult()).toEqual({
    outcome: 'refused',
    status: 413,
    body: '{"error":{}}',
  });
});
