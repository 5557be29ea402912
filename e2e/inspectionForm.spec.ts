import { DAY_MS, MINUTE_MS } from '@putlog/domain';
import { createImage, createScaffold, recordInspection } from '@putlog/server/test/scaffolds';
import { expect, test } from './support/fixtures';
import { addPhotos } from './support/flows';
import { getControl, getField, getStatusPanel } from './support/locators';
import { signIn } from './support/signIn';
import { triggerSync, waitForSync } from './support/sync';

async function openDraft(page, manager, result) {
  const scaffold = await createScaffold(manager);
  await signIn(page, manager, `/scaffolds/${scaffold.id}`);
  await getControl(page, 'New inspection').click();
  await page.getByRole('radio', { name: result, exact: true }).click();
  await getControl(page, 'Tick all').click();
  await getField(page, 'Comments').fill('Ties checked');
  await waitForSync(page);
  return scaffold;
}

for (const [condition, outdateDraft] of Object.entries({
  'it is reopened after 5 days': async ({ page, server }) => {
    await getControl(page, 'Close').click();
    server.clock.advanceBy(5 * DAY_MS);
    await triggerSync(page);
    await getControl(page, 'New inspection').click();
  },
  "a colleague's Unsafe result arrives": async ({ page, server, manager, scaffold }) => {
    server.clock.advanceBy(MINUTE_MS);
    await recordInspection(server, manager, scaffold, { result: 'unsafe' });
    await triggerSync(page);
  },
})) {
  test(`a Safe draft asks for its result again when ${condition}`, async ({
    page,
    server,
    manager,
  }) => {
    const scaffold = await openDraft(page, manager, 'Safe');

    await outdateDraft({ page, server, manager, scaffold });

    await expect(page.getByText('may have changed since you chose Safe')).toBeVisible();
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
    await expect(getField(page, 'Comments')).toHaveValue('Ties checked');
    await page.getByRole('radio', { name: 'Safe', exact: true }).click();
    await getControl(page, 'Save inspection').click();
    await expect(getStatusPanel(page).getByRole('heading')).toHaveText('Safe');
  });
}

test("the browser's Back closes the photo viewer, and then the form", async ({ page, manager }) => {
  const scaffold = await openDraft(page, manager, 'Unsafe');
  await addPhotos(page, [await createImage().jpeg().toBuffer()]);
  await getControl(page, 'View photo 1').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getField(page, 'Comments')).toBeVisible();
  await expect(page).toHaveURL(`/scaffolds/${scaffold.id}/inspect`);
  await page.goBack();
  await expect(getControl(page, 'New inspection')).toBeVisible();
  await expect(page).toHaveURL(`/scaffolds/${scaffold.id}`);
});
