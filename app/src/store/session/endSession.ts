import { baseApi } from '../../services/api/baseApi';
import { sessionFormat } from '../../services/sync/deviceRecords';
import { getCacheKey, SESSION_KEY } from '../../services/sync/storageKeys';
import { listKeys, removeKeys } from '../../services/sync/storedRecord';
import type { AsyncAppThunk } from '../AppThunk';
import { selectQueueItems } from '../queue/queueSelectors';
import { lockUserStorage, notifyInstances } from '../storageAccess';
import { selectUserId } from './sessionSelectors';
import { resetUserData, setSession, type SignOutReason } from './sessionSlice';

/** Removes the user from this instance, and their cached lists from storage. Needs the lock. */
export function unloadUser(reason: SignOutReason | null): AsyncAppThunk {
  return async (dispatch, getState, { httpClient, keyValueStore }) => {
    const userId = selectUserId(getState());
    const unsentCount = selectQueueItems(getState()).length;
    httpClient.clearSession();
    dispatch(setSession({ status: 'signedOut', reason, unsentCount }));
    if (!userId) return;
    dispatch(resetUserData());
    dispatch(baseApi.util.resetApiState());
    await removeKeys(keyValueStore, await listKeys(keyValueStore, getCacheKey(userId)));
  };
}

/** Signs the user out of every app instance. Their queue and drafts stay in storage. */
export function endSession(reason: SignOutReason): AsyncAppThunk {
  return (dispatch, _getState, { tokenStore }) =>
    dispatch(
      lockUserStorage(async ({ store, userId }) => {
        try {
          // Another instance may already have signed a different user in.
          if ((await sessionFormat.readRecord(store, SESSION_KEY))?.id !== userId) return;
          await store.removeItem(SESSION_KEY);
          dispatch(notifyInstances('session'));
          await tokenStore.clearRefreshToken();
        } finally {
          // Sign in shows only now, so that closing the app at once cannot restore the session.
          await dispatch(unloadUser(reason));
        }
      }),
    );
}
