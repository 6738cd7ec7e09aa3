import { coarsen } from '@/domain/sun/place';
import { SECOND } from '@/domain/time';
import type { Clock } from '@/ports/device';

import { placeChanged } from '../slices/place';
import type { AsyncThunk } from '../state';
import { syncClock } from './syncClock';

const PATIENCE = 10 * SECOND;

export type LocationResult = 'taken' | 'refused' | 'unavailable';

/** Null if the work fails or outlasts our patience. */
function inTime<T>(work: Promise<T>, clock: Clock) {
  return new Promise<T | null>((resolve) => {
    const cancel = clock.wakeAt(clock.now() + PATIENCE, () => resolve(null));
    work.then(resolve, () => resolve(null)).finally(cancel);
  });
}

export const takeLocation =
  (): AsyncThunk<LocationResult> =>
  async (dispatch, _, { location, clock }) => {
    if (!(await location.requestPermission().catch(() => false))) return 'refused';
    const place = await inTime(location.read(), clock);
    if (!place) return 'unavailable';
    dispatch(placeChanged({ location: coarsen(place, dispatch(syncClock())) }));
    return 'taken';
  };

export const eraseLocation = () => placeChanged({ location: null });
