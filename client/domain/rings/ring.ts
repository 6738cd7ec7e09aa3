/** What the app and the phone's scheduler say to each other. It crosses the bridge as JSON. */
import type { Intensity, Pause, ToneId } from '../alarms/alarm';
import { MINUTE, type Moment, type TimeOfDay } from '../time';

export const RING_KINDS = ['main', 'backup1', 'backup2'] as const;

export type RingKind = (typeof RING_KINDS)[number];

/** How long an unanswered ring sounds, and so how late one may still start. */
export const RING_DURATION = 15 * MINUTE;

/** Everything native code shows, already translated, since JavaScript is not running by then. */
export interface RingTexts {
  /** The alarm's label, or "Alarm"; a backup's has "Backup 1" after it. */
  title: string;
  stop: string;
  snooze: string;
  /** Heads the snooze's countdown. */
  snoozed: string;
  /** "Wake-Up Check": heads the check's countdown and names its Android channel. */
  check: string;
  /** "Confirm by {time}". Native code puts the deadline in place of `{time}`. */
  confirmBy: string;
  /** Replaces the countdown once it has run out. */
  timeUp: string;
  /** Names Android's channel for rings. */
  channel: string;
}

/** One time that a ring is due, and the morning that this belongs to. */
export interface Firing {
  alarmId: string;
  kind: RingKind | 'test';
  fireAt: number;
  firstRingAt: number;
  date: string;
  zone: string;
}

/** The alarm's clock time, and the minutes that pass between it and this ring. */
interface ClockTime extends TimeOfDay {
  offsetMin: number;
}

export interface WeeklyTiming extends ClockTime {
  type: 'weekly';
  weekday: number;
  /** Here `until` is the date of the alarm's first morning back. */
  pause?: Pause;
  /** The first-ring instants of mornings that it does not ring for. */
  leftOut: number[];
}

/** The phone works out the instant in whatever zone it is in. Only a fixed ring keeps its own. */
export type Timing =
  | WeeklyTiming
  | (ClockTime & { type: 'once'; date: string })
  | ({ type: 'fixed' } & Omit<Firing, 'alarmId' | 'kind'>);

/** A ring as it is handed to the system. */
export interface Ring {
  /** A lower-case UUID. A changed ring gets a new one. */
  systemId: string;
  alarmId: string;
  /** A `test` ring belongs to no morning. */
  kind: RingKind | 'test';
  timing: Timing;
  toneId: ToneId;
  intensity: Intensity;
  /** The tone's file without its extension, such as `glass_soft`. */
  sound: string;
  snoozeMin: number;
  /** At 0 it offers no Snooze. Absent means no limit. */
  snoozesLeft?: number;
  windowMin: number;
  texts: RingTexts;
}

export type RingSpec = Omit<Ring, 'systemId'>;

/**
 * How the system holds a ring's next firing. A `standIn` keeps its instant through travel. Native
 * code tries `noRoom` and `refused` again whenever it runs.
 */
export type HoldStatus = 'held' | 'standIn' | 'noRoom' | 'refused';

/** A ring that has been handed over and is still to fire. */
export interface PendingRing extends Ring {
  status: HoldStatus;
  next?: Firing;
  /** A firing that is due and may yet begin, since phones ring late. */
  overdue?: Firing;
}

export const isHeld = ({ status }: PendingRing) => status === 'held' || status === 'standIn';

/**
 * Written by native code as things happen. `clock` is a change of the clock or the zone, `damage`
 * one native record that could not be read, and `lost` a ring that the system dropped.
 */
export type JournalEntry = { id: string; at: number; zone: string } & (
  | { type: 'clock' | 'restart' | 'damage'; firing?: undefined }
  | { type: 'rang' | 'mayHaveRung' | 'stop' | 'snooze' | 'lost'; firing: Firing }
);

/** What the Lock Screen counts down. A second check's appears only at `startedAt`. */
export interface Countdown {
  type: 'check' | 'snooze' | 'secondCheck';
  startedAt: number;
  deadline: number;
  texts: RingTexts;
}

/** What has happened on the phone up to a moment, read in one piece. */
export interface Activity extends Moment {
  /** The entries not yet acknowledged, in the order they were written. */
  journal: JournalEntry[];
  sounding: Firing[];
  countdown?: Countdown;
}

/** All that one pass changes. */
export interface RingChanges {
  book: Ring[];
  cancel: string[];
  /** The alarms whose sound is to end. Cancelling a ring does not end its sound. */
  silence: string[];
  /** The newest journal entry that the changes take into account, or '' if there is none. */
  lastEntryId: string;
}

export const byFireTime = (a: { fireAt: number }, b: { fireAt: number }) => a.fireAt - b.fireAt;
