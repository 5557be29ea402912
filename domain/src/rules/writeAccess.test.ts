import { expect, it } from 'vitest';
import { NOW } from '../../test/arbitraries';
import { DAY_MS, toTimestamp } from './time';
import { getWriteAccess } from './writeAccess';

it.each([
  ['trial', 0, true, 14],
  ['trial', 1, true, 14],
  ['trial', 14 * DAY_MS - 1, true, 1],
  ['trial', 14 * DAY_MS, false, 0],
  ['trial', 30 * DAY_MS, false, 0],
  ['past_due', 7 * DAY_MS - 1, true, 1],
  ['past_due', 7 * DAY_MS, false, 0],
  ['active', 30 * DAY_MS, true, null],
  ['expired', 0, false, null],
])(
  '%s after %i ms has isAllowed %s and remainingDays %s',
  (subState, elapsedMs, isAllowed, remainingDays) => {
    const company = {
      subState,
      trialEndsAt: toTimestamp(NOW + 14 * DAY_MS),
      pastDueSince: toTimestamp(NOW),
    };
    expect(getWriteAccess(company, NOW + elapsedMs)).toEqual({ isAllowed, remainingDays });
  },
);
