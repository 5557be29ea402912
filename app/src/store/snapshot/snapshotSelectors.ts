import type { Scaffold, Snapshot, Tag } from '@putlog/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { Failure } from '../../services/failure';
import type { SnapshotChange } from '../../services/sync/snapshotManifest';
import { indexRows } from '../../services/sync/snapshotRows';
import { createStableSelector } from '../createStableSelector';
import type { RootState } from '../rootReducer';

export function selectBase(state: RootState): Snapshot | null {
  return state.snapshot.base;
}

export function selectChanges(state: RootState): SnapshotChange[] {
  return state.snapshot.changes;
}

export function selectHasSnapshot(state: RootState): boolean {
  return selectBase(state) !== null;
}

export function selectRefreshFailure(state: RootState): Failure | null {
  return state.snapshot.refreshFailure;
}

export function selectBaseScaffolds(state: RootState): Scaffold[] | undefined {
  return selectBase(state)?.scaffolds;
}

export const selectBaseScaffoldsById = createSelector([selectBaseScaffolds], (scaffolds = []) =>
  indexRows(scaffolds, 'id'),
);

const selectBaseTagsByCode = createSelector(
  [(state: RootState) => selectBase(state)?.tags],
  (tags = []) => indexRows(tags, 'code'),
);

const selectBaseScaffoldsByTagCode = createSelector([selectBaseScaffolds], (scaffolds = []) =>
  indexRows(scaffolds, 'currentTagCode'),
);

/** Memoised by value, so that a tag keeps its identity when its scaffold changes. */
const createLinkedTag = weakMapMemoize((code: string, scaffoldId: string): Tag => ({
  code,
  state: 'linked',
  scaffoldId,
  retirement: null,
}));

/** The base holds a linked tag only as the `currentTagCode` of its scaffold. */
export function getLinkedTags(scaffold: Scaffold | undefined): Tag[] {
  return scaffold?.currentTagCode ? [createLinkedTag(scaffold.currentTagCode, scaffold.id)] : [];
}

/** The rows that override the snapshot. A change with an outdated scaffold is ignored whole. */
const selectChangedRows = createSelector(
  [selectBaseScaffoldsById, selectChanges],
  (baseScaffolds, changes) => {
    const scaffolds = new Map<string, Scaffold>();
    const tags = new Map<string, Tag>();
    for (const { scaffold, tags: changedTags = [] } of changes) {
      if (scaffold) {
        const known = scaffolds.get(scaffold.id) ?? baseScaffolds.get(scaffold.id);
        if (known && known.version > scaffold.version) continue;
        scaffolds.set(scaffold.id, scaffold);
      }
      for (const tag of changedTags) tags.set(tag.code, tag);
    }
    return { scaffolds, tags };
  },
);

export const selectChangedScaffolds = createStableSelector([selectChangedRows], ({ scaffolds }) => [
  ...scaffolds.values(),
]);

/** The scaffold as the server last reported it, without queued inspections. */
export function selectConfirmedScaffold(
  state: RootState,
  scaffoldId: string,
): Scaffold | undefined {
  return (
    state.snapshot.dismantledScaffolds.find(({ id }) => id === scaffoldId) ??
    selectChangedRows(state).scaffolds.get(scaffoldId) ??
    selectBaseScaffoldsById(state).get(scaffoldId)
  );
}

export function selectTag(state: RootState, code: string): Tag | undefined {
  return (
    selectChangedRows(state).tags.get(code) ??
    getLinkedTags(selectBaseScaffoldsByTagCode(state).get(code))[0] ??
    selectBaseTagsByCode(state).get(code)
  );
}

/** Every tag but those that `getLinkedTags` derives. */
const selectExplicitTagsByCode = createSelector(
  [selectBaseTagsByCode, selectChangedRows],
  (baseTags, { tags }) => new Map([...baseTags, ...tags]),
);

export const selectTags = createStableSelector(
  [selectExplicitTagsByCode, selectBaseScaffolds],
  (explicitTags, scaffolds = []) => [
    ...scaffolds.flatMap(getLinkedTags).filter(({ code }) => !explicitTags.has(code)),
    ...explicitTags.values(),
  ],
);

export const selectUnassignedTagCount = createSelector(
  [selectExplicitTagsByCode],
  (tags) => [...tags.values()].filter(({ state }) => state === 'unassigned').length,
);
