import { TEST_PASSWORD } from '@putlog/server/test/accounts';
import { expect, test } from './support/fixtures';
import { confirmDialog, submitForm } from './support/flows';
import { getPasswordResetUrl } from './support/getPasswordResetUrl';
import { getControl, getField } from './support/locators';
import { signIn, submitSignInForm } from './support/signIn';

const NEW_PASSWORD = 'test-password-2';

async function saveNewPassword(page) {
  await submitForm(page, { 'New password': NEW_PASSWORD }, 'Save password');
}

test('resets a password through a single-use link, signed out or signed in', async ({
  page,
  server,
  manager,
}) => {
  const { email } = manager.user;
  await page.goto('/sign-in');
  await submitForm(page, { Email: email }, 'Forgot password?');
  await expect(page).toHaveURL('/forgot-password');
  await getControl(page, 'Send reset link').click();
  await expect(page.getByText(`If ${email} has an account`)).toBeVisible();

  await page.goto(await getPasswordResetUrl(server));
  await saveNewPassword(page);
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  expect((await manager.post('/auth/login', { email, password: NEW_PASSWORD })).status).toBe(200);
  await page.goto(await getPasswordResetUrl(server));
  await expect(page.getByRole('heading', { name: 'This link has been used' })).toBeVisible();

  await manager.post('/auth/password/forgot', { email });
  await page.goto(await getPasswordResetUrl(server));
  await saveNewPassword(page);
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('changes the password, stays signed in and expires an earlier reset link', async ({
  page,
  server,
  manager,
}) => {
  await manager.post('/auth/password/forgot', { email: manager.user.email });
  await signIn(page, manager, '/settings/password');

  await getField(page, 'Current password').fill('wrong-password');
  await saveNewPassword(page);
  await expect(page.getByText('That is not your current password.')).toBeVisible();
  await getField(page, 'Current password').fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/settings');

  await page.reload();
  await expect(page.getByText('1 member')).toBeVisible();
  await getControl(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

  await page.goto(await getPasswordResetUrl(server));
  await expect(page.getByRole('heading', { name: 'This link has expired' })).toBeVisible();
  await getControl(page, 'Get a new link').click();
  await getControl(page, 'Back to sign in').click();
  await submitSignInForm(page, manager.user.email, NEW_PASSWORD);
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});
