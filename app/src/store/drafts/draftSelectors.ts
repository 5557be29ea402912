import { HOUR_MS } from '@putlog/domain';
import { createSelector } from '@reduxjs/toolkit';
import { createEmptyDraft, type Draft } from '../../services/sync/draftStorage';
import { selectNow } from '../clock/clockSlice';
import type { RootState } from '../rootReducer';
import { selectConfirmedScaffold } from '../snapshot/snapshotSelectors';

const MAX_SAFE_DRAFT_AGE_MS = HOUR_MS;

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

/**
 * True when the draft says Safe, and its last edit is too old or precedes a stricter inspection.
 * Save dates an inspection, so it would present that result as current.
 */
export function selectHasOutdatedResult(state: RootState, scaffoldId: string): boolean {
  const { values, updatedAt } = selectDraft(state, scaffoldId);
  // `updatedAt` does not cover an edit that is still being stored.
  const isResultStored = state.drafts.unstoredValues[scaffoldId]?.result === undefined;
  if (values.result !== 'safe' || updatedAt === null || !isResultStored) return false;
  if (selectNow(state) - updatedAt > MAX_SAFE_DRAFT_AGE_MS) return true;
  const inspection = selectConfirmedScaffold(state, scaffoldId)?.lastInspection;
  if (!inspection || inspection.result === 'safe') return false;
  return Date.parse(inspection.inspectedAt) > updatedAt;
}
