/** What happened lately, kept so that someone who overslept can learn why. No labels, no places. */
import * as v from 'valibot';

import { instantField } from './fields';
import { type JournalEntry, RING_KINDS } from './rings/ring';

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
