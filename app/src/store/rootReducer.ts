import { combineReducers } from '@reduxjs/toolkit';
import { baseApi } from '../services/api/baseApi';
import { clockSlice } from './clock/clockSlice';
import { connectionSlice } from './connection/connectionSlice';
import { draftsSlice } from './drafts/draftsSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { queueSlice } from './queue/queueSlice';
import { sessionSlice } from './session/sessionSlice';
import { reduceSnapshot } from './snapshot/snapshotSlice';

export const rootReducer = combineReducers({
  session: sessionSlice.reducer,
  preferences: preferencesSlice.reducer,
  clock: clockSlice.reducer,
  connection: connectionSlice.reducer,
  snapshot: reduceSnapshot,
  drafts: draftsSlice.reducer,
  queue: queueSlice.reducer,
  [baseApi.reducerPath]: baseApi.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
