import type { Locator, Page } from '@playwright/test';
import { createScaffold } from '@putlog/server/test/scaffolds';
import axe from 'axe-core';
import { expect, test } from './support/fixtures';
import { getControl, getField, getHistoryList, getStatusPanel } from './support/locators';
import { SCREEN_SCENARIOS } from './support/screenScenarios';
import { signIn } from './support/signIn';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MAX_TAB_PRESS_COUNT = 60;

function findViolations(page: Page) {
  return page.evaluate(async (tags) => {
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    const { violations } = await window.axe.run({ runOnly: tags, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, WCAG_TAGS);
}

for (const [title, runScenario] of Object.entries(SCREEN_SCENARIOS)) {
  test(
    `axe finds no WCAG 2.2 AA violation on the ${title}, light or dark`,
    { tag: '@responsive' },
    async ({ page, server, manager, camera }) => {
      test.slow();
      await page.addInitScript(axe.source);
      for await (const stateName of runScenario({ page, server, manager, camera })) {
        for (const colorScheme of ['dark', 'light']) {
          await page.emulateMedia({ colorScheme });
          expect.soft(await findViolations(page), `${stateName}, ${colorScheme}`).toEqual([]);
        }
      }
    },
  );
}

async function focusByKeyboard(control: Locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport({ ratio: 0.5 });
}

// A browser at 200% lays a 1280 by 900 window out as 640 by 450 CSS pixels.
for (const zoomFactor of [1, 2]) {
  test.describe(`at ${zoomFactor * 100}% size`, () => {
    test.use({
      viewport: { width: 1280 / zoomFactor, height: 900 / zoomFactor },
      deviceScaleFactor: zoomFactor,
    });

    test(
      'a tag is opened and inspected by keyboard alone',
      { tag: '@desktop' },
      async ({ page, manager }) => {
        const { currentTagCode } = await createScaffold(manager);
        await signIn(page, manager);
        async function pressKeyOn(control: Locator, key: string) {
          await focusByKeyboard(control);
          await page.keyboard.press(key);
        }

        await pressKeyOn(getControl(page, 'Scan'), 'Enter');
        await focusByKeyboard(getField(page, 'Tag code'));
        await page.keyboard.type(`${currentTagCode}\n`);
        await pressKeyOn(getControl(page, 'New inspection'), 'Enter');
        await pressKeyOn(page.getByRole('radio', { name: 'Safe', exact: true }), 'Space');
        await pressKeyOn(page.getByRole('checkbox', { name: 'Ties' }), 'Space');
        await pressKeyOn(getControl(page, 'Save inspection'), 'Enter');
        await pressKeyOn(getControl(page, 'Save as Safe'), 'Enter');
        await pressKeyOn(getControl(page, 'Done'), 'Enter');

        await expect(getStatusPanel(page).getByRole('heading')).toHaveText('Safe');
        await expect(getHistoryList(page)).toContainText('1 of 6 checks');
      },
    );
  });
}
