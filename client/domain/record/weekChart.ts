/** A week's mornings on an axis of minutes since midnight. */
import { datesOf, type DateSpan } from '../calendar';
import { numbersIn } from '../range';
import { localTime, MINUTE } from '../time';
import { type DaySource, type RecordedDay, recordedDay } from './day';
import { wakingsWithin } from './record';

/** In pixels. */
export const WEEK_IMAGE = { width: 1080, height: 1350 };

/** The axis is centred on 07:00 for an empty week with no sunrise. */
const DEFAULT_MINUTE = 7 * 60;
const MARGIN = 10;
const TICK_STEPS = [15, 30, 60, 120, 180, 240, 360];
const MAX_TICKS = 6;

interface ChartDay extends Pick<RecordedDay, 'date' | 'up'> {
  sunrise: number | null;
  /** From the first ring to the confirmation. A miss has no end. */
  spans: { id: string; from: number; to: number | null }[];
}

function minuteOfDay(instant: number, zone: string) {
  const { hour, minute } = localTime(instant, zone);
  return hour * 60 + minute + (instant % MINUTE) / MINUTE;
}

export function chartWeek(week: DateSpan, source: DaySource) {
  const wakings = wakingsWithin(source.events, week).reverse();
  const days = datesOf(week).map((date): ChartDay => {
    const own = wakings.filter((waking) => waking.date === date);
    const { sunrise, zone, up } = recordedDay(date, source);
    return {
      date,
      sunrise: typeof sunrise === 'number' ? minuteOfDay(sunrise, zone) : null,
      spans: own.map(({ id, firstRingAt, timeToRiseSec, zone: ownZone }) => {
        const from = minuteOfDay(firstRingAt, ownZone);
        return { id, from, to: timeToRiseSec === null ? null : from + timeToRiseSec / 60 };
      }),
      up,
    };
  });

  const minutes = days
    .flatMap(({ sunrise, spans }) => [sunrise, ...spans.flatMap(({ from, to }) => [from, to])])
    .filter((minute) => minute !== null);
  const shown = minutes.length > 0 ? minutes : [DEFAULT_MINUTE];
  const earliest = Math.max(0, Math.min(...shown) - MARGIN);
  const latest = Math.max(...shown) + MARGIN;
  const ticksEvery = (step: number) =>
    numbersIn({ min: Math.floor(earliest / step), max: Math.ceil(latest / step) }).map(
      (index) => index * step,
    );
  const ticks =
    TICK_STEPS.map(ticksEvery).find(({ length }) => length <= MAX_TICKS) ?? ticksEvery(720);
  return { week, days, ticks, from: Math.min(...ticks), to: Math.max(...ticks) };
}

export type WeekChart = ReturnType<typeof chartWeek>;
