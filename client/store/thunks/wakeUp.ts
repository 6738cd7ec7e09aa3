import { type CheckTask, isComplete } from '@/domain/checks/task';
import { wakingsIn } from '@/domain/record/record';
import { isSuccess, type Success } from '@/domain/record/wakeEvent';
import { earliestMorning } from '@/domain/waking/waking';

import { wakeConfirmed, wakingEnded } from '../actions';
import { selectEvents } from '../selectors/record';
import { selectDealt, selectOpenCheck, selectWaking } from '../selectors/waking';
import { checkTakenEarly } from '../slices/agenda';
import { ratingRequested } from '../slices/profile';
import { wakeUpLeft } from '../slices/session';
import { stopFailed } from '../slices/system';
import { taskChanged } from '../slices/tasks';
import type { AsyncThunk, RootState } from '../state';
import { commit } from './commit';
import { readBackUntil } from './history';
import { dealRound, presentWaking } from './presentWaking';
import { rebook } from './rebook';
import { syncClock } from './syncClock';

const MORNINGS_BEFORE_RATING = 5;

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
    const { secondCheck } = waking;
    const counted = secondCheck.state === 'pending' ? secondCheck : { outcome, at: moment.now };
    const { firstRingAt, date, zone } = earliestMorning(waking);
    const hadRingsToCome = selectWaking(getState())?.toCome.some(({ booked }) => booked) ?? false;
    const result = {
      outcome: counted.outcome,
      upAt: counted.at,
      firstRingAt,
      date,
      zone,
      hadRingsToCome,
    };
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
  async (dispatch, getState) => {
    const check = selectOpenCheck(getState());
    if (check?.id !== checkId || selectDealt(getState())?.round !== round) return;
    if (!isComplete(task)) dispatch(taskChanged({ checkId, round, task }));
    // A Shake check that became Math for want of a sensor stays Math.
    else if (round + 1 < check.rounds) dispatch(dealRound({ ...check, ...task }, round + 1));
    else await dispatch(confirmAwake(checkId, 'confirmed'));
  };

/** Leaves the result, or a check that ran out. */
export const leaveWakeUp =
  (): AsyncThunk =>
  async (dispatch, getState, { rating }) => {
    const { session, profile, agenda } = getState();
    dispatch(wakeUpLeft());
    if (session.wakeUp?.view !== 'result' || agenda.waking || profile.ratingAsked) return;

    const isDue = (state: RootState) =>
      wakingsIn(selectEvents(state)).filter(isSuccess).length >= MORNINGS_BEFORE_RATING;
    await dispatch(readBackUntil(isDue));
    if (!isDue(getState())) return;
    dispatch(ratingRequested());
    // The store never says whether its prompt appeared, so a refusal is no different.
    await Promise.allSettled([rating.request()]);
  };
