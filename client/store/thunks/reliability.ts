import { DEFAULT_SETTINGS } from '@/domain/alarms/alarm';
import { soundName } from '@/domain/rings/ring';
import { SECOND } from '@/domain/time';
import { ringTexts } from '@/locales/ringTexts';

import { selectNextAlarm } from '../selectors/alarms';
import { selectPermission } from '../selectors/rings';
import { selectLocale } from '../selectors/session';
import { damageAccepted, lostRingsCleared } from '../slices/agenda';
import { onboardingFinished } from '../slices/profile';
import type { AsyncThunk } from '../state';
import { commit } from './commit';
import { persist } from './persist';
import { rebook } from './rebook';

export const TEST_RING_DELAY = 10 * SECOND;

/** Shows the system's prompt. Whatever the answer, the first run is over. */
export const askPermission =
  (): AsyncThunk =>
  async (dispatch, _, { scheduler }) => {
    // The pass reads the permission as it then stands, and the banner shows if it is off.
    await Promise.allSettled([scheduler.requestPermission()]);
    await dispatch(commit(onboardingFinished()));
  };

/** The system prompts only once. After that the way to the permission is through its settings. */
export const fixPermission =
  (): AsyncThunk =>
  (dispatch, getState, { scheduler }) =>
    selectPermission(getState()) === 'undetermined'
      ? dispatch(askPermission())
      : scheduler.openSettings('permission');

export const rescheduleAll = (): AsyncThunk => async (dispatch) => {
  if (await dispatch(rebook())) return;
  dispatch(lostRingsCleared());
  await dispatch(persist());
};

/** Clears the notice of damaged records, and cancels the rings of the alarms that they held. */
export const acceptDamage = (): AsyncThunk => async (dispatch) => {
  await dispatch(commit(damageAccepted()));
};

/** Books one ring outside the plan, sounding as the next alarm will. Tells whether that worked. */
export const bookTestRing =
  (): AsyncThunk<boolean> =>
  async (dispatch, getState, { scheduler, clock, random }) => {
    const { toneId, intensity, snoozeMin, windowMin } =
      selectNextAlarm(getState())?.alarm ?? DEFAULT_SETTINGS;
    const [booking] = await Promise.allSettled([
      scheduler.schedule({
        systemId: random.uuid(),
        alarmId: 'test',
        kind: 'test',
        fireAt: clock.now() + TEST_RING_DELAY,
        afterFirstMs: 0,
        wallClock: null,
        toneId,
        intensity,
        sound: soundName(toneId, intensity),
        snoozeMin,
        windowMin,
        texts: ringTexts(selectLocale(getState()), '', 'test'),
      }),
    ]);
    await dispatch(rebook());
    return booking.status === 'fulfilled';
  };
