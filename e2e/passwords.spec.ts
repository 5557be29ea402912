import { expect, test } from './support/fixtures';
import { signIn, submitSignInForm } from './support/signIn';
import { TEST_PASSWORD } from '@putlog/server/test/accounts';

const NEW_PASSWORD = 'test-password-2';

async function getResetUrl(server) {
  return /\S+\/reset-password\/\S+/.exec((await server.getSentEmails()).at(-1).text)[0];
}

async function saveNewPassword(page) {
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
}

test('resets a password through a single-use link, signed out or signed in', async ({
  page,
  server,
  manager,
}) => {
  const { email } = manager.user;
  await page.goto('/sign-in');
  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await expect(page.getByRole('heading', { name: 'Forgot password' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await expect(page.getByText(`If ${email} has an account`)).toBeVisible();

  await page.goto(await getResetUrl(server));
  await saveNewPassword(page);
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  expect((await manager.post('/auth/login', { email, password: NEW_PASSWORD })).status).toBe(200);
  await page.goto(await getResetUrl(server));
  await expect(page.getByRole('heading', { name: 'This link has been used' })).toBeVisible();

  await manager.post('/auth/password/forgot', { email });
  await page.goto(await getResetUrl(server));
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

  await page.getByRole('textbox', { name: 'Current password' }).fill('wrong-password');
  await saveNewPassword(page);
  await expect(page.getByText('That is not your current password.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Current password' }).fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/settings');

  await page.reload();
  await expect(page.getByText('1 member')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

  await page.goto(await getResetUrl(server));
  await expect(page.getByRole('heading', { name: 'This link has expired' })).toBeVisible();
  await page.getByRole('link', { name: 'Get a new link' }).click();
  await page.getByRole('link', { name: 'Back to sign in' }).click();
  await submitSignInForm(page, manager.user.email, NEW_PASSWORD);
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});
