import type { Countdown } from '@/domain/rings/ring';
import { countdownOf } from '@/domain/waking/waking';
import { countdownTexts } from '@/locales/ringTexts';

import { selectLocale } from '../selectors/session';
import { selectWaking } from '../selectors/waking';
import type { AsyncThunk } from '../state';

/** Makes the Lock Screen count down the check or the snooze, or nothing. */
export const syncCountdown =
  (shown: Countdown | undefined): AsyncThunk =>
  async (_, getState, { scheduler, log }) => {
    const state = getState();
    const { waking } = state.agenda;
    const wanted = waking && countdownOf(waking, state.clock.now);
    if (wanted?.type === shown?.type && wanted?.deadline === shown?.deadline) return;
    const label = selectWaking(state)?.label ?? '';
    const countdown = wanted && {
      ...wanted,
      texts: countdownTexts(selectLocale(state), label, wanted.type),
    };
    // No ring depends on the countdown, and the next pass tries again.
    await scheduler.setCountdown(countdown).catch((error) => log.error('countdown', error));
  };
