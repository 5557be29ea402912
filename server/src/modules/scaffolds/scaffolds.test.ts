import { describe, expect, it } from 'vitest';
import { getOutcome } from '../../../test/responses';
import {
  createInspectionRequest,
  createProject,
  createScaffold,
  createTagCodes,
  recordInspection,
  replaceTag,
} from '../../../test/scaffolds';
import { setUpTestCompany } from '../../../test/testCompany';

const { server, manager, inspector } = setUpTestCompany();

describe('scaffolds', () => {
  it('starts incomplete, with its tag linked', async () => {
    const scaffold = await createScaffold(manager);
    expect(scaffold).toMatchObject({ status: 'incomplete', nextDueAt: null, lastInspection: null });
    const { body } = await inspector.get(`/tags/${scaffold.currentTagCode}`);
    expect(body).toMatchObject({ state: 'linked', scaffoldId: scaffold.id, scaffold });
  });

  it.each([
    ['S-01', 's-01 '],
    ['Gerüst', 'GERU\u0308ST'],
  ])(
    'refuses a duplicate of %j typed as %j, and leaves the tag unassigned',
    async (ref, typedRef) => {
      const { projectId } = await createScaffold(manager, { ref });
      const sibling = await createScaffold(manager, { projectId, ref: 'Other' });
      const [tagCode] = await createTagCodes(manager, 1);

      for (const response of [
        await inspector.post('/scaffolds', { projectId, ref: typedRef, tagCode }),
        await inspector.patch(`/scaffolds/${sibling.id}`, { ref: typedRef }),
      ]) {
        expect(getOutcome(response)).toBe('409 DUPLICATE_REFERENCE');
        expect(response.body.error.details).toMatchObject([{ path: 'ref' }]);
      }
      expect((await inspector.get(`/tags/${tagCode}`)).body.state).toBe('unassigned');
    },
  );

  it('creates nothing when the tag cannot be linked', async () => {
    const { projectId, currentTagCode: tagCode } = await createScaffold(manager);
    const response = await inspector.post('/scaffolds', { projectId, ref: 'S-02', tagCode });
    expect(getOutcome(response)).toBe('409 TAG_ALREADY_LINKED');
    expect((await manager.get(`/scaffolds?project_id=${projectId}`)).body.items).toHaveLength(1);
  });

  it('edits only the given fields and increments the version', async () => {
    const scaffold = await createScaffold(manager, { location: 'North', notes: 'Netted' });
    const { body } = await inspector.patch(`/scaffolds/${scaffold.id}`, {
      ref: 's-01',
      notes: '',
      status: 'safe',
    });
    expect(body).toEqual({ ...scaffold, ref: 's-01', notes: null, version: scaffold.version + 1 });
  });

  it('lists in natural order, and continues after the cursor row is dismantled', async () => {
    const { id: projectId } = await createProject(manager);
    for (const ref of ['S-10', 's-2', 'S-1'])
      await createScaffold(manager, { projectId, ref, tagCode: ' ' });
    const getPage = async (query) =>
      (await inspector.get(`/scaffolds?project_id=${projectId}&${query}`)).body;

    const { items, nextCursor } = await getPage('dismantled=false&limit=2');
    expect(items).toMatchObject([{ ref: 'S-1', currentTagId: null }, { ref: 's-2' }]);

    await manager.post(`/scaffolds/${items[1].id}/dismantle`);
    expect(await getPage(`dismantled=false&cursor=${nextCursor}`)).toMatchObject({
      items: [{ ref: 'S-10' }],
      nextCursor: null,
    });
    expect((await getPage('dismantled=true')).items).toMatchObject([{ ref: 's-2' }]);
    expect((await getPage('')).items).toHaveLength(3);
  });

  it.each([
    ['2027-01-11T09:00:00.000Z', 'safe'],
    ['2027-01-11T09:00:00.001Z', 'expired'],
  ])('at %s reads %s from every route, with no job run', async (time, expectedStatus) => {
    const { scaffold } = await recordInspection(server, inspector, await createScaffold(manager));
    server.clock.setTime(time);
    const statuses = [
      (await inspector.get(`/scaffolds/${scaffold.id}`)).body,
      (await inspector.get(`/scaffolds?project_id=${scaffold.projectId}`)).body.items[0],
      (await inspector.get(`/tags/${scaffold.currentTagCode}`)).body.scaffold,
      (await inspector.patch(`/scaffolds/${scaffold.id}`, {})).body,
      (await replaceTag(inspector, scaffold, (await createTagCodes(manager, 1))[0])).body,
    ].map(({ status }) => status);
    expect(statuses).toEqual(Array(5).fill(expectedStatus));
  });
});

describe('dismantling', () => {
  it('is final and idempotent, and unassigns the tag', async () => {
    const { scaffold } = await recordInspection(server, inspector, await createScaffold(manager));
    const tagCode = scaffold.currentTagCode;

    const { body: dismantledScaffold } = await manager.post(`/scaffolds/${scaffold.id}/dismantle`);
    expect(dismantledScaffold).toMatchObject({
      status: 'dismantled',
      currentTagId: null,
      nextDueAt: null,
    });
    expect((await inspector.get(`/tags/${tagCode}`)).body).toMatchObject({
      state: 'unassigned',
      scaffoldId: null,
      scaffold: null,
    });
    expect(getOutcome(await inspector.patch(`/scaffolds/${scaffold.id}`, { ref: 'S-02' }))).toBe(
      '409 SCAFFOLD_DISMANTLED',
    );
    expect(getOutcome(await replaceTag(inspector, dismantledScaffold, tagCode))).toBe(
      '409 SCAFFOLD_DISMANTLED',
    );

    const nextScaffold = await createScaffold(manager, { tagCode });
    expect((await manager.post(`/scaffolds/${scaffold.id}/dismantle`)).body).toEqual(
      dismantledScaffold,
    );
    expect((await inspector.get(`/tags/${tagCode}`)).body.scaffold).toEqual(nextScaffold);
  });
});

describe.each([
  ['/projects', ['name', 'client', 'clientAddress', 'address'], () => ({})],
  ['/scaffolds', ['ref', 'location', 'description', 'notes'], ({ projectId }) => ({ projectId })],
  [
    '/inspections',
    ['comments', 'actionTaken', 'furtherAction'],
    (scaffold) => createInspectionRequest(server, scaffold),
  ],
])('text fields of %s', (path, fieldNames, createRequest) => {
  const fillFields = (text) => Object.fromEntries(fieldNames.map((name) => [name, text]));
  const postText = async (text) =>
    manager.post(path, { ...createRequest(await createScaffold(manager)), ...fillFields(text) });

  it('store accents, emoji, markup and SQL as text', async () => {
    const text = `=1+1 Gerüst 🏗️ 100% _ <b> \\u0000 '; drop table tags; -- $1 "`;
    const { body } = await postText(text);
    expect((await manager.get(`${path}/${body.id}`)).body).toMatchObject(fillFields(text));
  });

  it('refuse NUL with an error for each field', async () => {
    const response = await postText('a\0b');
    expect(getOutcome(response)).toBe('400 VALIDATION_FAILED');
    expect(response.body.error.details.map((detail) => detail.path)).toEqual(fieldNames);
  });

  it('store a lone surrogate as the replacement character', async () => {
    const { body } = await postText('a\uD83D');
    expect((await manager.get(`${path}/${body.id}`)).body).toMatchObject(fillFields('a\uFFFD'));
  });
});
