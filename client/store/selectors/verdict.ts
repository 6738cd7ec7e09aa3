import { type Conditions, nextMorningSlots, strayRings, verdictOn } from '@/domain/rings/verdict';

import type { RootState } from '../state';
import { createSelector } from './createSelector';
import { selectAwaitingPass, selectDifference, selectPlanTime } from './rings';

const selectConditions = createSelector(
  [
    (state) => state.system.readiness,
    (state) => state.system.failure,
    (state) => state.session.unsaved,
    selectAwaitingPass,
  ],
  (readiness, failure, unsaved, awaitingPass): Conditions => ({
    readiness,
    failure,
    unsaved,
    awaitingPass,
  }),
);

const selectStrayRings = createSelector(
  [selectDifference, (state) => state.agenda.alarms],
  strayRings,
);

const selectNextMorningSlots = createSelector([selectDifference, selectPlanTime], nextMorningSlots);

/** The verdict on every ring. */
export const selectVerdict = createSelector(
  [selectDifference, selectStrayRings, selectConditions],
  ({ slots }, strays, conditions) => verdictOn(slots, strays, conditions),
);

const selectStraysOf = (state: RootState, id: string) =>
  selectStrayRings(state).filter(({ alarmId }) => alarmId === id);

/** The verdict on one alarm's next morning, or null if it has none. */
export function selectAlarmVerdict(state: RootState, id: string) {
  const slots = selectNextMorningSlots(state).get(id);
  return slots ? verdictOn(slots, selectStraysOf(state, id), selectConditions(state)) : null;
}

/** When the phone will still ring for a morning that this alarm no longer has. */
export const selectStrayRingAt = (state: RootState, id: string) =>
  selectConditions(state).awaitingPass ? null : (selectStraysOf(state, id)[0]?.fireAt ?? null);
