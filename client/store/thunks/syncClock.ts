import type { Moment } from '@/domain/time';

import { clockRead } from '../actions';
import type { Thunk } from '../state';

/** Stores the current time, so that the guards that follow do not use an old one. */
export const syncClock =
  (): Thunk<Moment> =>
  (dispatch, _, { clock }) =>
    dispatch(clockRead({ now: clock.now(), zone: clock.zone() })).payload;
