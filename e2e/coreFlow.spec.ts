import {
  addLocalDays,
  DAY_MS,
  formatTagCode,
  formatZonedTime,
  getLocalDate,
  getLocalDateStart,
  getTagPayload,
  HOUR_MS,
} from '@putlog/domain';
import { signUpCompany } from '@putlog/server/test/accounts';
import { createProject, createScaffold, createTagCodes } from '@putlog/server/test/scaffolds';
import { expect, test } from './support/fixtures';
import { linkToNewScaffold, saveSafeInspection, signUp, submitForm } from './support/flows';
import { getControl, getField, getStatusPanel } from './support/locators';
import { signIn } from './support/signIn';

test.describe('from sign-up to inspection', { tag: '@responsive' }, () => {
  test('sign-up needs no card and opens an empty Dashboard with 14 trial days', async ({
    page,
  }) => {
    await page.goto('/');
    await signUp(page);

    await expect(page.getByText('14 days left')).toBeVisible();
    for (const label of ['Overdue', 'Expiring', 'Current']) {
      await expect(getControl(page, new RegExp(`^0 ${label}`))).toBeVisible();
    }
  });

  test('a new project is listed, and an edit of its client survives a reload', async ({
    page,
    manager,
  }) => {
    await signIn(page, manager, '/projects');
    await getControl(page, 'Add project').click();
    await submitForm(
      page,
      { 'Project name': 'Riverside Block A', 'Inspection interval (days)': '7' },
      'Save project',
    );
    await expect(page.getByRole('heading', { name: 'Riverside Block A' })).toBeVisible();

    await page.goto('/projects');
    await getControl(page, /Riverside Block A/).click();
    await getControl(page, 'Edit project').click();
    await submitForm(page, { Client: 'Example Construction' }, 'Save project');
    await expect(page).not.toHaveURL(/edit$/);
    await page.reload();

    await expect(page.getByText('Example Construction').filter({ visible: true })).toBeVisible();
    expect((await manager.get('/projects')).body.items).toMatchObject([
      { name: 'Riverside Block A', client: 'Example Construction', intervalDays: 7 },
    ]);
  });

  test('a scanned unassigned tag links to a new, incomplete scaffold', async ({
    page,
    manager,
    camera,
  }) => {
    await createProject(manager);
    const [tagCode] = await createTagCodes(manager, 1);
    await camera.showQrCodes(getTagPayload(tagCode));
    await signIn(page, manager);

    await getControl(page, 'Scan').click();
    await linkToNewScaffold(page, 'S-01');

    await expect(getStatusPanel(page).getByRole('heading')).toHaveText('Incomplete');
    await expect(page.getByText(formatTagCode(tagCode), { exact: true })).toBeVisible();
    expect((await manager.get(`/tags/${tagCode}`)).body).toMatchObject({
      state: 'linked',
      scaffold: { ref: 'S-01', status: 'incomplete' },
    });
  });

  test('Safe at 09:00 takes 4 taps after the scan and is due 7 days later at 09:00', async ({
    page,
    context,
    server,
    camera,
  }) => {
    // This time zone differs from the browser's, and has no daylight saving change.
    const timeZone = 'Asia/Dubai';
    const manager = await signUpCompany(server, { timeZone });
    const scaffold = await createScaffold(manager);
    const tomorrow = addLocalDays(getLocalDate(server.clock.now(), timeZone), 1);
    const inspectionTime = getLocalDateStart(tomorrow, timeZone) + 9 * HOUR_MS;
    await camera.showQrCodes(getTagPayload(scaffold.currentTagCode));
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: 53.8, longitude: -1.5, accuracy: 10 });
    await signIn(page, manager);
    server.clock.advanceTo(inspectionTime);

    await Promise.all([page.waitForResponse('**/api/tags/*'), getControl(page, 'Scan').click()]);
    await saveSafeInspection(page);

    const dueDate = formatZonedTime(inspectionTime + 7 * DAY_MS, timeZone, 'EEE d MMM');
    await expect(page.getByText('Sent to the office')).toBeVisible();
    await expect(getStatusPanel(page).getByRole('heading')).toHaveText('Safe');
    await expect(getStatusPanel(page)).toContainText(`Due ${dueDate}, 09:00`);
    const { status, nextDueAt, lastInspection } = (await manager.get(`/scaffolds/${scaffold.id}`))
      .body;
    expect(status).toBe('safe');
    expect(Date.parse(nextDueAt) - Date.parse(lastInspection.inspectedAt)).toBe(7 * DAY_MS);
    expect((await manager.get(`/inspections/${lastInspection.id}`)).body).toMatchObject({
      lat: 53.8,
      lng: -1.5,
    });
  });

  test('with the camera denied, a typed code opens its scaffold', async ({ page, manager }) => {
    const scaffold = await createScaffold(manager);
    await signIn(page, manager);

    await getControl(page, 'Scan').click();
    await expect(page.getByText('Putlog is not allowed to use the camera')).toBeVisible();
    await getField(page, 'Tag code').fill(formatTagCode(scaffold.currentTagCode));
    await page.keyboard.press('Enter');

    await expect(page.getByRole('heading', { name: 'S-01' })).toBeVisible();
  });
});
