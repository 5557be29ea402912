import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '@putlog/server/test/accounts';

export async function submitSignInForm(page: Page, email: string, password = TEST_PASSWORD) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Signs `account` in through the form, waits for the first sync, then opens `path`. */
export async function signIn(page: Page, account, path = '/') {
  await page.goto('/sign-in');
  await submitSignInForm(page, account.user.email);
  await expect(page.getByText('Overdue', { exact: true }).first()).toBeVisible();
  if (path !== '/') await page.goto(path);
}
