import {
  type AlarmSettings,
  INTENSITIES,
  type Intensity,
  TONE_NAMES,
  type ToneId,
} from '../alarms/alarm';
import { MINUTE, type WallClock, wholeMinute } from '../time';

export const RING_KINDS = ['main', 'backup1', 'backup2'] as const;

export type RingKind = (typeof RING_KINDS)[number];

/** One step of a morning's ladder. */
export interface Rung {
  kind: RingKind;
  fireAt: number;
  intensity: Intensity;
}

/** Everything native code shows, already translated, since JavaScript is not running by then. */
export interface RingTexts {
  /** The alarm's label, or "Alarm"; a backup's has "Backup 1" after it. */
  title: string;
  stop: string;
  snooze: string;
  /** Heads the snooze countdown on iOS. */
  snoozed: string;
  /** "Wake-Up Check": heads the countdown and names its Android channel. */
  check: string;
  /** "Confirm by {time}". Native code puts the deadline in place of `{time}`. */
  confirmBy: string;
  /** Replaces the countdown once it has run out. */
  timeUp: string;
  /** Names Android's channel for rings. */
  channel: string;
}

/** A ring as it is handed to the system. */
export interface Ring {
  /** A lower-case UUID. A changed ring gets a new one. */
  systemId: string;
  alarmId: string;
  /** Only `main` offers Snooze. Stopping a `test` ring journals nothing and starts no check. */
  kind: RingKind | 'test';
  fireAt: number;
  /**
   * How long after its morning's first ring it fires. Rings belong to one morning when they agree
   * in `alarmId` and in their firing time less this.
   */
  afterFirstMs: number;
  /** With it the ring follows the local clock; without it `fireAt` is a fixed instant. */
  wallClock: WallClock | null;
  toneId: ToneId;
  intensity: Intensity;
  /** The tone's file without its extension, such as `glass_soft`. */
  sound: string;
  snoozeMin: number;
  windowMin: number;
  texts: RingTexts;
}

/** A ring that the system holds. `fireAt` is its next firing, or its only one if that has come. */
export interface PendingRing extends Ring {
  /** While it sounds, the instant it was due. */
  soundingSince: number | null;
}

/** A stop or snooze, written by native code as it happened. */
export interface JournalEntry {
  id: string;
  action: 'stop' | 'snooze';
  at: number;
  systemId: string;
  alarmId: string;
  /** The instant the ring was due less its `afterFirstMs`. With `alarmId` it names the morning. */
  firstRingAt: number;
}

/** The Lock Screen countdown of a check. */
export interface Countdown {
  startedAt: number;
  deadline: number;
  texts: RingTexts;
}

/** The time between a ring and its backup: the window and a minute to spare. */
export const backupGap = (windowMin: number) => (windowMin + 1) * MINUTE;

/** The main ring and its backups, each one level stronger than the last. */
export function ladder(
  settings: Pick<AlarmSettings, 'intensity' | 'windowMin' | 'backupCount'>,
  firstRingAt: number,
): Rung[] {
  return RING_KINDS.slice(0, settings.backupCount + 1).map((kind, step) => ({
    kind,
    fireAt: firstRingAt + step * backupGap(settings.windowMin),
    intensity: INTENSITIES[INTENSITIES.indexOf(settings.intensity) + step] ?? 'strong',
  }));
}

/** Lines up the backups still to come behind a stop or a snoozed ring, clear of its check. */
export const trail = <T extends { fireAt: number }>(
  backups: T[],
  anchor: number,
  windowMin: number,
) =>
  backups.map((backup, index) => ({
    ...backup,
    fireAt: wholeMinute(anchor) + (index + 1) * backupGap(windowMin),
  }));

export const soundName = (toneId: ToneId, intensity: Intensity) =>
  `${TONE_NAMES[toneId]}_${intensity}` as const;

export const byFireTime = (a: { fireAt: number }, b: { fireAt: number }) => a.fireAt - b.fireAt;
