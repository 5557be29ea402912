import { HOUR_MS } from '@putlog/domain';
import { addMember } from '@putlog/server/test/accounts';
import { createScaffold, recordInspection } from '@putlog/server/test/scaffolds';
import { expect, test } from './support/fixtures';
import { waitForServiceWorker } from './support/flows';
import { getControl, getStatusPanel } from './support/locators';
import { signIn } from './support/signIn';
import { triggerSync } from './support/sync';

test(
  'a scaffold gets one alert 10 hours before it is due and one when it expires',
  { tag: '@responsive' },
  async ({ page, server, manager }) => {
    const { scaffold } = await recordInspection(server, manager, await createScaffold(manager));
    const upcomingAlert = page.getByRole('link', { name: 'S-01 is due for inspection' });
    const expiredAlert = page.getByRole('link', { name: 'S-01 has expired' });

    server.clock.advanceTo(Date.parse(scaffold.nextDueAt) - 10 * HOUR_MS);
    await Promise.all([server.runHourlyJob(), server.runHourlyJob()]);
    await signIn(page, manager);
    await expect(page.getByRole('link', { name: /S-01.*Expiring.*Due in 9 h/ })).toBeVisible();
    await page.getByRole('link', { name: 'Alerts, 1 unread' }).click();
    await expect(upcomingAlert).toHaveCount(1);
    await expect(expiredAlert).toHaveCount(0);

    server.clock.advanceBy(11 * HOUR_MS);
    await Promise.all([server.runHourlyJob(), server.runHourlyJob()]);
    await triggerSync(page);
    await expect(expiredAlert).toContainText('Do not use');
    await expect(upcomingAlert).toHaveCount(1);
    const subjects = (await server.getSentEmails()).map(({ subject }) => subject);
    expect(subjects).toEqual(['S-01 is due for inspection', 'S-01 has expired']);

    await expiredAlert.click();
    await expect(page).toHaveURL(`/scaffolds/${scaffold.id}`);
    await expect(getStatusPanel(page)).toContainText('Expired');
    await page.goBack();
    await expect(expiredAlert).not.toContainText('New');
    await expect(upcomingAlert).toContainText('New');
    await getControl(page, 'Mark all as read').click();
    await expect(page.getByRole('link', { name: 'Alerts', exact: true })).toBeVisible();
  },
);

test(
  'older alerts load as the list scrolls',
  { tag: '@desktop' },
  async ({ page, server, manager }) => {
    await recordInspection(server, manager, await createScaffold(manager, { ref: 'Oldest' }), {
      result: 'unsafe',
    });
    const scaffold = await createScaffold(manager);
    for (let index = 0; index < 50; index++) {
      await recordInspection(server, manager, scaffold, { result: 'unsafe' });
    }
    await signIn(page, manager, '/alerts');
    await page.getByRole('heading', { name: '51 unread' }).hover();

    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(page.getByText('Oldest was marked Unsafe')).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [0] });
  },
);

test('notification preferences survive a reload, and revert when they cannot be saved', async ({
  page,
  context,
  manager,
}) => {
  await signIn(page, manager, '/settings/notifications');
  const upcomingSwitch = page.getByRole('switch', { name: 'Upcoming inspections' });
  const emailSwitch = page.getByRole('switch', { name: 'Email' });
  await upcomingSwitch.click();
  await emailSwitch.click();
  await expect
    .poll(async () => (await manager.get('/me')).body.notificationPreferences)
    .toMatchObject({ kinds: { upcoming: false }, channels: { email: false } });

  await page.reload();
  await expect(upcomingSwitch).not.toBeChecked();
  await expect(emailSwitch).not.toBeChecked();
  await context.setOffline(true);
  await emailSwitch.click();
  await expect(page.getByRole('alert').filter({ hasText: /connect/i })).toBeVisible();
  await expect(emailSwitch).not.toBeChecked();
});

test('a refused permission prompt is followed by how to allow notifications', async ({
  page,
  manager,
}) => {
  await signIn(page, manager, '/settings/notifications');
  await getControl(page, 'Turn on notifications').click();
  await expect(page.getByText('Notifications are blocked on this device')).toBeVisible();
});

test.describe('with the notification permission', () => {
  test.use({ permissions: ['notifications'], serviceWorkers: 'allow' });

  test("a colleague's Unsafe result shows a browser notification that opens the scaffold", async ({
    page,
    context,
    server,
    manager,
  }) => {
    const scaffold = await createScaffold(manager);
    await signIn(page, manager, '/alerts');
    await expect(page.getByText('No alerts yet')).toBeVisible();
    await waitForServiceWorker(page);
    await expect
      .poll(
        async () => (await server.database.$client.query('select push_endpoint from users')).rows,
      )
      .toEqual([{ push_endpoint: 'poll:web' }]);

    await recordInspection(server, await addMember(server, manager), scaffold, {
      result: 'unsafe',
    });
    await triggerSync(page);
    const [worker] = context.serviceWorkers();
    await expect
      .poll(() =>
        worker.evaluate(async () =>
          (await globalThis.registration.getNotifications()).map(({ title }) => title),
        ),
      )
      .toEqual(['S-01 was marked Unsafe']);

    await worker.evaluate(async () => {
      const [notification] = await globalThis.registration.getNotifications();
      globalThis.dispatchEvent(
        new globalThis.NotificationEvent('notificationclick', { notification }),
      );
    });
    await expect(page).toHaveURL(`/scaffolds/${scaffold.id}`);
  });
});
