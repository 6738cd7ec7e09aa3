import { clockRead, type Stamp } from '../actions';
import type { Thunk } from '../state';

/**
 * Reads the clock and brings the state up to it, so that a guard that follows judges the present.
 */
export const syncClock =
  (): Thunk<Stamp> =>
  (dispatch, getState, { clock }) => {
    const moment = { now: clock.now(), zone: clock.zone() };
    return dispatch(clockRead({ moment, location: getState().place.location })).payload;
  };
