import { describe, expect, it } from 'vitest';
import { assertProperty, createTimeArbitrary, NOW, resultArbitrary } from '../../test/arbitraries';
import { advanceClock, synchronizeClock } from './clock';
import { getReportedTime, resolveInspectionTime } from './inspectionTime';
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from './time';

const CREATED_AT = NOW - 30 * DAY_MS;
const SYNCED_AT = NOW - 3 * HOUR_MS;

describe('resolveInspectionTime', () => {
  it.each([
    ['keeps a past time', { inspectedAt: NOW - DAY_MS }, NOW - DAY_MS, false],
    ['caps a time 5 minutes ahead', { inspectedAt: NOW + 5 * MINUTE_MS }, NOW, false],
    [
      'moves a Safe that is further ahead to lastServerTime',
      { inspectedAt: NOW + 5 * MINUTE_MS + 1 },
      SYNCED_AT,
      true,
    ],
    ['moves a flagged Safe to lastServerTime', { isClockUnreliable: true }, SYNCED_AT, true],
    [
      "uses the scaffold's creation without lastServerTime",
      { isClockUnreliable: true, lastServerTime: null },
      CREATED_AT,
      true,
    ],
    [
      'moves a flagged Unsafe to receivedAt',
      { result: 'unsafe', inspectedAt: 0, isClockUnreliable: true },
      NOW,
      true,
    ],
    [
      'moves an Incomplete that is ahead to receivedAt',
      { result: 'incomplete', inspectedAt: NOW + DAY_MS },
      NOW,
      true,
    ],
    [
      'keeps the time when sentAt is 5 minutes from receivedAt',
      { inspectedAt: NOW - HOUR_MS, sentAt: toTimestamp(NOW - 5 * MINUTE_MS) },
      NOW - HOUR_MS,
      false,
    ],
    [
      'moves a Safe to lastServerTime when sentAt is further ahead',
      { inspectedAt: NOW - HOUR_MS, sentAt: toTimestamp(NOW + 5 * MINUTE_MS + 1) },
      SYNCED_AT,
      true,
    ],
    [
      'moves an Unsafe to receivedAt when sentAt is further behind',
      { result: 'unsafe', inspectedAt: SYNCED_AT, sentAt: toTimestamp(NOW - 5 * MINUTE_MS - 1) },
      NOW,
      true,
    ],
  ])('%s', (_description, { inspectedAt = NOW, ...fields }, expectedTime, isTimeAdjusted) => {
    const request = {
      result: 'safe',
      inspectedAt: toTimestamp(inspectedAt),
      lastServerTime: toTimestamp(SYNCED_AT),
      isClockUnreliable: false,
      ...fields,
    };
    expect(resolveInspectionTime(request, NOW, CREATED_AT)).toEqual({
      inspectedAt: toTimestamp(expectedTime),
      isTimeAdjusted,
    });
  });

  it('stays between the last sync and the receipt, whatever the device clock reads', () => {
    assertProperty(createTimeArbitrary(6 * HOUR_MS), resultArbitrary, (deviceTime, result) => {
      const clock = advanceClock(synchronizeClock(SYNCED_AT, SYNCED_AT), deviceTime);
      const request = { ...getReportedTime(clock, { lastInspection: null }), result };
      const time = Date.parse(resolveInspectionTime(request, NOW, CREATED_AT).inspectedAt);
      expect(time).toBeGreaterThanOrEqual(SYNCED_AT);
      expect(time).toBeLessThanOrEqual(NOW);
    });
  });
});

it('reports a time after the inspection that the author saw', () => {
  const lastInspection = { inspectedAt: toTimestamp(NOW + 500) };
  expect(getReportedTime(synchronizeClock(NOW, NOW), { lastInspection })).toEqual({
    inspectedAt: toTimestamp(NOW + 501),
    lastServerTime: toTimestamp(NOW),
    isClockUnreliable: false,
  });
});
