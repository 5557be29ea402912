import {
  type Appearance,
  type Preferences,
  preferencesFormat,
} from '../../services/sync/deviceRecords';
import { PREFERENCES_KEY } from '../../services/sync/storageKeys';
import type { AppThunk, AsyncAppThunk } from '../AppThunk';
import { ignoreFailure } from '../ignoreFailure';
import { selectUserId, selectWasJobTitleAsked } from '../session/sessionSelectors';
import { notifyInstances } from '../storageAccess';
import { setPreferences } from './preferencesSlice';

export function restorePreferences(): AsyncAppThunk {
  return async (dispatch, _getState, { keyValueStore }) => {
    const preferences = await preferencesFormat.readRecord(keyValueStore, PREFERENCES_KEY);
    if (preferences) dispatch(setPreferences(preferences));
  };
}

function updatePreferences(changes: Partial<Preferences>): AppThunk {
  return (dispatch, getState, { keyValueStore }) => {
    const preferences = { ...getState().preferences, ...changes };
    dispatch(setPreferences(preferences));
    preferencesFormat
      .writeRecord(keyValueStore, PREFERENCES_KEY, preferences)
      .then(() => dispatch(notifyInstances('preferences')), ignoreFailure);
  };
}

export function setAppearance(appearance: Appearance): AppThunk {
  return updatePreferences({ appearance });
}

export function markJobTitleAsked(): AppThunk {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId || selectWasJobTitleAsked(getState())) return;
    const jobTitleAskedUserIds = [...getState().preferences.jobTitleAskedUserIds, userId];
    dispatch(updatePreferences({ jobTitleAskedUserIds }));
  };
}
