import { mergeEvents } from '@/domain/record/record';
import { isMissWithin, type WakeEvent } from '@/domain/record/wakeEvent';
import { dateAt, DAY, monthOf } from '@/domain/time';

import { monthFiled } from '../actions';
import { relivedMissesRemoved } from '../slices/agenda';
import type { AsyncThunk } from '../state';
import { monthDocument } from '../storage/documents';
import { readMonths } from './history';

/** Does nothing to a month that cannot be read, or that would stay as it is. */
const rewriteMonth =
  (month: string, filed: WakeEvent[], keeps: (event: WakeEvent) => boolean): AsyncThunk =>
  async (dispatch, getState, { documents }) => {
    await dispatch(readMonths([month]));
    const { months, damaged } = getState().history;
    const stored = months[month];
    if (!stored || (filed.length === 0 && stored.every(keeps) && !damaged.includes(month))) return;
    const events = mergeEvents([...stored.filter(keeps), ...filed]).reverse();
    await documents.write(monthDocument(month), { events });
    dispatch(monthFiled({ month, events, filed }));
  };

const removeRelivedMisses = (): AsyncThunk => async (dispatch, getState) => {
  const { agenda, history } = getState();
  const { relived } = agenda.evidence;
  if (!relived) return;
  const first = monthOf(dateAt(relived.from - DAY, 'UTC'));
  const last = monthOf(dateAt(relived.to + DAY, 'UTC'));
  for (const month of [...history.unread, ...Object.keys(history.months)]) {
    if (month < first || month > last) continue;
    await dispatch(rewriteMonth(month, [], (event) => !isMissWithin(event, relived)));
  }
  dispatch(relivedMissesRemoved(relived.to));
};

/** Moves new events from the agenda into their months. */
export const fileEvents = (): AsyncThunk => async (dispatch, getState) => {
  await dispatch(removeRelivedMisses());
  const { agenda, history } = getState();
  // A new miss that was filed now would be taken for an old one.
  if (agenda.evidence.relived) return;
  const unfiledMonths = agenda.unfiled.map(({ date }) => monthOf(date));
  for (const month of new Set([...unfiledMonths, ...history.damaged])) {
    const filed = agenda.unfiled.filter(({ date }) => monthOf(date) === month);
    await dispatch(rewriteMonth(month, filed, () => true));
  }
};
