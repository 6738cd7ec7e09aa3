import type { Permission, Readiness, SystemSetting } from '@/domain/rings/readiness';
import type { Activity, Countdown, PendingRing, Ring, RingChanges } from '@/domain/rings/ring';

/**
 * `superseded` means that the journal has a newer entry, and nothing was changed. After
 * `bookingRefused`, an alarm whose new rings could not be booked keeps its old ones.
 */
export type ChangeResult = 'done' | 'superseded' | 'bookingRefused' | 'cancelRefused';

/**
 * The phone's own alarm scheduler, with our native code on top. docs/native.md says what that code
 * does by itself. A ring that finds no room is kept and booked later, which is no refusal.
 */
export interface AlarmScheduler {
  schedule(ring: Ring): Promise<ChangeResult>;
  /** Removes a ring, a whole weekly series included. An unknown id is a success. */
  cancel(systemId: string): Promise<ChangeResult>;
  /** Books and cancels in one call, booking first, so that the system gets only the difference. */
  apply(changes: RingChanges): Promise<ChangeResult>;
  /** Every scheduled ring still to fire, with its status in the system. */
  listPending(): Promise<PendingRing[]>;
  /** Signals new activity: a ring started, was stopped or snoozed, or timed out. */
  onStopped(handler: () => void): () => void;
  readActivity(): Promise<Activity>;
  /** Drops the journal up to and including this entry. */
  acknowledge(entryId: string): Promise<void>;
  /** Does what Stop on the system's ringing screen does. */
  stop(): Promise<void>;
  /** Replaces the Lock Screen countdown. */
  setCountdown(countdown: Countdown | null): Promise<void>;
  /** The wake-up screen was left, so the app may no longer show over the lock. */
  hideOverLock(): Promise<void>;
  getReadiness(): Promise<Readiness>;
  requestPermission(): Promise<Permission>;
  openSettings(setting: SystemSetting): Promise<void>;
}
