import { addDays, dateAt, type Moment } from '../time';
import {
  type Alarm,
  type AlarmSettings,
  MAX_DAYS_AHEAD,
  occurrenceOn,
  repeats,
  settingsOf,
} from './alarm';
import { unspentPause } from './pause';

/** The last date that can be picked, for a one-time alarm or as the end of a pause. */
export const lastPickableDate = ({ now, zone }: Moment) =>
  addDays(dateAt(now, zone), MAX_DAYS_AHEAD);

/** The alarm that saving these settings gives: on, with the date or pause that still applies. */
export function armAlarm(
  base: Pick<Alarm, 'id' | 'createdAt' | 'pause'>,
  settings: AlarmSettings,
  moment: Moment,
): Alarm {
  const { now, zone } = moment;
  const isAhead = (date: string) => occurrenceOn(settings, date, zone).firstRingAt > now;
  const today = dateAt(now, zone);
  const picked = repeats(settings) ? null : settings.pickedDate;
  const pickedDate = picked !== null && isAhead(picked) ? picked : null;
  const alarm = {
    id: base.id,
    ...settingsOf(settings),
    repeatDays: [...new Set(settings.repeatDays)].sort(),
    pickedDate,
    enabled: true,
    createdAt: base.createdAt,
    onceDate: repeats(settings) ? null : (pickedDate ?? addDays(today, isAhead(today) ? 0 : 1)),
    pause: base.pause,
    unansweredAt: null,
  };
  return { ...alarm, pause: unspentPause(alarm, moment) };
}
