import { expect, type Locator } from '@playwright/test';

/** Returns the centre of `control`, once a tap there would reach it. */
export async function getTapPoint(control: Locator): Promise<{ x: number; y: number }> {
  await control.scrollIntoViewIfNeeded();
  let point = { x: 0, y: 0 };
  await expect(async () => {
    point = await control.evaluate((element) => {
      const { left, top, width, height } = element.getBoundingClientRect();
      const [x, y] = [left + width / 2, top + height / 2];
      if (!element.contains(document.elementFromPoint(x, y)))
        throw new Error(`another element covers the control at (${x}, ${y})`);
      return { x, y };
    });
  }).toPass({ intervals: [100], timeout: 15_000 });
  return point;
}
