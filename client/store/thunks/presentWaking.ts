import { dealTask } from '@/domain/checks/task';
import type { Check } from '@/domain/waking/waking';

import { selectLocale } from '../selectors/session';
import { selectWaking } from '../selectors/waking';
import { statusChanged, wakeUpLeft, wakingShown } from '../slices/session';
import { taskChanged } from '../slices/tasks';
import type { Thunk } from '../state';

export const dealRound =
  ({ id, method }: Pick<Check, 'id' | 'method'>, round: number): Thunk =>
  (dispatch, getState, { random }) => {
    const task = dealTask(method, {
      language: selectLocale(getState()).language,
      lastSentence: getState().tasks.lastSentence,
      random: random.fraction,
    });
    dispatch(taskChanged({ checkId: id, round, task }));
  };

/** Deals a new check its task, and puts a waking that needs the user on screen. */
export const presentWaking = (): Thunk => (dispatch, getState) => {
  const { agenda, tasks, session } = getState();
  const check = agenda.waking?.check;
  if (check && tasks.dealt?.checkId !== check.id) dispatch(dealRound(check, 0));

  const waking = selectWaking(getState());
  const isLaunch = session.status !== 'ready';
  const needsUser = waking && {
    check: true,
    ringing: isLaunch || waking.sounding,
    waiting: isLaunch && Boolean(check),
    snoozed: false,
    beforeSecondCheck: false,
  };
  if (waking && needsUser?.[waking.phase]) dispatch(wakingShown(waking.label));
  else if (waking?.phase === 'snoozed' && session.wakeUp?.view === 'waking') dispatch(wakeUpLeft());
  dispatch(statusChanged('ready'));
};
