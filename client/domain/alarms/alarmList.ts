/**
 * An alarm as the list shows it: its next morning, and how much of that the system really holds.
 */
import { type Alarm, type Occurrence, repeats, skippedOccurrence } from './alarm';
import { type MorningKey, nextMorning } from '../waking/morning';
import { ladder, type PendingRing, type Rung } from '../rings/ring';
import type { Moment } from '../time';

export interface HeldRung extends Rung {
  booked: boolean;
}

export interface NextMorning extends Occurrence {
  rungs: HeldRung[];
}

export interface ListedAlarm {
  alarm: Alarm;
  next: NextMorning | null;
  skippedDate: string | null;
}

/** Marks the rungs that the system holds, at the intensity it holds them. */
export function asHeld(rungs: Rung[], alarmId: string, held: PendingRing[]): HeldRung[] {
  const own = held.filter((one) => one.alarmId === alarmId);
  return rungs.map((rung) => {
    const ring = own.find((one) => one.fireAt === rung.fireAt && one.kind === rung.kind);
    return { ...rung, intensity: ring?.intensity ?? rung.intensity, booked: ring !== undefined };
  });
}

export function listAlarm(
  alarm: Alarm,
  { confirmed, held, moment }: { confirmed: MorningKey[]; held: PendingRing[]; moment: Moment },
): ListedAlarm {
  const next = nextMorning(alarm, confirmed, moment);
  return {
    alarm,
    next: next && { ...next, rungs: asHeld(ladder(alarm, next.firstRingAt), alarm.id, held) },
    skippedDate: skippedOccurrence(alarm, moment)?.date ?? null,
  };
}

/** The routine first, then one-time alarms, each by time. A switch never moves a row. */
export const inListOrder = (alarms: Alarm[]) =>
  [...alarms].sort(
    (a, b) => Number(repeats(b)) - Number(repeats(a)) || a.hour - b.hour || a.minute - b.minute,
  );
