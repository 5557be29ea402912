import type { AsyncAppThunk } from './AppThunk';
import { reloadDrafts } from './drafts/draftThunks';
import { ignoreFailure } from './ignoreFailure';
import { restorePreferences } from './preferences/preferenceThunks';
import { loadQueue } from './queue/queuePersistence';
import { restoreSession } from './session/startSession';
import { lockUserStorage, type StorageTopic } from './storageAccess';

const RELOAD_BY_TOPIC: Partial<Record<string, () => AsyncAppThunk>> = {
  session: restoreSession,
  preferences: restorePreferences,
  drafts: reloadDrafts,
  userData: () => (dispatch) =>
    dispatch(lockUserStorage((storage) => dispatch(loadQueue(storage)))),
} satisfies Record<StorageTopic, () => AsyncAppThunk>;

/** Reads again the part of storage that another app instance has changed. Never rejects. */
export function receiveInstanceMessage(topic: string): AsyncAppThunk {
  return async (dispatch, _getState, { runCoalesced }) => {
    const reloadTopic = RELOAD_BY_TOPIC[topic];
    if (!reloadTopic) return;
    await runCoalesced(`reload/${topic}`, () => dispatch(reloadTopic())).catch(ignoreFailure);
  };
}
