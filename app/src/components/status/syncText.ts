import { formatCount, formatRelativeDateTime } from '@putlog/domain';
import {
  type RootState,
  selectIsDataStale,
  selectLastSyncedAt,
  selectTimeContext,
} from '../../store';

/** Returns, for example, "today, 08:15", or null before the first sync. */
export function selectLastSyncTimeText(state: RootState): string | null {
  const lastSyncedAt = selectLastSyncedAt(state);
  return lastSyncedAt === null
    ? null
    : formatRelativeDateTime(lastSyncedAt, selectTimeContext(state));
}

/** Returns "As of today, 08:15" while the cached data may be out of date, and otherwise null. */
export function selectStaleDataLabel(state: RootState): string | null {
  const timeText = selectIsDataStale(state) && selectLastSyncTimeText(state);
  return timeText ? `As of ${timeText}` : null;
}

export function formatQueuedCount(count: number): string {
  return `${count} waiting to sync`;
}

export function formatRejectedCount(count: number): string {
  return `${formatCount(count, 'inspection')} could not be sent in full`;
}

/** Names no scaffold, because it also shows after a sign-out. Empty when `count` is 0. */
export function formatUnsentUnsafeWarning(count: number): string {
  if (count === 0) return '';
  return `The office has not been told about ${formatCount(count, 'Unsafe result')}. Close the ${count === 1 ? 'scaffold' : 'scaffolds'} and phone the office.`;
}
