import {
  type AssessmentContext,
  DEFAULT_REMINDER_HOURS,
  DEFAULT_TIME_ZONE,
  MINUTE_MS,
  type TimeContext,
} from '@putlog/domain';
import { selectIsOnline } from '../connection/connectionSlice';
import { createStableSelector } from '../createStableSelector';
import type { RootState } from '../rootReducer';
import { selectCompany } from '../session/sessionSelectors';
import { selectIsClockUnreliable, selectNow } from './clockSlice';

const MAX_FRESH_AGE_MS = 5 * MINUTE_MS;

function selectReminderHours(state: RootState): number {
  return selectCompany(state)?.reminderHours ?? DEFAULT_REMINDER_HOURS;
}

export const selectTimeContext = createStableSelector(
  [selectNow, selectCompany],
  (now, company): TimeContext => ({ now, timeZone: company?.timeZone ?? DEFAULT_TIME_ZONE }),
);

export const selectAssessmentContext = createStableSelector(
  [selectNow, selectReminderHours, selectIsClockUnreliable],
  (now, reminderHours, isClockUnreliable): AssessmentContext => ({
    now,
    reminderHours,
    isClockUnreliable,
  }),
);

export function selectLastSyncedAt(state: RootState): number | null {
  return state.snapshot.syncedAt;
}

export function selectIsDataStale(state: RootState): boolean {
  const ageMs = selectNow(state) - (selectLastSyncedAt(state) ?? -Infinity);
  return !selectIsOnline(state) || ageMs > MAX_FRESH_AGE_MS;
}
