import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { assertProperty, createTimeArbitrary } from '../../test/arbitraries';
import { formatZonedTime } from '../wording/time';
import { getNextDueAt } from './inspectionTime';
import { addLocalDays, DAY_MS, getLocalDate, getLocalDateStart, toTimestamp } from './time';

describe.each(['UTC', 'Europe/London', 'America/Los_Angeles'])(
  'in a process whose zone is %s',
  (processTimeZone) => {
    beforeEach(() => {
      vi.stubEnv('TZ', processTimeZone);
    });
    afterEach(() => {
      vi.unstubAllEnvs();
    });

    it.each([
      ['2027-03-22T09:00:00+00:00', '03-29 10:00'],
      ['2027-10-25T09:00:00+01:00', '11-01 08:00'],
    ])('7 days from %s is %s in London', (inspectedAt, expectedLocalTime) => {
      expect(formatZonedTime(getNextDueAt(inspectedAt, 7), 'Europe/London', 'MM-dd HH:mm')).toBe(
        expectedLocalTime,
      );
    });

    it.each([
      ['2027-06-10', 'Europe/London', '2027-06-09T23:00:00.000Z'],
      ['2027-03-28', 'Europe/London', '2027-03-28T00:00:00.000Z'],
      ['2027-10-31', 'Europe/London', '2027-10-30T23:00:00.000Z'],
      // Daylight saving skipped this midnight.
      ['2024-09-08', 'America/Santiago', '2024-09-08T04:00:00.000Z'],
    ])('%s starts in %s at %s', (localDate, timeZone, expectedTimestamp) => {
      expect(toTimestamp(getLocalDateStart(localDate, timeZone))).toBe(expectedTimestamp);
    });

    it('every instant lies between the start of its local date and of the next', () => {
      const timeZoneArbitrary = fc.constantFrom(
        'Europe/London',
        'America/St_Johns',
        'Australia/Lord_Howe',
        'Pacific/Kiritimati',
      );
      assertProperty(createTimeArbitrary(365 * DAY_MS), timeZoneArbitrary, (time, timeZone) => {
        const localDate = getLocalDate(time, timeZone);
        expect(getLocalDateStart(localDate, timeZone)).toBeLessThanOrEqual(time);
        expect(getLocalDateStart(addLocalDays(localDate, 1), timeZone)).toBeGreaterThan(time);
      });
    });
  },
);
