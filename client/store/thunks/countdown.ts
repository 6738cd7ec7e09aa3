import { ringTexts } from '@/locales/ringTexts';

import { selectActiveCheck, selectLeadMorning } from '../selectors/waking';
import { selectLocale } from '../selectors/session';
import { countdownShown } from '../slices/system';
import type { AsyncThunk } from '../state';

/** Makes the Lock Screen show the active check's countdown, or none. */
export const syncCountdown =
  (mayBeStale: boolean): AsyncThunk =>
  async (dispatch, getState, { scheduler }) => {
    const active = selectActiveCheck(getState());
    const checkId = active?.check.id ?? null;
    // iOS counts a snooze down in the same place, and ending the countdown would end that too.
    const snoozed = selectLeadMorning(getState())?.phase === 'snoozed';
    if ((snoozed || !mayBeStale) && checkId === getState().system.countdownFor) return;
    try {
      if (active) {
        const { startedAt, deadline } = active.check;
        const texts = ringTexts(selectLocale(getState()), active.settings.label, 'main');
        await scheduler.showCountdown({ startedAt, deadline, texts });
      } else {
        await scheduler.endCountdown();
      }
      dispatch(countdownShown(checkId));
    } catch {
      // No ring depends on the countdown, it runs out by itself, and the next pass tries again.
    }
  };
