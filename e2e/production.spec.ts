import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test as baseTest } from '@playwright/test';
import { getTagPayload } from '@putlog/domain';
import { createProject, createScaffold, createTagCodes } from '@putlog/server/test/scaffolds';
import { createServerEnvironment, startServerProcess } from '@putlog/server/test/serverProcess';
import { DEMO_CREDENTIALS } from '../dev/demo/logins';
import { expect, test as appTest } from './support/fixtures';
import {
  linkToNewScaffold,
  saveSafeInspection,
  signUp,
  waitForServiceWorker,
} from './support/flows';
import { getControl, getStatusPanel } from './support/locators';
import { REPOSITORY_DIRECTORY, WEB_DIRECTORY } from './support/paths';
import { signIn } from './support/signIn';

const test = appTest.extend({
  /** The process that `npm start` runs. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  server: async ({}, use) => {
    const { variables, remove } = await createServerEnvironment();
    const server = await startServerProcess({ ...variables, HOST: '127.0.0.1' });
    await use(server);
    await server.stop('SIGKILL');
    await remove();
  },
});

test.use({ serviceWorkers: 'allow' });

test('signs up, scans and inspects with no console error and no request to another origin', async ({
  page,
  context,
  server,
  camera,
}) => {
  const consoleErrors = [];
  const origins = new Set();
  context.on('console', (message) => {
    if (message.type() === 'error')
      consoleErrors.push(`${message.text()} ${message.location().url}`);
  });
  context.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.goto('/');
  const manager = await signUp(page);
  await expect(page.getByText('14 days left')).toBeVisible();
  await createProject(manager);
  const [tagCode] = await createTagCodes(manager, 1);
  await camera.showQrCodes(getTagPayload(tagCode));
  await page.goto('/projects');
  await expect(getControl(page, /Riverside Block A/)).toBeVisible();
  await getControl(page, 'Scan').click();
  await linkToNewScaffold(page, 'S-01');
  await saveSafeInspection(page);

  await expect(page.getByText('Sent to the office')).toBeVisible();
  await expect(getStatusPanel(page).getByRole('heading')).toHaveText('Safe');
  expect(consoleErrors).toEqual([]);
  expect([...origins]).toEqual([server.url]);
});

test('starts, scans and loads its fonts from the service worker while the server is down', async ({
  page,
  context,
  server,
  manager,
  camera,
}) => {
  const scaffold = await createScaffold(manager);
  await camera.showQrCodes(getTagPayload(scaffold.currentTagCode));
  await signIn(page, manager);
  await waitForServiceWorker(page);
  await server.stop('SIGKILL');
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');

  await page.goto('/scan');

  await expect(page.getByRole('heading', { name: 'S-01' })).toBeVisible();
  const loadedFontFamilies = await page.evaluate(async () =>
    [...(await document.fonts.ready)]
      .filter(({ status }) => status === 'loaded')
      .map(({ family }) => family),
  );
  expect(loadedFontFamilies).toEqual(expect.arrayContaining(['Inter Variable', 'Ionicons']));
});

baseTest('the web bundle has no demo login and no module from dev/', async () => {
  const assetDirectory = path.join(WEB_DIRECTORY, 'assets');
  const fileNames = await readdir(assetDirectory);
  const readAssets = (extension) =>
    Promise.all(
      fileNames
        .filter((name) => name.endsWith(extension))
        .map((name) => readFile(path.join(assetDirectory, name), 'utf8')),
    );

  const code = (await readAssets('.js')).join('');
  expect(code).toContain('Putlog');
  expect(DEMO_CREDENTIALS.filter((value) => code.includes(value))).toEqual([]);

  const topLevelDirectories = (await readAssets('.js.map'))
    .flatMap((sourceMap) => JSON.parse(sourceMap).sources)
    .map((source) => path.relative(REPOSITORY_DIRECTORY, path.resolve(assetDirectory, source)))
    .map((modulePath) => modulePath.split(path.sep)[0]);
  expect(new Set(topLevelDirectories)).toEqual(new Set(['app', 'domain', 'node_modules']));
});
