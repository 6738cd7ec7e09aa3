import { useEffect, useState } from 'react';

import { MINUTE, type Moment } from '@/domain/time';

import { usePorts } from './usePorts';
import { useAppSelector } from './useStore';

export const useZone = () => useAppSelector((state) => state.clock.zone);

/** The current time, updated every `step` from `origin` and whenever the store reads the clock. */
export function useMoment(step = MINUTE, origin = 0): Moment {
  const { clock } = usePorts();
  const lastRead = useAppSelector((state) => state.clock);
  const [tick, setTick] = useState(() => ({ now: clock.now(), after: lastRead }));
  useEffect(() => {
    const next = origin + (Math.floor((clock.now() - origin) / step) + 1) * step;
    return clock.wakeAt(next, () => setTick({ now: clock.now(), after: lastRead }));
  }, [clock, step, origin, lastRead, tick]);
  return { now: tick.after === lastRead ? tick.now : lastRead.now, zone: lastRead.zone };
}
