import { isAfterClock, mergeEvents, streakIn } from '@/domain/record/record';
import { isSuccess } from '@/domain/record/wakeEvent';
import { monthOf } from '@/domain/time';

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

/** The newest events that count, back to the first month that has not been read. */
export const selectLatestEvents = createSelector(
  [selectEvents, (state) => state.history.unread[0] ?? '', (state) => state.clock.now],
  (events, unread, now) =>
    events.filter((event) => monthOf(event.date) > unread && !isAfterClock(event, now)),
  STABLE_LIST,
);

/** Null until enough of the record has been read to tell. */
export const selectStreak = createSelector(
  [selectLatestEvents, (state) => state.history.unread.length === 0],
  (events, allRead) => {
    const { days, reachedMiss } = streakIn(events);
    return reachedMiss || allRead ? days : null;
  },
);
