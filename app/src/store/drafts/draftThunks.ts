import { MAX_PHOTOS_PER_INSPECTION, toTimestamp } from '@putlog/domain';
import { v4 as createUuid } from 'uuid';
import type { PhotoSource } from '../../platform/camera';
import {
  deleteDraft,
  type Draft,
  type DraftValues,
  readDraft,
  writeDraft,
} from '../../services/sync/draftStorage';
import type { AppThunk, AsyncAppThunk } from '../AppThunk';
import { selectNow } from '../clock/clockSlice';
import { tickClock } from '../clock/clockThunks';
import { ignoreFailure, lockUserStorage } from '../storageAccess';
import { selectDraft, selectOpenDraft } from './draftSelectors';
import { closeDraft, setDraft } from './draftsSlice';

type DraftPhotos = Draft['photos'];

/**
 * Stores the open draft and returns its stored photos. The form's values come from this instance.
 * The inspection id and the photos come from storage, because another tab may have saved them.
 */
function persistDraft(
  scaffoldId: string,
  getNextPhotos: (photos: DraftPhotos) => DraftPhotos = (photos) => photos,
): AsyncAppThunk<DraftPhotos> {
  return (dispatch, getState) =>
    dispatch(
      lockUserStorage(async (storage) => {
        if (!selectOpenDraft(getState(), scaffoldId)) return [];
        const stored = await readDraft(storage, scaffoldId);
        const photos = getNextPhotos(stored?.photos ?? []).slice(0, MAX_PHOTOS_PER_INSPECTION);
        const getNextDraft = (): Draft => ({
          ...selectDraft(getState(), scaffoldId),
          photos,
          updatedAt: selectNow(getState()),
        });
        const inspectionId = stored?.inspectionId ?? createUuid();
        await writeDraft(storage, { ...getNextDraft(), inspectionId });
        dispatch(setDraft(getNextDraft()));
        return photos;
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
    const draft = selectOpenDraft(getState(), scaffoldId);
    if (!draft) return;
    dispatch(setDraft({ ...draft, values: { ...draft.values, ...values } }));
    runCoalesced(`draft/${scaffoldId}`, async () => {
      await dispatch(persistDraft(scaffoldId));
    }).catch(ignoreFailure);
  };
}

export function captureDraftPhotos(scaffoldId: string, source: PhotoSource): AsyncAppThunk {
  return async (dispatch, getState, { photoCapture, photoFileStore }) => {
    // Android can kill the app while the camera is open.
    const maxCount = MAX_PHOTOS_PER_INSPECTION - (await dispatch(persistDraft(scaffoldId))).length;
    if (maxCount === 0) return;
    for (const temporaryUri of await photoCapture.capturePhotos(source, maxCount)) {
      dispatch(tickClock());
      const photo = { id: createUuid(), takenAt: toTimestamp(selectNow(getState())) };
      await photoFileStore.saveFile(photo.id, temporaryUri);
      let storedPhotos: DraftPhotos = [];
      try {
        storedPhotos = await dispatch(persistDraft(scaffoldId, (photos) => [...photos, photo]));
      } finally {
        if (!storedPhotos.includes(photo)) await photoFileStore.deleteFile(photo.id);
      }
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
        await Promise.all(photos.map(({ id }) => photoFileStore.deleteFile(id)));
      }),
    );
}
