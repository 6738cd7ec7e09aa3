/** What the Record shows, all derived from wake events. */
import { addDays } from '../time';
import type { WakeEvent } from './wakeEvent';

const MEDIAN_DAYS = 30;

export const isSuccess = (event: WakeEvent) => event.outcome !== 'missed';

/**
 * Newest first, one event a morning. The first one stands, unless it is a miss and a success
 * follows.
 */
export function mergeEvents(events: WakeEvent[]): WakeEvent[] {
  const byId = new Map<string, WakeEvent>();
  for (const event of events) {
    const known = byId.get(event.id);
    if (!known || (!isSuccess(known) && isSuccess(event))) byId.set(event.id, event);
  }
  return [...byId.values()].sort((a, b) => b.firstRingAt - a.firstRingAt);
}

export function eventsByDate(events: WakeEvent[]): Map<string, WakeEvent[]> {
  const days = new Map<string, WakeEvent[]>();
  for (const event of events) days.set(event.date, [...(days.get(event.date) ?? []), event]);
  return days;
}

/** A day with any success is a success. Null is a day with no alarm. */
export function dayOutcome(events: WakeEvent[]): 'confirmed' | 'missed' | null {
  if (events.length === 0) return null;
  return events.some(isSuccess) ? 'confirmed' : 'missed';
}

/** Successful days since the last missed one. Until one is found, older events could add to it. */
export function streakIn(events: WakeEvent[]): { days: number; reachedMiss: boolean } {
  const newestFirst = [...eventsByDate(events)].sort(([a], [b]) => (a < b ? 1 : -1));
  const miss = newestFirst.findIndex(([, day]) => dayOutcome(day) === 'missed');
  return { days: miss < 0 ? newestFirst.length : miss, reachedMiss: miss >= 0 };
}

/** In seconds, or null with no success among the events. */
export function medianTimeToRise(events: WakeEvent[]): number | null {
  const times = events.flatMap((event) => event.timeToRiseSec ?? []).sort((a, b) => a - b);
  const low = times[Math.ceil(times.length / 2) - 1];
  const high = times[Math.floor(times.length / 2)];
  return low === undefined || high === undefined ? null : Math.round((low + high) / 2);
}

export const eventsBetween = (events: WakeEvent[], first: string, last: string) =>
  events.filter(({ date }) => date >= first && date <= last);

/** The first of the days that the median covers, today being the last. */
export const medianStart = (today: string) => addDays(today, 1 - MEDIAN_DAYS);
