import { inListOrder, listAlarm } from '@/domain/alarms/alarmList';
import { wholeMinute } from '@/domain/time';

import { createSelector } from './createSelector';

export const selectAlarmList = createSelector(
  [
    (state) => state.agenda.alarms,
    (state) => state.agenda.confirmed,
    (state) => wholeMinute(state.agenda.seen.now),
    (state) => state.agenda.seen.zone,
    (state) => state.system.held,
  ],
  (alarms, confirmed, now, zone, held) =>
    inListOrder(alarms).map((alarm) =>
      listAlarm(alarm, { confirmed, held, moment: { now, zone } }),
    ),
);

/** The alarm that rings next. */
export const selectNextAlarm = createSelector([selectAlarmList], (list) => {
  const upcoming = list.flatMap(({ alarm, next }) => (next ? { alarm, next } : []));
  return upcoming.sort((a, b) => a.next.firstRingAt - b.next.firstRingAt)[0] ?? null;
});
