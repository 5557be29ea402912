import { MINUTE_MS } from './time';

export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** The app's estimate of server time. Times are epoch milliseconds. */
export interface ClockState {
  /** Server time minus device time at the last API response. */
  offsetMs: number;
  /** The highest time computed since the last API response. */
  now: number;
  lastServerTime: number | null;
  isClockUnreliable: boolean;
}

export const INITIAL_CLOCK_STATE: ClockState = {
  offsetMs: 0,
  now: 0,
  lastServerTime: null,
  isClockUnreliable: false,
};

/** Resets the offset, the maximum and the flag from an API response. */
export function synchronizeClock(serverTime: number, deviceTime: number): ClockState {
  return {
    offsetMs: serverTime - deviceTime,
    now: serverTime,
    lastServerTime: serverTime,
    isClockUnreliable: false,
  };
}

/** `now` never decreases; a device clock that falls behind it sets `isClockUnreliable`. */
export function advanceClock(state: ClockState, deviceTime: number): ClockState {
  const computedTime = deviceTime + state.offsetMs;
  return {
    ...state,
    now: Math.max(state.now, computedTime),
    isClockUnreliable: state.isClockUnreliable || computedTime < state.now - CLOCK_TOLERANCE_MS,
  };
}
