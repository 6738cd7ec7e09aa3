import type { UnknownAction } from '@reduxjs/toolkit';

import type { RebookFailure } from '@/domain/rings/report';

import type { AsyncThunk } from '../state';
import { persist } from './persist';
import { rebook } from './rebook';

/**
 * Applies a change to the agenda and rebooks. Storing starts at once, however slow the scheduler
 * is.
 */
export const commit =
  (event: UnknownAction): AsyncThunk<RebookFailure | null> =>
  (dispatch) => {
    dispatch(event);
    void dispatch(persist());
    return dispatch(rebook());
  };
