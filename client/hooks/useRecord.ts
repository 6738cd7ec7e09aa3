import { useDeferredValue, useEffect } from 'react';

import { monthsOf, monthSpan, weekOf } from '@/domain/calendar';
import { tallyDays, withDaysBeside } from '@/domain/record/record';
import {
  selectCountedEvents,
  selectDaySource,
  selectMedian,
  selectMissingMonths,
  selectStreak,
} from '@/store/selectors/record';
import { readMissing, readRecent } from '@/store/thunks/history';

import { useAppDispatch, useAppSelector } from './useStore';

/** Reads as much of the record as the streak and the median need. Null until then. */
export function useStreak() {
  const dispatch = useAppDispatch();
  const streak = useAppSelector(selectStreak);
  const failed = useAppSelector((state) => state.history.failed);
  const unknown = streak === null;
  useEffect(() => {
    void dispatch(readRecent());
  }, [dispatch, unknown, failed]);
  return streak;
}

export const useMedian = (today: string) => useAppSelector((state) => selectMedian(state, today));

/** Reads a month, with the rest of its first and last week. */
export function useMonthRecord(month: string, today: string) {
  const dispatch = useAppDispatch();
  // Deferred, so that the calendar behind a check does not hold up the check's result.
  const { source, counted, missing } = useDeferredValue({
    source: useAppSelector((state) => selectDaySource(state, today)),
    counted: useAppSelector(selectCountedEvents),
    missing: useAppSelector(selectMissingMonths),
  });
  useEffect(() => {
    const { first, last } = monthSpan(month);
    const weeks = { first: weekOf(first).first, last: weekOf(last).last };
    void dispatch(readMissing(monthsOf(withDaysBeside(weeks))));
  }, [dispatch, month]);
  return {
    source,
    /** Null until the month has been read. */
    tally: missing.includes(month) ? null : tallyDays(counted, monthSpan(month)),
    nothingRecorded: missing.length === 0 && source.events.length === 0,
  };
}
