import { isPaused } from '../alarms/alarm';
import { addDays, dateAt, instantAt, MINUTE, type Moment, onWeekdayFrom } from '../time';
import type { Firing, Ring } from './ring';

/** When the ring is next due, strictly after `now`. The Swift and the Kotlin work it out alike. */
export function nextFiring(
  { alarmId, kind, timing }: Pick<Ring, 'alarmId' | 'kind' | 'timing'>,
  { now, zone }: Moment,
): Firing | undefined {
  const ifAhead = (firing: Firing) => (firing.fireAt > now ? firing : undefined);
  if (timing.type === 'fixed') {
    const { type: _fixed, ...when } = timing;
    return ifAhead({ alarmId, kind, ...when });
  }

  const firingOn = (date: string) => {
    const firstRingAt = instantAt(date, timing.hour, timing.minute, zone);
    const fireAt = firstRingAt + timing.offsetMin * MINUTE;
    return ifAhead({ alarmId, kind, fireAt, firstRingAt, date, zone });
  };
  if (timing.type === 'once') return firingOn(timing.date);

  // From yesterday, since a morning's rings can run past midnight.
  let date = onWeekdayFrom(addDays(dateAt(now, zone), -1), timing.weekday);
  for (; ; date = addDays(date, 7)) {
    const firing = !isPaused(timing.pause, date) && firingOn(date);
    if (firing && !timing.leftOut.includes(firing.firstRingAt)) return firing;
  }
}
