import { findAlarm } from '@/domain/agenda/agenda';
import type { CheckTask } from '@/domain/checks/task';
import { selectActiveCheck, selectLeadMorning, selectTask } from '@/store/selectors/waking';
import { selectEvents } from '@/store/selectors/record';
import { selectConfirmedStillRings } from '@/store/selectors/rings';
import {
  confirmAwake,
  leaveWakeUp,
  stopRinging,
  takeCheckEarly,
  updateTask,
} from '@/store/thunks/wakeUp';

import { useAppDispatch, useAppSelector } from './useStore';

/** Which part of waking up is on screen, if any. */
export const useWakeUpStage = () =>
  useAppSelector((state) => {
    if (selectActiveCheck(state)) return 'check';
    if (state.session.resultId !== null) return 'result';
    return state.session.watched ? 'lapsed' : null;
  });

export function useLeaveWakeUp() {
  const dispatch = useAppDispatch();
  return () => dispatch(leaveWakeUp());
}

export const useWatchedLabel = () =>
  useAppSelector((state) => state.session.watched?.settings.label);

export function useLiveMorning() {
  const dispatch = useAppDispatch();
  const live = useAppSelector(selectLeadMorning);
  return (
    live && {
      live,
      onStop: () => dispatch(stopRinging()),
      onCheckNow: () => dispatch(takeCheckEarly(live.morning)),
    }
  );
}

export function useActiveCheck() {
  const dispatch = useAppDispatch();
  const morning = useAppSelector(selectActiveCheck);
  const task = useAppSelector((state) => morning && selectTask(state, morning.check.id));
  const nextRing = useAppSelector((state) => selectLeadMorning(state)?.toCome[0]);
  if (!morning || !task) return null;
  const { check, settings } = morning;
  return {
    check,
    settings,
    task,
    nextRing,
    update: (next: CheckTask) => dispatch(updateTask(check.id, next)),
    exitHonestly: () => dispatch(confirmAwake(check.id, 'honestExit')),
  };
}

export function useResult() {
  const event = useAppSelector((state) =>
    selectEvents(state).find(({ id }) => id === state.session.resultId),
  );
  const backupsCancelled = useAppSelector((state) => {
    const alarm = event && findAlarm(state.agenda, event.alarmId);
    return Boolean(
      alarm && event.backupsUsed < alarm.backupCount && !selectConfirmedStillRings(state),
    );
  });
  return { event, backupsCancelled };
}
