import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { signUpCompany } from '@putlog/server/test/accounts';
import createTemplateDatabase from '@putlog/server/test/globalSetup';
import { startAppServer } from './startAppServer';
import { writeQrVideo } from './writeQrVideo';

export { expect };

export const test = baseTest.extend({
  templateDatabaseName: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      let databaseName;
      const dropDatabase = await createTemplateDatabase({
        provide: (_key, name) => (databaseName = name),
      });
      await use(databaseName);
      await dropDatabase();
    },
    { scope: 'worker' },
  ],

  cameraFilePath: [
    async ({ browserName }, use) => {
      const directory = await mkdtemp(path.join(tmpdir(), `putlog-${browserName}-`));
      const filePath = path.join(directory, 'camera.y4m');
      await writeQrVideo(filePath, []);
      await use(filePath);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ launchOptions, cameraFilePath }, use) =>
      use({
        ...launchOptions,
        args: [
          ...launchOptions.args,
          '--deny-permission-prompts',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${cameraFilePath}`,
        ],
      }),
    { scope: 'worker' },
  ],

  /** Each test has its own server, database, clock and mailer. */
  server: async ({ templateDatabaseName }, use) => {
    const server = await startAppServer(templateDatabaseName);
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  context: async ({ context }, use) => {
    const pageErrors = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await use(context);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  /** A new company's manager, with an API client. */
  manager: async ({ server }, use) => use(await signUpCompany(server)),

  /** Grants the camera, which is otherwise denied. Chromium reads the file as the camera starts. */
  camera: async ({ context, cameraFilePath }, use) => {
    const showQrCodes = (...payloads) => writeQrVideo(cameraFilePath, payloads);
    await showQrCodes();
    await context.grantPermissions(['camera']);
    await use({ showQrCodes });
  },
});
