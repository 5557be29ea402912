import { createChecklist } from '@putlog/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { Draft } from '../../services/sync/draftStorage';
import type { RootState } from '../rootReducer';

const getEmptyDraft = weakMapMemoize((scaffoldId: string): Draft => ({
  scaffoldId,
  values: {
    result: null,
    checklist: createChecklist(false),
    comments: '',
    actionTaken: '',
    furtherAction: '',
    inspectorJobTitle: '',
  },
  photos: [],
  updatedAt: null,
}));

export function selectOpenDraft(state: RootState, scaffoldId: string): Draft | undefined {
  return state.drafts.openDrafts[scaffoldId];
}

export function selectDraft(state: RootState, scaffoldId: string): Draft {
  return selectOpenDraft(state, scaffoldId) ?? getEmptyDraft(scaffoldId);
}

/** The drafts that the user has edited, newest first. */
export const selectResumableDrafts = createSelector(
  [(state: RootState) => state.drafts.openDrafts],
  (drafts) =>
    Object.values(drafts)
      .filter((draft) => draft !== undefined)
      .filter(({ updatedAt }) => updatedAt !== null)
      .sort((left, right) => Number(right.updatedAt) - Number(left.updatedAt)),
);
