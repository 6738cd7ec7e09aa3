/** One day as the calendar, the result and the week image all show it. */
import { weekOf } from '../calendar';
import type { SavedLocation } from '../sun/place';
import { type Sunrise, sunriseOn } from '../sun/sunrise';
import { dayOutcome, decidingEvents, type RecordedWaking, wakingsIn, within } from './record';
import { isSuccess, type WakeEvent } from './wakeEvent';

/** The inputs for one day. `events` must cover the day's whole week. */
export interface DaySource {
  /** Newest first. */
  events: WakeEvent[];
  today: string;
  /** The phone's. */
  zone: string;
  location: SavedLocation | null;
}

export interface DaySunrise {
  /** The zone that the phone was in on that day. */
  zone: string;
  sunrise: Sunrise;
}

export interface RecordedDay extends DaySunrise {
  date: string;
  outcome: ReturnType<typeof dayOutcome>;
  /** The waking that made it a success. */
  up: RecordedWaking | null;
  /** Always false with location off, since a zone's city can be an hour off. */
  beforeSunrise: boolean;
}

/** A past day with no event takes the zone of the week's previous event, or else of its next. */
function zoneLived(date: string, week: WakeEvent[], { today, zone }: DaySource) {
  const own = week.findLast((event) => event.date === date);
  if (own || date >= today) return own?.zone ?? zone;
  return (week.find((event) => event.date < date) ?? week.at(-1))?.zone ?? zone;
}

export function recordedDay(date: string, source: DaySource): RecordedDay {
  const { events, location } = source;
  const week = within(events, weekOf(date));
  const own = week.filter((event) => event.date === date);
  const zone = zoneLived(date, week, source);
  const sunrise = sunriseOn(date, zone, location);
  const successes = decidingEvents(own).filter(isSuccess);
  const upAt = Math.min(...successes.map(({ closedAt }) => closedAt));
  const [up = null] = wakingsIn(events.filter((one) => one.closedAt === upAt && isSuccess(one)));
  return {
    date,
    zone,
    sunrise,
    outcome: dayOutcome(own),
    up,
    beforeSunrise: location !== null && typeof sunrise === 'number' && upAt < sunrise,
  };
}
