import { MAX_LONG_TEXT_LENGTH, MINUTE_MS } from '@putlog/domain';
import { signUpCompany } from '@putlog/server/test/accounts';
import * as fixtures from '@putlog/server/test/scaffolds';
import { setUpTestCompany } from '@putlog/server/test/testCompany';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createScaffold,
  createTagBatch,
  dismantleScaffold,
  lookUpTag,
  refreshSnapshot,
  replaceTag,
  selectCompany,
  selectProject,
  selectProjectScaffoldItems,
  selectRefreshFailure,
  selectScaffold,
  selectScaffoldItem,
  selectScaffoldItems,
  selectTag,
  selectTags,
  selectUser,
  updateCompany,
  updateProject,
  updateScaffold,
  updateUser,
} from '..';
import { createDevice } from '../../../test/device';
import { delayNextResponse } from '../../../test/network';
import { advanceTime } from '../../../test/serverState';
import { selectBase } from './snapshotSelectors';
import { updateSnapshotState } from './snapshotSlice';

const POLL_OPTIONS = { timeout: 30_000 };

const { server, manager, inspector } = setUpTestCompany();
let device, scaffold;

beforeEach(async () => {
  scaffold = await fixtures.createScaffold(manager);
  await fixtures.recordInspection(server, manager, scaffold);
  device = await createDevice(server, manager);
  advanceTime(server, MINUTE_MS);
});

describe('online writes', () => {
  it('survive a snapshot that was requested earlier, and a restart', async () => {
    await fixtures.createProject(manager);
    const refresh = device.dispatch(refreshSnapshot());
    const deliverResponse = await delayNextResponse(device, '/sync/tags');

    const [{ code: newTagCode }] = (await device.dispatch(createTagBatch(1))).tags;
    const { id: scaffoldId, currentTagId } = scaffold;
    await device.dispatch(replaceTag({ scaffoldId, currentTagId, newTagCode, reason: 'lost' }));
    await device.dispatch(updateProject(scaffold.projectId, { client: 'New client' }));
    await device.dispatch(updateUser({ jobTitle: 'Supervisor' }));
    await device.dispatch(updateCompany({ reminderHours: 48 }));
    const readRows = () => ({
      tags: [scaffold.currentTagCode, newTagCode].map((code) => device.select(selectTag, code)),
      scaffold: device.select(selectScaffold, scaffoldId),
      project: device.select(selectProject, scaffold.projectId),
      user: device.select(selectUser),
      company: device.select(selectCompany),
    });
    const writtenRows = readRows();

    deliverResponse();
    await refresh;
    expect(readRows()).toEqual(writtenRows);
    await device.restartApp();
    expect(readRows()).toEqual(writtenRows);
    device = await createDevice(server, manager);
    expect(readRows()).toEqual(writtenRows);
  });

  it('yield to a snapshot that was requested later', async () => {
    await device.dispatch(updateProject(scaffold.projectId, { client: 'First' }));
    await manager.patch(`/projects/${scaffold.projectId}`, { client: 'Second' });

    await device.dispatch(refreshSnapshot());
    expect(device.select(selectProject, scaffold.projectId).client).toBe('Second');
    await device.restartApp();
    expect(device.select(selectProject, scaffold.projectId).client).toBe('Second');
  });

  it('do not restore Safe when their response follows a newer snapshot', async () => {
    const writeHandled = delayNextResponse(device, scaffold.id);
    const write = device.dispatch(updateScaffold(scaffold.id, { location: 'North' }));
    const deliverResponse = await writeHandled;
    await fixtures.recordInspection(server, inspector, scaffold, { result: 'unsafe' });
    await device.dispatch(refreshSnapshot());

    deliverResponse();

    expect((await write).status).toBe('safe');
    expect(device.getStatus(scaffold)).toBe('unsafe');
  });

  it('keep a dismantled scaffold readable through a restart and the next snapshot', async () => {
    await device.dispatch(dismantleScaffold(scaffold.id));
    await device.restartApp();

    await device.dispatch(refreshSnapshot());

    expect(device.getStatus(scaffold)).toBe('dismantled');
  });

  it('release the tag of a dismantled scaffold for a new one, even with full storage', async () => {
    const { projectId, currentTagCode: tagCode } = scaffold;
    device.services.keyValueStore.isFull = true;
    await device.dispatch(dismantleScaffold(scaffold.id));
    expect(device.select(selectTag, tagCode).state).toBe('unassigned');

    const { id } = await device.dispatch(createScaffold({ projectId, tagCode, ref: 'S-02' }));

    expect(device.select(selectTag, tagCode)).toMatchObject({ state: 'linked', scaffoldId: id });
    expect(device.select(selectProjectScaffoldItems, projectId)).toMatchObject([
      { scaffold: { id } },
    ]);
    await device.dispatch(refreshSnapshot());
    expect(device.getStatus(scaffold)).toBe('dismantled');
  });
});

describe('lookUpTag', () => {
  it('answers from the cache at once and corrects the status in the background', async () => {
    await fixtures.recordInspection(server, inspector, scaffold, { result: 'unsafe' });

    const { tag } = await device.dispatch(
      lookUpTag(` tag:${scaffold.currentTagCode.toLowerCase()}`),
    );

    expect([tag.scaffoldId, device.getStatus(scaffold)]).toEqual([scaffold.id, 'safe']);
    await expect.poll(() => device.getStatus(scaffold), POLL_OPTIONS).toBe('unsafe');
  });

  it('corrects a tag that was reused on a scaffold of a new project', async () => {
    const tagCode = scaffold.currentTagCode;
    await manager.post(`/scaffolds/${scaffold.id}/dismantle`);
    const newScaffold = await fixtures.createScaffold(manager, { tagCode });
    const refreshHandled = delayNextResponse(device, '/sync/tags');

    await device.dispatch(lookUpTag(tagCode));
    const deliverResponse = await refreshHandled;

    expect(device.select(selectTag, tagCode).scaffoldId).toBe(newScaffold.id);
    expect(device.getStatus(newScaffold)).toBe('incomplete');
    deliverResponse();
    await expect.poll(() => device.select(selectScaffold, scaffold.id)).toBeUndefined();
  });

  it('distinguishes an offline miss, a foreign tag and a tag that only the server knows', async () => {
    const [ownCode] = await fixtures.createTagCodes(manager, 1);
    const [foreignCode] = await fixtures.createTagCodes(await signUpCompany(server), 1);
    const getOutcome = async (input) => (await device.dispatch(lookUpTag(input))).outcome;

    device.setConnected(false);
    expect(await getOutcome(ownCode)).toBe('offline');
    expect(await getOutcome('https://example.com')).toBe('notRecognised');
    device.setConnected(true);
    expect(await getOutcome(foreignCode)).toBe('notRecognised');
    expect(await getOutcome(ownCode)).toBe('found');
  });
});

describe('refreshSnapshot', () => {
  it('keeps the identity of the list after a 204, and of unchanged items after a 200', async () => {
    const items = device.select(selectScaffoldItems);
    await device.dispatch(refreshSnapshot());
    expect(device.requests.at(-1).params.checksums).not.toBe('');
    expect(device.select(selectScaffoldItems)).toBe(items);

    await fixtures.createScaffold(manager);
    await device.dispatch(refreshSnapshot());
    expect(device.select(selectScaffoldItems)).toHaveLength(items.length + 1);
    expect(items).toContain(device.select(selectScaffoldItem, scaffold.id));
  });

  it('keeps the identity of the other tables and of the tags when a scaffold changes', async () => {
    const readValues = () => {
      const { user, company, projects, tags } = device.select(selectBase);
      const linkedTag = device.select(selectTag, scaffold.currentTagCode);
      return [user, company, projects, tags, linkedTag, device.select(selectTags)];
    };
    const expectedValues = readValues();
    await fixtures.recordInspection(server, inspector, scaffold, { result: 'unsafe' });

    await device.dispatch(refreshSnapshot());

    readValues().forEach((value, index) => expect(value).toBe(expectedValues[index]));
  });

  it('applies a delta to the base of its request when the store has adopted another', async () => {
    const { base, checksums } = device.select(({ snapshot }) => snapshot);
    await fixtures.recordInspection(server, inspector, scaffold, { result: 'unsafe' });
    await device.dispatch(refreshSnapshot());
    await fixtures.createTagCodes(manager, 1);
    const refresh = device.dispatch(refreshSnapshot());
    const deliverResponse = await delayNextResponse(device, '/sync/tags');

    await device.dispatch(updateSnapshotState({ base, checksums }));
    deliverResponse();
    await refresh;

    expect(device.getStatus(scaffold)).toBe('unsafe');
  });

  it('keeps the cache when a changed row of the response is invalid', async () => {
    await fixtures.recordInspection(server, inspector, scaffold, { result: 'unsafe' });
    const expectedItems = device.select(selectScaffoldItems);
    device.interceptRequest = async (_config, forwardRequest) => {
      const response = await forwardRequest();
      return { ...response, data: response.data.replaceAll('"unsafe"', '"unknown"') };
    };

    await device.dispatch(refreshSnapshot());

    expect(device.select(selectRefreshFailure).code).toBe('INVALID_RESPONSE');
    expect(device.select(selectScaffoldItems)).toEqual(expectedItems);
  });

  it('passes its result to another tab, which keeps its unchanged tables', async () => {
    const tab = await device.openTab();
    const { projects } = tab.select(selectBase);
    await fixtures.recordInspection(server, inspector, scaffold, { result: 'unsafe' });

    await device.dispatch(refreshSnapshot());

    await expect.poll(() => tab.getStatus(scaffold)).toBe('unsafe');
    expect(tab.select(selectBase).projects).toBe(projects);
  });

  it('removes the only row of a chunk from another tab', async () => {
    const otherManager = await signUpCompany(server);
    const { id } = await fixtures.createScaffold(otherManager);
    device = await createDevice(server, otherManager);
    const tab = await device.openTab();
    advanceTime(server, MINUTE_MS);
    await otherManager.post(`/scaffolds/${id}/dismantle`);

    await device.dispatch(refreshSnapshot());

    await expect.poll(() => tab.select(selectScaffoldItems)).toEqual([]);
  });

  it('leaves the previous snapshot whole when killed before the manifest write', async () => {
    const expectedItems = device.select(selectScaffoldItems);
    await fixtures.createScaffold(manager);
    device.beforeOperation = (name, key) =>
      name === 'setItem' && key.endsWith('manifest') && device.killApp();

    await device.dispatch(refreshSnapshot());
    await device.restartApp();

    expect(device.select(selectScaffoldItems)).toEqual(expectedItems);
  });

  it('replaces a cache that has a damaged chunk', async () => {
    const [chunkKey] = device.getStoredKeys(`cache/${manager.user.id}/chunk/`);
    device.services.keyValueStore.values.set(chunkKey, '[{"id":');
    await device.restartApp();
    expect(device.select(selectScaffoldItems)).toEqual([]);

    await device.dispatch(refreshSnapshot());
    await device.restartApp();

    expect(device.getStatus(scaffold)).toBe('safe');
  });

  it('opens a cache that has no checksums, and then replaces all its rows', async () => {
    const { values } = device.services.keyValueStore;
    const manifestKey = `cache/${manager.user.id}/manifest`;
    values.set(manifestKey, values.get(manifestKey).replace(/"checksums":"[^"]+",/, ''));
    await manager.post(`/scaffolds/${scaffold.id}/dismantle`);
    await device.restartApp();
    expect(device.getStatus(scaffold)).toBe('safe');

    await device.dispatch(refreshSnapshot());

    expect(device.requests.at(-1).params.checksums).toBe('');
    expect(device.select(selectScaffold, scaffold.id)).toBeUndefined();
  });

  it('stores a large snapshot in chunks and rewrites only those that changed', async () => {
    const largeManager = await signUpCompany(server);
    const { id: projectId } = await fixtures.createProject(largeManager);
    const notes = '語'.repeat(MAX_LONG_TEXT_LENGTH);
    const fields = { projectId, tagCode: null, notes, description: notes };
    const scaffolds = await Promise.all(
      Array.from({ length: 80 }, (_value, index) =>
        fixtures.createScaffold(largeManager, { ...fields, ref: `S-${index}` }),
      ),
    );
    device = await createDevice(server, largeManager);
    const getChunkKeys = () => device.getStoredKeys(`cache/${largeManager.user.id}/chunk/`);
    const previousKeys = getChunkKeys();
    await fixtures.recordInspection(server, largeManager, scaffolds[0], { result: 'unsafe' });

    await device.restartApp();
    await device.dispatch(refreshSnapshot());
    await device.restartApp();

    const values = [...device.services.keyValueStore.values.values()];
    expect(Math.max(...values.map((value) => Buffer.byteLength(value)))).toBeLessThan(1024 ** 2);
    expect(getChunkKeys()).toHaveLength(previousKeys.length);
    expect(getChunkKeys().filter((key) => !previousKeys.includes(key)).length).toBeLessThan(3);
    expect(device.select(selectScaffoldItems)).toHaveLength(80);
    expect(device.getStatus(scaffolds[0])).toBe('unsafe');
  });
});
