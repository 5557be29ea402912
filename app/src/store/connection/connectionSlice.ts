import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `isOnline` is whether the latest request reached the API, not what the device reports. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    setOnline(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
  },
  selectors: { selectIsOnline: ({ isOnline }) => isOnline },
});

export const { setOnline } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
