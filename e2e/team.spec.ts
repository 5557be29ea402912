import { DAY_MS } from '@putlog/domain';
import { addMember, createEmailAddress, TEST_PASSWORD } from '@putlog/server/test/accounts';
import { expect, test } from './support/fixtures';
import { submitForm } from './support/flows';
import { getControl, getField } from './support/locators';
import { signIn, submitSignInForm } from './support/signIn';

test(
  'hides Team and Billing from an inspector, and refuses their URLs',
  { tag: '@responsive' },
  async ({ page, server, manager }) => {
    await signIn(page, await addMember(server, manager), '/settings');

    await expect(page.getByRole('link', { name: 'Order tags' })).toBeVisible();
    await expect(page.getByRole('link', { name: /Team|Billing|Company settings/ })).toHaveCount(0);
    for (const path of ['/team', '/billing']) {
      await page.goto(path);
      await expect(page.getByText('Only a manager can open this')).toBeVisible();
    }
  },
);

test('invites a member, who joins once through the link', async ({
  page,
  context,
  server,
  manager,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, manager, '/team');
  await getControl(page, 'Invite member').click();
  await submitForm(page, { Email: manager.user.email }, 'Send invite');
  await expect(page.getByText('This person already has an account in your team')).toBeVisible();

  await submitForm(page, { Email: ' New.Inspector@Example.com ' }, 'Send invite');
  await getControl(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const inviteUrl = await page.evaluate(() => navigator.clipboard.readText());
  expect(await server.getSentEmails()).toMatchObject([
    { to: 'new.inspector@example.com', text: expect.stringContaining(inviteUrl) },
  ]);

  await page.goto(inviteUrl);
  await expect(page.getByRole('heading', { name: 'Join Test Scaffolding' })).toBeVisible();
  await expect(page.getByText(`You are signed in as ${manager.user.email}`)).toBeVisible();
  await submitForm(
    page,
    { 'Your name': 'New Inspector', Password: TEST_PASSWORD },
    'Accept invite',
  );
  await page.getByRole('link', { name: 'Settings' }).click();
  await expect(page.getByText('Inspector · new.inspector@example.com')).toBeVisible();

  await page.goto(inviteUrl);
  await expect(page.getByRole('heading', { name: 'This invite has been used' })).toBeVisible();
});

test('explains an incomplete or expired invite link, which works once resent', async ({
  page,
  server,
  manager,
}) => {
  const request = { email: createEmailAddress(), role: 'inspector' };
  const { inviteUrl } = (await manager.post('/invites', request)).body;
  server.clock.advanceBy(7 * DAY_MS);

  await page.goto(inviteUrl.slice(0, -1));
  await expect(page.getByText('Check that you copied all of it')).toBeVisible();
  await page.goto(inviteUrl);
  await expect(page.getByText('Ask your manager to resend yours.')).toBeVisible();

  await manager.post('/invites', request);
  await page.reload();
  await getField(page, 'Your name').fill('New Inspector');
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('resends and revokes an invite', async ({ page, server, manager }) => {
  const { email, inviteUrl } = (
    await manager.post('/invites', { email: createEmailAddress(), role: 'manager' })
  ).body;
  await signIn(page, manager, '/team');

  await page.getByRole('button', { name: email }).click();
  await getControl(page, 'Resend invite').click();
  await expect(page.getByText('Invite sent again')).toBeVisible();
  expect(await server.getSentEmails()).toHaveLength(2);
  await getControl(page, 'Revoke invite').click();
  await getControl(page, 'Revoke').click();
  await expect(page.getByText('It is just you so far')).toBeVisible();

  await page.goto(inviteUrl);
  await expect(page.getByText('Ask your manager to invite you again.')).toBeVisible();
  await getControl(page, 'Go to Dashboard').click();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test(
  'deactivates, reactivates and changes roles, keeping one manager',
  { tag: '@desktop' },
  async ({ page, server, manager }) => {
    await addMember(server, manager);
    await signIn(page, manager, '/team');
    const inspectorRow = page.getByRole('button', { name: 'Test Inspector' });
    const managerRow = page.getByRole('button', { name: 'Test Manager (you)' });
    async function changeRole(row, roleLabel) {
      await row.click();
      await page.getByRole('radio', { name: roleLabel }).click();
      await getControl(page, 'Change role').click();
    }

    await inspectorRow.click();
    await getControl(page, 'Deactivate member').click();
    await getControl(page, 'Deactivate').click();
    await expect(inspectorRow).toContainText('Deactivated');
    await inspectorRow.click();
    await getControl(page, 'Reactivate member').click();
    await expect(inspectorRow).toContainText('Active');

    await changeRole(managerRow, 'Inspector');
    await expect(page.getByText('Your company needs one active manager.')).toBeVisible();
    await getControl(page, 'Close').click();
    await changeRole(inspectorRow, 'Manager');
    await expect(inspectorRow).toContainText('Manager');
    await changeRole(managerRow, 'Inspector');
    await expect(page.getByText('Only a manager can open this')).toBeVisible();
  },
);

test('signs a deactivated member out on the next request', async ({ page, server, manager }) => {
  const inspector = await addMember(server, manager);
  await signIn(page, inspector);

  await manager.patch(`/members/${inspector.user.id}`, { active: false });
  await page.reload();
  await expect(page.getByText('Your account has been deactivated')).toBeVisible();

  await manager.patch(`/members/${inspector.user.id}`, { active: true });
  await submitSignInForm(page, inspector.user.email);
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});
