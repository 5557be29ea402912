import {
  createReferenceMatcher,
  createSearchMatcher,
  normalizeSearchText,
  normalizeTagCode,
} from '@putlog/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import { type ScaffoldItem, selectScaffoldItems } from './scaffoldItemSelectors';

/** Shorter input, such as the reference S-01, would match random codes by chance. */
const MIN_TAG_CODE_FRAGMENT_LENGTH = 5;

const getSearchText = weakMapMemoize(({ scaffold, project }: ScaffoldItem) =>
  normalizeSearchText(`${scaffold.ref} ${scaffold.location} ${project.name}`),
);

const selectSearchTexts = createSelector([selectScaffoldItems], (items) =>
  items.map((item) => getSearchText(item)),
);

/** Matches reference, location, project name and tag code. */
export const selectMatchingScaffoldItems = createSelector(
  [selectScaffoldItems, selectSearchTexts, (_state: RootState, query: string) => query],
  (items, searchTexts, query) => {
    const isMatch = createSearchMatcher(query);
    const isReferenceMatch = createReferenceMatcher(query);
    const codeFragment = normalizeTagCode(query);
    const isCodeSearch = codeFragment.length >= MIN_TAG_CODE_FRAGMENT_LENGTH;
    return items.filter(
      (item, index) =>
        isMatch(searchTexts[index] ?? '') ||
        isReferenceMatch(searchTexts[index] ?? '') ||
        (isCodeSearch && item.scaffold.currentTagCode?.includes(codeFragment)),
    );
  },
);
