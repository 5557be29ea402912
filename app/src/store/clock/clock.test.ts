import { DAY_MS, HOUR_MS, MINUTE_MS } from '@putlog/domain';
import { createScaffold, recordInspection } from '@putlog/server/test/scaffolds';
import { setSubscriptionState, setUpTestCompany } from '@putlog/server/test/testCompany';
import { beforeEach, expect, it } from 'vitest';
import { refreshSnapshot, selectIsDataStale, selectNow, syncNow } from '..';
import { createDevice } from '../../../test/device';
import { delayNextResponse } from '../../../test/network';
import { advanceTime, getInspections, getServerStatus } from '../../../test/serverState';
import { tickClock } from './clockThunks';

const { server, manager, inspector } = setUpTestCompany();
let device, scaffold;

beforeEach(async () => {
  scaffold = await createScaffold(manager);
  await recordInspection(server, manager, scaffold);
  device = await createDevice(server, inspector);
  device.setConnected(false);
});

function advanceDeviceTime(durationMs) {
  advanceTime(server, durationMs);
  return device.dispatch(tickClock());
}

it('expires a scaffold offline by server time, whatever the constant device error', async () => {
  device.clockSkewMs = -3 * DAY_MS;
  await device.restoreConnection();
  await device.restartApp();

  await advanceDeviceTime(7 * DAY_MS);
  expect(device.getStatus(scaffold)).toBe('safe');
  await advanceDeviceTime(1);
  expect(device.getStatus(scaffold)).toBe('expired');
});

it('marks the data as stale after five minutes, or at once when a request fails', async () => {
  await advanceDeviceTime(5 * MINUTE_MS);
  expect(device.select(selectIsDataStale)).toBe(false);
  await advanceDeviceTime(1);
  expect(device.select(selectIsDataStale)).toBe(true);

  await device.restoreConnection();
  expect(device.select(selectIsDataStale)).toBe(false);
  device.setConnected(false);
  await device.dispatch(refreshSnapshot());
  expect(device.select(selectIsDataStale)).toBe(true);
});

it.each([
  [365 * 24, 'Safe'],
  [365 * 24, 'Unsafe'],
  [1.5, 'Safe'],
  [1.5, 'Unsafe'],
])(
  'ranks a Safe from a clock %d hours ahead below a later Unsafe when %s arrives first',
  async (skewHours, firstArrival) => {
    const otherDevice = await createDevice(server, manager);
    otherDevice.setConnected(false);
    device.clockSkewMs = skewHours * HOUR_MS;
    advanceTime(server, HOUR_MS);
    await device.inspectScaffold(scaffold);
    advanceTime(server, HOUR_MS);
    await otherDevice.inspectScaffold(scaffold, { result: 'unsafe' });
    advanceTime(server, HOUR_MS);

    const devices = firstArrival === 'Safe' ? [device, otherDevice] : [otherDevice, device];
    for (const nextDevice of [...devices, ...devices]) await nextDevice.restoreConnection();

    expect(devices.map(({ getStatus }) => getStatus(scaffold))).toEqual(['unsafe', 'unsafe']);
    expect(await getInspections(manager, scaffold)).toHaveLength(3);
  },
);

it('ranks a queued Safe below a later Unsafe once a response reveals the clock error', async () => {
  device.clockSkewMs = HOUR_MS;
  advanceTime(server, HOUR_MS);
  await device.inspectScaffold(scaffold);
  advanceTime(server, 30 * MINUTE_MS);
  await recordInspection(server, manager, scaffold, { result: 'unsafe' });
  advanceTime(server, 90 * MINUTE_MS);
  await device.restartApp();

  device.setConnected(true);
  await device.dispatch(refreshSnapshot());
  expect(device.getStoredKeys('queue/')).toHaveLength(1);
  expect(device.getStatus(scaffold)).toBe('unsafe');

  await device.restoreConnection();
  expect(device.getStoredKeys('queue/')).toEqual([]);
  expect(await getServerStatus(manager, scaffold)).toBe('unsafe');
});

it('lets an Unsafe set the status after the clock moved back while the app was closed', async () => {
  advanceTime(server, 90 * MINUTE_MS);
  await recordInspection(server, manager, scaffold);
  advanceTime(server, 30 * MINUTE_MS);
  device.clockSkewMs = -HOUR_MS;
  await device.restartApp();
  await device.inspectScaffold(scaffold, { result: 'unsafe' });

  await device.restoreConnection();

  expect(await getServerStatus(manager, scaffold)).toBe('unsafe');
});

it('keeps the time of a late upload from a clock with a constant error', async () => {
  device.clockSkewMs = HOUR_MS;
  await device.restoreConnection();
  device.setConnected(false);
  advanceTime(server, HOUR_MS);
  const inspectedAt = server.clock.now().toISOString();
  await device.inspectScaffold(scaffold);
  await device.dispatch(syncNow());
  advanceTime(server, DAY_MS);

  await device.restoreConnection();

  const [inspection] = await getInspections(manager, scaffold);
  expect(inspection).toMatchObject({ inspectedAt, isTimeAdjusted: false });
});

it('saves offline after the date jumped past the trial end and was corrected', async () => {
  await setSubscriptionState(server, manager, 'trial');
  await device.restoreConnection();
  device.setConnected(false);
  device.clockSkewMs = 30 * DAY_MS;
  await device.dispatch(tickClock());
  device.clockSkewMs = 0;

  await device.inspectScaffold(scaffold, { result: 'unsafe' });

  expect(device.getStatus(scaffold)).toBe('unsafe');
});

it('withholds Safe after the clock resets to 2016, until the next API response', async () => {
  device.clockSkewMs = Date.parse('2016-01-01') - server.clock.now().getTime();
  await device.restartApp();
  expect(device.getStatus(scaffold)).toBe('unconfirmed');

  await device.restoreConnection();
  expect(device.getStatus(scaffold)).toBe('safe');
});

it('lets an Unsafe that was saved with a reset clock set the status on upload', async () => {
  device.clockSkewMs = Date.parse('2016-01-01') - server.clock.now().getTime();
  advanceTime(server, HOUR_MS);
  await recordInspection(server, manager, scaffold);
  advanceTime(server, HOUR_MS);
  await device.inspectScaffold(scaffold, { result: 'unsafe' });
  expect(device.getStatus(scaffold)).toBe('unsafe');

  await device.restoreConnection();

  expect(await getServerStatus(manager, scaffold)).toBe('unsafe');
  expect((await getInspections(manager, scaffold))[0].isTimeAdjusted).toBe(true);
});

it('keeps the time when a suspended app handles a response an hour late', async () => {
  device.setConnected(true);
  const refresh = device.dispatch(refreshSnapshot());
  const deliverResponse = await delayNextResponse(device, '/sync/tags');
  advanceTime(server, HOUR_MS);

  deliverResponse();
  await refresh;

  expect(server.clock.now().getTime() - device.select(selectNow)).toBeLessThan(MINUTE_MS);
});
