import { useEffect, useState } from 'react';

import { type DaySunrise, recordedDay } from '@/domain/record/day';
import { sunriseOn } from '@/domain/sun/sunrise';
import { selectDaySource, selectToday } from '@/store/selectors/record';
import { eraseLocation, type LocationResult, takeLocation } from '@/store/thunks/location';

import { useBusy } from './useBusy';
import { useZone } from './useMoment';
import { usePorts } from './usePorts';
import { useAppDispatch, useAppSelector } from './useStore';

const useSavedLocation = () => useAppSelector((state) => state.place.location);

/** For days to come, which are in the phone's zone. */
export function useSunrise() {
  const zone = useZone();
  const location = useSavedLocation();
  return { sunriseOf: (date: string) => sunriseOn(date, zone, location) };
}

/** Gives a day's sunrise and its zone, as the Record has them. */
export function useDaySunrise() {
  const today = useAppSelector(selectToday);
  const source = useAppSelector((state) => selectDaySource(state, today));
  return (date: string): DaySunrise => recordedDay(date, source);
}

export function useLocationOnce() {
  const dispatch = useAppDispatch();
  const { device, location } = usePorts();
  const [locating, run] = useBusy();
  const [result, setResult] = useState<LocationResult | null>(null);
  const failure = locating || result === 'taken' || result === 'erased' ? null : result;

  // The user fixes both failures in the phone's settings, so check again on resume.
  useEffect(() => {
    if (failure !== 'refused' && failure !== 'switchedOff') return;
    return device.onResume(async () => {
      if ((await location.access().catch(() => failure)) !== failure) setResult(null);
    });
  }, [device, location, failure]);

  return {
    location: useSavedLocation(),
    locating,
    failure,
    take: () => run(() => dispatch(takeLocation()).then(setResult)),
    erase: () => dispatch(eraseLocation()).then(setResult),
  };
}
