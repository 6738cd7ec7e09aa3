/** Days off for a repeating alarm. A skip is a pause of one date. */
import { addDays, type Moment, weekdayOf } from '../time';
import { type Alarm, nextOccurrence, occurrenceOn, type Pause, repeats } from './alarm';

/** The alarm's first morning from `date` on, as if it had no pause. */
function unpausedFrom(alarm: Alarm, date: string, { now, zone }: Moment) {
  const before = occurrenceOn(alarm, date, zone).firstRingAt - 1;
  return nextOccurrence({ ...alarm, pause: null }, { now: Math.max(now, before), zone });
}

/** The alarm's pause, or null once the last morning that it leaves out has passed. */
export function remainingPause(alarm: Alarm, moment: Moment): Pause | null {
  const { pause } = alarm;
  const leftOut = pause && repeats(alarm) ? unpausedFrom(alarm, pause.from, moment) : null;
  return pause && leftOut && leftOut.date < pause.until ? pause : null;
}

/** The date of the first morning after the pause. */
export const dateBack = (alarm: Alarm, { until, zone }: Pause) =>
  unpausedFrom(alarm, until, { now: 0, zone })?.date ?? until;

/** The dates of the mornings still ahead that the pause leaves out. */
export function morningsOff(alarm: Alarm, { from, until }: Pause, moment: Moment): string[] {
  const dates = [];
  const first = unpausedFrom(alarm, from, moment)?.date ?? until;
  for (let date = first; date < until; date = addDays(date, 1)) {
    if (alarm.repeatDays.includes(weekdayOf(date))) dates.push(date);
  }
  return dates;
}

/** The first morning that a pause set now leaves out, however long it is. */
export function firstMorningOff(alarm: Alarm, nextDate: string, moment: Moment) {
  const running = remainingPause(alarm, moment);
  const first = running && unpausedFrom(alarm, running.from, moment)?.date;
  return first && first < nextDate ? first : nextDate;
}

/** The pause that leaves out every date from the next morning, `nextDate`, up to `until`. */
export function pauseUntil(alarm: Alarm, nextDate: string, until: string, moment: Moment) {
  const running = remainingPause(alarm, moment);
  const start =
    running && running.from < nextDate ? running : { from: nextDate, zone: moment.zone };
  return remainingPause({ ...alarm, pause: { ...start, until } }, moment);
}

/** The pause that also leaves out the next morning. A later one that does not adjoin it ends. */
export function pauseThrough(alarm: Alarm, nextDate: string, moment: Moment) {
  const later = remainingPause(alarm, moment);
  const dayAfter = addDays(nextDate, 1);
  const following = unpausedFrom(alarm, dayAfter, moment)?.date ?? dayAfter;
  const adjoins = later && later.from > nextDate && following >= later.from;
  return pauseUntil(alarm, nextDate, adjoins ? later.until : dayAfter, moment);
}
