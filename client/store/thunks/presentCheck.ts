import { dealTask } from '@/domain/checks/task';

import { selectActiveCheck, selectLeadMorning, selectTask } from '../selectors/waking';
import { selectLocale } from '../selectors/session';
import { morningWatched, wakeUpLeft } from '../slices/session';
import { taskDealt } from '../slices/tasks';
import type { Thunk } from '../state';

/** Deals each new check its task, and puts the morning that needs the user on screen. */
export const presentCheck =
  (): Thunk =>
  (dispatch, getState, { random }) => {
    const { mornings } = getState().agenda;
    const openCheckIds = mornings.flatMap(({ check }) => check?.id ?? []);
    for (const { check, settings } of mornings) {
      if (!check || selectTask(getState(), check.id)) continue;
      const task = dealTask(settings.checkMethod, {
        language: selectLocale(getState()).language,
        lastSentence: getState().tasks.lastSentence,
        random: random.fraction,
      });
      dispatch(taskDealt({ checkId: check.id, task, openCheckIds }));
    }

    const { status, watched } = getState().session;
    const launching = status !== 'ready';
    const active = selectActiveCheck(getState());
    const lead = selectLeadMorning(getState());
    if (active) dispatch(morningWatched(active));
    else if (lead?.phase === 'snoozed' && watched) dispatch(wakeUpLeft());
    else if (lead && lead.phase !== 'snoozed' && (launching || lead.morning.sounding)) {
      dispatch(morningWatched(lead.morning));
    }
  };
