import { weakMapMemoize } from '@reduxjs/toolkit';

import { currentMorningOf, isAmong, lastRingAt } from '@/domain/waking/morning';
import { reportMornings, tally } from '@/domain/rings/report';
import type { RingKind } from '@/domain/rings/ring';
import { compareRings, isSettled, statusOf } from '@/domain/rings/difference';
import { planRings } from '@/domain/rings/plan';
import { wholeMinute } from '@/domain/time';
import { ringTexts } from '@/locales/ringTexts';

import type { RootState } from '../state';
import { createSelector } from './createSelector';
import { selectLocale } from './session';

const selectMoment = (state: RootState) => state.agenda.seen;
const selectMornings = (state: RootState) => state.agenda.mornings;

/** A scheduler that has not answered is reported as such, not as a permission that is off. */
export const selectPermission = (state: RootState) =>
  state.system.readiness?.permission ?? 'granted';

/** Translating is the slow part of a plan, and an alarm's rings share their texts. */
const selectTextsFor = createSelector([selectLocale], (locale) =>
  weakMapMemoize((label: string, kind: RingKind) => ringTexts(locale, label, kind)),
);

/** Rings come due on whole minutes, except snoozed ones, and in between a plan stays as it is. */
const selectPlanTime = ({ agenda: { mornings, seen } }: RootState) =>
  mornings.reduce(
    (latest, morning) => Math.max(latest, lastRingAt(morning, seen.now)),
    wholeMinute(seen.now),
  );

export const selectPlan = createSelector(
  [
    (state) => state.agenda.alarms,
    selectMornings,
    (state) => state.agenda.confirmed,
    selectPlanTime,
    (state) => state.agenda.seen.zone,
    (state) => state.system.readiness?.budget ?? Infinity,
    selectTextsFor,
  ],
  (alarms, mornings, confirmed, now, zone, budget, textsFor) =>
    planRings({ alarms, mornings, confirmed, moment: { now, zone }, budget, textsFor }),
);

export const selectDifference = createSelector(
  [
    selectPlan,
    (state) => state.system.held,
    selectMoment,
    selectMornings,
    (state) => state.agenda.confirmed,
    (state) => state.agenda.orphans,
  ],
  (plan, held, moment, live, confirmed, orphans) =>
    compareRings(plan.rings, held, { moment, live, confirmed, orphans: orphans ?? [] }),
);

/** Whether the system still holds, or sounds, a ring of a morning that has been confirmed. */
export const selectConfirmedStillRings = ({ system, agenda }: RootState) =>
  system.held.some((ring) => isAmong(currentMorningOf(ring), agenda.confirmed));

export const selectIsSettled = (state: RootState) =>
  isSettled(selectDifference(state)) && !selectConfirmedStillRings(state);

/** The alarms with a ring that is missing, wrong or left over. */
export const selectAlarmsAmiss = createSelector([selectDifference], ({ slots, surplus }) => {
  const wrong = slots.filter((slot) => statusOf(slot) !== 'booked').map(({ wanted }) => wanted);
  return new Set([...wrong, ...surplus].map(({ alarmId }) => alarmId));
});

export const selectReport = createSelector(
  [selectDifference, selectMoment],
  (difference, { now }) => reportMornings(difference, now),
);

export const selectTally = createSelector(
  [selectDifference, (state) => state.agenda.lostRings?.count ?? 0, selectMoment],
  (difference, lost, { now }) => tally(difference, lost, now),
);
