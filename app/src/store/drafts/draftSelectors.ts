import { createSelector } from '@reduxjs/toolkit';
import { createEmptyDraft, type Draft } from '../../services/sync/draftStorage';
import type { RootState } from '../rootReducer';

function selectOpenDrafts(state: RootState): Partial<Record<string, Draft>> {
  return state.drafts.openDrafts;
}

export function selectOpenDraft(state: RootState, scaffoldId: string): Draft | undefined {
  return state.drafts.savedItems[scaffoldId] ? undefined : selectOpenDrafts(state)[scaffoldId];
}

export const selectDraft = createSelector(
  [selectOpenDrafts, (_state: RootState, scaffoldId: string) => scaffoldId],
  (drafts, scaffoldId): Draft => drafts[scaffoldId] ?? createEmptyDraft(scaffoldId),
);

/** The drafts that the user has edited, newest first. */
export const selectResumableDrafts = createSelector([selectOpenDrafts], (drafts) =>
  Object.values(drafts)
    .filter((draft) => draft !== undefined)
    .filter(({ updatedAt }) => updatedAt !== null)
    .sort((left, right) => Number(right.updatedAt) - Number(left.updatedAt)),
);
