import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase } from '@putlog/server/test/temporaryDatabase';
import { DEMO_MANAGER, DEMO_PASSWORD } from '../dev/demo/logins';
import { expect, test as appTest } from './support/fixtures';
import { submitForm } from './support/flows';
import { getAvailablePort } from './support/getAvailablePort';
import { getControl, getStatusPanel } from './support/locators';
import { REPOSITORY_DIRECTORY } from './support/paths';

const test = appTest.extend({
  /** The process that `npm run dev` runs, started on an empty database. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  server: async ({}, use) => {
    const database = await createTemporaryDatabase();
    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'putlog-dev-'));
    const [apiPort, webPort] = await Promise.all([getAvailablePort(), getAvailablePort()]);
    const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
      cwd: path.join(REPOSITORY_DIRECTORY, 'dev'),
      env: {
        ...process.env,
        DATABASE_URL: database.url,
        DATA_DIRECTORY: dataDirectory,
        API_HOST: undefined,
        API_PORT: apiPort,
        WEB_PORT: webPort,
        WEB_DIRECTORY: undefined,
      },
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit');
    try {
      await new Promise((resolve, reject) => {
        child.stdout.on('data', (output) => output.includes(DEMO_PASSWORD) && resolve());
        exit.then(([code]) => reject(new Error(`The dev server exited with code ${code}`)));
      });
      await use({ url: `http://localhost:${webPort}` });
    } finally {
      child.kill('SIGKILL');
      await exit;
      await Promise.all([database.drop(), rm(dataDirectory, { recursive: true })]);
    }
  },
});

// Vite compiles each screen on its first request.
test.describe.configure({ timeout: 300_000 });

test(
  'the dev console drives scanning, offline inspection, alerts and checkout',
  { tag: '@desktop' },
  async ({ page, context }) => {
    const phone = page.getByTitle('Putlog on a phone').contentFrame();
    const tagsCard = page.getByRole('region', { name: 'Tags' });
    const status = getStatusPanel(phone).getByRole('heading');

    await test.step('sign in to the demo company without the cookie of other tabs', async () => {
      await page.goto('/console/');
      await expect(getControl(phone, 'Sign in')).toBeVisible({ timeout: 60_000 });
      await getControl(page, 'Sign in as Demo Manager').click();
      for (const tileName of [/^2 Overdue/, /^3 Expiring/, /^41 Current/]) {
        await expect(getControl(phone, tileName)).toBeVisible();
      }
      expect(await context.cookies()).toEqual([]);
    });

    await test.step('scan an unknown tag, then link an unassigned one', async () => {
      await getControl(page, 'Scan an unknown tag').click();
      await expect(phone.getByText('Tag not recognised')).toBeVisible();
      await getControl(page, /^Spare \d+/).click();
      await getControl(page, /^Spare tag/)
        .first()
        .click();
      await getControl(phone, 'Link to new scaffold').click();
      await phone.getByRole('radio', { name: 'Canal Wharf' }).click();
      await submitForm(phone, { Reference: 'T-99' }, 'Save scaffold');
      await expect(status).toHaveText('Incomplete');
    });

    await test.step('inspect offline with a sample photo, restart and reconnect', async () => {
      await page.getByRole('switch', { name: 'Online' }).uncheck();
      await getControl(phone, 'New inspection').click();
      await phone.getByRole('radio', { name: 'Unsafe' }).click();
      await getControl(phone, 'Take photo').click();
      await expect(phone.getByText('1 of 10')).toBeVisible();
      await getControl(phone, 'Save inspection').click();
      await getControl(phone, 'Done').click();
      await expect(getControl(phone, 'New inspection')).toBeVisible();
      await Promise.all([
        page.waitForRequest('**/main.ts*'),
        getControl(page, 'Restart app').click(),
      ]);
      await expect(getStatusPanel(phone)).toContainText('Pending sync');
      await getControl(page, /^Linked \d+/).click();
      await expect(tagsCard).toContainText('T-99 Incomplete');

      await page.getByRole('switch', { name: 'Online' }).check();
      await expect(tagsCard).toContainText('T-99 Unsafe');
      await expect(phone.locator('img[src*="/api/photos/"]')).toHaveCount(1);
    });

    await test.step('pass the due time and the trial end, then run the hourly job', async () => {
      for (const label of ['+7 days', '+7 days', '+1 h']) {
        await Promise.all([page.waitForResponse('**/dev/clock'), getControl(page, label).click()]);
      }
      await expect(status).toHaveText('Expired');
      await getControl(page, 'Run hourly job').click();
      await expect(phone.locator('.notification-banner')).toBeVisible();
      await getControl(
        page,
        new RegExp(`^47 scaffolds have expired ${DEMO_MANAGER.email}`),
      ).click();
      await expect(
        page.getByTitle('Email content').contentFrame().getByRole('heading').first(),
      ).toContainText('expired');
      await getControl(page, 'Close').click();
    });

    await test.step('subscribe through the fake checkout', async () => {
      await getControl(phone, 'Subscribe').click();
      await expect(phone.getByRole('heading', { name: 'Billing' })).toBeVisible();
      await getControl(phone, 'Subscribe').click();
      await getControl(phone, 'Pay and subscribe').click();
      await expect(phone.getByText('Active', { exact: true })).toBeVisible();
    });
  },
);
