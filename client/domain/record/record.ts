/** What the Record shows, all derived from wake events. */
import { addDays } from '../time';
import { MORNING_SPAN } from '../waking/morning';
import { isSuccess, type WakeEvent } from './wakeEvent';

const MEDIAN_DAYS = 30;

/** Newest first, one event a morning. If a morning was lived again, the later listed stands. */
export const mergeEvents = (events: WakeEvent[]) =>
  [...new Map(events.map((event) => [event.id, event])).values()].sort(
    (a, b) => b.firstRingAt - a.firstRingAt,
  );

/** Made by a clock that has since been set back. Such a miss is not shown, and neither counts. */
export const isAfterClock = (event: WakeEvent, now: number) =>
  isSuccess(event) ? event.firstRingAt > now + MORNING_SPAN : event.closedAt > now;

function groupBy<Key>(events: WakeEvent[], keyOf: (event: WakeEvent) => Key) {
  const groups = new Map<Key, WakeEvent[]>();
  for (const event of events) {
    const key = keyOf(event);
    groups.set(key, [...(groups.get(key) ?? []), event]);
  }
  return groups;
}

export const eventsByDate = (events: WakeEvent[]) => groupBy(events, ({ date }) => date);

const earliest = (events: WakeEvent[]) =>
  events.reduce((a, b) => (b.firstRingAt < a.firstRingAt ? b : a));

/** A waking as it is shown: its earliest event, with the snoozes and backups of them all. */
export interface RecordedWaking extends WakeEvent {
  otherAlarms: number;
}

export const wakingsIn = (events: WakeEvent[]): RecordedWaking[] =>
  [...groupBy(events, ({ outcome, closedAt }) => outcome + closedAt).values()].map((group) => ({
    ...earliest(group),
    otherAlarms: group.length - 1,
    snoozes: group.reduce((sum, { snoozes }) => sum + snoozes, 0),
    backupsUsed: group.reduce((sum, { backupsUsed }) => sum + backupsUsed, 0),
  }));

/** The events that decide a day. An afternoon nap does not change the morning's result. */
export function decidingEvents(day: WakeEvent[]) {
  const start = Math.min(...day.map(({ firstRingAt }) => firstRingAt));
  return day.filter(({ firstRingAt }) => firstRingAt <= start + MORNING_SPAN);
}

/** Null is a day with no alarm. */
export function dayOutcome(day: WakeEvent[]): 'confirmed' | 'missed' | null {
  if (day.length === 0) return null;
  return decidingEvents(day).some(isSuccess) ? 'confirmed' : 'missed';
}

/** Successful days since the last missed one. Until one is found, older events could add to it. */
export function streakIn(events: WakeEvent[]): { days: number; reachedMiss: boolean } {
  const newestFirst = [...eventsByDate(events)].sort(([a], [b]) => (a < b ? 1 : -1));
  const miss = newestFirst.findIndex(([, day]) => dayOutcome(day) === 'missed');
  return { days: miss < 0 ? newestFirst.length : miss, reachedMiss: miss >= 0 };
}

/** In seconds, each waking counted once, or null with no success among the events. */
export function medianTimeToRise(events: WakeEvent[]): number | null {
  const times = wakingsIn(events)
    .flatMap(({ timeToRiseSec }) => timeToRiseSec ?? [])
    .sort((a, b) => a - b);
  const low = times[Math.ceil(times.length / 2) - 1];
  const high = times[Math.floor(times.length / 2)];
  return low === undefined || high === undefined ? null : Math.round((low + high) / 2);
}

export const eventsBetween = (events: WakeEvent[], first: string, last: string) =>
  events.filter(({ date }) => date >= first && date <= last);

/** The first of the days that the median covers, today being the last. */
export const medianStart = (today: string) => addDays(today, 1 - MEDIAN_DAYS);
