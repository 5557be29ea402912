import { MINUTE_MS } from '@putlog/domain';
import { TEST_PASSWORD } from '@putlog/server/test/accounts';
import { recordInspection } from '@putlog/server/test/scaffolds';
import { setSubscriptionState, setUpTestCompany } from '@putlog/server/test/testCompany';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  dismissQueueItem,
  getRejectionCode,
  retryQueueItem,
  selectHasUnsentUnsafeResult,
  selectIsOnline,
  selectQueueCounts,
  selectQueueItems,
  selectScaffoldItem,
  selectSession,
  signIn,
  signOut,
  syncNow,
} from '..';
import { createDevice } from '../../../test/device';
import {
  createErrorResponse,
  delayNextResponse,
  dropRequest,
  dropResponse,
  truncateResponse,
} from '../../../test/network';
import { advanceTime, createScaffolds, getInspections } from '../../../test/serverState';
import { getRetryDelayMs } from '../../services/sync/uploadPolicy';
import { processQueue } from './processQueue';
import { selectFailedRunCount, selectIsQueuePaused } from './queueSelectors';

const { server, manager, inspector } = setUpTestCompany();
let device, firstScaffold, secondScaffold, thirdScaffold;

beforeEach(async () => {
  [firstScaffold, secondScaffold, thirdScaffold] = await createScaffolds(manager, 3);
  device = await createDevice(server, inspector);
  device.setConnected(false);
});

/** Saves an inspection and waits for its upload attempt to fail. */
async function queueInspection(scaffold, values = {}) {
  const item = await device.inspectScaffold(scaffold, values);
  await device.dispatch(processQueue());
  return item;
}

function runQueue(interceptRequest = null) {
  device.setConnected(true);
  device.interceptRequest = interceptRequest;
  return device.dispatch(processQueue());
}

function getQueuedRefs(instance = device) {
  return instance.select(selectQueueItems).map(({ scaffoldRef }) => scaffoldRef);
}

function signInMember({ user }) {
  return device.dispatch(signIn({ email: user.email, password: TEST_PASSWORD }));
}

describe('transient failures', () => {
  it('stores the inspection and 10 photos once when each first response is lost', async () => {
    const { request } = await queueInspection(firstScaffold, { photoCount: 10 });
    const sentIds = new Set();
    const dropFirstResponse = (config, forwardRequest) => {
      const id = config.data.get?.('id') ?? request.id;
      if (sentIds.has(id)) return forwardRequest();
      sentIds.add(id);
      return dropResponse(config, forwardRequest);
    };
    for (let runIndex = 0; runIndex < 11; runIndex++) await runQueue(dropFirstResponse);
    expect(getQueuedRefs()).toEqual(['S-1']);

    await runQueue(dropFirstResponse);

    const inspections = await getInspections(manager, firstScaffold);
    expect(inspections.map(({ photos }) => photos.map(({ id }) => id))).toEqual([request.photoIds]);
    expect(device.getStoredKeys('queue/')).toEqual([]);
    expect(device.services.photoFileStore.dataUrisByPhotoId.size).toBe(0);
  });

  it('stays pending through failures and restarts until a valid acknowledgement', async () => {
    const { request } = await queueInspection(firstScaffold);
    const acknowledgeOtherId = async (_config, forwardRequest) => {
      const response = await forwardRequest();
      return { ...response, data: response.data.replace(request.id, secondScaffold.id) };
    };
    const failOnServer = () => createErrorResponse(server, 'INTERNAL_ERROR');

    for (const injectFault of [failOnServer, dropRequest, truncateResponse, acknowledgeOtherId]) {
      await runQueue((config, forwardRequest) =>
        config.url === '/inspections' ? injectFault(config, forwardRequest) : null,
      );
      await device.restartApp();
      expect(device.select(selectScaffoldItem, firstScaffold.id).isPendingSync).toBe(true);
    }

    await runQueue();
    expect(device.select(selectScaffoldItem, firstScaffold.id).isPendingSync).toBe(false);
    expect(await getInspections(manager, firstScaffold)).toHaveLength(1);
  });

  it.each([200, 302, 401, 403, 404, 413])(
    'changes nothing when a proxy answers %i HTML',
    async (status) => {
      await queueInspection(firstScaffold);
      const readCache = () =>
        device.getStoredKeys('cache/').map((key) => device.services.keyValueStore.values.get(key));
      const expectedCache = readCache();
      expect(expectedCache).not.toEqual([]);

      await runQueue(async () => ({ status, headers: {}, data: '<html>Wi-Fi login</html>' }));
      await device.restartApp();
      await device.dispatch(syncNow());

      expect(device.select(selectQueueItems)).toMatchObject([{ state: 'pending' }]);
      expect(readCache()).toEqual(expectedCache);
      expect(device.select(selectSession).status).toBe('signedIn');
      expect(device.select(selectIsOnline)).toBe(false);
    },
  );

  it('lets later items proceed only after five 500s, and keeps retrying the first', async () => {
    const { request } = await queueInspection(firstScaffold);
    await queueInspection(secondScaffold);
    const failFirstItem = ({ data }) =>
      data.includes(request.id) ? createErrorResponse(server, 'INTERNAL_ERROR') : null;

    for (let runIndex = 0; runIndex < 4; runIndex++) await runQueue(failFirstItem);
    expect(getQueuedRefs()).toEqual(['S-1', 'S-2']);
    await runQueue(failFirstItem);
    expect(getQueuedRefs()).toEqual(['S-1']);
    expect(device.select(selectFailedRunCount)).toBeGreaterThan(0);
    await runQueue();
    expect(getQueuedRefs()).toEqual([]);
  });

  it('doubles the retry delay up to one minute', () => {
    for (const [failedRunCount, maxDelayMs] of [
      [1, 2000],
      [3, 8000],
      [5000, 60_000],
    ]) {
      const delayMs = getRetryDelayMs(failedRunCount);
      expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
      expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
    }
  });

  it('sends every inspection but removes none while storage is full', async () => {
    await queueInspection(firstScaffold);
    await queueInspection(secondScaffold, { result: 'unsafe' });
    device.services.keyValueStore.isFull = true;

    await runQueue();
    await device.restartApp();

    expect(await getInspections(manager, secondScaffold)).toHaveLength(1);
    expect(getQueuedRefs()).toEqual(['S-1', 'S-2']);
    expect(device.getStatus(secondScaffold)).toBe('unsafe');
  });
});

describe('refusals', () => {
  it('keeps a rejected item with its reason and photos, and uploads the rest', async () => {
    const { request } = await queueInspection(firstScaffold, { photoCount: 1 });
    await queueInspection(secondScaffold);
    await queueInspection(thirdScaffold);
    await recordInspection(server, inspector, firstScaffold, { id: request.id, result: 'unsafe' });
    expect(device.getStatus(firstScaffold)).toBe('safe');

    await runQueue();
    await device.dispatch(dismissQueueItem(request.id));
    await device.restartApp();

    expect(device.select(selectQueueItems).map(getRejectionCode)).toEqual([
      'INSPECTION_ID_CONFLICT',
    ]);
    expect(device.services.photoFileStore.dataUrisByPhotoId.size).toBe(1);
    expect([firstScaffold, secondScaffold, thirdScaffold].map(device.getStatus)).toEqual([
      'incomplete',
      'safe',
      'safe',
    ]);
  });

  it('shows a rejected Unsafe result, and sends it only on Retry', async () => {
    const { request } = await queueInspection(firstScaffold, { result: 'unsafe' });
    await runQueue(() => createErrorResponse(server, 'NOT_FOUND'));
    await runQueue();
    expect(device.getStatus(firstScaffold)).toBe('unsafe');
    expect(device.select(selectHasUnsentUnsafeResult, firstScaffold.id)).toBe(true);

    await device.dispatch(retryQueueItem(request.id));

    expect(device.select(selectHasUnsentUnsafeResult, firstScaffold.id)).toBe(false);
    expect(await getInspections(manager, firstScaffold)).toHaveLength(1);
  });

  it('uploads the other photos when one file is missing, reports it and stops retrying', async () => {
    const { request } = await queueInspection(firstScaffold, { photoCount: 3 });
    await device.services.photoFileStore.deleteFile(request.photoIds[1]);

    await runQueue();

    expect((await getInspections(manager, firstScaffold))[0].photos).toHaveLength(2);
    expect(device.select(selectQueueItems).map(getRejectionCode)).toEqual(['PHOTO_FILE_MISSING']);
    expect(device.select(selectFailedRunCount)).toBe(0);
    await device.dispatch(dismissQueueItem(request.id));
    expect(getQueuedRefs()).toEqual([]);
  });

  it('pauses on 402, hides queued Safe results and still sends declared photos', async () => {
    await queueInspection(firstScaffold, { photoCount: 1 });
    await runQueue(({ url }) => (url.endsWith('/photos') ? dropRequest() : null));
    device.setConnected(false);
    await queueInspection(secondScaffold, { result: 'unsafe' });
    await queueInspection(thirdScaffold);
    await setSubscriptionState(server, manager, 'expired');

    await runQueue();
    await runQueue(dropRequest);
    await device.restartApp();

    expect(device.select(selectIsQueuePaused)).toBe(true);
    expect([secondScaffold, thirdScaffold].map(device.getStatus)).toEqual(['unsafe', 'incomplete']);
    expect((await getInspections(manager, firstScaffold))[0].photos).toHaveLength(1);

    await setSubscriptionState(server, manager, 'active');
    await runQueue();
    expect(getQueuedRefs()).toEqual([]);
    expect(device.getStatus(thirdScaffold)).toBe('safe');
  });
});

describe('order and ownership', () => {
  it('sends an Unsafe inspection before the remaining photos of an earlier one', async () => {
    await queueInspection(firstScaffold, { photoCount: 10 });
    device.requests.length = 0;
    const queueRun = runQueue();
    const deliverResponse = await delayNextResponse(device, '/photos');

    await device.inspectScaffold(secondScaffold, { result: 'unsafe' });
    deliverResponse();
    await queueRun;

    expect(device.requests.map(({ url }) => url.split('/').at(-1))).toEqual([
      'inspections',
      'photos',
      'inspections',
      ...Array(9).fill('photos'),
    ]);
  });

  it('reads Unsafe after a kill at any step of the upload and an offline restart', async () => {
    let wasKilled = true;
    let killIndex = 0;
    for (; wasKilled; killIndex++) {
      advanceTime(server, MINUTE_MS);
      await recordInspection(server, manager, firstScaffold);
      await device.restoreConnection();
      expect(device.getStatus(firstScaffold)).toBe('safe');
      device.setConnected(false);
      await queueInspection(firstScaffold, { result: 'unsafe' });

      let operationIndex = 0;
      device.beforeOperation = () => operationIndex++ === killIndex && device.killApp();
      await runQueue();
      wasKilled = device.isKilled();
      device.setConnected(false);
      await device.restartApp();

      expect(device.getStatus(firstScaffold)).toBe('unsafe');
    }
    expect(killIndex).toBeGreaterThan(1);
    expect(getQueuedRefs()).toEqual([]);
  });

  it('keeps the queue for its author while another user is signed in', async () => {
    await queueInspection(firstScaffold);
    await queueInspection(secondScaffold, { photoCount: 1 });
    await device.dispatch(signOut());
    expect(device.select(selectSession)).toMatchObject({
      status: 'signedOut',
      notice: { unsentCount: 2 },
    });

    device.interceptRequest = ({ url }) => (url === '/auth/logout' ? dropRequest() : null);
    device.setConnected(true);
    await signInMember(manager);
    await device.dispatch(syncNow());
    expect(getQueuedRefs()).toEqual([]);
    expect(device.getStatus(firstScaffold)).toBe('incomplete');
    expect(await getInspections(manager, firstScaffold)).toEqual([]);

    await device.dispatch(signOut());
    await signInMember(inspector);
    await device.dispatch(syncNow());
    for (const scaffold of [firstScaffold, secondScaffold]) {
      expect(await getInspections(manager, scaffold)).toMatchObject([
        { inspectorId: inspector.user.id },
      ]);
    }
  });

  it('sends each upload once when two tabs run the queue', async () => {
    const tab = await device.openTab();
    await queueInspection(firstScaffold, { result: 'unsafe', photoCount: 2 });
    await expect.poll(() => getQueuedRefs(tab)).toEqual(['S-1']);
    device.requests.length = 0;

    await Promise.all([runQueue(), tab.dispatch(processQueue())]);

    expect([device.countRequests('/inspections'), device.countRequests('/photos')]).toEqual([1, 2]);
    expect(getQueuedRefs(tab)).toEqual([]);
    expect([tab.getStatus(firstScaffold), device.getStatus(firstScaffold)]).toEqual([
      'unsafe',
      'unsafe',
    ]);
  });

  it('leaves an item of an unknown format version in storage', async () => {
    await queueInspection(firstScaffold);
    const [key] = device.getStoredKeys('queue/');
    const { values } = device.services.keyValueStore;
    const expectedRecord = values.get(key).replace('"formatVersion":1', '"formatVersion":2');
    values.set(key, expectedRecord);
    await device.restartApp();
    await queueInspection(secondScaffold);

    await runQueue();

    expect(device.select(selectQueueCounts)).toMatchObject({ total: 0, unreadable: 1 });
    expect(values.get(key)).toBe(expectedRecord);
  });
});
