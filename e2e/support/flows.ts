import { expect, type Page } from '@playwright/test';
import { createEmailAddress, TEST_PASSWORD } from '@putlog/server/test/accounts';
import { createApiClient } from '@putlog/server/test/apiClient';
import { getControl, getField, type Screen } from './locators';

export async function submitForm(
  screen: Screen,
  valuesByLabel: Record<string, string>,
  submitLabel: string,
) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(screen, label).fill(value);
  await getControl(screen, submitLabel).click();
}

export function submitTagCode(screen: Screen, tagCode: string) {
  return submitForm(screen, { 'Tag code': tagCode }, 'Look up tag');
}

export function confirmDialog(screen: Screen, buttonName: string) {
  return screen.getByRole('dialog').getByRole('button', { name: buttonName }).click();
}

/** Adds each of `buffers` to the open inspection form as a JPEG file. */
export async function addPhotos(page: Page, buffers: Buffer[]) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getControl(page, 'Add photos').click(),
  ]);
  await fileChooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

export async function waitForServiceWorker(page: Page) {
  const isControlled = await page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    return navigator.serviceWorker.controller !== null;
  });
  // A worker that activates during a navigation does not claim the new page.
  if (!isControlled) await page.reload();
}

/** Signs up on the open Sign in screen, and returns the new manager's API client. */
export async function signUp(page: Page) {
  await getControl(page, 'Start a 14-day free trial').click();
  const fields = {
    'Your name': 'Test Manager',
    'Company name': 'Test Scaffolding',
    Email: createEmailAddress(),
    Password: TEST_PASSWORD,
  };
  const [response] = await Promise.all([
    page.waitForResponse('**/api/auth/signup'),
    submitForm(page, fields, 'Start free trial'),
  ]);
  return createApiClient(new URL(page.url()).origin, (await response.json()).accessToken);
}

/** Links the tag that has just been scanned to a new scaffold in the company's only project. */
export async function linkToNewScaffold(screen: Screen, reference: string) {
  await getControl(screen, 'Link to new scaffold').click();
  await submitForm(screen, { Reference: reference }, 'Save scaffold');
}

/** Records Safe with every item ticked from Scaffold detail, in the 4 taps that it may take. */
export async function saveSafeInspection(screen: Screen) {
  await getControl(screen, 'New inspection').click();
  await screen.getByRole('radio', { name: 'Safe', exact: true }).click();
  await getControl(screen, 'Tick all').click();
  await getControl(screen, 'Save inspection').click();
  await expect(getControl(screen, 'Scan next tag')).toBeVisible();
}
