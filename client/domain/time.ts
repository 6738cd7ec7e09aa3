/**
 * Calendar arithmetic. An instant is epoch milliseconds; a date is 'YYYY-MM-DD' on a local calendar.
 * Local `Date` fields are never read, because Hermes keeps a stale zone offset after travel.
 */

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Weekdays run from 0, Sunday, to 6. */
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** A reading of the phone's clock. */
export interface Moment {
  now: number;
  zone: string;
}

export interface TimeOfDay {
  hour: number;
  minute: number;
}

interface LocalTime extends TimeOfDay {
  date: string;
  weekday: number;
}

const offsetReaders = new Map<string, (instant: number) => number>();

function createOffsetReader(timeZone: string) {
  // A phone that knows its offset but not its region reports an id like GMT+05:30,
  // which Intl refuses.
  const [, sign, hours, minutes = 0] = /^GMT([+-])(\d\d?):?(\d\d)?$/.exec(timeZone) ?? [];
  if (sign)
    return () => (sign === '+' ? 1 : -1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);

  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const read = (instant: number) => {
    const fields = format.format(instant).match(/\d+/g) ?? [];
    const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = fields.map(Number);
    return Date.UTC(year, month - 1, day, hour % 24, minute) - instant;
  };
  // Intl is slow on phones, and an offset changes on two days a year at most.
  const atDayStart = new Map<number, number>();
  const readDay = (day: number) => {
    const offset = atDayStart.get(day) ?? read(day * DAY);
    atDayStart.set(day, offset);
    return offset;
  };
  return (instant: number) => {
    const day = Math.floor(instant / DAY);
    const offset = readDay(day);
    return offset === readDay(day + 1) ? offset : read(wholeMinute(instant));
  };
}

/** How far the zone's clocks are ahead of UTC at an instant, in milliseconds. */
export function zoneOffset(instant: number, zone: string): number {
  const reader = offsetReaders.get(zone) ?? createOffsetReader(zone);
  offsetReaders.set(zone, reader);
  return reader(instant);
}

export const wholeMinute = (instant: number) => Math.floor(instant / MINUTE) * MINUTE;

const utcMidnight = (date: string) => Date.parse(date);

export const twoDigits = (value: number) => (value < 10 ? `0${value}` : `${value}`);

/** A plan names thousands of dates, and `toISOString` costs several times as much. */
function utcDate(instant: number) {
  const date = new Date(instant);
  return `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
}

export const addDays = (date: string, days: number) => utcDate(utcMidnight(date) + days * DAY);
export const weekdayOf = (date: string) => new Date(utcMidnight(date)).getUTCDay();
export const dateAt = (instant: number, zone: string) =>
  utcDate(instant + zoneOffset(instant, zone));

/** The 'YYYY-MM' that a date falls in. */
export const monthOf = (date: string) => date.slice(0, 7);

export function localTime(instant: number, zone: string): LocalTime {
  const shifted = new Date(instant + zoneOffset(instant, zone));
  return {
    date: utcDate(shifted.getTime()),
    weekday: shifted.getUTCDay(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

/** A time that the clocks skip moves forward by the gap; one they show twice is the first. */
export function instantAt(date: string, hour: number, minute: number, zone: string): number {
  const wall = utcMidnight(date) + hour * HOUR + minute * MINUTE;
  const before = zoneOffset(wall - DAY, zone);
  const after = zoneOffset(wall + DAY, zone);
  const fits = (offset: number) => zoneOffset(wall - offset, zone) === offset;
  return fits(before) || !fits(after) ? wall - before : wall - after;
}

/** The first date with this weekday, from `date` on. */
export const onWeekdayFrom = (date: string, weekday: number) =>
  addDays(date, (weekday - weekdayOf(date) + 7) % 7);
