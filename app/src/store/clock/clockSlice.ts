import { type ClockState, INITIAL_CLOCK_STATE } from '@putlog/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const clockSlice = createSlice({
  name: 'clock',
  initialState: INITIAL_CLOCK_STATE,
  reducers: { setClock: (_state, { payload }: PayloadAction<ClockState>) => payload },
  selectors: {
    selectNow: ({ now }) => now,
    selectIsClockUnreliable: ({ isClockUnreliable }) => isClockUnreliable,
  },
});

export const { setClock } = clockSlice.actions;
export const { selectNow, selectIsClockUnreliable } = clockSlice.selectors;
