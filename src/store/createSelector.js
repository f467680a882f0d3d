import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/**
 * Memoizes the latest result only. Redux Toolkit's default keeps a result for every primitive
 * input that it has seen, which would retain one per price tick.
 */
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});
