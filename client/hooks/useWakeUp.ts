import type { CheckTask } from '@/domain/checks/task';
import { selectConfirmedStillRings } from '@/store/selectors/rings';
import { selectDealt, selectOpenCheck, selectWaking } from '@/store/selectors/waking';
import {
  confirmAwake,
  endWaking,
  leaveWakeUp,
  stopRinging,
  takeCheckEarly,
  updateTask,
} from '@/store/thunks/wakeUp';

import { useAppDispatch, useAppSelector } from './useStore';
import { useDaySunrise } from './useSunrise';

/** Which part of waking up is on screen, if any. */
export const useWakeUpStage = () =>
  useAppSelector((state) =>
    selectOpenCheck(state) ? 'check' : (state.session.wakeUp?.view ?? null),
  );

export function useLeaveWakeUp() {
  const dispatch = useAppDispatch();
  return () => dispatch(leaveWakeUp());
}

export function useEndWaking() {
  const dispatch = useAppDispatch();
  return () => dispatch(endWaking());
}

export const useShownLabel = () =>
  useAppSelector(({ session: { wakeUp } }) => (wakeUp?.view === 'waking' ? wakeUp.label : ''));

export function useWaking() {
  const dispatch = useAppDispatch();
  const waking = useAppSelector(selectWaking);
  return (
    waking && {
      waking,
      onStop: () => dispatch(stopRinging()),
      onCheckNow: () => dispatch(takeCheckEarly()),
    }
  );
}

export function useOpenCheck() {
  const dispatch = useAppDispatch();
  const check = useAppSelector(selectOpenCheck);
  const dealt = useAppSelector(selectDealt);
  const waking = useAppSelector(selectWaking);
  if (!check || !dealt || !waking) return null;
  return {
    check,
    label: waking.label,
    round: dealt.round,
    task: dealt.task,
    nextRing: waking.toCome.find(({ booked }) => booked),
    update: (next: CheckTask) => dispatch(updateTask(dealt, next)),
    exitHonestly: () => dispatch(confirmAwake(check.id, 'honestExit')),
  };
}

export function useResult() {
  const wakeUp = useAppSelector((state) => state.session.wakeUp);
  const sunriseOf = useDaySunrise();
  const stillRings = useAppSelector(selectConfirmedStillRings);
  if (wakeUp?.view !== 'result') return null;
  return {
    firstRingAt: wakeUp.firstRingAt,
    upAt: wakeUp.upAt,
    sunrise: sunriseOf(wakeUp.date),
    backupsCancelled: wakeUp.hadRingsToCome && !stillRings,
  };
}
