import { addDays, monthOf, weekdayOf } from './time';

const MONDAY = 1;

/** A run of dates, both ends included. */
export interface DateSpan {
  first: string;
  last: string;
}

export const addMonths = (month: string, step: 1 | -1) =>
  monthOf(addDays(`${month}-15`, 30 * step));

export const monthSpan = (month: string): DateSpan => ({
  first: `${month}-01`,
  last: addDays(`${addMonths(month, 1)}-01`, -1),
});

export function datesOf({ first, last }: DateSpan) {
  const dates = [];
  for (let date = first; date <= last; date = addDays(date, 1)) dates.push(date);
  return dates;
}

export const monthsOf = (span: DateSpan) => [...new Set(datesOf(span).map(monthOf))];

export function weekOf(date: string, firstWeekday = MONDAY): DateSpan {
  const first = addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
  return { first, last: addDays(first, 6) };
}

/** A month's rows of seven. Days of the months beside it are null. */
export function monthGrid(month: string, firstWeekday: number): (string | null)[][] {
  return [0, 1, 2, 3, 4, 5]
    .map((row) => datesOf(weekOf(addDays(`${month}-01`, 7 * row), firstWeekday)))
    .map((week) => week.map((date) => (monthOf(date) === month ? date : null)))
    .filter((week) => week.some(Boolean));
}
