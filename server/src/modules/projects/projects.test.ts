import { describe, expect, it } from 'vitest';
import { signUpCompany } from '../../../test/accounts';
import { raceRequestsInOrder } from '../../../test/races';
import { getOutcome } from '../../../test/responses';
import { createProject, createScaffold, recordInspection } from '../../../test/scaffolds';
import { setUpTestCompany } from '../../../test/testCompany';

const { server, manager, inspector } = setUpTestCompany();

describe('projects', () => {
  it('needs only a name, and an edit keeps the fields that it omits', async () => {
    const project = await createProject(manager, { name: '  Riverside Block A ' });
    expect(project).toMatchObject({ name: 'Riverside Block A', intervalDays: 7, archived: false });

    await manager.patch(`/projects/${project.id}`, { client: 'Example Homes', lat: 51.5, lng: 0 });
    await manager.patch(`/projects/${project.id}`, {});

    const { body } = await inspector.get(`/projects/${project.id}`);
    expect(body).toEqual({ ...project, client: 'Example Homes', lat: 51.5, lng: 0 });
  });

  it.each([
    ['name', ' '],
    ['name', 'x'.repeat(121)],
    ['intervalDays', 0],
    ['intervalDays', 31],
    ['intervalDays', 1.5],
    ['lat', 91],
  ])('names the field when %s is invalid (%#)', async (path, value) => {
    const response = await manager.post('/projects', { name: 'Project', [path]: value });
    expect(getOutcome(response)).toBe('400 VALIDATION_FAILED');
    expect(response.body.error.details).toMatchObject([{ path }]);
  });

  it("replaces the inspectors, and refuses another company's user", async () => {
    const inspectorIds = [inspector.user.id];
    const { id } = await createProject(manager, {
      inspectorIds: [...inspectorIds, ...inspectorIds],
    });
    const { user: foreignUser } = await signUpCompany(server);

    const response = await manager.patch(`/projects/${id}`, { inspectorIds: [foreignUser.id] });
    expect(getOutcome(response)).toBe('404 NOT_FOUND');
    expect((await manager.get(`/projects/${id}`)).body.inspectorIds).toEqual(inspectorIds);

    const { body } = await manager.patch(`/projects/${id}`, { inspectorIds: [] });
    expect(body.inspectorIds).toEqual([]);
  });

  it('lists in pages, in natural order', async () => {
    const otherManager = await signUpCompany(server);
    for (const name of ['Plot 10', 'plot 2', 'Église']) await createProject(otherManager, { name });

    const { body: firstPage } = await otherManager.get('/projects?limit=2');
    const { body: lastPage } = await otherManager.get(
      `/projects?limit=2&cursor=${firstPage.nextCursor}`,
    );

    expect(firstPage.items).toMatchObject([{ name: 'Église' }, { name: 'plot 2' }]);
    expect(lastPage).toMatchObject({ items: [{ name: 'Plot 10' }], nextCursor: null });
    expect(getOutcome(await otherManager.get('/projects?cursor=%00'))).toBe(
      '400 VALIDATION_FAILED',
    );
  });

  it('moves no existing due time when the interval changes', async () => {
    const { scaffold } = await recordInspection(server, inspector, await createScaffold(manager));
    await manager.patch(`/projects/${scaffold.projectId}`, { intervalDays: 30 });
    expect((await manager.get(`/scaffolds/${scaffold.id}`)).body).toEqual(scaffold);
  });
});

describe('archiving', () => {
  const archiveProject = (projectId) => manager.patch(`/projects/${projectId}`, { archived: true });
  const addScaffold = (projectId) => inspector.post('/scaffolds', { projectId, ref: 'S-02' });

  it('is refused while a scaffold is in service, and blocks new scaffolds until restored', async () => {
    const { id, projectId } = await createScaffold(manager);
    expect(getOutcome(await archiveProject(projectId))).toBe(
      '409 PROJECT_HAS_SCAFFOLDS_IN_SERVICE',
    );

    await manager.post(`/scaffolds/${id}/dismantle`);
    expect((await archiveProject(projectId)).body.archived).toBe(true);
    expect(getOutcome(await addScaffold(projectId))).toBe('409 PROJECT_ARCHIVED');

    await manager.patch(`/projects/${projectId}`, { archived: false });
    expect(getOutcome(await addScaffold(projectId))).toBe('201');
  });

  it.each([
    ['archiving', archiveProject, addScaffold, ['200', '409 PROJECT_ARCHIVED']],
    ['the scaffold', addScaffold, archiveProject, ['201', '409 PROJECT_HAS_SCAFFOLDS_IN_SERVICE']],
  ])(
    'lets only %s succeed when it is first in a race',
    async (_description, sendFirstRequest, sendSecondRequest, expectedOutcomes) => {
      const { id } = await createProject(manager);
      const responses = await raceRequestsInOrder(
        server,
        { table: 'projects', id },
        () => sendFirstRequest(id),
        () => sendSecondRequest(id),
      );
      expect(responses.map(getOutcome)).toEqual(expectedOutcomes);
    },
  );
});
