import type { Snapshot } from '@putlog/domain';
import { baseApi } from '../../services/api/baseApi';
import { snapshotRequests } from '../../services/api/snapshotRequests';
import { toFailure } from '../../services/errors';
import { AppError } from '../../services/failure';
import { deleteUnusedChunks, writeChunks } from '../../services/sync/snapshotChunks';
import {
  readManifest,
  type SnapshotChange,
  updateManifest,
} from '../../services/sync/snapshotManifest';
import { applyDelta } from '../../services/sync/snapshotRows';
import type { UserStorage } from '../../services/sync/UserStorage';
import type { AsyncAppThunk } from '../AppThunk';
import { ignoreFailure } from '../ignoreFailure';
import { runUserTask } from '../runUserTask';
import { selectUserId } from '../session/sessionSelectors';
import { lockStorage, notifyInstances } from '../storageAccess';
import { updateSnapshotState } from './snapshotSlice';

interface FetchedSnapshot {
  base: Snapshot;
  checksums: string;
  syncedAt: number;
}

type ChangePredicate = (change: SnapshotChange) => boolean;

function fetchSnapshot(): AsyncAppThunk<FetchedSnapshot> {
  return async (_dispatch, getState, { httpClient }) => {
    // The delta applies to this base, even if the store adopts another one during the request.
    const previous = getState().snapshot;
    const { body: delta, serverTime } = await httpClient.requestResponse(
      snapshotRequests.getSnapshotDelta(previous.checksums),
    );
    const base = delta ? applyDelta(previous.base, delta) : previous.base;
    if (!base) throw new AppError('INVALID_RESPONSE', 'response to empty checksums has no body');
    return { base, checksums: (delta ?? previous).checksums, syncedAt: serverTime };
  };
}

/** New chunks take effect with the one manifest write, so a kill leaves either snapshot whole. */
function persistSnapshot(
  storage: UserStorage,
  { base, checksums, syncedAt }: FetchedSnapshot,
  { isUnchanged, isLaterChange }: { isUnchanged: boolean; isLaterChange: ChangePredicate },
): AsyncAppThunk {
  return async (dispatch, getState) => {
    const stored = (await readManifest(storage)).base;
    const isStored = isUnchanged && stored?.checksums === checksums;
    try {
      const storedChunks = stored?.chunks ?? [];
      const chunks = isStored ? storedChunks : await writeChunks(storage, base, storedChunks);
      await dispatch(
        lockStorage(async () => {
          if (selectUserId(getState()) !== storage.userId) return;
          await updateManifest(storage, ({ changes }) => ({
            base: { checksums, syncedAt, user: base.user, company: base.company, chunks },
            changes: changes.filter(isLaterChange),
          }));
          // Another instance's message can have reloaded the earlier changes meanwhile.
          const { changes } = getState().snapshot;
          dispatch(updateSnapshotState({ changes: changes.filter(isLaterChange) }));
          dispatch(notifyInstances('userData'));
        }),
      );
    } finally {
      if (!isStored) {
        await deleteUnusedChunks(storage, (await readManifest(storage)).base?.chunks ?? []);
      }
    }
  };
}

/** Never rejects: a failure is kept in `refreshFailure`. */
export function refreshSnapshot(): AsyncAppThunk {
  return runUserTask('snapshot', (storage) => async (dispatch, getState) => {
    try {
      // The response covers only the changes that were received before the request was sent.
      const storedChanges = (await readManifest(storage)).changes;
      if (selectUserId(getState()) !== storage.userId) return;
      const previous = getState().snapshot;
      const coveredIds = new Set([...storedChanges, ...previous.changes].map(({ id }) => id));
      const isLaterChange: ChangePredicate = ({ id }) => !coveredIds.has(id);

      const fetched = await dispatch(fetchSnapshot());
      const changes = getState().snapshot.changes.filter(isLaterChange);
      dispatch(updateSnapshotState({ ...fetched, changes, refreshFailure: null }));
      if (previous.refreshFailure) dispatch(baseApi.internalActions.onOnline());

      const isUnchanged = fetched.base === previous.base;
      await dispatch(persistSnapshot(storage, fetched, { isUnchanged, isLaterChange })).catch(
        ignoreFailure,
      );
    } catch (error) {
      if (selectUserId(getState()) !== storage.userId) return;
      dispatch(updateSnapshotState({ refreshFailure: toFailure(error) }));
    }
  });
}
