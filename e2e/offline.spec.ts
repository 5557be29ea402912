import { addMember } from '@putlog/server/test/accounts';
import {
  createImage,
  createScaffold,
  createTagCodes,
  recordInspection,
} from '@putlog/server/test/scaffolds';
import { expect, test } from './support/fixtures';
import {
  addPhotos,
  confirmDialog,
  saveSafeInspection,
  submitTagCode,
  waitForServiceWorker,
} from './support/flows';
import { getControl, getField, getHistoryList, getStatusPanel } from './support/locators';
import { signIn } from './support/signIn';

async function fillUnsafeInspection(page) {
  const buffer = await createImage().jpeg().toBuffer();
  await getControl(page, 'New inspection').click();
  await page.getByRole('radio', { name: 'Unsafe' }).click();
  await page.getByRole('checkbox', { name: 'Guardrails' }).click();
  await getField(page, 'Comments').fill('Two ties missing');
  await addPhotos(page, [buffer, buffer]);
  await expect(getControl(page, /^View photo/)).toHaveCount(2);
}

/** Opens a new scaffold in `page`, and returns a second tab that shows `path`. */
async function openTwoTabs(page, manager, path) {
  const scaffold = await createScaffold(manager);
  await signIn(page, manager, `/scaffolds/${scaffold.id}`);
  const otherPage = await page.context().newPage();
  await otherPage.goto(path);
  return otherPage;
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('an offline inspection with 2 photos survives a reload and uploads on reconnection', async ({
    page,
    context,
    manager,
  }) => {
    const scaffold = await createScaffold(manager);
    await signIn(page, manager);
    await waitForServiceWorker(page);
    await getControl(page, 'Scan').click();
    await context.setOffline(true);
    const [uncachedCode] = await createTagCodes(manager, 1);
    await submitTagCode(page, uncachedCode);
    await expect(page.getByText('Connect to look up this tag')).toBeVisible();

    await page.reload();
    await submitTagCode(page, scaffold.currentTagCode);
    await expect(getStatusPanel(page)).toContainText('As of');
    await fillUnsafeInspection(page);
    await getControl(page, 'Save inspection').click();
    await getControl(page, 'Done').click();

    const dialogTypes = [];
    page.on('dialog', (dialog) => {
      dialogTypes.push(dialog.type());
      return dialog.accept();
    });
    await expect(page).toHaveURL(new RegExp(`${scaffold.id}$`));
    await page.reload();
    expect(dialogTypes).toEqual(['beforeunload']);
    const history = getHistoryList(page);
    await expect(getStatusPanel(page)).toContainText(/Unsafe.*Pending sync/);
    await expect(history).toContainText(/Inspected: Unsafe.*Pending sync/);
    await expect(page.getByText('The office has not been told yet')).toBeVisible();
    const historyPath = `/scaffolds/${scaffold.id}/history?filter=inspections`;
    expect((await manager.get(historyPath)).body.items).toEqual([]);

    await context.setOffline(false);
    await expect(history.locator('img[src^="http"]')).toHaveCount(2);
    await expect(page.getByText('Pending sync').filter({ visible: true })).toHaveCount(0);
    expect((await manager.get(historyPath)).body.items).toMatchObject([
      { result: 'unsafe', comments: 'Two ties missing', photos: [{}, {}] },
    ]);
  });
});

test('a draft returns after a reload with its result, ticks, comments and photos', async ({
  page,
  manager,
}) => {
  const scaffold = await createScaffold(manager);
  await signIn(page, manager, `/scaffolds/${scaffold.id}`);
  await fillUnsafeInspection(page);

  await page.goto('/');
  await getControl(page, 'Continue').click();

  await expect(page.getByRole('radio', { name: 'Unsafe' })).toBeChecked();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Guardrails');
  await expect(getField(page, 'Comments')).toHaveValue('Two ties missing');
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(2);
});

test('a reload of the confirmation opens the scaffold with its pending inspection', async ({
  page,
  manager,
}) => {
  const scaffold = await createScaffold(manager);
  await signIn(page, manager, `/scaffolds/${scaffold.id}`);
  await page.route('**/api/inspections', (route) => route.abort());
  await saveSafeInspection(page);
  await expect(page).toHaveURL(/step=saved/);

  await page.reload();

  await expect(page).toHaveURL(`/scaffolds/${scaffold.id}`);
  await expect(getStatusPanel(page)).toContainText('Pending sync');
  await getControl(page, 'New inspection').click();
  await expect(getControl(page, 'Save inspection')).toBeVisible();
});

test('a second tab continues a draft, and its form empties when the first tab saves', async ({
  page,
  manager,
}) => {
  const otherPage = await openTwoTabs(page, manager, '/');
  await expect(getControl(otherPage, /^S-01/)).toBeVisible();

  await fillUnsafeInspection(page);
  await getControl(otherPage, 'Continue').click();
  await expect(getField(otherPage, 'Comments')).toHaveValue('Two ties missing');

  await getControl(page, 'Save inspection').click();
  await expect(getField(otherPage, 'Comments')).toHaveValue('');
  await expect(otherPage.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(otherPage.getByText(/^Your draft from/)).toHaveCount(0);
});

test('two tabs share one queue, send an inspection once and sign out together', async ({
  page,
  context,
  manager,
}) => {
  const otherPage = await openTwoTabs(page, manager, '/settings');
  await getControl(otherPage, /^Sync/).click();
  await expect(otherPage.getByRole('heading', { name: 'Everything sent' })).toBeVisible();
  const uploadStatuses = [];
  context.on('response', (response) => {
    if (response.url().endsWith('/api/inspections')) uploadStatuses.push(response.status());
  });

  await context.setOffline(true);
  await saveSafeInspection(page);
  await expect(otherPage.getByRole('heading', { name: '1 inspection waiting' })).toBeVisible();
  await context.setOffline(false);

  await expect(otherPage.getByRole('heading', { name: 'Everything sent' })).toBeVisible();
  await expect(page.getByText('Sent to the office')).toBeVisible();
  await expect(getStatusPanel(page)).toContainText('Safe');
  await getControl(otherPage, 'Back').click();
  await getControl(otherPage, 'Sign out').click();
  await confirmDialog(otherPage, 'Sign out');
  await expect(getControl(page, 'Sign in')).toBeVisible();
  expect(uploadStatuses).toEqual([201]);
});

test(
  "an open Dashboard shows a colleague's inspection within 30 s",
  { tag: '@desktop' },
  async ({ page, server, manager }) => {
    const scaffold = await createScaffold(manager);
    const inspector = await addMember(server, manager);
    await page.clock.install();
    await signIn(page, manager);
    await expect(getControl(page, /^S-01.*Incomplete/)).toBeVisible();
    await recordInspection(server, inspector, scaffold, { result: 'unsafe' });

    await page.clock.fastForward(20_000);

    await expect(getControl(page, /^S-01.*Unsafe/)).toBeVisible({ timeout: 10_000 });
  },
);
