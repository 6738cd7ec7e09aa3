/** Reads a time typed into the wheel. */
import type { TimeOfDay } from '../time';

export type TimePart = keyof TimeOfDay;

export interface TimeEntry {
  time: TimeOfDay;
  /** The part to type next, or null when the time is whole. */
  next: TimePart | null;
}

/**
 * In a 12-hour wheel, 1 to 12 stay in the half of the day that is showing; 0 and 13 to 23 say
 * which.
 */
function hourFrom(typed: number, afternoon: boolean | null) {
  if (afternoon === null || typed === 0 || typed > 12) return typed;
  return (typed % 12) + (afternoon ? 12 : 0);
}

/**
 * Null for a text that is no time. The hour field also takes a whole one: 630, 6:30, 18.30, 6:30
 * pm.
 */
export function enterTime(
  part: TimePart,
  text: string,
  time: TimeOfDay,
  uses24Hours: boolean,
): TimeEntry | null {
  const plain = text.normalize('NFKC').trim().toLowerCase();
  if (part === 'minute') {
    // The separator lands here when the hour's last digit has already moved the focus on.
    const digits = /^[:.,h]?(\d{0,2})$/.exec(plain)?.[1];
    if (digits === undefined || Number(digits) > 59) return null;
    if (digits === '') return { time, next: part };
    const whole = digits.length === 2 || Number(digits) > 5;
    return { time: { ...time, minute: Number(digits) }, next: whole ? null : part };
  }

  if (plain === '') return { time, next: part };
  const [, hours, separator, minutes, period] =
    /^(\d{1,2}?)([:.,h ])?(\d{2})?(?: ?([ap])\.?m?\.?)?$/.exec(plain) ?? [];
  if (hours === undefined || Number(hours) > 23 || Number(minutes ?? 0) > 59) return null;
  const showing = uses24Hours ? null : time.hour >= 12;
  const hour = hourFrom(Number(hours), period ? period === 'p' : showing);
  if (minutes !== undefined) return { time: { hour, minute: Number(minutes) }, next: null };
  const whole = separator !== undefined || hours.length === 2 || Number(hours) > 2;
  return { time: { ...time, hour }, next: whole ? 'minute' : part };
}
