import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import type { RootState } from '../state';

/** Remembers only the last result. The default would keep one for every instant it was given. */
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();
