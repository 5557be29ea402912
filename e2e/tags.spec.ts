import { formatTagCode } from '@putlog/domain';
import { readPdfPages } from '@putlog/server/test/documents';
import { createScaffold, createTagCodes, replaceTag } from '@putlog/server/test/scaffolds';
import { downloadFile } from './support/downloadFile';
import { expect, test } from './support/fixtures';
import { getControl, getField } from './support/locators';
import { signIn } from './support/signIn';

const TAG_CODE_PATTERN = /\w{5}-\w{5}/g;

/** Returns the printed codes of each page. */
async function downloadTagSheet(page) {
  const { content } = await downloadFile(page, 'Download PDF');
  return (await readPdfPages(content)).map((text) => text.match(TAG_CODE_PATTERN));
}

test(
  'prints the first 24 tags, then generates and prints a batch',
  { tag: '@desktop' },
  async ({ page, manager }) => {
    await signIn(page, manager, '/tags');

    await getControl(page, 'Print tags').click();
    const firstSheet = await downloadTagSheet(page);
    expect(firstSheet.map((codes) => codes.length)).toEqual([8, 8, 8]);

    await getControl(page, 'Generate tags').click();
    const quantityField = getField(page, 'Number of tags');
    await quantityField.fill('1001');
    await quantityField.press('Enter');
    await expect(page.getByText('Enter a number of tags from 1 to 1,000')).toBeVisible();
    await quantityField.fill('10');
    await getControl(page, 'Generate').click();
    await expect(page.getByText('10 new tags ready')).toBeVisible();
    await page.getByRole('radio', { name: 'Letter' }).click();
    const batchSheet = await downloadTagSheet(page);

    expect(batchSheet.map((codes) => codes.length)).toEqual([6, 4]);
    expect(new Set([...firstSheet, ...batchSheet].flat()).size).toBe(34);
    await expect(page.getByRole('radio', { name: 'Spare 34' })).toBeVisible();
  },
);

test('finds a tag among 1,024 by state, partial code or scaffold, and opens it', async ({
  page,
  manager,
}) => {
  const scaffold = await createScaffold(manager);
  const [linkedCode] = await createTagCodes(manager, 999);
  await replaceTag(manager, scaffold, linkedCode, 'damaged');
  await signIn(page, manager, '/tags');
  const listedCodes = page.getByText(/^\w{5}-\w{5}$/);

  await expect(page.getByRole('radio', { name: 'Spare 1,022' })).toBeVisible();
  await expect(listedCodes.first()).toBeVisible();
  expect(await listedCodes.count()).toBeLessThan(100);

  await page.getByRole('radio', { name: 'Retired 1' }).click();
  await expect(listedCodes).toHaveText([formatTagCode(scaffold.currentTagCode)]);
  await expect(page.getByText('S-01 · Damaged')).toBeVisible();

  await page.getByRole('radio', { name: 'All' }).click();
  await page.getByRole('searchbox').fill('riverside s-01');
  await expect(listedCodes).toHaveCount(2);
  await page
    .getByRole('searchbox')
    .fill(formatTagCode(linkedCode).slice(1).toLowerCase().replaceAll('0', 'o'));
  await expect(listedCodes).toHaveText([formatTagCode(linkedCode)]);

  await listedCodes.click();
  await expect(
    page.getByRole('img', { name: `QR code of tag ${formatTagCode(linkedCode)}` }),
  ).toBeVisible();
  await getControl(page, 'Print this tag').click();
  expect(await downloadTagSheet(page)).toEqual([[formatTagCode(linkedCode)]]);

  await listedCodes.click();
  await getControl(page, 'Open scaffold').click();
  await expect(page).toHaveURL(`/scaffolds/${scaffold.id}`);
});
