import type { Moment } from '@/domain/time';

import { clockRead } from '../actions';
import type { Thunk } from '../state';

/** Reads the clock into the state, so that a guard that follows judges the present. */
export const syncClock =
  (): Thunk<Moment> =>
  (dispatch, _, { clock }) =>
    dispatch(clockRead({ now: clock.now(), zone: clock.zone() })).payload;
