import { monthsOf, weekOf } from '@/domain/calendar';
import type { DaySource } from '@/domain/record/day';
import {
  isAfterClock,
  medianSpan,
  medianTimeToRise,
  mergeEvents,
  streakIn,
  wakingsWithin,
} from '@/domain/record/record';
import { isSuccess, type WakeEvent } from '@/domain/record/wakeEvent';
import { chartWeek } from '@/domain/record/weekChart';
import { dateAt, monthOf } from '@/domain/time';

import type { RootState } from '../state';
import { createSelector } from './createSelector';

/** A list with the same items keeps its identity, though the clock has moved. */
const STABLE_LIST = {
  memoizeOptions: {
    resultEqualityCheck: (a: unknown[], b: unknown[]) =>
      a.length === b.length && a.every((item, index) => item === b[index]),
  },
  devModeChecks: { inputStabilityCheck: 'never' },
} as const;

const selectStoredEvents = createSelector(
  [(state) => state.history.months, (state) => state.agenda.unfiled],
  (months, unfiled) => mergeEvents([...Object.values(months).flat(), ...unfiled]),
);

/** Every event read so far, newest first. */
export const selectEvents = createSelector(
  [selectStoredEvents, (state) => state.clock.now],
  (events, now) => events.filter((event) => isSuccess(event) || !isAfterClock(event, now)),
  STABLE_LIST,
);

/** The events that count towards the streak, the median and the tally. */
export const selectCountedEvents = createSelector(
  [selectEvents, (state) => state.clock.now],
  (events, now) => events.filter((event) => !isAfterClock(event, now)),
  STABLE_LIST,
);

/** The stored months that have not been read, or could not be. Newest first. */
export const selectMissingMonths = createSelector(
  [(state) => state.history.unread, (state) => state.history.failed],
  (unread, failed) => [...unread, ...Object.keys(failed)].sort().reverse(),
);

export const selectReadProblem = ({ session, history }: RootState) =>
  session.readProblem ?? Object.values(history.failed)[0] ?? null;

/** Null if a missing month could change it. */
function streakAmong(events: WakeEvent[], [gap = '']: string[]) {
  const { days, reachedMiss } = streakIn(events.filter(({ date }) => monthOf(date) > gap));
  return reachedMiss || !gap ? days : null;
}

export const selectStreak = createSelector([selectCountedEvents, selectMissingMonths], streakAmong);

export const selectStreakOn = (state: RootState, date: string) =>
  streakAmong(
    selectCountedEvents(state).filter((event) => event.date <= date),
    selectMissingMonths(state).filter((month) => month <= monthOf(date)),
  );

export const selectToday = ({ clock }: RootState) => dateAt(clock.now, clock.zone);

const todayArgument = (_: RootState, today: string) => today;

/** Null with no success in its days, and while one of their months is missing. */
export const selectMedian = createSelector(
  [selectCountedEvents, selectMissingMonths, todayArgument],
  (events, missing, today) => {
    const span = medianSpan(today);
    if (monthsOf(span).some((month) => missing.includes(month))) return null;
    return medianTimeToRise(wakingsWithin(events, span));
  },
);

export const selectDaySource = createSelector(
  [selectEvents, todayArgument, (state) => state.clock.zone, (state) => state.place.location],
  (events, today, zone, location): DaySource => ({ events, today, zone, location }),
);

/** What the image of a date's week shows. Null while one of its months is missing. */
export function selectWeekImage(state: RootState, date: string) {
  const week = weekOf(date);
  if (monthsOf(week).some((month) => selectMissingMonths(state).includes(month))) return null;
  return {
    chart: chartWeek(week, selectDaySource(state, selectToday(state))),
    median: medianTimeToRise(wakingsWithin(selectCountedEvents(state), week)),
    streak: selectStreakOn(state, week.last),
  };
}
