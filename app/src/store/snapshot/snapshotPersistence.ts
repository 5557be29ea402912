import { nanoid } from '@reduxjs/toolkit';
import { readChunks } from '../../services/sync/snapshotChunks';
import {
  readManifest,
  type SnapshotChange,
  updateManifest,
} from '../../services/sync/snapshotManifest';
import { indexRows } from '../../services/sync/snapshotRows';
import type { UserStorage } from '../../services/sync/UserStorage';
import type { AsyncAppThunk } from '../AppThunk';
import { ignoreFailure } from '../ignoreFailure';
import { lockUserStorage, notifyInstances } from '../storageAccess';
import { updateSnapshotState } from './snapshotSlice';

export type ChangedRows = Omit<SnapshotChange, 'id'>;

/** Adopts whatever storage holds that is newer than this instance's snapshot. Needs the lock. */
export function loadSnapshot(storage: UserStorage): AsyncAppThunk {
  return async (dispatch, getState) => {
    const manifest = await readManifest(storage);
    const isNewer = (syncedAt: number): boolean => syncedAt > (getState().snapshot.syncedAt ?? 0);

    if (manifest.base && isNewer(manifest.base.syncedAt)) {
      const { checksums, syncedAt, user, company, chunks } = manifest.base;
      const tables = await readChunks(storage, chunks, getState().snapshot.base);
      // A response can have arrived during the read.
      if (tables && isNewer(syncedAt)) {
        const base = { ...tables, user, company };
        dispatch(updateSnapshotState({ base, checksums, syncedAt, changes: manifest.changes }));
        return;
      }
    }
    const changesById = indexRows([...getState().snapshot.changes, ...manifest.changes], 'id');
    dispatch(updateSnapshotState({ changes: [...changesById.values()] }));
  };
}

/** Applies `rows` to the store, and resolves once they are stored too. Needs the lock. */
export function persistChange(storage: UserStorage, rows: ChangedRows): AsyncAppThunk {
  return async (dispatch, getState) => {
    const change = { id: nanoid(), ...rows };
    dispatch(updateSnapshotState({ changes: [...getState().snapshot.changes, change] }));
    await updateManifest(storage, (manifest) => ({
      ...manifest,
      changes: [...manifest.changes, change],
    }));
    dispatch(notifyInstances('userData'));
  };
}

/** Applies the response of a request that has succeeded even if the device's storage is full. */
export function recordChange(rows: ChangedRows): AsyncAppThunk {
  return (dispatch) =>
    dispatch(lockUserStorage((storage) => dispatch(persistChange(storage, rows)))).catch(
      ignoreFailure,
    );
}
