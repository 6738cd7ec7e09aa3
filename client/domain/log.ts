/**
 * A log of recent activity, so that a user who overslept can see why. It has no labels or places.
 */
import * as v from 'valibot';

import { instantField } from './fields';
import { type JournalEntry, RING_KINDS } from './rings/ring';
import { dateAt, HOUR } from './time';

export const LOG_LENGTH = 200;

export const logEntrySchema = v.object({
  at: instantField,
  type: v.picklist([
    ...(['rang', 'mayHaveRung', 'stop', 'snooze', 'lost', 'clock', 'restart', 'damage'] as const),
    ...(['confirmed', 'honestExit', 'bookingRefused', 'cancelRefused', 'error'] as const),
  ]),
  kind: v.optional(v.picklist([...RING_KINDS, 'test'])),
  /** For an error: what the app was doing, and the error's name. */
  detail: v.optional(v.string()),
});

export type LogEntry = v.InferOutput<typeof logEntrySchema>;

/** Rings that were lost together, or records damaged together, make one entry. */
export const logEntriesFor = (journal: JournalEntry[]): LogEntry[] =>
  journal
    .filter(({ type }, index) => {
      const isFinding = type === 'lost' || type === 'damage';
      return !isFinding || journal[index - 1]?.type !== type;
    })
    .slice(-LOG_LENGTH)
    .map(({ at, type, firing }) => ({
      at,
      type,
      kind: type === 'lost' ? undefined : firing?.kind,
    }));

export interface LogLine extends LogEntry {
  /** How often it happened in a row. `at` is the latest time. */
  count: number;
}

const FAULTS: LogEntry['type'][] = ['lost', 'damage', 'bookingRefused', 'cancelRefused', 'error'];

export const isFault = ({ type }: LogEntry) => FAULTS.includes(type);

/** Newest first. A fault that repeats within an hour, with nothing in between, makes one line. */
export function logLines(entries: LogEntry[]): LogLine[] {
  const lines: LogLine[] = [];
  for (const entry of [...entries].reverse()) {
    const later = lines.at(-1);
    const isSame = later?.type === entry.type && later.detail === entry.detail;
    if (isSame && isFault(entry) && Math.abs(later.at - entry.at) < HOUR) later.count++;
    else lines.push({ ...entry, count: 1 });
  }
  return lines;
}

/** Runs of lines that share a date. A date comes twice if the clock was set back. */
export function linesByDay(lines: LogLine[], zone: string) {
  const days: { date: string; lines: LogLine[] }[] = [];
  for (const line of lines) {
    const date = dateAt(line.at, zone);
    const day = days.at(-1);
    if (day?.date === date) day.lines.push(line);
    else days.push({ date, lines: [line] });
  }
  return days;
}
