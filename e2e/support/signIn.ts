import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '@putlog/server/test/accounts';
import { submitForm } from './flows';
import { waitForSync } from './sync';

export async function submitSignInForm(page: Page, email: string, password = TEST_PASSWORD) {
  await submitForm(page, { Email: email, Password: password }, 'Sign in');
}

/** Signs `account` in through the form, waits for the first sync, then opens `path`. */
export async function signIn(page: Page, account, path = '/') {
  await page.goto('/sign-in');
  await submitSignInForm(page, account.user.email);
  await expect(page.getByText('Overdue', { exact: true }).first()).toBeVisible();
  await waitForSync(page);
  if (path !== '/') await page.goto(path);
}
