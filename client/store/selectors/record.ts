import { mergeEvents, streakIn } from '@/domain/record/record';
import { monthOf } from '@/domain/time';

import { createSelector } from './createSelector';

/** Every event read so far, newest first. */
export const selectEvents = createSelector(
  [(state) => state.history.months, (state) => state.agenda.unfiled],
  (months, unfiled) => mergeEvents([...Object.values(months).flat(), ...unfiled]),
);

/** The newest events, back to the first month that has not been read. */
export const selectLatestEvents = createSelector(
  [selectEvents, (state) => state.history.unread[0] ?? ''],
  (events, unread) => events.filter(({ date }) => monthOf(date) > unread),
);

/** Null until enough of the record has been read to tell. */
export const selectStreak = createSelector(
  [selectLatestEvents, (state) => state.history.unread.length === 0],
  (events, allRead) => {
    const { days, reachedMiss } = streakIn(events);
    return reachedMiss || allRead ? days : null;
  },
);
