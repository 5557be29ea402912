import { randomUUID } from 'node:crypto';
import { MAX_LONG_TEXT_LENGTH, MINUTE_MS } from '@putlog/domain';
import { addMember, signUpCompany } from '@putlog/server/test/accounts';
import * as fixtures from '@putlog/server/test/scaffolds';
import { setUpTestCompany } from '@putlog/server/test/testCompany';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { refreshSnapshot, selectTag, selectTags } from '..';
import { createDevice } from '../../../test/device';
import { advanceTime } from '../../../test/serverState';
import { indexRows } from '../../services/sync/snapshotRows';
import { selectBase } from './snapshotSelectors';

const SCHEDULE_COUNT = Number(process.env.SNAPSHOT_SCHEDULE_COUNT ?? 10);
const SCHEDULE_TIMEOUT_MS = 10_000;

/** These rows share 4 partitions, and their text fills several storage chunks. */
const INSERT_SCAFFOLDS_SQL = `
  insert into scaffolds (id, company_id, project_id, ref, ref_key, notes, description, created_at, updated_at)
  select overlay(gen_random_uuid()::text placing '0' || index % 4 from 1)::uuid,
    $1, $2, index, index, $3, $3, $4, $4
  from generate_series(1, 30) as index`;

const { server } = setUpTestCompany();

/** The server may refuse a write, such as a new scaffold in an archived project. */
const WRITES = {
  createProject: ({ manager, inspectorId }) =>
    manager.post('/projects', { name: 'Project', inspectorIds: [inspectorId] }),
  clearInspectors: ({ manager, project }) =>
    manager.patch(`/projects/${project.id}`, { inspectorIds: [] }),
  toggleArchived: ({ manager, project }) =>
    manager.patch(`/projects/${project.id}`, { archived: !project.archived }),
  createScaffold: ({ manager, project, tagCode }) =>
    manager.post('/scaffolds', { projectId: project.id, ref: randomUUID(), tagCode }),
  editScaffold: ({ manager, scaffold }) =>
    manager.patch(`/scaffolds/${scaffold.id}`, { location: randomUUID() }),
  inspectScaffold: ({ manager, scaffold }) =>
    fixtures.recordInspection(server, manager, scaffold, {
      result: scaffold.status === 'safe' ? 'unsafe' : 'safe',
    }),
  replaceTag: ({ manager, scaffold, tagCode }) => fixtures.replaceTag(manager, scaffold, tagCode),
  dismantleScaffold: ({ manager, scaffold }) => manager.post(`/scaffolds/${scaffold.id}/dismantle`),
  generateTags: ({ manager }) => fixtures.createTagCodes(manager, 3),
  deactivateInspector: ({ manager, inspectorId }) =>
    manager.patch(`/members/${inspectorId}`, { active: false }),
  activateInspector: ({ manager, inspectorId }) =>
    manager.patch(`/members/${inspectorId}`, { active: true }),
  editUser: ({ manager }) => manager.patch('/me', { jobTitle: randomUUID() }),
  editCompany: ({ manager }) => manager.patch('/company', { name: randomUUID() }),
};

/** Some writes, then one tab's refresh and the fault that it meets. */
const stepArbitrary = fc.record({
  writes: fc.array(fc.tuple(fc.constantFrom(...Object.keys(WRITES)), fc.nat(5)), { maxLength: 4 }),
  tabIndex: fc.nat(1),
  fault: fc.constantFrom('none', 'none', 'restart', 'fullStorage', 'kill'),
  faultOperationIndex: fc.nat(10),
});

function indexTables({ projects, scaffolds, tags, ...snapshot }) {
  return {
    ...snapshot,
    projects: indexRows(projects, 'id'),
    scaffolds: indexRows(scaffolds, 'id'),
    tags: indexRows(tags, 'code'),
    rowCount: projects.length + scaffolds.length + tags.length,
  };
}

const fetchServerRows = async (manager) => indexTables((await manager.get('/sync/tags')).body);
const getDeviceRows = ({ select }) =>
  indexTables({ ...select(selectBase), tags: select(selectTags) });

async function createCompany() {
  const manager = await signUpCompany(server);
  const inspectorId = (await addMember(server, manager)).user.id;
  const project = await fixtures.createProject(manager, { inspectorIds: [inspectorId] });
  await fixtures.createProject(manager);
  await fixtures.createScaffold(manager);
  await fixtures.createScaffold(manager, { projectId: project.id });
  await server.database.$client.query(INSERT_SCAFFOLDS_SQL, [
    manager.user.companyId,
    project.id,
    'x'.repeat(MAX_LONG_TEXT_LENGTH),
    server.clock.now(),
  ]);
  return { manager, inspectorId };
}

async function applyWrite(company, [writeName, rowIndex]) {
  const { projects, scaffolds, tags } = (await company.manager.get('/sync/tags')).body;
  const taggedScaffolds = scaffolds.filter(({ currentTagCode }) => currentTagCode);
  await WRITES[writeName]({
    ...company,
    project: projects[rowIndex % projects.length],
    scaffold: taggedScaffolds[rowIndex] ?? scaffolds[rowIndex],
    tagCode: tags.find(({ state }) => state === 'unassigned').code,
  });
}

async function runSchedule(steps) {
  const company = await createCompany();
  const device = await createDevice(server, company.manager);
  const { keyValueStore } = device.services;
  const tabs = [device, await device.openTab()];
  const serverStates = [await fetchServerRows(company.manager)];

  for (const { writes, tabIndex, fault, faultOperationIndex } of steps) {
    advanceTime(server, MINUTE_MS);
    for (const write of writes) await applyWrite(company, write);
    const expectedRows = await fetchServerRows(company.manager);
    serverStates.push(expectedRows);

    const tab = tabs[tabIndex];
    let operationIndex = 0;
    device.beforeOperation = () => {
      if (operationIndex++ !== faultOperationIndex) return;
      if (fault === 'kill') tab.killApp();
      keyValueStore.isFull = fault === 'fullStorage';
    };
    await tab.dispatch(refreshSnapshot());
    device.beforeOperation = null;
    keyValueStore.isFull = false;

    if (!tab.isKilled()) {
      expect(getDeviceRows(tab)).toEqual(expectedRows);
      for (const [code, tag] of expectedRows.tags) expect(tab.select(selectTag, code)).toEqual(tag);
    }
    if (fault === 'kill' || fault === 'restart') {
      tabs[1].killApp();
      await device.restartApp();
      tabs[1] = await device.openTab();
    }
    // After a fault, storage may hold an earlier snapshot, but never parts of two.
    const validStates = fault === 'none' || fault === 'restart' ? [expectedRows] : serverStates;
    await new Promise(setImmediate);
    for (const rows of tabs.map(getDeviceRows)) expect(validStates).toContainEqual(rows);
  }
}

it(
  'holds the rows of the plain snapshot after random writes, refreshes, storage faults and kills',
  { timeout: SCHEDULE_COUNT * SCHEDULE_TIMEOUT_MS },
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 8 }), runSchedule),
      // Ids are random, so a failure need not repeat during shrinking.
      { seed: 20270104, numRuns: SCHEDULE_COUNT, endOnFailure: true },
    ),
);
