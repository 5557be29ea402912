import {
  applyInspection,
  compareCodeUnits,
  getNaturalSortKey,
  type Scaffold,
  summarizeInspection,
} from '@putlog/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { getQueuedInspection, type InspectionEntry } from '../../services/sync/queuedInspection';
import type { QueueItem } from '../../services/sync/queueItem';
import { indexRows } from '../../services/sync/snapshotRows';
import { createStableSelector } from '../createStableSelector';
import { selectIsQueuePaused, selectQueueItems } from '../queue/queueSelectors';
import type { RootState } from '../rootReducer';
import {
  selectBaseScaffolds,
  selectBaseScaffoldsById,
  selectChangedScaffolds,
  selectConfirmedScaffold,
} from '../snapshot/snapshotSelectors';
import { findPartitionIndex } from './findPartitionIndex';

/** Sorts after every ISO 8601 time. */
const NO_DUE_TIME = '~';

/** A Safe result that the server refuses changes no status; a stricter result always does. */
function isAppliedToStatus({ state, request }: QueueItem, isQueuePaused: boolean): boolean {
  if (state === 'acknowledged') return false;
  return request.result !== 'safe' || (state === 'pending' && !isQueuePaused);
}

const applyQueuedInspection = weakMapMemoize(
  (scaffold: Scaffold, inspection: InspectionEntry, intervalDays: number) =>
    applyInspection(scaffold, summarizeInspection(inspection), intervalDays),
);

/** The few scaffolds that differ from the snapshot, through a later response or the queue. */
const selectOverridingScaffolds = createStableSelector(
  [
    selectBaseScaffoldsById,
    selectChangedScaffolds,
    selectQueueItems,
    selectIsQueuePaused,
    (state: RootState) => state.clock,
  ],
  (baseScaffolds, changedScaffolds, queueItems, isQueuePaused, clock) => {
    const scaffolds = indexRows(changedScaffolds, 'id');
    for (const item of queueItems) {
      const { scaffoldId } = item.request;
      const scaffold = scaffolds.get(scaffoldId) ?? baseScaffolds.get(scaffoldId);
      if (!scaffold || !isAppliedToStatus(item, isQueuePaused)) continue;
      const inspection = getQueuedInspection(item, clock);
      scaffolds.set(scaffoldId, applyQueuedInspection(scaffold, inspection, item.intervalDays));
    }
    return [...scaffolds.values()];
  },
);

const selectOverridingScaffoldsById = createSelector([selectOverridingScaffolds], (scaffolds) =>
  indexRows(scaffolds, 'id'),
);

/** The scaffold with its queued inspections applied. */
export function selectScaffold(state: RootState, scaffoldId: string): Scaffold | undefined {
  return (
    selectOverridingScaffoldsById(state).get(scaffoldId) ??
    selectConfirmedScaffold(state, scaffoldId)
  );
}

const getReferenceSortKey = weakMapMemoize(({ ref }: Scaffold) => getNaturalSortKey(ref));

function compareDueTimes(left: Scaffold, right: Scaffold): number {
  return (
    compareCodeUnits(left.nextDueAt ?? NO_DUE_TIME, right.nextDueAt ?? NO_DUE_TIME) ||
    compareCodeUnits(getReferenceSortKey(left), getReferenceSortKey(right)) ||
    compareCodeUnits(left.id, right.id)
  );
}

const selectBaseScaffoldsByDueTime = createSelector([selectBaseScaffolds], (scaffolds = []) =>
  [...scaffolds].sort(compareDueTimes),
);

/** Scaffolds in service, earliest due time first. A change moves only its own rows. */
export const selectScaffoldsByDueTime = createSelector(
  [selectBaseScaffoldsByDueTime, selectBaseScaffoldsById, selectOverridingScaffolds],
  (baseScaffolds, baseScaffoldsById, overridingScaffolds) => {
    const scaffolds = [...baseScaffolds];
    const findIndex = (target: Scaffold): number =>
      findPartitionIndex(scaffolds, (scaffold) => compareDueTimes(scaffold, target) < 0);
    for (const scaffold of overridingScaffolds) {
      const baseScaffold = baseScaffoldsById.get(scaffold.id);
      if (baseScaffold) scaffolds.splice(findIndex(baseScaffold), 1);
      if (scaffold.status !== 'dismantled') scaffolds.splice(findIndex(scaffold), 0, scaffold);
    }
    return scaffolds;
  },
);
