import { monthsOf, weekOf } from '@/domain/calendar';
import { medianSpan, withDaysBeside } from '@/domain/record/record';
import { monthOf } from '@/domain/time';

import {
  selectMissingMonths,
  selectStreakOn,
  selectToday,
  selectWeekImage,
} from '../selectors/record';
import { monthsRead } from '../slices/history';
import type { AsyncThunk, RootState } from '../state';
import { monthDocument } from '../storage/documents';
import { reportDamage } from './load';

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
    dispatch(reportDamage(fresh));
    dispatch(
      monthsRead(
        fresh.map(({ month, value, problem, damaged }) => ({
          month,
          events: value.events,
          damaged: damaged > 0,
          problem,
        })),
      ),
    );
  };

/** Reads back from a month, or the newest, in growing steps until `enough` holds or none is left. */
export const readBackUntil =
  (enough: (state: RootState) => boolean, from?: string): AsyncThunk =>
  async (dispatch, getState) => {
    const left = () => getState().history.unread.filter((month) => !from || month <= from);
    for (let step = 1; !enough(getState()) && left().length > 0; step *= 4) {
      await dispatch(readMonths(left().slice(0, step)));
    }
  };

/** Reads those of these months that are stored and not yet read. */
export const readMissing =
  (months: string[]): AsyncThunk =>
  (dispatch, getState) =>
    dispatch(readMonths(selectMissingMonths(getState()).filter((month) => months.includes(month))));

export const retryFailedMonths = (): AsyncThunk => (dispatch, getState) =>
  dispatch(readMonths(Object.keys(getState().history.failed)));

/** Reads back as far as the streak on a date goes, or to a month that cannot be read. */
const readStreakOn = (date: string) =>
  readBackUntil((state) => {
    const gap = selectMissingMonths(state).find((month) => month <= monthOf(date));
    return !gap || gap in state.history.failed || selectStreakOn(state, date) !== null;
  }, monthOf(date));

/** Reads what the streak and the median need. */
export const readRecent = (): AsyncThunk => async (dispatch, getState) => {
  const { history } = getState();
  const span = medianSpan(selectToday(getState()));
  const first = monthOf(withDaysBeside(span).first);
  await dispatch(readMonths(history.unread.filter((month) => month >= first)));
  await dispatch(readStreakOn(span.last));
};

export const readWeekImage =
  (date: string): AsyncThunk<ReturnType<typeof selectWeekImage>> =>
  async (dispatch, getState) => {
    const week = weekOf(date);
    await dispatch(readMissing(monthsOf(withDaysBeside(week))));
    await dispatch(readStreakOn(week.last));
    return selectWeekImage(getState(), date);
  };
