import { getTagPayload } from '@putlog/domain';
import { createProject, createScaffold, createTagCodes } from '@putlog/server/test/scaffolds';
import { expect, test } from './support/fixtures';
import { submitForm, submitTagCode } from './support/flows';
import { getControl, getField } from './support/locators';
import { signIn } from './support/signIn';

test(
  'a form asks before its changes are discarded',
  { tag: '@desktop' },
  async ({ page, manager }) => {
    await signIn(page, manager, '/projects');
    await getControl(page, 'Add project').click();
    await getField(page, 'Project name').fill('Canal Wharf');

    await page.goBack();
    await getControl(page, 'Keep editing').click();
    await expect(getField(page, 'Project name')).toHaveValue('Canal Wharf');

    await getControl(page, 'Team').click();
    await getControl(page, 'Discard changes').click();
    await expect(page).toHaveURL('/team');
  },
);

test(
  'a project is archived only once its scaffolds are dismantled, and can be restored',
  { tag: '@responsive' },
  async ({ page, manager }) => {
    const scaffold = await createScaffold(manager);
    await signIn(page, manager, `/projects/${scaffold.projectId}`);
    async function requestArchiving() {
      await getControl(page, 'More actions').click();
      await getControl(page, /^Archive project/).click();
    }

    await requestArchiving();
    await expect(page.getByRole('dialog')).toContainText('still has 1 scaffold in service');

    await manager.post(`/scaffolds/${scaffold.id}/dismantle`, {});
    await page.reload();
    await expect(page.getByRole('heading', { name: 'No scaffolds in service' })).toBeVisible();
    await requestArchiving();
    await getControl(page, 'Archive project').click();
    await expect(page.getByText('This project is archived')).toBeVisible();
    await expect(getControl(page, 'Add scaffold')).toBeHidden();

    await getControl(page, 'Restore').click();
    await expect(getControl(page, 'Add scaffold')).toBeVisible();
  },
);

test('a scaffold is added with a scanned tag, and then edited', async ({
  page,
  manager,
  camera,
}) => {
  const project = await createProject(manager);
  const [tagCode] = await createTagCodes(manager, 1);
  await camera.showQrCodes(getTagPayload(tagCode));
  await signIn(page, manager, `/projects/${project.id}`);

  await getControl(page, 'Add scaffold').click();
  await getField(page, 'Reference').fill('S-07');
  await getControl(page, 'Scan tag').click();
  await expect(getField(page, 'Tag code')).not.toBeEmpty();
  await getControl(page, 'Save scaffold').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('S-07');
  await getControl(page, 'More actions').click();
  await getControl(page, /^Edit scaffold/).click();
  await submitForm(page, { Location: 'Stair tower' }, 'Save scaffold');
  await getControl(page, 'Back').click();

  await expect(getControl(page, /^S-07/)).toContainText('Stair tower');
  expect((await manager.get(`/tags/${tagCode}`)).body.scaffold.ref).toBe('S-07');
});

test("an edit keeps a colleague's change to another field", async ({ page, manager }) => {
  const project = await createProject(manager, { intervalDays: 30 });
  await signIn(page, manager, `/projects/${project.id}/edit`);
  await getField(page, 'Client').fill('Example Construction');
  await manager.patch(`/projects/${project.id}`, { intervalDays: 7 });
  await getControl(page, 'Save project').click();

  await expect(page.getByText('Inspect every 7 days')).toBeVisible();
  await expect(page.getByText('Example Construction')).toBeVisible();
});

test('a form asks before closing during a save, and keeps its content when that fails', async ({
  page,
  manager,
}) => {
  await signIn(page, manager, '/projects/new');
  const pendingRoute = new Promise((resolve) => void page.route('**/api/projects', resolve));
  await submitForm(page, { 'Project name': 'Canal Wharf' }, 'Save project');
  const route = await pendingRoute;

  await getControl(page, 'Close').click();
  await getControl(page, 'Keep editing').click();
  await route.abort();

  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await expect(getField(page, 'Project name')).toHaveValue('Canal Wharf');
});

test('a tag scanned before any project exists leads through the project to its scaffold', async ({
  page,
  manager,
}) => {
  const [tagCode] = await createTagCodes(manager, 1);
  await signIn(page, manager, '/scan');
  await submitTagCode(page, tagCode);
  await getControl(page, 'Link to new scaffold').click();
  await getControl(page, 'Add project').click();
  await submitForm(page, { 'Project name': 'Canal Wharf' }, 'Save project');
  await submitForm(page, { Reference: 'S-01' }, 'Save scaffold');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('S-01');
  expect((await manager.get(`/tags/${tagCode}`)).body.state).toBe('linked');
});

test('a tag cached as unassigned opens the scaffold that a colleague has linked it to', async ({
  page,
  manager,
}) => {
  const [tagCode] = await createTagCodes(manager, 1);
  await signIn(page, manager);
  await page.route('**/api/sync/tags?*', (route) => route.abort());
  await createScaffold(manager, { tagCode });
  await getControl(page, 'Scan').click();
  await submitTagCode(page, tagCode);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('S-01');
});
