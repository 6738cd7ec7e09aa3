import { useEffect, useState } from 'react';

import { SECOND } from '@/domain/time';
import { selectReport, selectTally } from '@/store/selectors/rings';
import { rebook } from '@/store/thunks/rebook';
import { bookTestRing, lookAgain, rescheduleAll } from '@/store/thunks/reliability';

import { useBusy } from './useBusy';
import { usePorts } from './usePorts';
import { useAppDispatch, useAppSelector } from './useStore';

const LOOK_INTERVAL = 5 * SECOND;

export function useReliability() {
  return {
    mornings: useAppSelector(selectReport),
    alarms: useAppSelector((state) => state.agenda.alarms),
    tally: useAppSelector(selectTally),
    lostAt: useAppSelector((state) => state.agenda.notices.lostRings?.at),
    checkedAt: useAppSelector((state) => state.system.checked?.now ?? null),
    vendorHint: useAppSelector((state) => state.system.readiness?.vendorHint ?? false),
  };
}

/**
 * Looks at the system now, and keeps looking while mounted. The phone announces neither a dropped
 * ring nor Do Not Disturb set from the quick settings.
 */
export function useSystemWatch() {
  const dispatch = useAppDispatch();
  const { clock } = usePorts();
  useEffect(() => {
    let watching = true;
    let cancel = () => {};
    function lookLater() {
      if (!watching) return;
      const look = () => void dispatch(lookAgain()).then(lookLater);
      cancel = clock.wakeAt(clock.now() + LOOK_INTERVAL, look);
    }
    void dispatch(rebook('command')).then(lookLater);
    return () => {
      watching = false;
      cancel();
    };
  }, [clock, dispatch]);
}

export function useRescheduleAll() {
  const dispatch = useAppDispatch();
  const [busy, run] = useBusy();
  const [done, setDone] = useState(false);
  const start = () => run(async () => setDone(await dispatch(rescheduleAll())));
  return { start, busy, done };
}

export function useTestRing() {
  const dispatch = useAppDispatch();
  const [busy, run] = useBusy();
  const [failed, setFailed] = useState(false);
  const booked = useAppSelector(({ system }) =>
    system.rings.some(({ kind, next }) => kind === 'test' && next !== undefined),
  );
  const book = () => run(async () => setFailed(!(await dispatch(bookTestRing()))));
  return { book, busy, booked, failed };
}
