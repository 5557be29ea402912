import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

/**
 * Creates a selector that caches one result and keeps its identity while it is shallowly equal.
 * Use it for inputs such as `now`, each value of which the default cache would retain for ever.
 */
export const createStableSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
});
