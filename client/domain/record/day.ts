/** One day as the calendar, the result and the week image all show it. */
import { weekOf } from '../calendar';
import type { SavedLocation } from '../sun/place';
import { type Sunrise, sunriseOn } from '../sun/sunrise';
import { dayOutcome, decidingEvents, type RecordedWaking, wakingsIn, within } from './record';
import { isSuccess, type WakeEvent } from './wakeEvent';

/** All that a day is worked out from. It takes the events of the day's whole week. */
export interface DaySource {
  /** Newest first. */
  events: WakeEvent[];
  today: string;
  /** The phone's. */
  zone: string;
  location: SavedLocation | null;
}

export interface DaySunrise {
  /** The zone in which the day was lived. */
  zone: string;
  sunrise: Sunrise;
}

export interface RecordedDay extends DaySunrise {
  date: string;
  outcome: ReturnType<typeof dayOutcome>;
  /** The waking that made it a success. */
  up: RecordedWaking | null;
  /** Said only with location on, since a zone's city can be an hour off. */
  beforeSunrise: boolean;
}

/** A past day with no event counts as lived where its week's last morning was, or else its next. */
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
