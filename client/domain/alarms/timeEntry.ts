/** Reads a time typed into the wheel, after every keystroke. */
import { asciiDigits } from '../digits';
import type { TimeOfDay } from '../time';

export type TimePart = keyof TimeOfDay;

type TimeEntry =
  | {
      time: TimeOfDay;
      /** The part that another digit would go to, or null if none can follow. */
      next: TimePart | null;
    }
  | { refused: TimePart };

/** In a 12-hour wheel, 1 to 12 stay in the half of the day shown. 0 and 13 to 23 say which. */
function hourFrom(typed: number, afternoon: boolean | null) {
  if (afternoon === null || typed === 0 || typed > 12) return typed;
  return (typed % 12) + (afternoon ? 12 : 0);
}

/** Three digits are H:MM and four are HH:MM. 63 and 183 are on their way to 6:30 and 18:30. */
function splitDigits(digits: string): [hours: string, minutes: string] {
  const oneDigitHour =
    digits.length === 3 ? Number(digits.slice(1)) <= 59 : digits.length < 3 && Number(digits) > 23;
  const at = oneDigitHour ? 1 : 2;
  return [digits.slice(0, at), digits.slice(at)];
}

const canGrow = (minutes: string) => minutes.length < 2 && Number(minutes) <= 5;

function enterMinute(text: string, time: TimeOfDay): TimeEntry {
  if (!/^\d\d?$/.test(text) || Number(text) > 59) return { refused: 'minute' };
  return { time: { ...time, minute: Number(text) }, next: canGrow(text) ? 'minute' : null };
}

/** The hour field takes an hour or a whole time: 6, 630, 6:30, 18.30, 6:30 pm. */
export function enterTime(
  part: TimePart,
  text: string,
  time: TimeOfDay,
  uses24Hours: boolean,
): TimeEntry {
  const plain = asciiDigits(text.normalize('NFKC')).trim().toLowerCase();
  if (plain === '') return { time, next: part };
  if (part === 'minute') return enterMinute(plain, time);

  const [, digits, afterSeparator, period] =
    /^(\d+)(?:[:.,h ](\d*))?(?: ?([ap])\.?m?\.?)?$/.exec(plain) ?? [];
  if (digits === undefined) return { refused: 'hour' };
  const separated = afterSeparator !== undefined;
  const [hours, minutes] = separated ? [digits, afterSeparator] : splitDigits(digits);
  if (Number(hours) > 23) return { refused: digits.length === 3 && !separated ? 'minute' : 'hour' };
  if (minutes.length > 2 || Number(minutes) > 59) return { refused: 'minute' };

  const showing = uses24Hours ? null : time.hour >= 12;
  const hour = hourFrom(Number(hours), period ? period === 'p' : showing);
  if (minutes === '') {
    if (period) return { time: { hour, minute: 0 }, next: null };
    const hourCanGrow = !separated && hours.length === 1 && Number(hours) <= 2;
    return { time: { ...time, hour }, next: hourCanGrow ? 'hour' : 'minute' };
  }
  const minute = Number(canGrow(minutes) ? `${minutes}0` : minutes);
  const fourthCanFollow = !separated && /^([01]\d|2[0-3])[0-5]$/.test(digits);
  const unfinished = !period && (canGrow(minutes) || fourthCanFollow);
  return { time: { hour, minute }, next: unfinished ? 'minute' : null };
}
