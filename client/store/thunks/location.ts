import { roundedLocation } from '@/domain/sun/place';
import { SECOND } from '@/domain/time';
import type { Clock } from '@/ports/device';

import { locationErased, placeChanged } from '../slices/place';
import type { AsyncThunk } from '../state';
import { placeDocument } from '../storage/documents';
import { syncClock } from './syncClock';

const TIME_LIMIT = 10 * SECOND;

export type LocationResult =
  'taken' | 'refused' | 'switchedOff' | 'unavailable' | 'erased' | 'notErased';

/** Null if the work fails or takes too long. */
function withTimeLimit<T>(work: Promise<T>, clock: Clock) {
  return new Promise<T | null>((resolve) => {
    const cancel = clock.wakeAt(clock.now() + TIME_LIMIT, () => resolve(null));
    work.then(resolve, () => resolve(null)).finally(cancel);
  });
}

export const takeLocation =
  (): AsyncThunk<LocationResult> =>
  async (dispatch, _, { location, clock }) => {
    const allowed = await location.requestPermission().catch(() => false);
    const place = allowed && (await withTimeLimit(location.read(), clock));
    if (!place) {
      if ((await location.access().catch(() => null)) === 'switchedOff') return 'switchedOff';
      return allowed ? 'unavailable' : 'refused';
    }
    dispatch(placeChanged({ location: roundedLocation(place, dispatch(syncClock())) }));
    return 'taken';
  };

/** The reading stays in use unless it has left storage, so it cannot come back after a relaunch. */
export const eraseLocation =
  (): AsyncThunk<LocationResult> =>
  async (dispatch, _, { documents, log }) => {
    try {
      await documents.erase(placeDocument);
    } catch (error) {
      log.error('write', error);
      return 'notErased';
    }
    dispatch(locationErased());
    return 'erased';
  };
