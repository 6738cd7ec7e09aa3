import { DEFAULT_SETTINGS } from '@/domain/alarms/alarm';
import { soundName } from '@/domain/rings/ladder';
import type { SystemSetting } from '@/domain/rings/readiness';
import { passErrored } from '@/domain/rings/report';
import { sameValue } from '@/domain/sameValue';
import { dateAt, SECOND } from '@/domain/time';
import { ringTexts } from '@/locales/ringTexts';

import { selectNextAlarm } from '../selectors/alarms';
import { selectPermission, selectTestRingBooked } from '../selectors/rings';
import { selectLocale } from '../selectors/session';
import { damageAccepted, lostRingsCleared } from '../slices/agenda';
import { onboardingFinished } from '../slices/profile';
import type { AsyncThunk, Thunk } from '../state';
import { commit } from './commit';
import { readSystem } from './observeSystem';
import { rebook } from './rebook';
import { syncClock } from './syncClock';

export const TEST_RING_DELAY = 10 * SECOND;
export const POLL_INTERVAL = 5 * SECOND;

/** Shows the system's prompt. Whatever the answer, the first run is over. */
export const askPermission =
  (): AsyncThunk =>
  async (dispatch, _, { scheduler }) => {
    // The pass reads the permission as it then stands, and the banner shows if it is off.
    await Promise.allSettled([scheduler.requestPermission()]);
    await dispatch(commit(onboardingFinished()));
  };

/** The system prompts only once. After that the way to the permission is through its settings. */
export const fixPermission = (): AsyncThunk => (dispatch, getState) =>
  dispatch(
    selectPermission(getState()) === 'undetermined' ? askPermission() : openSettings('permission'),
  );

export const openSettings =
  (setting: SystemSetting): AsyncThunk =>
  (_, __, { scheduler, log }) =>
    scheduler.openSettings(setting).catch((error) => log.error('settings', error));

/**
 * Polls the system until the returned function is called, since the phone reports neither a dropped
 * ring nor Do Not Disturb. Only a change starts a pass: a pass for every poll would write to
 * storage and fill the log with a lasting fault.
 */
export const watchSystem =
  (): Thunk<() => void> =>
  (dispatch, getState, { scheduler, clock }) => {
    let watching = true;
    let cancel = () => {};
    let lastAnswer: unknown = null;

    async function poll() {
      const read = await readSystem(scheduler).catch(() => null);
      const { system, agenda } = getState();
      const { lastEntryId } = agenda.evidence;
      // Native code repairs a drop as it reads, which then shows only in the journal.
      const answer = read && [
        read.readiness,
        read.rings,
        read.activity.journal.at(-1)?.id ?? lastEntryId,
      ];
      const known = passErrored(system.failure)
        ? lastAnswer
        : [system.readiness, system.rings, lastEntryId];
      lastAnswer = answer;
      if (!sameValue(answer, known)) await dispatch(rebook('command'));
    }
    function pollLater() {
      if (watching)
        cancel = clock.wakeAt(clock.now() + POLL_INTERVAL, () => poll().then(pollLater));
    }

    void dispatch(rebook('command')).then(pollLater);
    return () => {
      watching = false;
      cancel();
    };
  };

/**
 * Repairs, and clears the notice of lost rings unless this pass has added to it. Tells whether the
 * pass found nothing new.
 */
export const rescheduleAll = (): AsyncThunk<boolean> => async (dispatch, getState) => {
  const shown = getState().agenda.notices.lostRings;
  const failure = await dispatch(rebook('command'));
  const nothingNew = !failure && getState().agenda.notices.lostRings === shown;
  if (nothingNew) dispatch(lostRingsCleared());
  return nothingNew;
};

/** Clears the notice of damaged records, and cancels the rings of the alarms that they held. */
export const acceptDamage = (): AsyncThunk => async (dispatch) => {
  await dispatch(commit(damageAccepted()));
};

/** Books one ring outside the plan, sounding as the next alarm will. Tells whether that worked. */
export const bookTestRing =
  (): AsyncThunk<boolean> =>
  async (dispatch, getState, { scheduler, random, log }) => {
    const { toneId, intensity, snoozeMin, windowMin } =
      selectNextAlarm(getState())?.alarm ?? DEFAULT_SETTINGS;
    const { now, zone } = dispatch(syncClock());
    const fireAt = now + TEST_RING_DELAY;
    await scheduler
      .schedule({
        systemId: random.uuid(),
        alarmId: 'test',
        kind: 'test',
        timing: { type: 'fixed', fireAt, firstRingAt: fireAt, date: dateAt(fireAt, zone), zone },
        toneId,
        intensity,
        sound: soundName(toneId, intensity),
        snoozeMin,
        snoozesLeft: 0,
        windowMin,
        texts: ringTexts(selectLocale(getState()), '', 'test'),
      })
      .catch((error) => log.error('scheduler', error));
    await dispatch(rebook('command'));
    return selectTestRingBooked(getState());
  };
