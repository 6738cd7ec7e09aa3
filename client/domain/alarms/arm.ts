import { addDays, dateAt, type Moment, type TimeOfDay } from '../time';
import {
  type Alarm,
  type AlarmSettings,
  MAX_DAYS_AHEAD,
  occurrenceOn,
  repeats,
  settingsOf,
} from './alarm';
import { remainingPause } from './pause';

/** The last date that can be picked, for a one-time alarm or as the end of a pause. */
export const lastPickableDate = ({ now, zone }: Moment) =>
  addDays(dateAt(now, zone), MAX_DAYS_AHEAD);

/** The next date on which the clock shows this time. */
export function nextDateWith(time: TimeOfDay, { now, zone }: Moment) {
  const today = dateAt(now, zone);
  return occurrenceOn(time, today, zone).firstRingAt > now ? today : addDays(today, 1);
}

/** Builds the enabled alarm for these settings, keeping a date or pause that still applies. */
export function armAlarm(
  base: Pick<Alarm, 'id' | 'createdAt' | 'pause'>,
  settings: AlarmSettings,
  moment: Moment,
): Alarm {
  const nextDate = nextDateWith(settings, moment);
  const picked = repeats(settings) ? null : settings.pickedDate;
  const pickedDate = picked !== null && picked >= nextDate ? picked : null;
  const alarm = {
    id: base.id,
    ...settingsOf(settings),
    repeatDays: [...new Set(settings.repeatDays)].sort(),
    pickedDate,
    enabled: true,
    createdAt: base.createdAt,
    onceDate: repeats(settings) ? null : (pickedDate ?? nextDate),
    pause: base.pause,
    unansweredAt: null,
  };
  return { ...alarm, pause: remainingPause(alarm, moment) };
}
