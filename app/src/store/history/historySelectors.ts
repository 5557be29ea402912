import type { Inspection } from '@putlog/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { QueueItem } from '../../services/sync/queueItem';
import { selectLastSyncedAt } from '../clock/timeSelectors';
import { selectQueueItems } from '../queue/queueSelectors';
import type { RootState } from '../rootReducer';

/** The inspections saved on this device that a fetched page may lack, oldest first. */
export const selectLocalItems = createSelector(
  [(state: RootState) => state.queue.uploadedItems, selectQueueItems],
  (uploadedItems, queueItems) => [...uploadedItems, ...queueItems],
);

/**
 * Returns a value that changes when the server's copy of `inspections` may have: with each upload
 * of `localItems`, and with each snapshot refresh while a declared photo is outstanding.
 */
export function selectUploadRevision(
  state: RootState,
  localItems: QueueItem[],
  inspections: Inspection[],
): string {
  const acknowledgedCount = localItems.flatMap((item) => {
    const isQueued = selectQueueItems(state).includes(item);
    return [item, ...item.photos].filter((part) => !isQueued || part.state === 'acknowledged');
  }).length;
  const isPhotoOutstanding = inspections.some(
    ({ photos, declaredPhotoCount }) => photos.length < declaredPhotoCount,
  );
  return [acknowledgedCount, isPhotoOutstanding && selectLastSyncedAt(state)].join();
}
