import { DAY_MS } from '@putlog/domain';
import { createScaffold, recordInspection } from '@putlog/server/test/scaffolds';
import { expect, test } from './support/fixtures';
import { getControl, getField } from './support/locators';
import { signIn } from './support/signIn';

async function fillInspection(page, comments) {
  await getControl(page, 'New inspection').click();
  await page.getByRole('radio', { name: 'Incomplete' }).click();
  await getField(page, 'Comments').fill(comments);
}

async function completeCheckout(page, buttonName, outcomeName) {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await getControl(page, outcomeName).click();
}

test(
  'after the trial, history loads and saving shows "Subscription needed" and keeps the draft',
  { tag: '@responsive' },
  async ({ page, server, manager }) => {
    const scaffold = await createScaffold(manager);
    await recordInspection(server, manager, scaffold, { comments: 'All ties checked' });
    server.clock.advanceBy(15 * DAY_MS);

    await signIn(page, manager, `/scaffolds/${scaffold.id}`);
    await expect(page.getByRole('link', { name: 'All ties checked' })).toBeVisible();
    await fillInspection(page, 'Top lift not boarded');
    await getControl(page, 'Save inspection').click();

    await expect(page.getByRole('alert').filter({ hasText: 'Subscription needed' })).toBeVisible();
    await expect(getField(page, 'Comments')).toHaveValue('Top lift not boarded');
    expect((await manager.get(`/scaffolds/${scaffold.id}`)).body.status).toBe('expired');
  },
);

test('subscribing lifts read-only mode and the paused queue then uploads', async ({
  page,
  context,
  server,
  manager,
}) => {
  const scaffold = await createScaffold(manager);
  await signIn(page, manager, `/scaffolds/${scaffold.id}`);
  await fillInspection(page, 'Top lift not boarded');
  await context.setOffline(true);
  await getControl(page, 'Save inspection').click();
  await expect(page.getByText('Pending sync').filter({ visible: true })).toBeVisible();

  server.clock.advanceBy(15 * DAY_MS);
  const refusal = page.waitForResponse((response) => response.status() === 402);
  await context.setOffline(false);
  await refusal;
  await page.goto('/billing');
  await expect(page.getByRole('heading', { name: 'Subscription needed' })).toBeVisible();
  await expect(page.getByText('1 waiting to sync').filter({ visible: true })).toBeVisible();

  await completeCheckout(page, 'Subscribe', 'Pay and subscribe');
  await expect(page.getByRole('heading', { name: 'Active' })).toBeVisible();
  await expect(page.getByText('1 waiting to sync')).toHaveCount(0);
  const { body } = await manager.get(`/scaffolds/${scaffold.id}`);
  expect(body.lastInspection.comments).toBe('Top lift not boarded');
});

test(
  'a failed payment leaves 7 days before Putlog is read-only',
  { tag: '@desktop' },
  async ({ page, server, manager }) => {
    await signIn(page, manager, '/billing');
    await expect(page.getByRole('heading', { name: '14 days left' })).toBeVisible();
    await completeCheckout(page, 'Subscribe', 'Fail the payment');
    await expect(page.getByRole('heading', { name: '7 days left' })).toBeVisible();

    server.clock.advanceBy(7 * DAY_MS);
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Subscription needed' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Pay now' })).toBeVisible();
  },
);
