import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

/** Clicks the button `buttonName` and returns the file that the browser saves. */
export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}
