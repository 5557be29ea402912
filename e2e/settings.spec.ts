import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';
import { createScaffold } from '@putlog/server/test/scaffolds';

test('saves the profile, the company settings and the appearance', async ({
  page,
  context,
  manager,
}) => {
  await signIn(page, manager, '/settings');

  await page.getByRole('link', { name: 'Profile' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Renamed Manager');
  await page.getByRole('textbox', { name: 'Phone' }).fill('020 7946 0000');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expect(page.getByText('Putlog could not be reached.')).toBeVisible();
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expect(page.getByRole('link', { name: 'Renamed Manager' })).toBeVisible();

  await page.getByRole('link', { name: 'Company settings' }).click();
  await page.getByRole('textbox', { name: 'Reminder' }).fill('0');
  await page.getByRole('searchbox').fill('sydney');
  await page.getByRole('radio', { name: 'Sydney, Australia' }).click();
  await page.getByRole('button', { name: 'Save settings' }).click();
  await expect(page.getByText('Enter a number of hours from 1 to 168')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reminder' }).fill('48');
  await page.getByRole('button', { name: 'Save settings' }).click();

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
  await page.getByRole('button', { name: 'Save inspection' }).click();
  await expect(page.getByText('Pending sync').filter({ visible: true }).first()).toBeVisible();

  await page.goto('/settings');
  await expect(page.getByRole('link', { name: /^Sync/ })).toContainText('1 waiting to sync');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: '1 inspection not sent yet' })).toBeVisible();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();

  await expect(page.getByText('This device holds 1 unsent inspection.')).toBeVisible();
});
