import type { UserStorage } from '../services/sync/UserStorage';
import type { AsyncAppThunk } from './AppThunk';
import { selectUserId } from './session/sessionSelectors';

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
