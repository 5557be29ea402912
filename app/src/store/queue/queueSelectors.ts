import { createSelector } from '@reduxjs/toolkit';
import {
  getRejectionCode,
  isDismissible,
  isUnsentUnsafeResult,
  type QueueItem,
} from '../../services/sync/queueItem';
import { createStableSelector } from '../createStableSelector';
import type { RootState } from '../rootReducer';

/** Oldest first. */
export function selectQueueItems(state: RootState): QueueItem[] {
  return state.queue.items;
}

export const selectScaffoldQueueItems = createSelector(
  [selectQueueItems, (_state: RootState, scaffoldId: string) => scaffoldId],
  (items, scaffoldId) => items.filter(({ request }) => request.scaffoldId === scaffoldId),
);

export const selectQueueCounts = createStableSelector(
  [selectQueueItems, (state: RootState) => state.queue.unreadableCount],
  (items, unreadable) => ({
    total: items.length,
    rejected: items.filter((item) => getRejectionCode(item) !== null).length,
    unsentUnsafe: items.filter(isUnsentUnsafeResult).length,
    unreadable,
  }),
);

export function selectIsQueuePaused(state: RootState): boolean {
  return selectQueueItems(state).some((item) => item.state === 'paused');
}

export function selectHasUnsentItems(state: RootState): boolean {
  return !selectQueueItems(state).every(isDismissible);
}

export function selectHasUnsentUnsafeResult(state: RootState, scaffoldId: string): boolean {
  return selectScaffoldQueueItems(state, scaffoldId).some(isUnsentUnsafeResult);
}

export function selectActiveInspectionId(state: RootState): string | null {
  return state.queue.activeInspectionId;
}

export function selectFailedRunCount(state: RootState): number {
  return state.queue.failedRunCount;
}
