import { medianStart } from '@/domain/record/record';
import { dateAt, monthOf } from '@/domain/time';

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
  const { history, clock } = getState();
  const first = monthOf(medianStart(dateAt(clock.now, clock.zone)));
  await dispatch(readMonths(history.unread.filter((month) => month >= first)));
  await dispatch(readBackUntil((state) => selectStreak(state) !== null));
};
