import type { ClockState } from '@putlog/domain';
import { deleteSavedDraft } from '../../services/sync/draftStorage';
import { readHistoryPage, writeHistoryPage } from '../../services/sync/historyCache';
import { getQueuedInspection, mergeInspections } from '../../services/sync/queuedInspection';
import type { QueueItem } from '../../services/sync/queueItem';
import { deleteQueueItem, readQueue, writeQueueItem } from '../../services/sync/queueStorage';
import type { UserStorage } from '../../services/sync/UserStorage';
import type { AsyncAppThunk } from '../AppThunk';
import { ignoreFailure } from '../ignoreFailure';
import { loadSnapshot } from '../snapshot/snapshotPersistence';
import { notifyInstances } from '../storageAccess';
import { removeQueueItem, setQueue, setQueueItem } from './queueSlice';

// Each thunk here needs the storage lock, and changes the store only after storage has changed.

/** Loads the snapshot first: it holds the outcome of each item that another instance has sent. */
export function loadQueue(storage: UserStorage): AsyncAppThunk {
  return async (dispatch) => {
    await dispatch(loadSnapshot(storage));
    dispatch(setQueue(await readQueue(storage)));
  };
}

export function persistQueueItem(storage: UserStorage, item: QueueItem): AsyncAppThunk {
  return async (dispatch) => {
    await writeQueueItem(storage, item);
    dispatch(setQueueItem(item));
    dispatch(notifyInstances('userData'));
  };
}

async function addToCachedHistory(
  storage: UserStorage,
  item: QueueItem,
  clock: ClockState,
): Promise<void> {
  const { scaffoldId } = item.request;
  const page = await readHistoryPage(storage, scaffoldId);
  if (!page) return;
  const inspection = getQueuedInspection(item, clock);
  await writeHistoryPage(storage, scaffoldId, mergeInspections(page, [inspection]));
}

/** The record is deleted last, so that a kill leaves no file or draft without an owner. */
export function finalizeQueueItem(storage: UserStorage, item: QueueItem): AsyncAppThunk {
  return async (dispatch, getState, { photoFileStore }) => {
    await addToCachedHistory(storage, item, getState().clock).catch(ignoreFailure);
    await deleteSavedDraft(storage, item.request);
    await Promise.all(item.photos.map(({ id }) => photoFileStore.deleteFile(id)));
    await deleteQueueItem(storage, item);
    dispatch(removeQueueItem(item.request.id));
    dispatch(notifyInstances('userData'));
  };
}
