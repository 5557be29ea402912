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
