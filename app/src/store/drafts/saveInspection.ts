import { getReportedTime, inspectionRequestSchema } from '@putlog/domain';
import { v4 as createUuid } from 'uuid';
import type { Position } from '../../platform/device';
import { AppError } from '../../services/failure';
import { isPositionFresh } from '../../services/isPositionFresh';
import { readDraft, type StoredDraft } from '../../services/sync/draftStorage';
import { INITIAL_UPLOAD_PROGRESS, type QueueItem } from '../../services/sync/queueItem';
import type { AsyncAppThunk } from '../AppThunk';
import { tickClockInMemory } from '../clock/clockThunks';
import { processQueue } from '../queue/processQueue';
import { persistQueueItem } from '../queue/queuePersistence';
import { selectQueueItems } from '../queue/queueSelectors';
import type { RootState } from '../rootReducer';
import { selectScaffoldItem } from '../scaffolds/scaffoldItemSelectors';
import { selectUser, selectWriteAccess } from '../session/sessionSelectors';
import { lockUserStorage, notifyInstances } from '../storageAccess';
import { selectDraft } from './draftSelectors';
import { closeDraft, markDraftSaved } from './draftsSlice';
import { selectHasOutdatedResult } from './resultContext';

function createQueueItem(
  state: RootState,
  draft: StoredDraft,
  position: Position | null,
): QueueItem {
  const user = selectUser(state);
  const scaffoldItem = selectScaffoldItem(state, draft.scaffoldId);
  if (!user || !scaffoldItem) {
    throw new AppError('NOT_FOUND', `scaffold ${draft.scaffoldId} is not in the store`);
  }
  const { scaffold, project } = scaffoldItem;
  const { data: request, error } = inspectionRequestSchema.safeParse({
    ...draft.values,
    ...getReportedTime(state.clock, scaffold),
    id: draft.inspectionId,
    scaffoldId: scaffold.id,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    photoIds: draft.photos.map(({ id }) => id),
  });
  if (error) {
    const details = error.issues.map(({ path, message }) => ({ path: path.join('.'), message }));
    throw new AppError('VALIDATION_FAILED', error.message, details);
  }
  return {
    ...INITIAL_UPLOAD_PROGRESS,
    sequenceNumber: (selectQueueItems(state).at(-1)?.sequenceNumber ?? 0) + 1,
    author: { id: user.id, name: user.name, jobTitle: user.jobTitle },
    scaffoldRef: scaffold.ref,
    scaffoldCreatedAt: scaffold.createdAt,
    projectName: project.name,
    intervalDays: project.intervalDays,
    clockOffsetMs: state.clock.offsetMs,
    request,
    photos: draft.photos.map((photo) => ({ ...photo, ...INITIAL_UPLOAD_PROGRESS })),
  };
}

/**
 * Moves the scaffold's draft to the queue, and resolves once the item is in storage. A rejection
 * leaves the draft as it was. Until the next `openDraft`, a repeated call returns the same item.
 */
export function saveInspection(
  scaffoldId: string,
  position: Position | null = null,
): AsyncAppThunk<QueueItem> {
  return async (dispatch, getState, { deviceClock }) => {
    // The item's write would wait for a write of the clock, so that is left to the next tick.
    dispatch(tickClockInMemory());
    if (!selectWriteAccess(getState()).isAllowed) {
      throw new AppError('SUBSCRIPTION_REQUIRED', 'the company has no write access');
    }
    const freshPosition =
      position && isPositionFresh(position, deviceClock.getTime()) ? position : null;

    const item = await dispatch(
      lockUserStorage(async (storage) => {
        const repeatedItem = getState().drafts.savedItems[scaffoldId];
        if (repeatedItem) return repeatedItem;
        const stored = await readDraft(storage, scaffoldId);
        if (selectHasOutdatedResult(getState(), scaffoldId)) {
          throw new AppError(
            'RESULT_OUTDATED',
            `the draft of scaffold ${scaffoldId} has an outdated result`,
          );
        }
        const draft = {
          ...selectDraft(getState(), scaffoldId),
          inspectionId: stored?.inspectionId ?? createUuid(),
          photos: stored?.photos ?? [],
        };
        const savedItem = createQueueItem(getState(), draft, freshPosition);
        // This one write also ends the stored draft, which is ignored once its id is in the queue.
        await dispatch(persistQueueItem(storage, savedItem));
        dispatch(markDraftSaved(savedItem));
        dispatch(notifyInstances('drafts'));
        return savedItem;
      }),
    );
    dispatch(closeDraft(scaffoldId));
    void dispatch(processQueue());
    return item;
  };
}
