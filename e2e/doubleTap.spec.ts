import { MINUTE_MS } from '@putlog/domain';
import { createScaffold } from '@putlog/server/test/scaffolds';
import { expect, test } from './support/fixtures';
import { getTapPoint } from './support/getTapPoint';
import { getControl } from './support/locators';
import { signIn } from './support/signIn';

/** Taps the control twice, and asserts that `expectedContent` follows both the first tap and the second. */
async function assertDoubleTap(page, controlName, expectedContent) {
  const { x, y } = await getTapPoint(getControl(page, controlName));
  // Paused timers make the taps a double tap, however slow the machine is.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + MINUTE_MS);
  for (const offset of [0, 10]) {
    await page.touchscreen.tap(x + offset, y + offset);
    await page.clock.runFor(200);
    await expect(expectedContent).toBeVisible();
  }
  await page.clock.resume();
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

test('a double tap on a destructive action leaves its question open', async ({ page }) => {
  await assertDoubleTap(page, 'More actions', getControl(page, /^Mark dismantled/));
  await assertDoubleTap(page, /^Mark dismantled/, page.getByText('Mark S-01 dismantled?'));
});
