import { synchronizeClock } from '@putlog/domain';
import { configureStore, type Store } from '@reduxjs/toolkit';
import type { PlatformServices } from '../platform/PlatformServices';
import { baseApi } from '../services/api/baseApi';
import { createHttpClient } from '../services/api/httpClient';
import { createTaskCoalescer } from '../services/sync/taskCoalescer';
import type { AppDispatch, ThunkDependencies } from './AppThunk';
import { tickClock } from './clock/clockThunks';
import { setOnline } from './connection/connectionSlice';
import { ignoreFailure } from './ignoreFailure';
import { rootReducer, type RootState } from './rootReducer';
import { endSession } from './session/endSession';

type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: PlatformServices): AppStore {
  const dependencies: ThunkDependencies = {
    ...services,
    runCoalesced: createTaskCoalescer(),
    httpClient: createHttpClient(services, {
      onServerReached(serverTime, deviceTime) {
        store.dispatch(tickClock(synchronizeClock(serverTime, deviceTime)));
        store.dispatch(setOnline(true));
      },
      onServerUnreachable: () => store.dispatch(setOnline(false)),
      onSessionRefused: (refusal) => void store.dispatch(endSession(refusal)).catch(ignoreFailure),
    }),
  };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    // These checks and the DevTools traverse every snapshot row on each action.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
  return store;
}
