import { createScaffold } from '@putlog/server/test/scaffolds';
import { expect, test } from './support/fixtures';
import { submitForm } from './support/flows';
import { getControl, getField } from './support/locators';
import { signIn } from './support/signIn';

test('saves the profile, the company settings and the appearance', async ({
  page,
  context,
  manager,
}) => {
  await signIn(page, manager, '/settings');

  await page.getByRole('link', { name: 'Profile' }).click();
  await getField(page, 'Your name').fill('Renamed Manager');
  await getField(page, 'Phone').fill('020 7946 0000');
  await context.setOffline(true);
  await getControl(page, 'Save profile').click();
  await expect(page.getByText('Putlog could not be reached.')).toBeVisible();
  await context.setOffline(false);
  await getControl(page, 'Save profile').click();
  await expect(page.getByRole('link', { name: 'Renamed Manager' })).toBeVisible();

  await page.getByRole('link', { name: 'Company settings' }).click();
  await getField(page, 'Reminder (hours before due)').fill('0');
  await page.getByRole('searchbox').fill('sydney');
  await page.getByRole('radio', { name: 'Sydney, Australia' }).click();
  await getControl(page, 'Save settings').click();
  await expect(page.getByText('Enter a number of hours from 1 to 168')).toBeVisible();
  await submitForm(page, { 'Reminder (hours before due)': '48' }, 'Save settings');

  await page.getByRole('link', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('heading', { name: 'Theme' })).toHaveCSS(
    'color',
    'rgb(245, 247, 251)',
  );
  expect((await manager.get('/sync/tags')).body).toMatchObject({
    user: { name: 'Renamed Manager', phone: '020 7946 0000' },
    company: { reminderHours: 48, timeZone: 'Australia/Sydney' },
  });
});

test('warns before signing out with an unsent inspection', async ({ page, manager }) => {
  const scaffold = await createScaffold(manager);
  await page.route('**/api/inspections', (route) => route.abort());
  await signIn(page, manager, `/scaffolds/${scaffold.id}/inspect`);
  await page.getByRole('radio', { name: 'Unsafe' }).click();
  await getControl(page, 'Save inspection').click();
  await expect(page.getByText('Pending sync').filter({ visible: true }).first()).toBeVisible();

  await page.goto('/settings');
  await expect(page.getByRole('link', { name: /^Sync/ })).toContainText('1 waiting to sync');
  await getControl(page, 'Sign out').click();
  await expect(page.getByRole('heading', { name: '1 inspection not sent yet' })).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('not been told about 1 Unsafe result');
  await getControl(page, 'Sign out anyway').click();

  await expect(page.getByRole('alert')).toContainText(
    /This device holds 1 unsent inspection\..*1 Unsafe result/,
  );
});
