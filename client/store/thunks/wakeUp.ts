import { morningInCheck } from '@/domain/agenda/close';
import { type CheckTask, isComplete } from '@/domain/checks/task';
import { morningId, type MorningKey } from '@/domain/waking/morning';
import { isSuccess } from '@/domain/record/record';
import type { Success } from '@/domain/record/wakeEvent';

import { wakeConfirmed } from '../actions';
import { selectEvents } from '../selectors/record';
import { checkTakenEarly } from '../slices/agenda';
import { ratingRequested } from '../slices/profile';
import { wakeUpLeft } from '../slices/session';
import { stopFailed, userArrived } from '../slices/system';
import { taskChanged } from '../slices/tasks';
import type { AsyncThunk, RootState } from '../state';
import { commit } from './commit';
import { readBackUntil } from './history';
import { persist } from './persist';
import { presentCheck } from './presentCheck';
import { rebook } from './rebook';
import { syncClock } from './syncClock';

const MORNINGS_BEFORE_RATING = 5;

/** The app's own Stop. The pass then treats it like any stop that the system did not report. */
export const stopRinging =
  (): AsyncThunk =>
  async (dispatch, _, { scheduler }) => {
    try {
      for (const { systemId, soundingSince } of await scheduler.listPending()) {
        if (soundingSince !== null) await scheduler.stop(systemId);
      }
    } catch {
      dispatch(stopFailed());
      return;
    }
    dispatch(userArrived());
    await dispatch(rebook());
  };

export const takeCheckEarly =
  (key: MorningKey): AsyncThunk =>
  async (dispatch) => {
    const committed = dispatch(commit(checkTakenEarly({ ...dispatch(syncClock()), key })));
    dispatch(presentCheck());
    await committed;
  };

/** Does nothing at or after the deadline, or for a check that has been passed already. */
export const confirmAwake =
  (checkId: string, outcome: Success): AsyncThunk =>
  async (dispatch, getState) => {
    const now = dispatch(syncClock());
    const morning = morningInCheck(getState().agenda, checkId);
    const event =
      morning && wakeConfirmed({ ...now, checkId, outcome, morningId: morningId(morning) });
    await dispatch(event ? commit(event) : rebook());
  };

/** Keeps the user's progress. Completing the task passes the check. */
export const updateTask =
  (checkId: string, task: CheckTask): AsyncThunk =>
  async (dispatch) => {
    if (isComplete(task)) return dispatch(confirmAwake(checkId, 'confirmed'));
    dispatch(taskChanged({ checkId, task }));
    await dispatch(persist());
  };

/** Leaves the result, or a check that ran out. */
export const leaveWakeUp =
  (): AsyncThunk =>
  async (dispatch, getState, { rating }) => {
    const { session, profile } = getState();
    dispatch(wakeUpLeft());
    if (session.resultId === null || profile.ratingAsked) return;

    const isDue = (state: RootState) =>
      selectEvents(state).filter(isSuccess).length >= MORNINGS_BEFORE_RATING;
    await dispatch(readBackUntil(isDue));
    if (!isDue(getState())) return;
    dispatch(ratingRequested());
    // The store never says whether its prompt appeared, so a refusal is no different.
    await Promise.allSettled([dispatch(persist()), rating.request()]);
  };
