import { useEffect } from 'react';

import { selectEvents, selectLatestEvents, selectStreak } from '@/store/selectors/record';
import { readBackUntil, readMonths, readRecent } from '@/store/thunks/history';

import { useAppDispatch, useAppSelector } from './useStore';

/** Reads as much of the record as the streak and the median need. Null until then. */
export function useStreak() {
  const dispatch = useAppDispatch();
  const streak = useAppSelector(selectStreak);
  const unknown = streak === null;
  useEffect(() => {
    void dispatch(readRecent());
  }, [dispatch, unknown]);
  return streak;
}

export function useRecord() {
  const dispatch = useAppDispatch();
  const latest = useAppSelector(selectLatestEvents);
  return {
    streak: useStreak(),
    /** Every event read so far. Paging the calendar can leave gaps in it. */
    events: useAppSelector(selectEvents),
    /** The newest events, with no gap. */
    latest,
    readMonths: (months: string[]) => dispatch(readMonths(months)),
    readOlder: () =>
      dispatch(readBackUntil((state) => selectLatestEvents(state).length > latest.length)),
  };
}
