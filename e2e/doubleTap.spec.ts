import { MINUTE_MS } from '@putlog/domain';
import { createImage, createScaffold } from '@putlog/server/test/scaffolds';
import { expect, test } from './support/fixtures';
import { addPhotos } from './support/flows';
import { getTapPoint } from './support/getTapPoint';
import { getControl } from './support/locators';
import { signIn } from './support/signIn';

async function doubleTapPoint(page, { x, y }, assertAfterTap?) {
  // Paused timers make the taps a double tap, however slow the machine is.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + MINUTE_MS);
  for (const offset of [0, 10]) {
    await page.touchscreen.tap(x + offset, y + offset);
    await page.clock.runFor(200);
    await assertAfterTap?.();
  }
  await page.clock.resume();
}

/** Asserts that `expectedContent` is visible after each tap of a double tap on the control. */
async function assertDoubleTap(page, controlName, expectedContent) {
  const point = await getTapPoint(getControl(page, controlName));
  await doubleTapPoint(page, point, () => expect(expectedContent).toBeVisible());
}

test.beforeEach(async ({ page, manager }) => {
  await page.clock.install();
  await signIn(page, manager, `/scaffolds/${(await createScaffold(manager)).id}`);
});

test('a double tap acts once at each step of an inspection', async ({ page }) => {
  const formTitle = page.getByRole('heading', { name: 'New inspection' });
  await page.route('**/api/inspections', (route) => route.abort());
  await getControl(page, 'New inspection').click();
  await page.getByRole('radio', { name: 'Unsafe' }).click();
  await assertDoubleTap(page, 'Tick all', getControl(page, 'Clear all'));
  await assertDoubleTap(page, 'Close', getControl(page, 'New inspection'));

  await assertDoubleTap(page, 'New inspection', formTitle);
  await assertDoubleTap(page, 'Discard draft', page.getByRole('dialog'));
  await assertDoubleTap(page, 'Cancel', formTitle);

  const warning = page.getByRole('alert').getByText('The office has not been told yet');
  await assertDoubleTap(page, 'Save inspection', warning);
});

test('a double tap on a destructive action leaves its confirmation dialog open', async ({
  page,
}) => {
  await assertDoubleTap(page, 'More actions', getControl(page, /^Mark dismantled/));
  await assertDoubleTap(page, /^Mark dismantled/, page.getByText('Mark S-01 dismantled?'));
});

test("a double tap on a dialog's backdrop does not change the result beneath it", async ({
  page,
}) => {
  const unsafeOption = page.getByRole('radio', { name: 'Unsafe' });
  await getControl(page, 'New inspection').click();
  await unsafeOption.click();
  const point = await getTapPoint(page.getByRole('radio', { name: 'Safe', exact: true }));
  await getControl(page, 'Discard draft').click();

  await doubleTapPoint(page, point, () => expect(page.getByRole('dialog')).toBeHidden());

  await expect(unsafeOption).toBeChecked();
});

test('Next photo accepts both taps of a double tap', async ({ page }) => {
  await getControl(page, 'New inspection').click();
  await addPhotos(page, Array(3).fill(await createImage().jpeg().toBuffer()));
  await getControl(page, 'View photo 3').click();

  await doubleTapPoint(page, await getTapPoint(getControl(page, 'Next photo')));

  await expect(page.getByText('Photo 2 of 3')).toBeVisible();
});
