import type { Scaffold } from '@putlog/domain';
import { inspectionRequests } from '../../services/api/inspectionRequests';
import { toFailure } from '../../services/errors';
import { AppError, type FailureCode } from '../../services/failure';
import {
  createAttemptRequest,
  isUploadComplete,
  type UploadProgress,
} from '../../services/sync/queueItem';
import { readQueueItem } from '../../services/sync/queueStorage';
import {
  applyProgress,
  getNextProgress,
  getNextUpload,
  hasRepeatedServerErrors,
  hasTransientFailure,
  type Upload,
} from '../../services/sync/uploadPolicy';
import type { AsyncAppThunk } from '../AppThunk';
import { tickClock } from '../clock/clockThunks';
import { runUserTask } from '../runUserTask';
import { selectUserId } from '../session/sessionSelectors';
import { persistChange } from '../snapshot/snapshotPersistence';
import { lockUserStorage } from '../storageAccess';
import { finalizeQueueItem, loadQueue, persistQueueItem } from './queuePersistence';
import { selectQueueItems } from './queueSelectors';
import { finishQueueRun, startUpload } from './queueSlice';

/** `scaffold` is the acknowledged scaffold of an inspection. */
interface UploadOutcome {
  failureCode: FailureCode | null;
  scaffold?: Scaffold;
}

function sendUpload({ item, photo }: Upload): AsyncAppThunk<UploadOutcome> {
  return async (dispatch, getState, { httpClient, photoFileStore }) => {
    const authorId = item.author.id;
    try {
      if (!photo) {
        dispatch(tickClock());
        const body = createAttemptRequest(item, getState().clock);
        const request = inspectionRequests.createInspection(body);
        const { scaffold } = await httpClient.requestBody({ ...request, authorId });
        return { failureCode: null, scaffold };
      }
      const formData = new FormData();
      formData.append('id', photo.id);
      formData.append('takenAt', photo.takenAt);
      if (!(await photoFileStore.appendFile(formData, 'file', photo.id))) {
        throw new AppError('PHOTO_FILE_MISSING', `photo ${photo.id} has no file`);
      }
      const request = inspectionRequests.uploadPhoto(item.request.id, photo.id, formData);
      await httpClient.requestBody({ ...request, authorId });
      return { failureCode: null };
    } catch (error) {
      return { failureCode: toFailure(error).code };
    }
  };
}

function persistOutcome(
  upload: Upload,
  progress: UploadProgress,
  scaffold?: Scaffold,
): AsyncAppThunk {
  return (dispatch) =>
    dispatch(
      lockUserStorage(async (storage) => {
        const storedItem = await readQueueItem(storage, upload.item.request.id);
        if (!storedItem) return;
        if (scaffold) await dispatch(persistChange(storage, { scaffold }));
        // Selectors memoise on the identity of `request`, whose content never changes.
        const item = applyProgress(
          { ...storedItem, request: upload.item.request },
          upload.id,
          progress,
        );
        await dispatch(persistQueueItem(storage, item));
        if (isUploadComplete(item)) await dispatch(finalizeQueueItem(storage, item));
      }),
    );
}

/** Reads what other instances have changed, and completes a removal that a kill interrupted. */
function prepareQueueRun(): AsyncAppThunk {
  return (dispatch, getState) =>
    dispatch(
      lockUserStorage(async (storage) => {
        await dispatch(loadQueue(storage));
        for (const item of selectQueueItems(getState()).filter(isUploadComplete)) {
          await dispatch(finalizeQueueItem(storage, item));
        }
      }),
    );
}

/** Attempts each upload at most once, and stops at a failure that later uploads must wait for. */
export function processQueue(): AsyncAppThunk {
  return runUserTask('upload', ({ userId }) => async (dispatch, getState) => {
    const attemptedIds = new Set<string>();
    let needsRetry = false;
    // A storage failure repeats an upload later, which is harmless; it must not hold others back.
    const scheduleRetry = (): void => {
      needsRetry = true;
    };

    await dispatch(prepareQueueRun()).catch(scheduleRetry);
    while (selectUserId(getState()) === userId) {
      const upload = getNextUpload(selectQueueItems(getState()), attemptedIds);
      if (!upload) break;
      attemptedIds.add(upload.id);
      dispatch(startUpload(upload.item.request.id));
      const { failureCode, scaffold } = await dispatch(sendUpload(upload));
      const progress = getNextProgress(upload.photo ?? upload.item, failureCode);
      await dispatch(persistOutcome(upload, progress, scaffold)).catch(scheduleRetry);
      if (!hasTransientFailure(progress)) continue;
      scheduleRetry();
      if (!hasRepeatedServerErrors(progress)) break;
    }
    if (selectUserId(getState()) === userId) dispatch(finishQueueRun({ needsRetry }));
  });
}
