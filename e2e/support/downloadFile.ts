import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { getControl } from './locators';

/** Clicks the button `buttonName` and returns the file that the browser saves. */
export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getControl(page, buttonName).click(),
  ]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}
