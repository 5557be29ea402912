import { createScaffold, recordInspection } from '@putlog/server/test/scaffolds';
import { expect, test } from './support/fixtures';
import { getControl, getStatusPanel } from './support/locators';
import { signIn } from './support/signIn';

test('with the device clock reset to 2016, Safe is withheld and an Unsafe result still counts', async ({
  page,
  server,
  manager,
}) => {
  const scaffold = await createScaffold(manager);
  await recordInspection(server, manager, scaffold);
  await signIn(page, manager, `/scaffolds/${scaffold.id}`);
  const status = getStatusPanel(page).getByRole('heading');
  await expect(page.getByText('Inspected: Safe')).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  await page.clock.setSystemTime('2016-01-01');
  await page.reload();
  await expect(status).toHaveText('Connect to confirm');

  await getControl(page, 'New inspection').click();
  await page.getByRole('radio', { name: 'Unsafe' }).click();
  await getControl(page, 'Save inspection').click();
  await getControl(page, 'Done').click();
  await expect(page).toHaveURL(`/scaffolds/${scaffold.id}`);
  await expect(status).toHaveText('Unsafe');
  await expect(page.getByText('The office has not been told yet')).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('Time adjusted')).toBeVisible();
  await expect(page.getByText('The office has not been told yet')).toBeHidden();
  expect((await manager.get(`/scaffolds/${scaffold.id}`)).body.status).toBe('unsafe');
});
