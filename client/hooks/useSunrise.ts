import { useState } from 'react';

import { sunriseOn } from '@/domain/sun/sunrise';
import { eraseLocation, type LocationResult, takeLocation } from '@/store/thunks/location';

import { useBusy } from './useBusy';
import { useZone } from './useMoment';
import { useAppDispatch, useAppSelector } from './useStore';

const useSavedLocation = () => useAppSelector((state) => state.place.location);

export function useSunrise() {
  const zone = useZone();
  const location = useSavedLocation();
  return {
    located: location !== null,
    sunriseOf: (date: string) => sunriseOn(date, zone, location),
  };
}

export function useLocationOnce() {
  const dispatch = useAppDispatch();
  const [locating, run] = useBusy();
  const [result, setResult] = useState<LocationResult | null>(null);
  return {
    location: useSavedLocation(),
    locating,
    failure: locating || result === 'taken' ? null : result,
    take: () => run(() => dispatch(takeLocation()).then(setResult)),
    erase: () => dispatch(eraseLocation()),
  };
}
