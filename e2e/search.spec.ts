import { createProject, createScaffold, recordInspection } from '@putlog/server/test/scaffolds';
import { expect, test } from './support/fixtures';
import { getControl } from './support/locators';
import { signIn } from './support/signIn';
import { triggerSync } from './support/sync';

test('a focused search result keeps its scaffold when a refresh reorders the list', async ({
  page,
  server,
  manager,
}) => {
  const { id: projectId } = await createProject(manager);
  await createScaffold(manager, { projectId, ref: 'A-01' });
  const focusedScaffold = await createScaffold(manager, { projectId, ref: 'S-01' });
  const otherScaffold = await createScaffold(manager, { projectId, ref: 'S-02' });
  await signIn(page, manager, '/search');
  const rows = getControl(page, /^[AS]-0/);
  await expect(rows).toHaveText([/^A-01/, /^S-01/, /^S-02/]);
  await page.getByRole('searchbox').fill('S-0');
  await expect(rows).toHaveText([/^S-01/, /^S-02/]);
  await rows.first().focus();

  await recordInspection(server, manager, otherScaffold, { result: 'unsafe' });
  await triggerSync(page);
  await expect(rows).toHaveText([/^S-02/, /^S-01/]);
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL(`/scaffolds/${focusedScaffold.id}`);
});
