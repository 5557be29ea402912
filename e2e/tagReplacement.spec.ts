import { formatTagCode, getTagPayload } from '@putlog/domain';
import { addMember } from '@putlog/server/test/accounts';
import {
  createScaffold,
  createTagCodes,
  recordInspection,
  replaceTag,
} from '@putlog/server/test/scaffolds';
import { expect, test } from './support/fixtures';
import { confirmDialog, linkToNewScaffold, submitTagCode } from './support/flows';
import { getControl, getField, getHistoryList, getStatusPanel } from './support/locators';
import { signIn } from './support/signIn';

function getHistoryEntries(page, text) {
  return getHistoryList(page).getByText(text);
}

test(
  'the replacement of a lost tag shows all 3 inspections, and the old tag is retired',
  { tag: '@responsive' },
  async ({ page, server, manager, camera }) => {
    const scaffold = await createScaffold(manager);
    for (let index = 0; index < 3; index++) await recordInspection(server, manager, scaffold);
    const [newTagCode] = await createTagCodes(manager, 1);
    await camera.showQrCodes(getTagPayload(newTagCode));
    await signIn(page, await addMember(server, manager), `/scaffolds/${scaffold.id}`);

    await getControl(page, 'Replace tag').click();
    await page.getByRole('radio', { name: 'Lost' }).click();
    await getControl(page, 'Scan new tag').click();
    await expect(getField(page, 'New tag code')).toHaveValue(formatTagCode(newTagCode));
    await getControl(page, 'Continue').click();
    const printedCodes = [scaffold.currentTagCode, newTagCode].map(formatTagCode);
    await expect(page.getByRole('dialog')).toContainText(
      new RegExp(['S-01', 'Riverside Block A', ...printedCodes].join('.*'), 's'),
    );
    await confirmDialog(page, 'Replace tag');
    await expect(getHistoryEntries(page, 'Tag replaced: lost')).toBeVisible();
    expect(await getHistoryList(page).innerText()).toContain(
      `\n${printedCodes[0]} retired\n${printedCodes[1]} linked`,
    );
    await expect(page).toHaveURL(`/scaffolds/${scaffold.id}`);

    await page.goto('/scan');
    await expect(getHistoryEntries(page, 'Inspected: Safe')).toHaveCount(3);
    await camera.showQrCodes(getTagPayload(scaffold.currentTagCode));
    await page.goto('/scan');
    await expect(page.getByText('This tag was retired')).toBeVisible();
  },
);

test("a scanned unassigned tag replaces a tag, and a colleague's later replacement corrects the next scan", async ({
  page,
  server,
  manager,
}) => {
  const scaffold = await createScaffold(manager);
  await Promise.all(Array.from({ length: 21 }, () => recordInspection(server, manager, scaffold)));
  const [secondCode, thirdCode] = await createTagCodes(manager, 2);
  await signIn(page, manager, '/scan');

  await submitTagCode(page, secondCode);
  await getControl(page, 'Link to existing scaffold (replacement)').click();
  await getControl(page, /^S-01/).click();
  await page.getByRole('radio', { name: 'Damaged' }).click();
  await getControl(page, 'Continue').click();
  await confirmDialog(page, 'Replace tag');
  await getControl(page, 'Show older').click();
  await expect(getHistoryEntries(page, 'Inspected: Safe')).toHaveCount(21);

  await page.route('**/api/sync/tags?*', (route) => route.abort());
  await replaceTag(manager, (await manager.get(`/scaffolds/${scaffold.id}`)).body, thirdCode);
  await getControl(page, 'Back').click();
  await submitTagCode(page, secondCode);
  await expect(page.getByText('This tag was retired')).toBeVisible();
});

test('a dismantled scaffold keeps its history, and its tag links to a new scaffold', async ({
  page,
  server,
  manager,
}) => {
  const scaffold = await createScaffold(manager);
  await recordInspection(server, manager, scaffold);
  await signIn(page, manager, '/scan');
  await submitTagCode(page, scaffold.currentTagCode);

  await getControl(page, 'More actions').click();
  await getControl(page, /^Mark dismantled/).click();
  await getControl(page, 'Mark dismantled').click();
  await expect(getHistoryEntries(page, 'Marked dismantled')).toBeVisible();
  await getControl(page, 'Back').click();
  await submitTagCode(page, scaffold.currentTagCode);
  await linkToNewScaffold(page, 'S-02');
  await expect(getStatusPanel(page)).toContainText('Not inspected yet');

  await page.goto(`/scaffolds/${scaffold.id}`);
  await expect(getStatusPanel(page)).toContainText('Dismantled');
  await expect(getHistoryEntries(page, 'Inspected: Safe')).toBeVisible();
  await expect(getControl(page, 'New inspection')).toBeHidden();
});
