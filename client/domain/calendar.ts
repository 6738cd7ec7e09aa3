import { addDays, EVERY_DAY, monthOf, weekdayOf } from './time';

const MONDAY = 1;

export const addMonths = (month: string, step: 1 | -1) =>
  monthOf(addDays(`${month}-15`, 30 * step));

function weekAround(date: string, firstWeekday: number) {
  const start = addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
  return EVERY_DAY.map((day) => addDays(start, day));
}

/** Monday to Sunday. */
export const weekOf = (date: string) => weekAround(date, MONDAY);

/** A month's rows of seven. Days of the months beside it are null. */
export function monthGrid(month: string, firstWeekday: number): (string | null)[][] {
  return [0, 1, 2, 3, 4, 5]
    .map((row) => weekAround(addDays(`${month}-01`, 7 * row), firstWeekday))
    .map((week) => week.map((date) => (monthOf(date) === month ? date : null)))
    .filter((week) => week.some(Boolean));
}
