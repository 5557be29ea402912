import fc from 'fast-check';
import { expect, it } from 'vitest';
import { assertProperty, createTimeArbitrary, NOW } from '../../test/arbitraries';
import { advanceClock, synchronizeClock } from './clock';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

it('follows server time when the device clock is wrong by a constant', () => {
  const deviceTime = NOW - 400 * DAY_MS;
  expect(advanceClock(synchronizeClock(NOW, deviceTime), deviceTime + HOUR_MS)).toMatchObject({
    now: NOW + HOUR_MS,
    lastServerTime: NOW,
    isClockUnreliable: false,
  });
});

it.each([
  [5 * MINUTE_MS, false],
  [5 * MINUTE_MS + 1, true],
])('after a backward jump of %i ms, sets isClockUnreliable to %s', (jumpMs, isClockUnreliable) => {
  expect(advanceClock(synchronizeClock(NOW, NOW), NOW - jumpMs)).toMatchObject({
    now: NOW,
    isClockUnreliable,
  });
});

it('never moves back or clears the flag between API responses', () => {
  assertProperty(fc.array(createTimeArbitrary(HOUR_MS)), (deviceTimes) => {
    let clock = synchronizeClock(NOW, NOW);
    for (const deviceTime of deviceTimes) {
      const nextClock = advanceClock(clock, deviceTime);
      expect(nextClock.now).toBeGreaterThanOrEqual(clock.now);
      expect(clock.isClockUnreliable && !nextClock.isClockUnreliable).toBe(false);
      clock = nextClock;
    }
  });
});
