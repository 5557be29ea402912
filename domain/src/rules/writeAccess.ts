import { GRACE_PERIOD_DAYS } from '../limits';
import type { Company } from '../schemas/company';
import { DAY_MS } from './time';

export interface WriteAccess {
  isAllowed: boolean;
  /** Days of trial or grace period, rounded up; null when the state has no deadline. */
  remainingDays: number | null;
}

function getAccessUntil(deadline: number, now: number): WriteAccess {
  return {
    isAllowed: now < deadline,
    remainingDays: Math.max(0, Math.ceil((deadline - now) / DAY_MS)),
  };
}

export function getWriteAccess(
  {
    subState,
    trialEndsAt,
    pastDueSince,
  }: Pick<Company, 'subState' | 'trialEndsAt' | 'pastDueSince'>,
  now: number,
): WriteAccess {
  if (subState === 'trial') return getAccessUntil(Date.parse(trialEndsAt), now);
  if (subState === 'past_due' && pastDueSince !== null) {
    return getAccessUntil(Date.parse(pastDueSince) + GRACE_PERIOD_DAYS * DAY_MS, now);
  }
  return { isAllowed: subState === 'active', remainingDays: null };
}
