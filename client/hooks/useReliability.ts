import { selectReport, selectTally } from '@/store/selectors/rings';
import { rebook } from '@/store/thunks/rebook';
import { bookTestRing, rescheduleAll } from '@/store/thunks/reliability';

import { usePorts } from './usePorts';
import { useAppDispatch, useAppSelector } from './useStore';

export function useReliability() {
  return {
    mornings: useAppSelector(selectReport),
    alarms: useAppSelector((state) => state.agenda.alarms),
    tally: useAppSelector(selectTally),
    lostAt: useAppSelector((state) => state.agenda.notices.lostRings?.at),
    checkedAt: useAppSelector((state) => state.system.checked?.now ?? null),
    warnings: useAppSelector((state) => state.system.readiness?.warnings),
  };
}

export function useReliabilityCommands() {
  const dispatch = useAppDispatch();
  return {
    recheck: () => dispatch(rebook('command')),
    rescheduleAll: () => dispatch(rescheduleAll()),
    bookTestRing: () => dispatch(bookTestRing()),
    openSettings: usePorts().scheduler.openSettings,
  };
}
