import { isSuccess, medianStart, mergeEvents } from '@/domain/record/record';
import { addDays, dateAt, monthOf } from '@/domain/time';

import { monthFiled } from '../actions';
import { selectStreak } from '../selectors/record';
import { monthsRead } from '../slices/history';
import type { AsyncThunk, RootState } from '../state';
import { monthDocument } from '../storage/documents';
import { reportReadings } from './load';

export const readMonths =
  (months: string[]): AsyncThunk =>
  async (dispatch, getState, { documents }) => {
    const isNew = ({ month }: { month: string }) => !getState().history.months[month];
    const wanted = months.map((month) => ({ month })).filter(isNew);
    const readings = await Promise.all(
      wanted.map(async ({ month }) => ({ month, ...(await documents.read(monthDocument(month))) })),
    );
    // Another caller may have read the same month meanwhile.
    const fresh = readings.filter(isNew);
    if (fresh.length === 0) return;
    dispatch(reportReadings(fresh));
    dispatch(
      monthsRead(
        fresh.map(({ month, value, problem, damaged }) => ({
          month,
          events: problem ? null : value.events,
          damaged: damaged > 0,
        })),
      ),
    );
  };

/** Reads back from the newest month, in growing steps, until `enough` holds or none is left. */
export const readBackUntil =
  (enough: (state: RootState) => boolean): AsyncThunk =>
  async (dispatch, getState) => {
    for (let step = 1; !enough(getState()) && getState().history.unread.length > 0; step *= 4) {
      await dispatch(readMonths(getState().history.unread.slice(0, step)));
    }
  };

/** Reads what the streak and the median need. */
export const readRecent = (): AsyncThunk => async (dispatch, getState) => {
  const { history, agenda } = getState();
  const first = monthOf(medianStart(dateAt(agenda.seen.now, agenda.seen.zone)));
  await dispatch(readMonths(history.unread.filter((month) => month >= first)));
  await dispatch(readBackUntil((state) => selectStreak(state) !== null));
};

function monthsToFile({ agenda, history }: RootState): string[] {
  const { seen, unfiled, rewind } = agenda;
  const recent = monthOf(addDays(dateAt(seen.now, seen.zone), -2));
  const mayHoldFuture = [...history.unread, ...Object.keys(history.months)].filter(
    (month) => rewind !== null && month >= recent,
  );
  const gaining = unfiled.map(({ date }) => monthOf(date));
  return [...new Set([...gaining, ...mayHoldFuture, ...history.damaged])];
}

/**
 * Moves new events into their months, and withdraws misses that a corrected clock puts in the
 * future.
 */
export const fileEvents =
  (): AsyncThunk =>
  async (dispatch, getState, { documents }) => {
    const months = monthsToFile(getState());
    await dispatch(readMonths(months));
    for (const month of months) {
      const { agenda, history } = getState();
      const stored = history.months[month];
      if (!stored) continue;
      const filed = agenda.unfiled.filter(({ date }) => monthOf(date) === month);
      const all = mergeEvents([...stored, ...filed]);
      const withdrawn = all.filter((one) => !isSuccess(one) && one.closedAt > agenda.seen.now);
      if (filed.length + withdrawn.length === 0 && !history.damaged.includes(month)) continue;
      const events = all.filter((one) => !withdrawn.includes(one));
      await documents.write(monthDocument(month), { events });
      dispatch(monthFiled({ month, events, filed, withdrawnIds: withdrawn.map(({ id }) => id) }));
    }
  };
