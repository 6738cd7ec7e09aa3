import { weakMapMemoize } from '@reduxjs/toolkit';

import { compareRings } from '@/domain/rings/difference';
import { planRings } from '@/domain/rings/plan';
import { reportMornings, statusOf, tally } from '@/domain/rings/report';
import { isHeld, type RingKind } from '@/domain/rings/ring';
import { wholeMinute } from '@/domain/time';
import { isAmong } from '@/domain/waking/morning';
import { ringTexts } from '@/locales/ringTexts';

import type { RootState } from '../state';
import { createSelector } from './createSelector';
import { selectLocale } from './session';

/** A scheduler that has not answered is reported as such, not as a permission that is off. */
export const selectPermission = (state: RootState) =>
  state.system.readiness?.permission ?? 'granted';

/** Translating is the slow part of a plan, and an alarm's rings share their texts. */
const selectTextsFor = createSelector([selectLocale], (locale) =>
  weakMapMemoize((label: string, kind: RingKind) => ringTexts(locale, label, kind)),
);

const selectChecked = ({ system, clock }: RootState) => system.checked ?? clock;

/** Outside a waking, rings come due on whole minutes, and in between a plan stays as it is. */
export function selectPlanTime(state: RootState) {
  const { now } = selectChecked(state);
  return state.agenda.waking ? now : wholeMinute(now);
}

const selectPlan = createSelector(
  [
    (state) => state.agenda.alarms,
    (state) => state.agenda.waking,
    (state) => state.agenda.confirmed,
    selectPlanTime,
    (state) => selectChecked(state).zone,
    selectTextsFor,
  ],
  (alarms, waking, confirmed, now, zone, textsFor) =>
    planRings({ alarms, waking, confirmed, moment: { now, zone }, textsFor }),
);

export const selectDifference = createSelector(
  [
    selectPlan,
    (state) => state.system.rings,
    (state) => state.agenda.waking,
    (state) => state.agenda.confirmed,
    (state) => state.agenda.notices.orphans,
  ],
  (plan, rings, waking, confirmed, orphans) =>
    compareRings(plan, rings, { waking, confirmed, orphans: orphans ?? [] }),
);

/** Whether the system still holds, or sounds, a ring of a morning that has been confirmed. */
export const selectConfirmedStillRings = ({ system, agenda }: RootState) =>
  [...system.sounding, ...system.rings.flatMap(({ next }) => next ?? [])].some((firing) =>
    isAmong(firing, agenda.confirmed),
  );

/** A pass is under way, and the one before it did not fail. */
export const selectAwaitingPass = ({ system }: RootState) => system.rebooking && !system.failure;

export const selectTestRingBooked = ({ system }: RootState) =>
  system.rings.some((ring) => ring.kind === 'test' && ring.next !== undefined && isHeld(ring));

/** The alarms with a ring that is missing, wrong or left over. */
export const selectAlarmsWithWrongRings = createSelector(
  [selectDifference],
  ({ slots, surplus }) => {
    const wrong = slots.flatMap((slot) => (statusOf(slot) === 'booked' ? [] : slot.wanted.ring));
    return new Set([...wrong, ...surplus].map(({ alarmId }) => alarmId));
  },
);

export const selectReport = createSelector([selectDifference], reportMornings);

export const selectTally = createSelector(
  [selectDifference, (state) => state.agenda.notices.lostRings?.count ?? 0],
  tally,
);
