import { dealTask } from '@/domain/checks/task';

import { selectLocale } from '../selectors/session';
import { selectWaking } from '../selectors/waking';
import { statusChanged, wakeUpLeft, wakingShown } from '../slices/session';
import { taskChanged } from '../slices/tasks';
import type { Thunk } from '../state';

/** Creates the task for a new check, and shows a waking that needs the user. */
export const presentWaking =
  (): Thunk =>
  (dispatch, getState, { random }) => {
    const { agenda, tasks, session } = getState();
    const check = agenda.waking?.check;
    if (check && tasks.dealt?.checkId !== check.id) {
      const task = dealTask(check.method, {
        language: selectLocale(getState()).language,
        lastSentence: tasks.lastSentence,
        random: random.fraction,
      });
      dispatch(taskChanged({ checkId: check.id, round: 0, task }));
    }

    const waking = selectWaking(getState());
    const isLaunch = session.status !== 'ready';
    const needsUser = waking && {
      check: true,
      ringing: isLaunch || waking.sounding,
      waiting: isLaunch && Boolean(check),
      snoozed: false,
      beforeSecondCheck: false,
    };
    const isResting = waking?.phase === 'snoozed' || waking?.phase === 'beforeSecondCheck';
    if (waking && needsUser?.[waking.phase]) dispatch(wakingShown(waking.label));
    else if (isResting && session.wakeUp?.view === 'waking') dispatch(wakeUpLeft());
    dispatch(statusChanged('ready'));
  };
