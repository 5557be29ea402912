import { createSlice, original, type PayloadAction, prepareAutoBatched } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Draft, DraftValues } from '../../services/sync/draftStorage';
import type { QueueItem } from '../../services/sync/queueItem';
import { resetUserData } from '../session/sessionSlice';

/** Each record is keyed by scaffold id. */
interface DraftsState {
  openDrafts: Partial<Record<string, Draft>>;
  /** The edits that storage lacks, which take precedence over a draft that is read from it. */
  unstoredValues: Partial<Record<string, Partial<DraftValues>>>;
  /** The item that each saved draft became, which a repeated Save returns. */
  savedItems: Partial<Record<string, QueueItem>>;
}

const initialState: DraftsState = { openDrafts: {}, unstoredValues: {}, savedItems: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    setDraft(state, { payload: draft }: PayloadAction<Draft>) {
      state.openDrafts[draft.scaffoldId] = draft;
      state.savedItems[draft.scaffoldId] = undefined;
    },
    editDraft(
      state,
      {
        payload: { scaffoldId, values },
      }: PayloadAction<{ scaffoldId: string; values: Partial<DraftValues> }>,
    ) {
      const draft = state.openDrafts[scaffoldId];
      if (!draft) return;
      Object.assign(draft.values, values);
      state.unstoredValues[scaffoldId] = { ...state.unstoredValues[scaffoldId], ...values };
    },
    markValuesStored(state, { payload: scaffoldId }: PayloadAction<string>) {
      state.unstoredValues[scaffoldId] = undefined;
    },
    mergeStoredDraft(state, { payload: draft }: PayloadAction<Draft>) {
      const { openDrafts, unstoredValues } = original(state);
      const values = { ...draft.values, ...unstoredValues[draft.scaffoldId] };
      // Storing an edit changes no value, and must not render the form's fields again.
      state.openDrafts[draft.scaffoldId] = copyWithStructuralSharing(openDrafts[draft.scaffoldId], {
        ...draft,
        values,
      });
    },
    // These two notify subscribers in the next frame, so that a form is not drawn again as it closes.
    markDraftSaved: {
      prepare: prepareAutoBatched<QueueItem>(),
      reducer(state, { payload: item }: PayloadAction<QueueItem>) {
        state.savedItems[item.request.scaffoldId] = item;
      },
    },
    closeDraft: {
      prepare: prepareAutoBatched<string>(),
      reducer(state, { payload: scaffoldId }: PayloadAction<string>) {
        state.openDrafts[scaffoldId] = undefined;
        state.unstoredValues[scaffoldId] = undefined;
      },
    },
  },
  extraReducers: (builder) => {
    builder.addCase(resetUserData, () => initialState);
  },
});

export const {
  setDraft,
  editDraft,
  markValuesStored,
  mergeStoredDraft,
  markDraftSaved,
  closeDraft,
} = draftsSlice.actions;
