import { byTimeOfDay, listAlarm } from '@/domain/alarms/alarmList';
import { wholeMinute } from '@/domain/time';

import type { RootState } from '../state';
import { createSelector } from './createSelector';

export const selectAlarmList = createSelector(
  [
    (state) => state.agenda.alarms,
    (state) => state.agenda.confirmed,
    (state) => wholeMinute(state.clock.now),
    (state) => state.clock.zone,
    (state) => state.system.rings,
  ],
  (alarms, confirmed, now, zone, rings) =>
    [...alarms]
      .sort(byTimeOfDay)
      .map((alarm) => listAlarm(alarm, { confirmed, rings, moment: { now, zone } })),
);

/** The alarm that rings next. */
export const selectNextAlarm = createSelector([selectAlarmList], (list) => {
  const upcoming = list.flatMap(({ alarm, next }) => (next ? { alarm, next } : []));
  return upcoming.sort((a, b) => a.next.firstRingAt - b.next.firstRingAt)[0] ?? null;
});

/** The first alarm has been saved, and the rehearsal has not been offered yet. */
export const selectRehearsalDue = ({ profile, agenda }: RootState) =>
  !profile.rehearsalOffered && profile.lastChoices !== null && agenda.alarms.length === 1;
