import { MAX_PHOTOS_PER_INSPECTION, toTimestamp } from '@putlog/domain';
import { v4 as createUuid } from 'uuid';
import type { CapturedPhoto, PhotoSource } from '../../platform/camera';
import { toFailure } from '../../services/errors';
import { AppError, type FailureCode } from '../../services/failure';
import {
  createEmptyDraft,
  deleteDraft,
  type Draft,
  type DraftValues,
  readDraft,
  readDrafts,
  writeDraft,
} from '../../services/sync/draftStorage';
import type { AppThunk, AsyncAppThunk } from '../AppThunk';
import { selectNow } from '../clock/clockSlice';
import { tickClock, tickClockInMemory } from '../clock/clockThunks';
import { ignoreFailure } from '../ignoreFailure';
import { lockUserStorage, notifyInstances } from '../storageAccess';
import { selectDraft, selectOpenDraft, selectResumableDrafts } from './draftSelectors';
import { closeDraft, editDraft, markValuesStored, mergeStoredDraft, setDraft } from './draftsSlice';
import { selectResultContext } from './resultContext';

type DraftPhotos = Draft['photos'];

const INVALID_FILE_CODES: FailureCode[] = ['FILE_EMPTY', 'FILE_TOO_LARGE', 'IMAGE_UNSUPPORTED'];

/**
 * Applies this instance's edits to the stored draft, which another tab may have changed or saved,
 * and returns its photos.
 */
function persistDraft(
  scaffoldId: string,
  getNextPhotos: (photos: DraftPhotos) => DraftPhotos = (photos) => photos,
): AsyncAppThunk<DraftPhotos> {
  return (dispatch, getState) =>
    dispatch(
      lockUserStorage(async (storage) => {
        if (!selectOpenDraft(getState(), scaffoldId)) return [];
        const stored = (await readDraft(storage, scaffoldId)) ?? {
          ...createEmptyDraft(scaffoldId),
          inspectionId: createUuid(),
        };
        const editedValues = getState().drafts.unstoredValues[scaffoldId];
        const values = { ...stored.values, ...editedValues };
        const photos = getNextPhotos(stored.photos).slice(0, MAX_PHOTOS_PER_INSPECTION);
        const draft = { ...stored, values, photos, updatedAt: selectNow(getState()) };
        await writeDraft(storage, draft);
        const hasNewerEdits = getState().drafts.unstoredValues[scaffoldId] !== editedValues;
        if (!hasNewerEdits) dispatch(markValuesStored(scaffoldId));
        dispatch(mergeStoredDraft(draft));
        dispatch(notifyInstances('drafts'));
        return photos;
      }),
    );
}

/** A draft that another tab has saved or discarded stays open, empty, for a form that shows it. */
export function reloadDrafts(): AsyncAppThunk {
  return (dispatch, getState) =>
    dispatch(
      lockUserStorage(async (storage) => {
        const drafts = await readDrafts(storage);
        const storedIds = new Set(drafts.map(({ scaffoldId }) => scaffoldId));
        const emptiedDrafts = selectResumableDrafts(getState())
          .filter(({ scaffoldId }) => !storedIds.has(scaffoldId))
          .map(({ scaffoldId }) => createEmptyDraft(scaffoldId));
        for (const draft of [...drafts, ...emptiedDrafts]) dispatch(mergeStoredDraft(draft));
      }),
    );
}

/** Returns the scaffold's restored draft, or a new one that is stored on its first change. */
export function openDraft(scaffoldId: string): AppThunk<Draft> {
  return (dispatch, getState) => dispatch(setDraft(selectDraft(getState(), scaffoldId))).payload;
}

/** Changes the store at once. If storage is full, Save reports it. */
export function updateDraft(scaffoldId: string, values: Partial<DraftValues>): AppThunk {
  return (dispatch, getState, { runCoalesced }) => {
    if (!selectOpenDraft(getState(), scaffoldId)) return;
    const editedValues = { ...values };
    if (values.result) {
      dispatch(tickClockInMemory());
      editedValues.resultContext = selectResultContext(getState(), scaffoldId);
    }
    dispatch(editDraft({ scaffoldId, values: editedValues }));
    runCoalesced(`draft/${scaffoldId}`, async () => {
      await dispatch(persistDraft(scaffoldId));
    }).catch(ignoreFailure);
  };
}

function addDraftPhoto(scaffoldId: string, capturedPhoto: CapturedPhoto): AsyncAppThunk {
  return async (dispatch, getState, { photoFileStore }) => {
    dispatch(tickClock());
    const photo = { id: createUuid(), takenAt: toTimestamp(selectNow(getState())) };
    await photoFileStore.saveFile(photo.id, await capturedPhoto.getUri());
    let storedPhotos: DraftPhotos = [];
    try {
      storedPhotos = await dispatch(persistDraft(scaffoldId, (photos) => [...photos, photo]));
    } finally {
      if (!storedPhotos.includes(photo)) await photoFileStore.deleteFile(photo.id);
    }
  };
}

/** Adds each valid file of the selection up to the limit, then rejects if any file was omitted. */
export function captureDraftPhotos(scaffoldId: string, source: PhotoSource): AsyncAppThunk {
  return async (dispatch, _getState, { photoCapture }) => {
    // Android can kill the app while the camera is open.
    const maxCount = MAX_PHOTOS_PER_INSPECTION - (await dispatch(persistDraft(scaffoldId))).length;
    if (maxCount === 0) return;
    const selection = await photoCapture.capturePhotos(source, maxCount);
    let addedCount = 0;
    // Sequential, because a decoded 48-megapixel photo takes about 200 MB.
    for (const capturedPhoto of selection) {
      if (addedCount === maxCount) {
        const message = `selection has ${selection.length} files, maxCount is ${maxCount}`;
        throw new AppError('SELECTION_OVER_LIMIT', message);
      }
      try {
        await dispatch(addDraftPhoto(scaffoldId, capturedPhoto));
        addedCount += 1;
      } catch (error) {
        if (selection.length === 1 || !INVALID_FILE_CODES.includes(toFailure(error).code))
          throw error;
      }
    }
    if (addedCount < selection.length) {
      const message = `${selection.length - addedCount} of ${selection.length} files are invalid`;
      throw new AppError('SELECTION_HAS_INVALID_FILES', message);
    }
  };
}

export function removeDraftPhoto(scaffoldId: string, photoId: string): AsyncAppThunk {
  return async (dispatch, _getState, { photoFileStore }) => {
    // A photo that the stored draft lacks belongs to a queue item that another tab has saved.
    let removedPhotos: DraftPhotos = [];
    await dispatch(
      persistDraft(scaffoldId, (photos) => {
        removedPhotos = photos.filter(({ id }) => id === photoId);
        return photos.filter(({ id }) => id !== photoId);
      }),
    );
    await Promise.all(removedPhotos.map(({ id }) => photoFileStore.deleteFile(id)));
  };
}

export function discardDraft(scaffoldId: string): AsyncAppThunk {
  return (dispatch, _getState, { photoFileStore }) =>
    dispatch(
      lockUserStorage(async (storage) => {
        const photos = (await readDraft(storage, scaffoldId))?.photos ?? [];
        await deleteDraft(storage, scaffoldId);
        dispatch(closeDraft(scaffoldId));
        dispatch(notifyInstances('drafts'));
        await Promise.all(photos.map(({ id }) => photoFileStore.deleteFile(id)));
      }),
    );
}
