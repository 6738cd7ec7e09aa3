import type { Permission, Readiness, SystemSetting } from '@/domain/rings/readiness';
import type { Countdown, JournalEntry, PendingRing, Ring } from '@/domain/rings/ring';

export const REFUSALS = ['PermissionDenied', 'OverLimit', 'PastTime', 'DuplicateId'] as const;

export type Refusal = (typeof REFUSALS)[number];

/** The system would not book a ring, for a reason that it named. */
export class RingRefused extends Error {
  constructor(readonly code: Refusal) {
    super(code);
    this.name = 'RingRefused';
  }
}

/**
 * The phone's own alarm scheduler.
 *
 * When a ring is stopped or snoozed on the system's screen, native code acts alone:
 * 1. It writes a journal entry.
 * 2. For a snooze, it books a fixed copy of the ring `snoozeMin` ahead.
 * 3. It moves that morning's backups still to come to anchor + j × (`windowMin` + 1) minutes, where
 *    the anchor is the whole minute of the stop or of the snoozed ring. A backup that is already
 *    there stays; any other is booked as a fixed copy before the original is cancelled.
 * 4. For a stop, it starts the countdown and opens the app.
 */
export interface AlarmScheduler {
  /** Rejects with `RingRefused` where the reason is known. */
  schedule(ring: Ring): Promise<void>;
  /** Removes a ring, a whole weekly series included. An unknown id is a success. */
  cancel(systemId: string): Promise<void>;
  /** What the system holds, sounding rings included. It never shows a move half done. */
  listPending(): Promise<PendingRing[]>;
  /**
   * Ends a ring's sound and nothing more: a weekly ring stays booked, and nothing is journalled.
   */
  stop(systemId: string): Promise<void>;
  /** A nudge to read the journal: a ring was stopped, snoozed or fell silent. */
  onStopped(handler: () => void): () => void;
  /** The entries not yet acknowledged, in the order they were written. */
  readJournal(): Promise<JournalEntry[]>;
  acknowledge(entryIds: string[]): Promise<void>;
  /** Replaces the Lock Screen countdown. Showing the one that is already up changes nothing. */
  showCountdown(countdown: Countdown): Promise<void>;
  endCountdown(): Promise<void>;
  getReadiness(): Promise<Readiness>;
  requestPermission(): Promise<Permission>;
  openSettings(setting: SystemSetting): Promise<void>;
}
