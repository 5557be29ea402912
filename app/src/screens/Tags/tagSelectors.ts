import {
  compareCodeUnits,
  normalizeTagCode,
  type Tag,
  TAG_STATES,
  type TagState,
} from '@putlog/domain';
import { createSelector } from '@reduxjs/toolkit';
import { type RootState, selectMatchingScaffoldItems, selectTags } from '../../store';

export type TagFilter = TagState | 'all';

const selectSortedTags = createSelector([selectTags], (tags) =>
  [...tags].sort(
    (left, right) =>
      TAG_STATES.indexOf(left.state) - TAG_STATES.indexOf(right.state) ||
      compareCodeUnits(left.code, right.code),
  ),
);

/** Returns the tags whose code or scaffold matches `query`, for each filter. */
export const selectMatchingTags = createSelector(
  [selectSortedTags, selectMatchingScaffoldItems, (_state: RootState, query: string) => query],
  (tags, scaffoldItems, query) => {
    const codeFragment = normalizeTagCode(query);
    // A match on a scaffold's current code must not list its retired tags too.
    const scaffoldIds = new Set<string | null>(
      scaffoldItems
        .filter(({ scaffold }) => !scaffold.currentTagCode?.includes(codeFragment))
        .map(({ scaffold }) => scaffold.id),
    );
    const all = tags.filter(
      ({ code, scaffoldId }) => code.includes(codeFragment) || scaffoldIds.has(scaffoldId),
    );
    const tagsByFilter: Record<TagFilter, Tag[]> = { all, unassigned: [], linked: [], retired: [] };
    for (const tag of all) tagsByFilter[tag.state].push(tag);
    return tagsByFilter;
  },
);
