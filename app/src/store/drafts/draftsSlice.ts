import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft } from '../../services/sync/draftStorage';
import type { QueueItem } from '../../services/sync/queueItem';
import { resetUserData } from '../session/sessionSlice';

/** Both records are keyed by scaffold id. */
interface DraftsState {
  openDrafts: Partial<Record<string, Draft>>;
  /** The item that each closed draft became, which a repeated Save returns. */
  savedItems: Partial<Record<string, QueueItem>>;
}

const initialState: DraftsState = { openDrafts: {}, savedItems: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    setDraft(state, { payload: draft }: PayloadAction<Draft>) {
      state.openDrafts[draft.scaffoldId] = draft;
      state.savedItems[draft.scaffoldId] = undefined;
    },
    closeDraft(state, { payload }: PayloadAction<{ scaffoldId: string; savedItem?: QueueItem }>) {
      state.openDrafts[payload.scaffoldId] = undefined;
      state.savedItems[payload.scaffoldId] = payload.savedItem;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(resetUserData, () => initialState);
  },
});

export const { setDraft, closeDraft } = draftsSlice.actions;
