import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { PlatformServices } from '../platform/PlatformServices';
import type { HttpClient } from '../services/api/httpClient';
import type { TaskCoalescer } from '../services/sync/taskCoalescer';
import type { RootState } from './rootReducer';

export interface ThunkDependencies extends PlatformServices {
  httpClient: HttpClient;
  runCoalesced: TaskCoalescer;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AsyncAppThunk<Result = void> = AppThunk<Promise<Result>>;
