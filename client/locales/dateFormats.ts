import type { DateSpan } from '@/domain/calendar';
import { addDays } from '@/domain/time';

import type { Translate } from './catalogue';

const A_SUNDAY = '2023-01-01';

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Mar 15 – 21, where the ends differ only in the day. Hermes has no `formatRange`. */
function range(format: (date: string) => string, { first, last }: DateSpan) {
  const [from, to] = [first, last].map((date) => Number(date.slice(8)));
  const [, before, after] = new RegExp(`^(.*\\D|)${from}(?!\\d)(.*)$`).exec(format(first)) ?? [];
  return format(last) === `${before}${to}${after}`
    ? `${before}${from} – ${to}${after}`
    : `${format(first)} – ${format(last)}`;
}

/** Each takes a 'YYYY-MM-DD' date, or a weekday, and writes it in the locale's own order. */
export function createDateFormats(tag: string, t: Translate) {
  function dateFormat(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (date: string) => {
      format ??= new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' });
      return format.format(Date.parse(date));
    };
  }
  const weekdayFormat = (weekday: 'long' | 'short' | 'narrow') => {
    const format = dateFormat({ weekday });
    return (index: number) => capitalised(format(addDays(A_SUNDAY, index)));
  };
  const day = dateFormat({ weekday: 'short', month: 'short', day: 'numeric' });
  const monthDay = dateFormat({ month: 'short', day: 'numeric' });
  const fullDate = dateFormat({ year: 'numeric', month: 'short', day: 'numeric' });
  const monthAndYear = dateFormat({ month: 'long', year: 'numeric' });

  /** "Today", "Tomorrow" or "Yesterday", or null for any other date. */
  function nearDay(date: string, today: string) {
    if (date === today) return t('time.today');
    if (date === addDays(today, 1)) return t('time.tomorrow');
    return date === addDays(today, -1) ? t('time.yesterday') : null;
  }

  return {
    /** Fri, Mar 19 */
    day,
    /** Friday, March 19 */
    longDay: dateFormat({ weekday: 'long', month: 'long', day: 'numeric' }),
    /** Mar 19 */
    monthDay,
    /** Mar 19, 2027 */
    fullDate,
    /** Mar 15 – 21 */
    dayRange: (span: DateSpan) => range(monthDay, span),
    /** Mar 15 – 21, 2027 */
    fullRange: (span: DateSpan) => range(fullDate, span),
    /** March 2027, from 'YYYY-MM' */
    month: (month: string) => capitalised(monthAndYear(`${month}-01`)),
    nearDay,
    /** Opens a line, so it has a capital even where weekdays have none. */
    relativeDay: (date: string, today: string) => nearDay(date, today) ?? capitalised(day(date)),
    weekdayName: weekdayFormat('long'),
    weekdayShort: weekdayFormat('short'),
    /** Russian calendars use two letters, since six of the seven days share an initial. */
    weekdayLetter: weekdayFormat(/^ru\b/i.test(tag) ? 'short' : 'narrow'),
  };
}
