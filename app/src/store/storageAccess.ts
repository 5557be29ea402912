import { AppError } from '../services/failure';
import type { UserStorage } from '../services/sync/UserStorage';
import type { AppThunk, AsyncAppThunk } from './AppThunk';
import { selectUserId } from './session/sessionSelectors';

/** The part of storage that another app instance must read again. */
export type StorageTopic = 'session' | 'preferences' | 'drafts' | 'userData';

/**
 * Serialises changes to stored records, and changes of user, across app instances. `task` must not
 * take this lock again or wait for the network.
 */
export function lockStorage<Result>(task: () => Promise<Result>): AsyncAppThunk<Result> {
  return (_dispatch, _getState, { instanceCoordinator }) =>
    instanceCoordinator.runExclusive('storage', task);
}

/** Like `lockStorage`, for the user who is signed in now. Rejects if that user signs out first. */
export function lockUserStorage<Result>(
  task: (storage: UserStorage) => Promise<Result>,
): AsyncAppThunk<Result> {
  return (dispatch, getState, { keyValueStore }) => {
    const userId = selectUserId(getState());
    return dispatch(
      lockStorage(async () => {
        if (!userId || userId !== selectUserId(getState())) {
          throw new AppError('SESSION_CHANGED', 'the user of this storage task is not signed in');
        }
        return task({ store: keyValueStore, userId });
      }),
    );
  };
}

export function notifyInstances(topic: StorageTopic): AppThunk {
  return (_dispatch, _getState, { instanceCoordinator }) => instanceCoordinator.broadcast(topic);
}

/** The rejection handler of best-effort work, such as a cache write, whose failure loses no data. */
export function ignoreFailure(): undefined {
  return undefined;
}

/**
 * Runs the signed-in user's background task `taskName`, one run at a time across app instances.
 * Calls made during a run share one further run.
 */
export function runUserTask(
  taskName: string,
  createTask: (storage: UserStorage) => AsyncAppThunk,
): AsyncAppThunk {
  return async (dispatch, getState, { instanceCoordinator, keyValueStore, runCoalesced }) => {
    const userId = selectUserId(getState());
    if (!userId) return;
    const lockName = `${taskName}/${userId}`;
    await runCoalesced(lockName, () =>
      instanceCoordinator.runExclusive(lockName, async () => {
        if (userId !== selectUserId(getState())) return;
        await dispatch(createTask({ store: keyValueStore, userId }));
      }),
    );
  };
}
