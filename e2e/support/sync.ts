import { setTimeout } from 'node:timers/promises';
import type { Page } from '@playwright/test';

const POLLING_INTERVAL_MS = 100;

/** The `online` event starts the same refresh as the app's timer. */
export async function triggerSync(page: Page): Promise<void> {
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}

/** The app holds a Web Lock while it downloads and stores a snapshot or uploads its queue. */
export async function waitForSync(page: Page): Promise<void> {
  do await setTimeout(POLLING_INTERVAL_MS);
  while ((await page.evaluate(() => navigator.locks.query())).held?.length);
}
