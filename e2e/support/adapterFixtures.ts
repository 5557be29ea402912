import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { test as baseTest } from '@playwright/test';
import { build } from 'esbuild';

/** Runs the platform adapters in an otherwise empty page. */
export const test = baseTest.extend({
  adapterScript: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const { outputFiles } = await build({
        entryPoints: [path.join(import.meta.dirname, 'adapterEntry.ts')],
        bundle: true,
        write: false,
      });
      await use(outputFiles[0].text);
    },
    { scope: 'worker' },
  ],

  implementation: ['web', { option: true }],

  /** The page's origin. A test adds request handlers to `handlersByPath`. */
  origin: async ({ adapterScript }, use) => {
    const handlersByPath = {
      '/': (response) => response.end('<!doctype html><script src="/adapters.js"></script>'),
      '/adapters.js': (response) => response.end(adapterScript),
    };
    const server = createServer((request, response) => {
      const handleRequest = handlersByPath[request.url];
      if (handleRequest) handleRequest(response, request);
      else response.writeHead(404).end();
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    await use({ url: `http://127.0.0.1:${server.address().port}`, handlersByPath });
    server.close().closeAllConnections();
  },

  createAdapters: async ({ page, origin, implementation }, use) => {
    await page.goto(origin.url);
    await use(() =>
      page.evaluateHandle((name) => globalThis.adapterFactories[name](), implementation),
    );
  },

  adapters: async ({ createAdapters }, use) => use(await createAdapters()),
});
