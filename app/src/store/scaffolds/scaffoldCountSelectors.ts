import {
  SCAFFOLD_CATEGORIES,
  SCAFFOLD_FILTERS,
  type ScaffoldCategory,
  type ScaffoldFilter,
} from '@putlog/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import {
  type ScaffoldItem,
  selectScaffoldItems,
  selectScaffoldItemsByProject,
} from './scaffoldItemSelectors';

export interface ScaffoldCounts {
  total: number;
  byCategory: Record<ScaffoldCategory, number>;
  byFilter: Record<ScaffoldFilter, number>;
}

const FILTER_NAMES = Object.keys(SCAFFOLD_FILTERS) as ScaffoldFilter[];

function createCounters<Key extends string>(keys: readonly Key[]): Record<Key, number> {
  return Object.fromEntries(keys.map((key) => [key, 0])) as Record<Key, number>;
}

const ZERO_COUNTS: ScaffoldCounts = {
  total: 0,
  byCategory: createCounters(SCAFFOLD_CATEGORIES),
  byFilter: createCounters(FILTER_NAMES),
};

function countItems(items: ScaffoldItem[]): ScaffoldCounts {
  const byCategory = { ...ZERO_COUNTS.byCategory };
  const byFilter = { ...ZERO_COUNTS.byFilter };
  for (const { assessment } of items) {
    byCategory[assessment.category] += 1;
    for (const filter of FILTER_NAMES)
      if (SCAFFOLD_FILTERS[filter](assessment)) byFilter[filter] += 1;
  }
  return { total: items.length, byCategory, byFilter };
}

/** Keyed by a project's first item, so that only a project whose items changed is counted again. */
const projectCountCache = new WeakMap<object, { items: ScaffoldItem[]; counts: ScaffoldCounts }>();

function countProjectItems(items: ScaffoldItem[]): ScaffoldCounts {
  const cacheKey = items[0] ?? items;
  const cached = projectCountCache.get(cacheKey);
  if (
    cached?.items.length === items.length &&
    cached.items.every((item, index) => item === items[index])
  ) {
    return cached.counts;
  }
  const counts = countItems(items);
  projectCountCache.set(cacheKey, { items, counts });
  return counts;
}

export const selectScaffoldCounts = createSelector([selectScaffoldItems], countItems);

/** A project with no scaffold in service has no entry. */
export const selectScaffoldCountsByProject = createSelector(
  [selectScaffoldItemsByProject],
  (itemsByProject) => {
    const countsByProject = new Map<string, ScaffoldCounts>();
    itemsByProject.forEach((items, id) => countsByProject.set(id, countProjectItems(items)));
    return countsByProject;
  },
);

export function selectProjectScaffoldCounts(state: RootState, projectId: string): ScaffoldCounts {
  const items = selectScaffoldItemsByProject(state).get(projectId);
  return items ? countProjectItems(items) : ZERO_COUNTS;
}
