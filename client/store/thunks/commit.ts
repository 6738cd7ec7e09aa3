import type { UnknownAction } from '@reduxjs/toolkit';

import type { RebookFailure } from '@/domain/rings/report';

import type { AsyncThunk } from '../state';
import { rebook } from './rebook';

/** Applies a change to the agenda and rebooks. */
export const commit =
  (event: UnknownAction): AsyncThunk<RebookFailure | null> =>
  (dispatch) => {
    dispatch(event);
    return dispatch(rebook('command'));
  };
