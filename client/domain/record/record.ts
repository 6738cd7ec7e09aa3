/** What the Record shows, all derived from wake events. */
import { type DateSpan, weekOf } from '../calendar';
import { addDays } from '../time';
import { MORNING_SPAN } from '../waking/morning';
import { isSuccess, type WakeEvent } from './wakeEvent';

export const MEDIAN_DAYS = 30;

/** The event of a morning that has closed a second time. */
function merge(old: WakeEvent, event: WakeEvent): WakeEvent {
  // A clock that is set to just after a success brings its backups back, but not the morning.
  if (isSuccess(old)) return event.backupsOnly ? old : event;
  // A ring that comes late opens a missed morning again, which then knows only of that ring.
  return {
    ...event,
    backupsUsed: Math.max(old.backupsUsed, event.backupsUsed),
    snoozes: Math.max(old.snoozes, event.snoozes),
    backupsOnly: old.backupsOnly && event.backupsOnly,
  };
}

/** Newest first, one event per morning. Of two with the same id, the older must come first. */
export function mergeEvents(events: WakeEvent[]) {
  const byId = new Map<string, WakeEvent>();
  for (const event of events) {
    const old = byId.get(event.id);
    byId.set(event.id, old ? merge(old, event) : event);
  }
  return [...byId.values()].sort((a, b) => b.firstRingAt - a.firstRingAt);
}

/** Recorded before the clock was set back. Such an event is not counted, and a miss is hidden. */
export const isAfterClock = (event: WakeEvent, now: number) =>
  isSuccess(event) ? event.firstRingAt > now + MORNING_SPAN : event.closedAt > now;

function groupBy<Event>(events: Event[], keyOf: (event: Event) => string) {
  const groups = new Map<string, Event[]>();
  for (const event of events) {
    const key = keyOf(event);
    groups.set(key, [...(groups.get(key) ?? []), event]);
  }
  return groups;
}

const eventsByDate = (events: WakeEvent[]) => groupBy(events, ({ date }) => date);

const newestDateFirst = ([a]: [string, unknown], [b]: [string, unknown]) => (a < b ? 1 : -1);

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
  const newestFirst = [...eventsByDate(events)].sort(newestDateFirst);
  const miss = newestFirst.findIndex(([, day]) => dayOutcome(day) === 'missed');
  return { days: miss < 0 ? newestFirst.length : miss, reachedMiss: miss >= 0 };
}

/** In seconds, or null with no success among them. */
export function medianTimeToRise(wakings: RecordedWaking[]): number | null {
  const times = wakings.flatMap(({ timeToRiseSec }) => timeToRiseSec ?? []).sort((a, b) => a - b);
  const low = times[Math.ceil(times.length / 2) - 1];
  const high = times[Math.floor(times.length / 2)];
  return low === undefined || high === undefined ? null : Math.round((low + high) / 2);
}

/** The days that the median covers. */
export const medianSpan = (today: string): DateSpan => ({
  first: addDays(today, 1 - MEDIAN_DAYS),
  last: today,
});

/** A time to rise as the Record gives it: past the first minute, to the nearest minute. */
export const roundTimeToRise = (seconds: number) =>
  seconds < 60 ? seconds : Math.round(seconds / 60) * 60;

export const within = <Event extends WakeEvent>(events: Event[], { first, last }: DateSpan) =>
  events.filter(({ date }) => date >= first && date <= last);

/** The dates whose events a span's wakings need, since a waking can run past midnight. */
export const withDaysBeside = ({ first, last }: DateSpan): DateSpan => ({
  first: addDays(first, -1),
  last: addDays(last, 1),
});

/** A waking belongs to the date of its earliest ring. */
export const wakingsWithin = (events: WakeEvent[], span: DateSpan) =>
  within(wakingsIn(within(events, withDaysBeside(span))), span);

export interface RecordedWeek extends DateSpan {
  wakings: RecordedWaking[];
}

/** The span's wakings by week, newest first. A week with none is left out. */
export const weeksWithin = (events: WakeEvent[], span: DateSpan): RecordedWeek[] =>
  [...groupBy(wakingsWithin(events, span), ({ date }) => weekOf(date).first)]
    .sort(newestDateFirst)
    .map(([first, wakings]) => ({ ...weekOf(first), wakings }));

/** How many of the span's days had an alarm, and how many of those were a success. */
export function tallyDays(events: WakeEvent[], span: DateSpan) {
  const days = [...eventsByDate(within(events, span)).values()];
  return { days: days.length, up: days.filter((day) => dayOutcome(day) === 'confirmed').length };
}
