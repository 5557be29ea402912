import { clearRejections, isDismissible } from '../../services/sync/queueItem';
import { readQueueItem } from '../../services/sync/queueStorage';
import type { AsyncAppThunk } from '../AppThunk';
import { refreshSnapshot } from '../snapshot/refreshSnapshot';
import { lockUserStorage } from '../storageAccess';
import { processQueue } from './processQueue';
import { finalizeQueueItem, persistQueueItem } from './queuePersistence';

/** Uploads the queue and refreshes the snapshot. Never rejects. */
export function syncNow(): AsyncAppThunk {
  return async (dispatch) => {
    await Promise.all([dispatch(processQueue()), dispatch(refreshSnapshot())]);
  };
}

export function retryQueueItem(inspectionId: string): AsyncAppThunk {
  return async (dispatch) => {
    await dispatch(
      lockUserStorage(async (storage) => {
        const item = await readQueueItem(storage, inspectionId);
        if (item) await dispatch(persistQueueItem(storage, clearRejections(item)));
      }),
    );
    await dispatch(processQueue());
  };
}

/** Abandons the rejected photos of an inspection that the server has. Other items stay. */
export function dismissQueueItem(inspectionId: string): AsyncAppThunk {
  return (dispatch) =>
    dispatch(
      lockUserStorage(async (storage) => {
        const item = await readQueueItem(storage, inspectionId);
        if (item && isDismissible(item)) await dispatch(finalizeQueueItem(storage, item));
      }),
    );
}
