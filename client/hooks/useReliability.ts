import { useEffect, useState } from 'react';

import { selectReport, selectTally, selectTestRingBooked } from '@/store/selectors/rings';
import { bookTestRing, rescheduleAll, watchSystem } from '@/store/thunks/reliability';

import { useBusy } from './useBusy';
import { useAppDispatch, useAppSelector } from './useStore';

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

/** Polls the system while mounted. */
export function useSystemWatch() {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(watchSystem()), [dispatch]);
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
  const booked = useAppSelector(selectTestRingBooked);
  const book = () => run(async () => setFailed(!(await dispatch(bookTestRing()))));
  return { book, busy, booked, failed };
}
