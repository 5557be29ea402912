import { advanceClock, type ClockState } from '@putlog/domain';
import { clockFormat } from '../../services/sync/deviceRecords';
import { CLOCK_KEY } from '../../services/sync/storageKeys';
import type { AppThunk, AsyncAppThunk } from '../AppThunk';
import { ignoreFailure } from '../ignoreFailure';
import { setClock } from './clockSlice';

/** Advances `clock`, by default the store's, to the current device time. */
export function tickClockInMemory(clock?: ClockState): AppThunk {
  return (dispatch, getState, { deviceClock }) => {
    dispatch(setClock(advanceClock(clock ?? getState().clock, deviceClock.getTime())));
  };
}

/** Like `tickClockInMemory`, and persists the result. */
export function tickClock(clock?: ClockState): AppThunk {
  return (dispatch, getState, { keyValueStore, runCoalesced }) => {
    dispatch(tickClockInMemory(clock));
    runCoalesced(CLOCK_KEY, () =>
      clockFormat.writeRecord(keyValueStore, CLOCK_KEY, getState().clock),
    ).catch(ignoreFailure);
  };
}

/** An API response that has already arrived takes precedence over the stored clock. */
export function restoreClock(): AsyncAppThunk {
  return async (dispatch, getState, { keyValueStore }) => {
    const storedClock = await clockFormat.readRecord(keyValueStore, CLOCK_KEY);
    const { clock } = getState();
    dispatch(tickClock(storedClock && clock.lastServerTime === null ? storedClock : clock));
  };
}
