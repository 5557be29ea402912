import { useEffect } from 'react';
import { getRetryDelayMs } from '../../services/sync/uploadPolicy';
import {
  type RootState,
  selectLastSyncedAt,
  selectWriteAccess,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { processQueue } from '../../store/queue/processQueue';
import {
  selectFailedRunCount,
  selectHasUnsentItems,
  selectIsQueuePaused,
} from '../../store/queue/queueSelectors';

/** The time of the latest refresh, while unsent items exist that the server may accept. */
function selectRetryTriggerTime(state: RootState): number | null {
  const isBlocked = selectIsQueuePaused(state) && !selectWriteAccess(state).isAllowed;
  return selectHasUnsentItems(state) && !isBlocked ? selectLastSyncedAt(state) : null;
}

/**
 * Runs the queue again after the backoff delay, and after each successful refresh. The latter
 * resumes a paused queue, and takes over the items of a browser tab that has closed.
 */
export function useQueueRetry(): void {
  const dispatch = useAppDispatch();
  const failedRunCount = useAppSelector(selectFailedRunCount);
  const retryTriggerTime = useAppSelector(selectRetryTriggerTime);

  useEffect(() => {
    if (failedRunCount === 0) return;
    const timer = setTimeout(() => void dispatch(processQueue()), getRetryDelayMs(failedRunCount));
    return () => clearTimeout(timer);
  }, [dispatch, failedRunCount]);

  useEffect(() => {
    if (retryTriggerTime !== null) void dispatch(processQueue());
  }, [dispatch, retryTriggerTime]);
}
