import { useEffect, useReducer, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import { MINUTE, type Moment } from '@/domain/time';

import { usePorts } from './usePorts';
import { useAppSelector } from './useStore';

export const useZone = () => useAppSelector((state) => state.clock.zone);

/**
 * The current time in whole steps from `origin`. It is read at each step, and whenever the store
 * changes, since the clock may have been set.
 */
export function useMoment(step = MINUTE, origin = 0): Moment {
  const { clock } = usePorts();
  const read = () => origin + Math.floor((clock.now() - origin) / step) * step;
  const now = useSyncExternalStore(useStore().subscribe, read);
  // A timer can come early, so each one sets the next.
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => clock.wakeAt(now + step, tick), [clock, now, step, ticks]);
  return { now, zone: useZone() };
}
