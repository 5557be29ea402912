import type { Scaffold, Snapshot } from '@putlog/domain';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Failure } from '../../services/failure';
import type { SnapshotChange } from '../../services/sync/snapshotManifest';
import { resetUserData } from '../session/sessionSlice';

interface SnapshotState {
  /** The server's snapshot at the latest refresh, without its linked tags. */
  base: Snapshot | null;
  /** Describes `base` to the server, so the two always change together. */
  checksums: string;
  /** Server time at which `base` was last confirmed. */
  syncedAt: number | null;
  /** Responses received since `base` was requested, oldest first. */
  changes: SnapshotChange[];
  /** Dismantled scaffolds seen since the app started. They are final, and no snapshot holds them. */
  dismantledScaffolds: Scaffold[];
  refreshFailure: Failure | null;
}

const initialState: SnapshotState = {
  base: null,
  checksums: '',
  syncedAt: null,
  changes: [],
  dismantledScaffolds: [],
  refreshFailure: null,
};

export const updateSnapshotState =
  createAction<Partial<Omit<SnapshotState, 'dismantledScaffolds'>>>('snapshot/update');

/** A plain reducer, because `createSlice` would proxy and deeply freeze every row of `base`. */
export function reduceSnapshot(state = initialState, action: UnknownAction): SnapshotState {
  if (resetUserData.match(action)) return initialState;
  if (!updateSnapshotState.match(action)) return state;
  const newlyDismantled = (action.payload.changes ?? [])
    .flatMap(({ scaffold }) => (scaffold?.status === 'dismantled' ? scaffold : []))
    .filter((scaffold) => !state.dismantledScaffolds.some(({ id }) => id === scaffold.id));
  const dismantledScaffolds = [...state.dismantledScaffolds, ...newlyDismantled];
  return { ...state, ...action.payload, dismantledScaffolds };
}
