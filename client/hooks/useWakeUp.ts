import { useEffect, useEffectEvent, useState } from 'react';

import type { PracticeSettings } from '@/domain/checks/rehearsal';
import type { CheckTask } from '@/domain/checks/task';
import { resultClosesAt } from '@/domain/waking/result';
import { selectAlarmsDueSoon, selectResult } from '@/store/selectors/result';
import { selectAwaitingPass, selectConfirmedStillRings } from '@/store/selectors/rings';
import { selectOpenCheck, selectOpenTask, selectWaking } from '@/store/selectors/waking';
import { restoreAlarms } from '@/store/thunks/alarms';
import { syncClock } from '@/store/thunks/syncClock';
import {
  confirmAwake,
  endWaking,
  leaveWakeUp,
  skipAlarmsDueSoon,
  stopRinging,
  takeCheckEarly,
  takeRehearsal,
  updateTask,
} from '@/store/thunks/wakeUp';

import { usePorts } from './usePorts';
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
  const awaitingPass = useAppSelector(selectAwaitingPass);
  const canNotify = useAppSelector(
    ({ system }) => !system.readiness?.warnings.includes('notifications'),
  );
  return (
    waking && {
      waking,
      awaitingPass,
      canNotify,
      onStop: () => dispatch(stopRinging()),
      onCheckNow: () => dispatch(takeCheckEarly()),
    }
  );
}

export type LiveWaking = NonNullable<ReturnType<typeof useWaking>>;

export function useOpenCheck() {
  const dispatch = useAppDispatch();
  const check = useAppSelector(selectOpenCheck);
  const dealt = useAppSelector(selectOpenTask);
  if (!check || !dealt) return null;
  return {
    check,
    round: dealt.round,
    task: dealt.task,
    update: (next: CheckTask) => dispatch(updateTask(dealt, next)),
    exitHonestly: () => dispatch(confirmAwake(check.id, 'honestExit')),
  };
}

/** The result on screen. A timer reads the clock when it expires, so that the store drops it. */
export function useResult() {
  const dispatch = useAppDispatch();
  const { clock } = usePorts();
  const result = useAppSelector(selectResult);
  const lastRead = useAppSelector((state) => state.clock);
  const sunriseOf = useDaySunrise();
  const ringsRemain = useAppSelector(
    (state) => state.agenda.waking !== null || selectConfirmedStillRings(state),
  );
  useEffect(() => {
    if (result) return clock.wakeAt(resultClosesAt(result), () => dispatch(syncClock()));
  }, [clock, dispatch, result, lastRead]);
  return (
    result && {
      result,
      sunrise: sunriseOf(result.date),
      backupsCancelled: result.hadRingsToCome && !ringsRemain,
    }
  );
}

export function useAlarmsDueSoon() {
  const dispatch = useAppDispatch();
  const due = useAppSelector(selectAlarmsDueSoon);
  const [skipped, setSkipped] = useState<typeof due>([]);
  return {
    due: due.map(({ ringsAt }) => ringsAt),
    skipped: skipped.map(({ ringsAt }) => ringsAt),
    onSkip() {
      setSkipped(due);
      void dispatch(skipAlarmsDueSoon());
    },
    onUndo() {
      setSkipped([]);
      void dispatch(restoreAlarms(skipped.map(({ alarm }) => alarm)));
    },
  };
}

/** Calls back once for each stopped test ring that has a check to practise. */
export function useOnRehearsal(handler: (settings: PracticeSettings) => void) {
  const dispatch = useAppDispatch();
  const due = useAppSelector((state) => state.session.rehearsal?.due);
  const rehearse = useEffectEvent(handler);
  useEffect(() => {
    const settings = due && dispatch(takeRehearsal());
    if (settings) rehearse(settings);
  }, [dispatch, due]);
}
