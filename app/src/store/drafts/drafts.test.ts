import { createChecklist, HOUR_MS } from '@putlog/domain';
import { createScaffold } from '@putlog/server/test/scaffolds';
import { setSubscriptionState, setUpTestCompany } from '@putlog/server/test/testCompany';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  captureDraftPhotos,
  discardDraft,
  openDraft,
  removeDraftPhoto,
  saveInspection,
  selectDraft,
  selectQueueItems,
  selectResumableDrafts,
  selectScaffoldItem,
  updateDraft,
} from '..';
import { createDevice } from '../../../test/device';
import { getInspections } from '../../../test/serverState';
import { PlatformError } from '../../platform/PlatformError';

const EMPTY_PHOTO = { getUri: () => 'data:image/jpeg;base64,' };

const { server, manager, inspector } = setUpTestCompany();
let device, scaffold, photoFiles;

beforeEach(async () => {
  scaffold = await createScaffold(manager);
  device = await createDevice(server, inspector);
  device.setConnected(false);
  photoFiles = device.services.photoFileStore.dataUrisByPhotoId;
});

function saveDraft(position = null) {
  return device.dispatch(saveInspection(scaffold.id, position));
}

it('leaves no draft when an edit waits for the lock behind Save', async () => {
  await device.fillDraft(scaffold, { photoCount: 1 });
  const { instanceCoordinator } = device;
  const { runExclusive } = instanceCoordinator;
  // A real lock can start the next task before the caller of the previous one resumes.
  instanceCoordinator.runExclusive = (lockName, task) =>
    runExclusive(lockName, task).finally(() => runExclusive(lockName, () => Promise.resolve()));

  const pendingSave = saveDraft();
  device.dispatch(updateDraft(scaffold.id, { comments: 'Typed during the save' }));
  await pendingSave;
  await device.restartApp();

  expect(device.select(selectResumableDrafts)).toEqual([]);
});

it('queues one item for five taps on Save, and only after the storage write', async () => {
  await device.fillDraft(scaffold);
  const writeStarted = new Promise((resolve) => {
    device.beforeOperation = (name, key) =>
      name === 'setItem' && key.startsWith('queue/') && new Promise(resolve);
  });

  const saves = Promise.all(Array.from({ length: 5 }, () => saveDraft()));
  const finishWrite = await writeStarted;
  expect(device.select(selectScaffoldItem, scaffold.id).isPendingSync).toBe(false);
  device.beforeOperation = null;
  finishWrite();

  expect(new Set([...(await saves), await saveDraft()]).size).toBe(1);
  expect(device.getStoredKeys('queue/')).toHaveLength(1);
  expect(device.select(selectScaffoldItem, scaffold.id).isPendingSync).toBe(true);
});

it('refuses a new form without a result instead of repeating the previous save', async () => {
  await device.inspectScaffold(scaffold);
  await device.dispatch(openDraft(scaffold.id));

  await expect(saveDraft()).rejects.toMatchObject({
    code: 'VALIDATION_FAILED',
    details: [{ path: 'result' }],
  });
  expect(device.select(selectResumableDrafts)).toEqual([]);
});

it('restores ticks, comments and photos after a kill while the camera is open', async () => {
  await device.fillDraft(scaffold, { photoCount: 2 });
  device.beforeOperation = (name) => name === 'capturePhotos' && device.killApp();
  device.dispatch(updateDraft(scaffold.id, { comments: 'Loose tie' }));
  await device.dispatch(captureDraftPhotos(scaffold.id, 'camera'));

  await device.restartApp();

  expect(device.select(selectResumableDrafts)).toMatchObject([
    {
      values: { result: 'safe', checklist: createChecklist(true), comments: 'Loose tie' },
      photos: [...photoFiles.keys()].map((id) => ({ id })),
    },
  ]);
  expect(photoFiles.size).toBe(2);
});

it('restores a saved inspection with unusual text as a queue item, not as a draft', async () => {
  await device.fillDraft(scaffold, {
    comments: ' Geru\u0308st 🏗 <b>=1+1</b> \uD83C ',
    photoCount: 1,
  });
  const item = await saveDraft();

  await device.restartApp();

  expect(device.select(selectQueueItems)).toMatchObject([{ request: item.request }]);
  expect(device.select(selectResumableDrafts)).toEqual([]);
  await device.restoreConnection();
  expect((await getInspections(manager, scaffold))[0].comments).toBe('Gerüst 🏗 <b>=1+1</b> \uFFFD');
});

it('keeps the form and queues nothing while storage is full', async () => {
  device.services.keyValueStore.isFull = true;
  await device.fillDraft(scaffold, { comments: 'Loose tie' });

  await expect(saveDraft()).rejects.toMatchObject({ code: 'STORAGE_WRITE_FAILED' });
  expect(device.select(selectQueueItems)).toEqual([]);

  device.services.keyValueStore.isFull = false;
  expect((await saveDraft()).request.comments).toBe('Loose tie');
});

it('adds no photo when the picker returns an empty file', async () => {
  device.services.photoCapture.capturePhotos = async () => [EMPTY_PHOTO];

  await expect(device.fillDraft(scaffold, { photoCount: 1 })).rejects.toMatchObject({
    code: 'FILE_EMPTY',
  });
  expect(device.select(selectDraft, scaffold.id)).toMatchObject({
    values: { result: 'safe' },
    photos: [],
  });
});

it.each([
  ['IMAGE_UNSUPPORTED', 'SELECTION_HAS_INVALID_FILES', 10],
  ['FILE_TOO_LARGE', 'SELECTION_HAS_INVALID_FILES', 10],
  ['STORAGE_WRITE_FAILED', 'STORAGE_WRITE_FAILED', 1],
])(
  'reports %s in a selection as %s and keeps %i of 10 valid photos',
  async (code, expectedCode, expectedCount) => {
    const { photoCapture } = device.services;
    const [validPhoto] = await photoCapture.capturePhotos('library', 1);
    const failingPhoto = { getUri: () => Promise.reject(new PlatformError(code, 'test failure')) };
    const selection = [validPhoto, failingPhoto, EMPTY_PHOTO, ...Array(9).fill(validPhoto)];
    photoCapture.capturePhotos = async () => selection;
    await device.fillDraft(scaffold);

    const capture = device.dispatch(captureDraftPhotos(scaffold.id, 'library'));

    await expect(capture).rejects.toMatchObject({ code: expectedCode });
    expect(device.select(selectDraft, scaffold.id).photos).toHaveLength(expectedCount);
    expect(photoFiles.size).toBe(expectedCount);
  },
);

it('holds 10 photos at most, and deletes the files of removed and discarded photos', async () => {
  await device.fillDraft(scaffold, { photoCount: 7 });
  await expect(device.dispatch(captureDraftPhotos(scaffold.id, 'library'))).rejects.toMatchObject({
    code: 'SELECTION_OVER_LIMIT',
  });
  const { photos } = device.select(selectDraft, scaffold.id);
  expect(photos).toHaveLength(10);

  await device.dispatch(removeDraftPhoto(scaffold.id, photos[0].id));
  expect(photoFiles.size).toBe(9);
  await device.dispatch(discardDraft(scaffold.id));
  expect(photoFiles.size).toBe(0);
  expect(device.getStoredKeys('draft/')).toEqual([]);
});

it.each([
  { ageMs: 0, expectedLat: 53.8 },
  { ageMs: 2 * HOUR_MS, expectedLat: null },
])('saves latitude $expectedLat for a position $ageMs ms old', async ({ ageMs, expectedLat }) => {
  await device.fillDraft(scaffold);
  const measuredAt = device.services.deviceClock.getTime() - ageMs;

  const { request } = await saveDraft({ lat: 53.8, lng: -1.5, accuracyMetres: 8, measuredAt });

  expect(request.lat).toBe(expectedLat);
});

it('keeps the draft when the company has no write access', async () => {
  await setSubscriptionState(server, manager, 'expired');
  await device.restoreConnection();
  await device.fillDraft(scaffold, { photoCount: 1 });

  await expect(saveDraft()).rejects.toMatchObject({ code: 'SUBSCRIPTION_REQUIRED' });
  await device.restartApp();
  expect(device.select(selectResumableDrafts)).toHaveLength(1);
});

it('saves a second inspection when another tab has already saved the shared draft', async () => {
  await device.fillDraft(scaffold, { photoCount: 1 });
  const tab = await device.openTab();
  const { request } = await saveDraft();

  await tab.dispatch(removeDraftPhoto(scaffold.id, request.photoIds[0]));
  await tab.inspectScaffold(scaffold, { result: 'unsafe' });
  await device.restoreConnection();

  const inspections = await getInspections(manager, scaffold);
  expect(inspections.map(({ result, photos }) => [result, photos.length]).sort()).toEqual([
    ['safe', 1],
    ['unsafe', 0],
  ]);
});

describe('with a second tab', () => {
  let tab;

  /** The fake storage and broadcast settle in microtasks. */
  const flushTasks = () => new Promise(setImmediate);
  const getValues = (instance) => instance.select(selectDraft, scaffold.id).values;

  beforeEach(async () => {
    tab = await device.openTab();
  });

  it("continues the first tab's draft instead of overwriting it", async () => {
    await device.fillDraft(scaffold, { result: 'unsafe', comments: 'Loose tie' });
    await flushTasks();

    expect((await tab.dispatch(openDraft(scaffold.id))).values.result).toBe('unsafe');
    await tab.dispatch(updateDraft(scaffold.id, { actionTaken: 'Closed' }));
    await flushTasks();

    const expectedValues = { result: 'unsafe', comments: 'Loose tie', actionTaken: 'Closed' };
    expect(getValues(device)).toMatchObject(expectedValues);
    await device.restartApp();
    expect(getValues(device)).toMatchObject(expectedValues);
  });

  it.each([
    ['saved as Unsafe', () => device.inspectScaffold(scaffold, { result: 'unsafe' })],
    ['discarded', () => device.dispatch(discardDraft(scaffold.id))],
  ])('clears a Safe draft that the first tab has %s', async (_name, endDraft) => {
    await tab.fillDraft(scaffold);
    await flushTasks();

    await endDraft();
    await flushTasks();

    expect(tab.select(selectResumableDrafts)).toEqual([]);
    await expect(tab.dispatch(saveInspection(scaffold.id))).rejects.toMatchObject({
      code: 'VALIDATION_FAILED',
    });
    await tab.dispatch(updateDraft(scaffold.id, { comments: 'Loose tie' }));
    expect(getValues(tab)).toMatchObject({ result: null, comments: 'Loose tie' });
  });

  it('merges concurrent edits of different fields', async () => {
    await tab.dispatch(openDraft(scaffold.id));
    await device.dispatch(openDraft(scaffold.id));

    device.dispatch(updateDraft(scaffold.id, { result: 'unsafe' }));
    tab.dispatch(updateDraft(scaffold.id, { comments: 'Loose tie' }));
    await flushTasks();

    expect([device, tab].map(getValues)).toMatchObject(
      Array(2).fill({ result: 'unsafe', comments: 'Loose tie' }),
    );
  });

  it.each(['setItem', 'getAllKeys'])('keeps text that is typed during %s', async (operation) => {
    await tab.dispatch(openDraft(scaffold.id));
    await device.dispatch(openDraft(scaffold.id));
    device.beforeOperation = (name) => {
      if (name !== operation) return;
      device.beforeOperation = null;
      tab.dispatch(updateDraft(scaffold.id, { comments: 'Loose tie' }));
    };

    tab.dispatch(updateDraft(scaffold.id, { comments: 'Loose' }));
    device.dispatch(updateDraft(scaffold.id, { result: 'unsafe' }));
    await flushTasks();

    expect([device, tab].map(getValues)).toMatchObject(Array(2).fill({ comments: 'Loose tie' }));
  });

  it('keeps values that full storage refused when the drafts are reloaded', async () => {
    device.services.keyValueStore.isFull = true;
    await tab.fillDraft(scaffold, { comments: 'Loose tie' });
    await flushTasks();
    device.services.keyValueStore.isFull = false;

    await device.fillDraft(await createScaffold(manager));
    await flushTasks();

    expect(getValues(tab).comments).toBe('Loose tie');
  });
});
