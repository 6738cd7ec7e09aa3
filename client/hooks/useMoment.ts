import { useEffect, useState } from 'react';

import { MINUTE, type Moment } from '@/domain/time';

import { usePorts } from './usePorts';
import { useAppSelector } from './useStore';

export const useZone = () => useAppSelector((state) => state.agenda.seen.zone);

/**
 * The present, renewed every `step` counted from `origin`, and whenever the store reads the clock.
 */
export function useMoment(step = MINUTE, origin = 0): Moment {
  const { clock } = usePorts();
  const seen = useAppSelector((state) => state.agenda.seen);
  const [tick, setTick] = useState(() => ({ now: clock.now(), after: seen }));
  useEffect(() => {
    const next = origin + (Math.floor((clock.now() - origin) / step) + 1) * step;
    return clock.wakeAt(next, () => setTick({ now: clock.now(), after: seen }));
  }, [clock, step, origin, seen, tick]);
  return { now: tick.after === seen ? tick.now : seen.now, zone: seen.zone };
}
