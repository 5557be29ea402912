import {
  type AssessmentContext,
  assessScaffold,
  type Project,
  type Scaffold,
  SCAFFOLD_CATEGORIES,
  type ScaffoldAssessment,
  sortNaturally,
} from '@putlog/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { createStableSelector } from '../createStableSelector';
import { selectQueueItems } from '../queue/queueSelectors';
import type { RootState } from '../rootReducer';
import { selectProject, selectProjectsById } from '../snapshot/projectSelectors';
import { selectPeriodAssessmentContext } from './assessmentPeriod';
import { selectScaffold, selectScaffoldsByDueTime } from './scaffoldSelectors';

export interface ScaffoldItem {
  scaffold: Scaffold;
  project: Project;
  assessment: ScaffoldAssessment;
  isPendingSync: boolean;
}

const NO_ITEMS: ScaffoldItem[] = [];
const itemCache = new WeakMap<Scaffold, { item: ScaffoldItem; context: AssessmentContext }>();

/** An item keeps its identity until one of its fields changes, so that its row does not render. */
function getScaffoldItem(
  scaffold: Scaffold,
  project: Project,
  context: AssessmentContext,
  isPendingSync: boolean,
): ScaffoldItem {
  const cached = itemCache.get(scaffold);
  const assessment =
    cached?.context === context ? cached.item.assessment : assessScaffold(scaffold, context);
  if (
    cached?.item.project === project &&
    cached.item.isPendingSync === isPendingSync &&
    shallowEqual(cached.item.assessment, assessment)
  ) {
    cached.context = context;
    return cached.item;
  }
  const item = { scaffold, project, assessment, isPendingSync };
  itemCache.set(scaffold, { item, context });
  return item;
}

function groupItems(
  items: ScaffoldItem[],
  getKey: (item: ScaffoldItem) => string,
): Map<string, ScaffoldItem[]> {
  const groups = new Map<string, ScaffoldItem[]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return groups;
}

/** A stable bucket sort. */
function sortByCategory(items: ScaffoldItem[]): ScaffoldItem[] {
  const groups = groupItems(items, ({ assessment }) => assessment.category);
  return NO_ITEMS.concat(...SCAFFOLD_CATEGORIES.map((category) => groups.get(category) ?? []));
}

const selectPendingScaffoldIds = createSelector(
  [
    createStableSelector([selectQueueItems], (items) =>
      items.map(({ request }) => request.scaffoldId),
    ),
  ],
  (scaffoldIds) => new Set(scaffoldIds),
);

export function selectScaffoldItem(state: RootState, scaffoldId: string): ScaffoldItem | undefined {
  const scaffold = selectScaffold(state, scaffoldId);
  const project = scaffold && selectProject(state, scaffold.projectId);
  if (!project) return undefined;
  const isPendingSync = selectPendingScaffoldIds(state).has(scaffoldId);
  return getScaffoldItem(scaffold, project, selectPeriodAssessmentContext(state), isPendingSync);
}

/** Scaffolds in service, by category and then by due time. */
export const selectScaffoldItems = createSelector(
  [
    selectScaffoldsByDueTime,
    selectProjectsById,
    selectPeriodAssessmentContext,
    selectPendingScaffoldIds,
  ],
  (scaffolds, projects, context, pendingIds) => {
    const items: ScaffoldItem[] = [];
    for (const scaffold of scaffolds) {
      const project = projects.get(scaffold.projectId);
      if (!project) continue;
      items.push(getScaffoldItem(scaffold, project, context, pendingIds.has(scaffold.id)));
    }
    return sortByCategory(items);
  },
);

export const selectScaffoldItemsByProject = createSelector([selectScaffoldItems], (items) =>
  groupItems(items, ({ project }) => project.id),
);

const sortProjectItems = weakMapMemoize((items: ScaffoldItem[]) =>
  sortByCategory(sortNaturally(items, ({ scaffold }) => scaffold.ref)),
);

/** The project's scaffolds in service, by category and then by reference. */
export function selectProjectScaffoldItems(state: RootState, projectId: string): ScaffoldItem[] {
  return sortProjectItems(selectScaffoldItemsByProject(state).get(projectId) ?? NO_ITEMS);
}
