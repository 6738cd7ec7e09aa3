/** The verdict: whether the alarms will ring, with each known fault and its remedy. */
import { type Alarm, isPaused } from '../alarms/alarm';
import type { RingDifference, Slot } from './difference';
import type { Readiness, SystemSetting } from './readiness';
import { passErrored, type RebookFailure, statusOf } from './report';
import { byFireTime, type Firing } from './ring';

/** `checking` lasts until the system has answered about the latest change. */
type Outlook = 'willRing' | 'checking' | 'mayNotSound' | 'wontRing';

/** A page of the system's settings, another rebooking pass, or the list of alarms. */
export type Remedy = SystemSetting | 'retry' | 'alarms';

/** Worst first. A `willRing` cause is a problem that does not stop the ring from sounding. */
const CAUSES = {
  permission: { outlook: 'wontRing', remedy: 'permission' },
  nothingOn: { outlook: 'wontRing', remedy: 'alarms' },
  missing: { outlook: 'wontRing', remedy: 'retry' },
  wrongTime: { outlook: 'wontRing', remedy: 'retry' },
  doNotDisturb: { outlook: 'mayNotSound', remedy: 'doNotDisturb' },
  battery: { outlook: 'mayNotSound', remedy: 'battery' },
  system: { outlook: 'mayNotSound', remedy: 'retry' },
  app: { outlook: 'mayNotSound', remedy: 'retry' },
  unsaved: { outlook: 'mayNotSound', remedy: 'retry' },
  backup: { outlook: 'mayNotSound', remedy: 'retry' },
  noRoom: { outlook: 'mayNotSound', remedy: 'alarms' },
  checking: { outlook: 'checking', remedy: 'retry' },
  notSkipped: { outlook: 'willRing', remedy: 'retry' },
  cancel: { outlook: 'willRing', remedy: 'retry' },
  outdated: { outlook: 'willRing', remedy: 'retry' },
  ringChannel: { outlook: 'willRing', remedy: 'ringChannel' },
  fullScreen: { outlook: 'willRing', remedy: 'fullScreen' },
  notifications: { outlook: 'willRing', remedy: 'notifications' },
  liveActivities: { outlook: 'willRing', remedy: 'liveActivities' },
} as const satisfies Record<string, { outlook: Outlook; remedy: Remedy }>;

type Cause = keyof typeof CAUSES;

/** Outside Reliability these get no notice, and show only in the verdict of an alarm they touch. */
const QUIET: Cause[] = [
  'nothingOn',
  'noRoom',
  'checking',
  'ringChannel',
  'fullScreen',
  'notifications',
  'liveActivities',
];

/** A cause is left out when a worse one, listed here, already accounts for it. */
const EXPLAINED_BY: Partial<Record<Cause, Cause[]>> = {
  missing: ['permission'],
  wrongTime: ['permission'],
  backup: ['permission', 'missing', 'wrongTime'],
  outdated: ['permission', 'missing', 'wrongTime', 'backup'],
  cancel: ['notSkipped'],
  ringChannel: ['permission'],
  notifications: ['permission'],
};

export interface Fault {
  cause: Cause;
  outlook: Outlook;
  remedy: Remedy;
  /** It gets a notice outside Reliability too. */
  urgent: boolean;
  /** When the first ring that it concerns is due, or null if it concerns them all. */
  firstAt: number | null;
}

export interface Verdict {
  outlook: Outlook;
  /** Worst first. */
  faults: Fault[];
  wanted: number;
  booked: number;
}

/** What is known of the phone, apart from its rings. */
export interface Conditions {
  /** Null until the scheduler has answered once. */
  readiness: Readiness | null;
  failure: RebookFailure | null;
  unsaved: boolean;
  /** A pass is under way, and the one before it did not fail. */
  awaitingPass: boolean;
}

/** A ring that the phone will sound although it is no longer wanted. */
interface StrayRing extends Firing {
  /** It falls on a date that the user has skipped or paused. */
  paused: boolean;
}

/** The only verdict that may be shown in green. */
export const isAllClear = ({ faults }: Verdict) => faults.length === 0;

export const isAtRisk = ({ outlook }: { outlook: Outlook }) =>
  outlook === 'wontRing' || outlook === 'mayNotSound';

/** The latest reading of the system failed, so the counts are from an earlier one. */
export const isStale = ({ faults }: Verdict) => faults.some(({ cause }) => passErrored(cause));

/** Soonest first. */
export function strayRings({ surplus }: RingDifference, alarms: Alarm[]): StrayRing[] {
  const pauseOf = (id: string) => alarms.find((alarm) => alarm.id === id)?.pause;
  return surplus
    .flatMap(({ next }) => next ?? [])
    .map((next) => ({ ...next, paused: isPaused(pauseOf(next.alarmId), next.date) }))
    .sort(byFireTime);
}

function causeOf(slot: Slot): Cause | null {
  const status = statusOf(slot);
  if (status === 'noRoom') return status;
  if (status === 'missing' || status === 'wrongTime') {
    return slot.wanted.ring.kind === 'main' ? status : 'backup';
  }
  return status === 'booked' && slot.matches ? null : 'outdated';
}

/** The verdict on these wanted rings. */
export function verdictOn(slots: Slot[], strays: StrayRing[], conditions: Conditions): Verdict {
  const { readiness, failure, unsaved, awaitingPass } = conditions;
  const found = new Map<Cause, number | null>();
  const note = (cause: Cause) => found.set(cause, null);

  function noteRing(cause: Cause | null, { fireAt }: Firing) {
    // After a pass that ended in an error, the system may hold more than it last reported.
    if (!cause || (passErrored(failure) && isAtRisk(CAUSES[cause]))) return;
    if (!readiness || (awaitingPass && cause !== 'noRoom')) note('checking');
    else found.set(cause, Math.min(fireAt, found.get(cause) ?? Infinity));
  }

  if (passErrored(failure)) note(failure);
  else if (!readiness) note('checking');
  if (readiness && readiness.permission !== 'granted') note('permission');
  readiness?.warnings.forEach(note);
  if (unsaved) note('unsaved');
  if (slots.length === 0) note('nothingOn');
  slots.forEach((slot) => noteRing(causeOf(slot), slot.wanted.next));
  strays.forEach((stray) => noteRing(stray.paused ? 'notSkipped' : 'cancel', stray));

  const faults = (Object.keys(CAUSES) as Cause[])
    .filter((cause) => found.has(cause) && !EXPLAINED_BY[cause]?.some((worse) => found.has(worse)))
    .map((cause) => ({
      cause,
      ...CAUSES[cause],
      urgent: !QUIET.includes(cause),
      firstAt: found.get(cause) ?? null,
    }));
  return {
    outlook: faults[0]?.outlook ?? 'willRing',
    faults,
    wanted: slots.length,
    booked: slots.filter((slot) => statusOf(slot) === 'booked').length,
  };
}

/** The rings of each alarm's next morning, by alarm id. A morning under way is not the next. */
export function nextMorningSlots({ slots }: RingDifference, now: number) {
  const byAlarm = new Map<string, Slot[]>();
  for (const slot of slots) {
    const { alarmId, firstRingAt } = slot.wanted.next;
    const known = byAlarm.get(alarmId) ?? [];
    const soonest = known[0]?.wanted.next.firstRingAt ?? Infinity;
    if (firstRingAt <= now || firstRingAt > soonest) continue;
    byAlarm.set(alarmId, firstRingAt === soonest ? [...known, slot] : [slot]);
  }
  return byAlarm;
}
