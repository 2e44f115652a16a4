import {
  createSelectorCreator,
  lruMemoize,
  weakMapMemoize,
} from '@reduxjs/toolkit';

/**
 * Toolkit's `createSelector`, remembering only the latest state. By default each
 * selector keeps an entry for every state, and the feed makes several a second.
 */
export const createSelector = createSelectorCreator({
  memoize: weakMapMemoize,
  argsMemoize: lruMemoize,
});
