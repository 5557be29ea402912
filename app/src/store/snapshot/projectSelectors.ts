import {
  createSearchMatcher,
  normalizeSearchText,
  type Project,
  sortNaturally,
} from '@putlog/domain';
import { createSelector } from '@reduxjs/toolkit';
import { indexRows } from '../../services/sync/snapshotRows';
import { createStableSelector } from '../createStableSelector';
import type { RootState } from '../rootReducer';
import { selectBase, selectChanges } from './snapshotSelectors';

const selectChangedProjects = createStableSelector([selectChanges], (changes) =>
  changes.flatMap(({ project }) => project ?? []),
);

export const selectProjectsById = createSelector(
  [selectChangedProjects, (state: RootState) => selectBase(state)?.projects],
  (changedProjects, baseProjects = []) => indexRows([...baseProjects, ...changedProjects], 'id'),
);

export function selectProject(state: RootState, projectId: string): Project | undefined {
  return selectProjectsById(state).get(projectId);
}

export const selectProjects = createSelector([selectProjectsById], (projects) =>
  sortNaturally([...projects.values()], ({ name }) => name),
);

export const selectActiveProjects = createSelector([selectProjects], (projects) =>
  projects.filter(({ archived }) => !archived),
);

const selectProjectSearchTexts = createSelector([selectProjects], (projects) =>
  projects.map(({ name, client, address }) =>
    normalizeSearchText([name, client, address].join(' ')),
  ),
);

export const selectMatchingProjects = createSelector(
  [selectProjects, selectProjectSearchTexts, (_state: RootState, query: string) => query],
  (projects, searchTexts, query) => {
    const isMatch = createSearchMatcher(query);
    return projects.filter((_project, index) => isMatch(searchTexts[index] ?? ''));
  },
);
