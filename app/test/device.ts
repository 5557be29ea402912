import { createFakeInstanceCoordinator, createFakeServices } from '@putlog/dev/fakes/app';
import { createChecklist } from '@putlog/domain';
import {
  adoptSession,
  captureDraftPhotos,
  createAppStore,
  openDraft,
  restoreSession,
  saveInspection,
  selectScaffoldItem,
  syncNow,
  updateDraft,
} from '../src/store';
import { receiveInstanceMessage } from '../src/store/receiveInstanceMessage';

/** Starts one app instance. Once it is killed, none of its storage or network calls returns. */
async function startInstance(device, instanceCoordinator) {
  let isKilled = false;
  let reportKill;
  const killPromise = new Promise((resolve) => (reportKill = resolve));
  const killApp = () => {
    isKilled = true;
    reportKill();
  };
  const suspendIfKilled = () => (isKilled ? new Promise(() => {}) : undefined);
  const guardOperation =
    (name, operation) =>
    async (...args) => {
      await suspendIfKilled();
      await device.beforeOperation?.(name, ...args);
      await suspendIfKilled();
      return operation(...args).finally(suspendIfKilled);
    };
  const guardMethods = (target) =>
    new Proxy(target, { get: (_target, name) => guardOperation(name, target[name]) });

  const { services } = device;
  const store = createAppStore({
    ...services,
    instanceCoordinator,
    keyValueStore: guardMethods(services.keyValueStore),
    photoFileStore: guardMethods(services.photoFileStore),
    photoCapture: guardMethods(services.photoCapture),
    httpAdapter: guardOperation('sendRequest', async (config) => {
      device.requests.push(config);
      const forwardRequest = () => services.httpAdapter(config);
      return device.interceptRequest?.(config, forwardRequest) ?? forwardRequest();
    }),
  });
  instanceCoordinator.subscribe((message) => store.dispatch(receiveInstanceMessage(message)));

  const dispatch = async (action) => Promise.race([store.dispatch(action), killPromise]);
  const select = (selector, ...args) => selector(store.getState(), ...args);
  const fillDraft = async ({ id }, { photoCount = 0, ...values } = {}) => {
    await dispatch(openDraft(id));
    await dispatch(
      updateDraft(id, { result: 'safe', checklist: createChecklist(true), ...values }),
    );
    services.photoCapture.photoCount = photoCount;
    if (photoCount > 0) await dispatch(captureDraftPhotos(id, 'camera'));
  };

  await dispatch(restoreSession());
  return {
    instanceCoordinator,
    killApp,
    isKilled: () => isKilled,
    dispatch,
    select,
    fillDraft,
    getStatus: ({ id }) => select(selectScaffoldItem, id).assessment.status,
    inspectScaffold: async (scaffold, values) => {
      await fillDraft(scaffold, values);
      return dispatch(saveInspection(scaffold.id));
    },
  };
}

/**
 * Returns a fake device that runs the real data layer, signed in as `member` if one is given.
 *
 * - `interceptRequest(config, forwardRequest)` may return a promise that replaces the response.
 * - `beforeOperation(name, ...args)` is awaited before each storage, camera and network call.
 * - The device's clock is the server's plus `clockSkewMs`.
 */
export async function createDevice(server, member?) {
  const device = {
    requests: [],
    clockSkewMs: 0,
    interceptRequest: null,
    beforeOperation: null,
    services: createFakeServices({
      serverUrl: server.url,
      deviceClock: {
        getTime: () => server.clock.now().getTime() + device.clockSkewMs,
        getTimeZone: () => 'Europe/Warsaw',
      },
    }),
    getStoredKeys: (prefix) =>
      [...device.services.keyValueStore.values.keys()].filter((key) => key.startsWith(prefix)),
    countRequests: (urlSuffix) =>
      device.requests.filter(({ url }) => url.endsWith(urlSuffix)).length,
    setConnected: (isConnected) => device.services.connectivity.setConnected(isConnected),
    /** Restores a faultless network and synchronises. */
    restoreConnection: () => {
      device.interceptRequest = null;
      device.setConnected(true);
      return device.dispatch(syncNow());
    },
    restartApp: async () => {
      device.killApp?.();
      device.beforeOperation = null;
      Object.assign(device, await startInstance(device, createFakeInstanceCoordinator()));
    },
    openTab: () => startInstance(device, device.instanceCoordinator.createPeer()),
  };
  await device.restartApp();
  if (member) {
    await device.dispatch(adoptSession(member));
    await device.dispatch(syncNow());
  }
  return device;
}
