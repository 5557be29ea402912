import { getTagPayload, MINUTE_MS } from '@putlog/domain';
import { createApiClient } from '@putlog/server/test/apiClient';
import { setUpTestCompany } from '@putlog/server/test/testCompany';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { lookUpTag, saveInspection, selectDraft, selectQueueItems, syncNow } from '..';
import { createDevice } from '../../../test/device';
import {
  createErrorResponse,
  dropRequest,
  dropResponse,
  truncateResponse,
} from '../../../test/network';
import {
  advanceTime,
  createScaffolds,
  getInspections,
  getServerStatus,
} from '../../../test/serverState';

const SCHEDULE_COUNT = Number(process.env.QUEUE_SCHEDULE_COUNT ?? 15);
const SCHEDULE_TIMEOUT_MS = 10_000;

const { server, manager, inspector } = setUpTestCompany();

const NETWORK_FAULTS = {
  none: () => null,
  lostRequest: dropRequest,
  lostResponse: dropResponse,
  truncatedResponse: truncateResponse,
  serverError: () => createErrorResponse(server, 'INTERNAL_ERROR'),
  serverErrorAfterCommit: (_config, forwardRequest) =>
    forwardRequest().then(() => createErrorResponse(server, 'INTERNAL_ERROR')),
};

/** One inspection, the faults of the requests that follow it, and the operation that is killed. */
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  scaffoldIndex: fc.nat(1),
  result: fc.constantFrom('safe', 'unsafe', 'incomplete'),
  photoCount: fc.nat(2),
  isConnected: fc.constantFrom(true, true, false),
  faults: fc.array(fc.constantFrom(...Object.keys(NETWORK_FAULTS)), { maxLength: 6 }),
  killIndex: fc.option(fc.nat(40), { freq: 2 }),
});

async function runStep(device, scaffold, { result, photoCount, comments, ...step }) {
  advanceTime(server, MINUTE_MS);
  const faults = [...step.faults];
  device.interceptRequest = (...args) => NETWORK_FAULTS[faults.shift() ?? 'none'](...args);
  device.setConnected(step.isConnected);
  await device.fillDraft(scaffold, { result, photoCount, comments });
  await new Promise(setImmediate);

  let operationIndex = 0;
  device.beforeOperation = () => operationIndex++ === step.killIndex && device.killApp();
  await device.dispatch(saveInspection(scaffold.id));
  await device.dispatch(syncNow());
  device.beforeOperation = null;
  if (!device.isKilled()) return;

  await device.restartApp();
  // An inspector who finds the form again saves it again.
  if (device.select(selectDraft, scaffold.id).values.result) {
    await device.dispatch(saveInspection(scaffold.id));
  }
  await device.dispatch(syncNow());
}

/** A long run outlasts the access token of the fixture. */
async function refreshApiClient(member) {
  const { body } = await server.post('/auth/refresh', { refreshToken: member.refreshToken });
  Object.assign(member, createApiClient(server.url, body.accessToken));
}

async function runSchedule(generatedSteps) {
  await refreshApiClient(manager);
  const steps = generatedSteps.map((step, index) => ({ ...step, comments: `Step ${index}` }));
  const scaffolds = await createScaffolds(manager, 2);
  const devices = [await createDevice(server, manager), await createDevice(server, inspector)];
  for (const step of steps) {
    await runStep(devices[step.deviceIndex], scaffolds[step.scaffoldIndex], step);
    expect(devices[step.deviceIndex].getStatus(scaffolds[step.scaffoldIndex])).toBe(step.result);
  }
  for (const device of [...devices, ...devices]) await device.restoreConnection();

  for (const device of devices) {
    expect([...device.getStoredKeys('queue/'), ...device.getStoredKeys('draft/')]).toEqual([]);
    expect(device.services.photoFileStore.dataUrisByPhotoId.size).toBe(0);
  }
  for (const [index, scaffold] of scaffolds.entries()) {
    const expectedSteps = steps.filter(({ scaffoldIndex }) => scaffoldIndex === index).reverse();
    const inspections = await getInspections(manager, scaffold);
    expect(
      inspections.map(({ comments, result, photos }) => [comments, result, photos.length]),
    ).toEqual(
      expectedSteps.map(({ comments, result, photoCount }) => [comments, result, photoCount]),
    );
    // The inspection that was made last sets the status, whichever arrived last.
    const expectedStatus = expectedSteps[0]?.result ?? 'incomplete';
    expect(await getServerStatus(manager, scaffold)).toBe(expectedStatus);
    for (const device of devices) expect(device.getStatus(scaffold)).toBe(expectedStatus);
    await manager.post(`/scaffolds/${scaffold.id}/dismantle`);
  }
}

it('delivers an offline round of 25 scaffolds once, although the app is killed twice', async () => {
  const scaffolds = await createScaffolds(manager, 25);
  const device = await createDevice(server, inspector);
  device.setConnected(false);

  const requests = [];
  for (const [index, scaffold] of scaffolds.entries()) {
    advanceTime(server, 5 * MINUTE_MS);
    const { tag } = await device.dispatch(lookUpTag(getTagPayload(scaffold.currentTagCode)));
    const result = index % 5 === 0 ? 'unsafe' : 'safe';
    await device.fillDraft({ id: tag.scaffoldId }, { result, photoCount: 2 });
    if (index === 9) await device.restartApp();
    requests.push((await device.dispatch(saveInspection(tag.scaffoldId))).request);
  }
  expect(device.select(selectQueueItems)).toHaveLength(25);

  device.interceptRequest = (_config, forwardRequest) =>
    device.countRequests('/photos') === 20 ? forwardRequest().finally(device.killApp) : null;
  device.setConnected(true);
  await device.dispatch(syncNow());
  expect(device.isKilled()).toBe(true);
  await device.restartApp();
  await device.restoreConnection();

  expect(device.select(selectQueueItems)).toEqual([]);
  for (const [index, { id, result, inspectedAt, photoIds }] of requests.entries()) {
    expect(await getInspections(manager, scaffolds[index])).toMatchObject([
      { id, result, inspectedAt, photos: photoIds.map((photoId) => ({ id: photoId })) },
    ]);
  }
});

it(
  'delivers each inspection and photo exactly once under random faults and kills',
  { timeout: SCHEDULE_COUNT * SCHEDULE_TIMEOUT_MS },
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 1, maxLength: 6 }), runSchedule),
      { seed: 20270104, numRuns: SCHEDULE_COUNT },
    ),
);
