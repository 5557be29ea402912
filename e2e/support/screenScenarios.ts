import { expect } from '@playwright/test';
import { DAY_MS, getTagPayload } from '@putlog/domain';
import { saveSafeInspection } from './flows';
import { getControl, getField } from './locators';
import { seedScenarioCompany } from './seedScenarioCompany';
import { signIn } from './signIn';

/** Opens each path, then presses each control in turn, and yields a name after every step. */
async function* runSteps(page, stepsByName) {
  for (const [name, [path, ...controlNames]] of Object.entries(stepsByName)) {
    await page.goto(path);
    await expect(page).not.toHaveTitle(/^(Putlog|Loading)/);
    expect((await page.title()).startsWith('Not found'), path).toBe(name === 'not found');
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    yield name;
    for (const controlName of controlNames) {
      await getControl(page, controlName).first().click();
      yield `${name}: ${controlName}`;
      if (await page.getByRole('dialog').isVisible()) await page.keyboard.press('Escape');
    }
  }
}

/** Each scenario yields once for every screen, dialog and state that it shows. */
export const SCREEN_SCENARIOS = {
  async *'signed-out screens'({ page, server, manager }) {
    const { inviteUrl, resetUrl } = await seedScenarioCompany(server, manager);
    yield* runSteps(page, {
      'sign in': ['/sign-in', 'Sign in'],
      'sign up': ['/sign-up'],
      'forgot password': ['/forgot-password'],
      'reset password': [resetUrl],
      invite: [inviteUrl],
      'invalid invite': ['/invite/invalid'],
    });
  },

  async *'project screens'({ page, server, manager }) {
    const { project, longProject, archivedProject } = await seedScenarioCompany(server, manager);
    await signIn(page, manager);
    yield* runSteps(page, {
      dashboard: ['/'],
      search: ['/search'],
      projects: ['/projects'],
      project: [`/projects/${project.id}`, 'Download images', 'More actions'],
      'long project': [`/projects/${longProject.id}`],
      'archived project': [`/projects/${archivedProject.id}`],
      'new project': ['/projects/new', 'Save project'],
      'new scaffold': ['/scaffolds/new', 'Save scaffold'],
      'not found': ['/unknown'],
    });
  },

  async *'scaffold screens'({ page, server, manager }) {
    const { scaffolds } = await seedScenarioCompany(server, manager);
    const getPath = (scaffold, suffix = '') => `/scaffolds/${scaffold.id}${suffix}`;
    const { safe, unsafe } = scaffolds;
    await signIn(page, manager);
    yield* runSteps(page, {
      ...Object.fromEntries(
        Object.entries(scaffolds).map(([status, scaffold]) => [status, [getPath(scaffold)]]),
      ),
      safe: [getPath(safe), 'More actions', 'Download register', 'View photo 1'],
      inspection: [getPath(safe, `/inspections/${safe.inspectionId}`)],
      'long inspection': [getPath(unsafe, `/inspections/${unsafe.inspectionId}`)],
      'new inspection': [getPath(unsafe, '/inspect'), 'Save inspection'],
      'edit scaffold': [getPath(safe, '/edit')],
      'replace tag': [getPath(safe, '/replace-tag'), 'Continue'],
    });
  },

  async *'scanner screens'({ page, server, manager, camera }) {
    const { retiredCode, unassignedCode } = await seedScenarioCompany(server, manager);
    await signIn(page, manager);
    yield* runSteps(page, {
      'retired tag': [`/tags/${retiredCode}`],
      'unassigned tag': [`/tags/${unassignedCode}`],
      'link tag': [`/tags/${unassignedCode}/link`],
      scanner: ['/scan', 'Enter code'],
    });
    await getField(page, 'Tag code').fill('00000-00000');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog', { name: 'Tag not recognised' })).toBeVisible();
    yield 'unknown tag';
    await camera.showQrCodes(getTagPayload(unassignedCode));
    await page.reload();
    await expect(getControl(page, 'Link to new scaffold')).toBeVisible();
    yield 'scanned unassigned tag';
  },

  async *'company screens'({ page, server, manager }) {
    await seedScenarioCompany(server, manager);
    await signIn(page, manager);
    yield* runSteps(page, {
      alerts: ['/alerts'],
      tags: ['/tags', 'Print tags', 'Generate tags'],
      team: ['/team', /^Invite/, /^Test Inspector/],
      billing: ['/billing'],
      settings: ['/settings', 'Sign out'],
      ...Object.fromEntries(
        ['profile', 'password', 'company', 'notifications', 'tag-orders', 'appearance', 'sync'].map(
          (name) => [name, [`/settings/${name}`]],
        ),
      ),
    });
  },

  async *'empty, loading, error, offline and read-only states'({ page, server, manager }) {
    await signIn(page, manager);
    yield* runSteps(page, {
      'empty dashboard': ['/'],
      'empty projects': ['/projects'],
      'empty alerts': ['/alerts'],
    });
    const { scaffolds } = await seedScenarioCompany(server, manager);

    const pendingRoute = new Promise(
      (resolve) => void page.route('**/api/members*', resolve, { times: 1 }),
    );
    await page.goto('/team');
    const route = await pendingRoute;
    yield 'loading team';
    await route.fulfill({ status: 502, body: 'Bad Gateway' });
    await expect(getControl(page, 'Try again')).toBeVisible();
    yield 'failed team';

    await page.goto(`/scaffolds/${scaffolds.expiring.id}`);
    await expect(page.getByText('Inspected: Safe')).toBeVisible();
    await page.route('**/api/**', (apiRoute) => apiRoute.abort());
    await saveSafeInspection(page);
    yield 'saved offline';
    yield* runSteps(page, {
      'offline dashboard': ['/'],
      'offline scaffold': [`/scaffolds/${scaffolds.expiring.id}`, 'Replace tag'],
      'offline sync': ['/settings/sync'],
    });

    server.clock.advanceBy(15 * DAY_MS);
    await page.unrouteAll();
    await page.goto('/');
    await expect(page.getByText('Subscription needed')).toBeVisible();
    yield 'read-only dashboard';
    yield* runSteps(page, {
      'read-only inspection': [`/scaffolds/${scaffolds.safe.id}/inspect`],
      'read-only sync': ['/settings/sync'],
      'read-only team': ['/team'],
      'read-only billing': ['/billing'],
    });
  },
};
