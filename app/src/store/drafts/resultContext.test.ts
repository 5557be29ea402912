import { DAY_MS, MINUTE_MS } from '@putlog/domain';
import { createScaffold, recordInspection } from '@putlog/server/test/scaffolds';
import { setUpTestCompany } from '@putlog/server/test/testCompany';
import { beforeEach, expect, it } from 'vitest';
import { saveInspection, updateDraft } from '..';
import { createDevice } from '../../../test/device';
import { advanceTime } from '../../../test/serverState';

const { server, manager, inspector } = setUpTestCompany();
let device, scaffold;

beforeEach(async () => {
  scaffold = await createScaffold(manager);
  device = await createDevice(server, inspector);
  device.setConnected(false);
});

const saveDraft = () => device.dispatch(saveInspection(scaffold.id));
const editDraft = (values) => device.dispatch(updateDraft(scaffold.id, values));
const fillDraft = (values?) =>
  device.fillDraft(scaffold, { comments: 'Ties checked', photoCount: 1, ...values });

async function recordLaterResult(result) {
  advanceTime(server, MINUTE_MS);
  await recordInspection(server, manager, scaffold, { result });
  advanceTime(server, MINUTE_MS);
}

it.each(
  Object.entries({
    async 'is over 1 hour old'() {
      await fillDraft();
      advanceTime(server, 61 * MINUTE_MS);
      await device.restartApp();
    },
    async 'is over 1 hour old and was never stored'() {
      device.services.keyValueStore.isFull = true;
      await fillDraft({ photoCount: 0 });
      await expect(saveDraft()).rejects.toMatchObject({ code: 'STORAGE_WRITE_FAILED' });
      advanceTime(server, 61 * MINUTE_MS);
      device.services.keyValueStore.isFull = false;
    },
    async 'was chosen while the clock was ahead'() {
      device.clockSkewMs = DAY_MS;
      await fillDraft();
      await device.restoreConnection();
    },
    async 'is stored without resultContext'() {
      await fillDraft();
      const { values } = device.services.keyValueStore;
      const [key] = device.getStoredKeys('draft/');
      const record = JSON.parse(values.get(key));
      delete record.value.values.resultContext;
      values.set(key, JSON.stringify(record));
      await device.restartApp();
    },
    async 'precedes an Incomplete inspection'() {
      await fillDraft();
      await recordLaterResult('incomplete');
      await device.restoreConnection();
    },
    async 'precedes an Unsafe inspection that arrives after a further edit'() {
      await fillDraft();
      await recordLaterResult('unsafe');
      await editDraft({ actionTaken: 'None' });
      await device.restoreConnection();
    },
  }),
)('refuses a Safe result that %s, until it is chosen again', async (_title, createDraft) => {
  await createDraft();

  await expect(saveDraft()).rejects.toMatchObject({ code: 'RESULT_OUTDATED' });
  expect(device.getStoredKeys('queue/')).toEqual([]);

  await editDraft({ result: 'safe' });
  expect((await saveDraft()).request).toMatchObject({ result: 'safe', comments: 'Ties checked' });
});

it.each([
  ['safe', 55, 'safe'],
  ['unsafe', 600, 'incomplete'],
])(
  'saves %s after %i minutes and a later %s inspection',
  async (result, ageMinutes, laterResult) => {
    await fillDraft({ result });
    advanceTime(server, ageMinutes * MINUTE_MS);
    await recordLaterResult(laterResult);
    await device.restartApp();
    await device.restoreConnection();

    expect((await saveDraft()).request.result).toBe(result);
  },
);

it("saves Safe after the upload of the user's own earlier Unsafe inspection", async () => {
  await device.inspectScaffold(scaffold, { result: 'unsafe' });
  await fillDraft();
  await device.restoreConnection();

  expect((await saveDraft()).request.result).toBe('safe');
});
