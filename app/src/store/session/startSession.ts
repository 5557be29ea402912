import type { SessionResponse, User } from '@putlog/domain';
import { sessionFormat, signOutNoticeFormat } from '../../services/sync/deviceRecords';
import { readDrafts } from '../../services/sync/draftStorage';
import { readQueue } from '../../services/sync/queueStorage';
import {
  CACHE_KEY_PREFIX,
  SESSION_KEY,
  SIGN_OUT_NOTICE_KEY,
} from '../../services/sync/storageKeys';
import { removeKeysWithPrefix } from '../../services/sync/storedRecord';
import type { AsyncAppThunk } from '../AppThunk';
import { restoreClock } from '../clock/clockThunks';
import { setDraft } from '../drafts/draftsSlice';
import { ignoreFailure } from '../ignoreFailure';
import { restorePreferences } from '../preferences/preferenceThunks';
import { setQueue } from '../queue/queueSlice';
import { loadSnapshot } from '../snapshot/snapshotPersistence';
import { lockStorage, notifyInstances } from '../storageAccess';
import { unloadUser } from './endSession';
import { selectUserId } from './sessionSelectors';
import { resetUserData, setSession } from './sessionSlice';

/** No status is shown before the queue is read, because a queued Unsafe overrides the cache. */
function loadUser(user: User, accessToken?: string): AsyncAppThunk {
  return async (dispatch, getState, { httpClient, keyValueStore }) => {
    const previousUserId = selectUserId(getState());
    if (previousUserId !== user.id) {
      if (previousUserId) await dispatch(unloadUser(null));
      const storage = { store: keyValueStore, userId: user.id };
      const [queue, drafts] = await Promise.all([readQueue(storage), readDrafts(storage)]);
      dispatch(resetUserData());
      await dispatch(loadSnapshot(storage));
      dispatch(setQueue(queue));
      for (const draft of drafts) dispatch(setDraft(draft));
    }
    httpClient.setSession(user.id, accessToken);
    dispatch(setSession({ status: 'signedIn', user }));
  };
}

/** Brings this instance to the stored session, without a request. Never rejects. */
export function restoreSession(): AsyncAppThunk {
  return async (dispatch, _getState, { keyValueStore }) => {
    try {
      await dispatch(
        lockStorage(async () => {
          const [user] = await Promise.all([
            sessionFormat.readRecord(keyValueStore, SESSION_KEY),
            dispatch(restoreClock()),
            dispatch(restorePreferences()),
          ]);
          if (user) return dispatch(loadUser(user));
          const notice = await signOutNoticeFormat.readRecord(keyValueStore, SIGN_OUT_NOTICE_KEY);
          await dispatch(unloadUser(notice));
          // A kill during sign-out can leave a cache without a session.
          await removeKeysWithPrefix(keyValueStore, CACHE_KEY_PREFIX).catch(ignoreFailure);
        }),
      );
    } catch {
      dispatch(setSession({ status: 'restoreFailed' }));
    }
  };
}

/** Signs the user of an API response in, on every app instance. */
export function adoptSession({ user, accessToken, refreshToken }: SessionResponse): AsyncAppThunk {
  return (dispatch, _getState, { keyValueStore, tokenStore }) =>
    dispatch(
      lockStorage(async () => {
        await keyValueStore.removeItem(SIGN_OUT_NOTICE_KEY);
        if (refreshToken) await tokenStore.writeRefreshToken(refreshToken);
        await sessionFormat.writeRecord(keyValueStore, SESSION_KEY, user);
        dispatch(notifyInstances('session'));
        await dispatch(loadUser(user, accessToken));
      }),
    );
}
