import { createScaffold } from '@putlog/server/test/scaffolds';
import { expect, test } from './support/fixtures';
import { confirmDialog, signUp } from './support/flows';
import { getControl } from './support/locators';
import { signIn, submitSignInForm } from './support/signIn';

test(
  'each screen has a URL and a title, and Back opens them in reverse order',
  { tag: '@desktop' },
  async ({ page, manager }) => {
    const scaffold = await createScaffold(manager);
    await signIn(page, manager);
    const steps = [
      { path: '/', title: 'Dashboard' },
      { link: 'Projects', path: '/projects', title: 'Projects' },
      {
        link: /^Riverside Block A/,
        path: `/projects/${scaffold.projectId}`,
        title: 'Riverside Block A',
      },
      { link: /^S-01/, path: `/scaffolds/${scaffold.id}`, title: 'S-01' },
      {
        link: 'Riverside Block A',
        path: `/projects/${scaffold.projectId}`,
        title: 'Riverside Block A',
      },
      { link: 'Team', path: '/team', title: 'Team' },
      { link: 'Settings', path: '/settings', title: 'Settings' },
      { link: 'Alerts', path: '/alerts', title: 'Alerts' },
    ];
    async function expectStep({ path, title }) {
      await expect(page).toHaveURL(path);
      await expect(page).toHaveTitle(`${title} · Putlog`);
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
      const sectionName = /^\/(projects|scaffolds)/.test(path) ? 'Projects' : title;
      await expect(page.locator('[aria-current=page]')).toHaveAccessibleName(sectionName);
    }

    for (const step of steps.slice(1)) {
      await expect(getControl(page, step.link)).toHaveAttribute('href', step.path);
      await getControl(page, step.link).click();
      await expectStep(step);
    }
    for (const step of steps.slice(0, -1).reverse()) {
      await page.goBack();
      await expectStep(step);
    }
  },
);

test('a scaffold link opened while signed out shows the scaffold after sign-in', async ({
  page,
  manager,
}) => {
  const scaffold = await createScaffold(manager);
  await page.goto(`/scaffolds/${scaffold.id}`);
  await submitSignInForm(page, manager.user.email);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('S-01');
  await getControl(page, 'Back').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Dashboard');
});

test('a history entry from before a sign-up or sign-out takes the URL of the screen shown', async ({
  page,
}) => {
  async function expectScreen(path, title) {
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
    await expect(page).toHaveURL(path);
  }
  await page.goto('/sign-in');
  await signUp(page);
  await expectScreen('/', 'Dashboard');
  await page.goForward();
  await expectScreen('/', 'Dashboard');

  for (const name of ['Projects', 'Settings', 'Sign out']) await getControl(page, name).click();
  await confirmDialog(page, 'Sign out');
  await expectScreen('/sign-in', 'Sign in');
  for (const method of ['goBack', 'reload', 'goBack']) {
    await page[method]();
    await expectScreen('/sign-in', 'Sign in');
  }
});

test('a confirmation dialog closes when Forward opens another screen', async ({
  page,
  manager,
}) => {
  const scaffold = await createScaffold(manager);
  await signIn(page, manager, `/scaffolds/${scaffold.id}`);
  await getControl(page, 'New inspection').click();
  await expect(page).toHaveURL(/inspect$/);
  await page.goBack();
  await getControl(page, 'More actions').click();
  await getControl(page, /^Mark dismantled/).click();
  await expect(page.getByText('Mark S-01 dismantled?')).toBeVisible();

  await page.goForward();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getControl(page, 'Save inspection')).toBeVisible();
});
