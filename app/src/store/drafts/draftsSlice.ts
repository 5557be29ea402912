import { createSlice, type PayloadAction, prepareAutoBatched } from '@reduxjs/toolkit';
import type { Draft } from '../../services/sync/draftStorage';
import type { QueueItem } from '../../services/sync/queueItem';
import { resetUserData } from '../session/sessionSlice';

/** Both records are keyed by scaffold id. */
interface DraftsState {
  openDrafts: Partial<Record<string, Draft>>;
  /** The item that each saved draft became, which a repeated Save returns. */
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
    markDraftSaved(state, { payload: item }: PayloadAction<QueueItem>) {
      state.savedItems[item.request.scaffoldId] = item;
    },
    // Subscribers are notified in the next frame, so that a form is not drawn empty as it closes.
    closeDraft: {
      prepare: prepareAutoBatched<string>(),
      reducer(state, { payload: scaffoldId }: PayloadAction<string>) {
        state.openDrafts[scaffoldId] = undefined;
      },
    },
  },
  extraReducers: (builder) => {
    builder.addCase(resetUserData, () => initialState);
  },
});

export const { setDraft, markDraftSaved, closeDraft } = draftsSlice.actions;
