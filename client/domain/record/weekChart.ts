/** A week's mornings on an axis of minutes since midnight. */
import { wakingsIn } from './record';
import type { Sunrise } from '../sun/sunrise';
import { localTime, MINUTE } from '../time';
import { isSuccess, type WakeEvent } from './wakeEvent';

/** In pixels. */
export const WEEK_IMAGE = { width: 1080, height: 1350 };

/** What an empty week with no sunrise shows: 07:00. */
const A_MORNING = 7 * 60;
const MARGIN = 10;
const TICK_STEPS = [15, 30, 60, 120, 180, 240, 360];
const MAX_TICKS = 6;

export interface ChartDay {
  date: string;
  sunrise: number | null;
  /** From the first ring to the confirmation. A miss has no end. */
  spans: { id: string; from: number; to: number | null }[];
  /** The day's first success. */
  up: WakeEvent | null;
}

function minuteOfDay(instant: number, zone: string) {
  const { hour, minute } = localTime(instant, zone);
  return hour * 60 + minute + (instant % MINUTE) / MINUTE;
}

export function chartWeek(
  dates: string[],
  events: WakeEvent[],
  sunriseOf: (date: string) => Sunrise,
  zone: string,
) {
  const days = dates.map((date): ChartDay => {
    const own = wakingsIn(events)
      .filter((event) => event.date === date)
      .sort((a, b) => a.closedAt - b.closedAt || a.firstRingAt - b.firstRingAt);
    const sunrise = sunriseOf(date);
    return {
      date,
      sunrise: typeof sunrise === 'number' ? minuteOfDay(sunrise, zone) : null,
      spans: own.map(({ id, firstRingAt, timeToRiseSec, zone: ownZone }) => {
        const from = minuteOfDay(firstRingAt, ownZone);
        return { id, from, to: timeToRiseSec === null ? null : from + timeToRiseSec / 60 };
      }),
      up: own.find(isSuccess) ?? null,
    };
  });

  const minutes = days
    .flatMap(({ sunrise, spans }) => [sunrise, ...spans.flatMap(({ from, to }) => [from, to])])
    .filter((minute) => minute !== null);
  const shown = minutes.length > 0 ? minutes : [A_MORNING];
  const earliest = Math.max(0, Math.min(...shown) - MARGIN);
  const latest = Math.max(...shown) + MARGIN;
  const ticksEvery = (step: number) => {
    const first = Math.floor(earliest / step);
    return Array.from(
      { length: Math.ceil(latest / step) - first + 1 },
      (_, index) => (first + index) * step,
    );
  };
  const ticks =
    TICK_STEPS.map(ticksEvery).find(({ length }) => length <= MAX_TICKS) ?? ticksEvery(720);
  return { days, ticks, from: Math.min(...ticks), to: Math.max(...ticks) };
}

export type WeekChart = ReturnType<typeof chartWeek>;
