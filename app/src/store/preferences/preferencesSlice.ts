import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Preferences } from '../../services/sync/deviceRecords';

const initialState: Preferences = { appearance: 'system', jobTitleAskedUserIds: [] };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: { setPreferences: (_state, { payload }: PayloadAction<Preferences>) => payload },
  selectors: { selectAppearance: ({ appearance }) => appearance },
});

export const { setPreferences } = preferencesSlice.actions;
export const { selectAppearance } = preferencesSlice.selectors;
