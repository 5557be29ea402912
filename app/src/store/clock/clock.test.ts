import { DAY_MS, HOUR_MS, MINUTE_MS } from '@putlog/domain';
import { createScaffold, recordInspection } from '@putlog/server/test/scaffolds';
import { setUpTestCompany } from '@putlog/server/test/testCompany';
import { beforeEach, expect, it } from 'vitest';
import { refreshSnapshot, selectIsDataStale, selectNow } from '..';
import { createDevice } from '../../../test/device';
import { delayNextResponse } from '../../../test/network';
import { advanceTime, getInspections } from '../../../test/serverState';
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

it.each(['Safe', 'Unsafe'])(
  'ranks a Safe from a clock one year ahead below a later Unsafe when %s arrives first',
  async (firstArrival) => {
    const otherDevice = await createDevice(server, manager);
    otherDevice.setConnected(false);
    device.clockSkewMs = 365 * DAY_MS;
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

  expect((await manager.get(`/scaffolds/${scaffold.id}`)).body.status).toBe('unsafe');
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
