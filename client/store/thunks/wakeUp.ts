import { repeats } from '@/domain/alarms/alarm';
import { type PracticeSettings, practiceSettingsOf } from '@/domain/checks/rehearsal';
import { type CheckTask, submitTask } from '@/domain/checks/task';
import { wakingsIn } from '@/domain/record/record';
import { isSuccess, type Success } from '@/domain/record/wakeEvent';
import { resultOf } from '@/domain/waking/result';

import { wakeConfirmed, wakingEnded } from '../actions';
import { selectNextAlarm } from '../selectors/alarms';
import { selectEvents } from '../selectors/record';
import { selectAlarmsDueSoon } from '../selectors/result';
import { selectLocale } from '../selectors/session';
import { selectOpenCheck, selectOpenTask, selectWaking } from '../selectors/waking';
import { checkTakenEarly } from '../slices/agenda';
import { ratingRequested } from '../slices/profile';
import { rehearsalHandled, wakeUpLeft } from '../slices/session';
import { stopFailed } from '../slices/system';
import { taskChanged } from '../slices/tasks';
import type { AsyncThunk, RootState, Thunk } from '../state';
import { skipNext, switchOff } from './alarms';
import { commit } from './commit';
import { readBackUntil } from './history';
import { presentWaking } from './presentWaking';
import { rebook } from './rebook';
import { syncClock } from './syncClock';

const WAKINGS_BEFORE_RATING = 5;

/** The app's own Stop. */
export const stopRinging =
  (): AsyncThunk =>
  async (dispatch, _, { scheduler, log }) => {
    try {
      await scheduler.stop();
    } catch (error) {
      log.error('stop', error);
      dispatch(stopFailed());
      return;
    }
    await dispatch(rebook('userArrived'));
  };

export const takeCheckEarly = (): AsyncThunk => async (dispatch) => {
  const committed = dispatch(commit(checkTakenEarly(dispatch(syncClock()))));
  dispatch(presentWaking());
  await committed;
};

/** Does nothing at or after the deadline, or for a check that has been passed already. */
export const confirmAwake =
  (checkId: string, outcome: Success): AsyncThunk =>
  async (dispatch, getState, { log }) => {
    const moment = dispatch(syncClock());
    const { waking } = getState().agenda;
    if (!waking || selectOpenCheck(getState())?.id !== checkId) {
      await dispatch(rebook('command'));
      return;
    }
    const hadRingsToCome = Boolean(selectWaking(getState())?.nextRing);
    const result = resultOf(waking, { outcome, at: moment.now }, hadRingsToCome);
    log.add([{ at: moment.now, type: outcome }]);
    await dispatch(commit(wakeConfirmed({ moment, checkId, outcome, result })));
  };

/** "End today only": an honest exit with no second check. Repeating alarms stay on. */
export const endWaking =
  (): AsyncThunk =>
  async (dispatch, getState, { log }) => {
    if (!getState().agenda.waking) return;
    const moment = dispatch(syncClock());
    log.add([{ at: moment.now, type: 'honestExit' }]);
    await dispatch(commit(wakingEnded(moment)));
  };

/** Keeps the user's progress in a round. Completing the last round passes the check. */
export const updateTask =
  ({ checkId, round }: { checkId: string; round: number }, task: CheckTask): AsyncThunk =>
  async (dispatch, getState, { random }) => {
    const check = selectOpenCheck(getState());
    if (check?.id !== checkId || selectOpenTask(getState())?.round !== round) return;
    const { language } = selectLocale(getState());
    const next = submitTask({ round, task }, check.rounds, { language, random: random.fraction });
    if (next) dispatch(taskChanged({ checkId, ...next }));
    else await dispatch(confirmAwake(checkId, 'confirmed'));
  };

/** Skips the other alarms due within the hour. For a one-time alarm that means switching it off. */
export const skipAlarmsDueSoon = (): AsyncThunk => async (dispatch, getState) => {
  dispatch(syncClock());
  const skips = selectAlarmsDueSoon(getState()).map(({ alarm }) =>
    dispatch(repeats(alarm) ? skipNext(alarm.id) : switchOff(alarm.id)),
  );
  await Promise.all(skips);
};

/** The check to practise after a test ring. There is none during a waking, or with no alarm on. */
export const takeRehearsal = (): Thunk<PracticeSettings | null> => (dispatch, getState) => {
  const state = getState();
  const { session, agenda } = state;
  dispatch(rehearsalHandled());
  const alarm = selectNextAlarm(state)?.alarm;
  if (!alarm || !session.rehearsal?.due || agenda.waking || session.wakeUp) return null;
  return practiceSettingsOf(alarm);
};

/** Leaves the result, or a check that ran out. */
export const leaveWakeUp =
  (): AsyncThunk =>
  async (dispatch, getState, { rating }) => {
    const { session, profile, agenda } = getState();
    dispatch(wakeUpLeft());
    if (session.wakeUp?.view !== 'result' || agenda.waking || profile.ratingAsked) return;

    const isDue = (state: RootState) =>
      wakingsIn(selectEvents(state)).filter(isSuccess).length >= WAKINGS_BEFORE_RATING;
    await dispatch(readBackUntil(isDue));
    if (!isDue(getState())) return;
    dispatch(ratingRequested());
    // The store never says whether its prompt appeared, so a refusal is no different.
    await Promise.allSettled([rating.request()]);
  };
