import { advanceClock, type ClockState } from '@putlog/domain';
import { clockFormat } from '../../services/sync/deviceRecords';
import { CLOCK_KEY } from '../../services/sync/storageKeys';
import type { AppThunk, AsyncAppThunk } from '../AppThunk';
import { ignoreFailure } from '../storageAccess';
import { setClock } from './clockSlice';

export function updateClock(clock: ClockState): AppThunk {
  return (dispatch, getState, { keyValueStore, runCoalesced }) => {
    dispatch(setClock(clock));
    runCoalesced(CLOCK_KEY, () =>
      clockFormat.writeRecord(keyValueStore, CLOCK_KEY, getState().clock),
    ).catch(ignoreFailure);
  };
}

export function tickClock(): AppThunk {
  return (dispatch, getState, { deviceClock }) =>
    dispatch(updateClock(advanceClock(getState().clock, deviceClock.getTime())));
}

/** An API response that has already arrived takes precedence over the stored clock. */
export function restoreClock(): AsyncAppThunk {
  return async (dispatch, getState, { keyValueStore }) => {
    const storedClock = await clockFormat.readRecord(keyValueStore, CLOCK_KEY);
    if (storedClock && getState().clock.lastServerTime === null) dispatch(setClock(storedClock));
    dispatch(tickClock());
  };
}
