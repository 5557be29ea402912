import { baseApi } from '../../services/api/baseApi';
import {
  sessionFormat,
  type SignOutNotice,
  signOutNoticeFormat,
} from '../../services/sync/deviceRecords';
import { getCacheKey, SESSION_KEY, SIGN_OUT_NOTICE_KEY } from '../../services/sync/storageKeys';
import { removeKeysWithPrefix } from '../../services/sync/storedRecord';
import type { AsyncAppThunk } from '../AppThunk';
import { ignoreFailure } from '../ignoreFailure';
import { selectQueueCounts } from '../queue/queueSelectors';
import { lockUserStorage, notifyInstances } from '../storageAccess';
import { selectUserId } from './sessionSelectors';
import { resetUserData, setSession } from './sessionSlice';

/** Removes the user from this instance, and their cached lists from storage. Needs the lock. */
export function unloadUser(notice: SignOutNotice | null): AsyncAppThunk {
  return async (dispatch, getState, { httpClient, keyValueStore }) => {
    const userId = selectUserId(getState());
    httpClient.clearSession();
    dispatch(setSession({ status: 'signedOut', notice }));
    if (!userId) return;
    dispatch(resetUserData());
    dispatch(baseApi.util.resetApiState());
    await removeKeysWithPrefix(keyValueStore, getCacheKey(userId));
  };
}

/** Signs the user out of every app instance. Their queue and drafts stay in storage. */
export function endSession(reason: SignOutNotice['reason']): AsyncAppThunk {
  return (dispatch, getState, { tokenStore }) =>
    dispatch(
      lockUserStorage(async ({ store, userId }) => {
        const { total, unsentUnsafe } = selectQueueCounts(getState());
        const notice = { reason, unsentCount: total, unsentUnsafeCount: unsentUnsafe };
        try {
          // Another instance may already have signed a different user in.
          if ((await sessionFormat.readRecord(store, SESSION_KEY))?.id !== userId) return;
          await store.removeItem(SESSION_KEY);
          if (total > 0)
            await signOutNoticeFormat
              .writeRecord(store, SIGN_OUT_NOTICE_KEY, notice)
              .catch(ignoreFailure);
          dispatch(notifyInstances('session'));
          await tokenStore.clearRefreshToken();
        } finally {
          // Sign in shows only now, so that closing the app at once cannot restore the session.
          await dispatch(unloadUser(notice));
        }
      }),
    );
}
