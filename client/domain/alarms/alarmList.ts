/**
 * An alarm as the list shows it: its next morning, and how much of that the system really holds.
 */
import { ladder, type LadderStep } from '../rings/ladder';
import { isHeld, type PendingRing } from '../rings/ring';
import type { Moment } from '../time';
import { type MorningKey, nextMorning } from '../waking/morning';
import { type Alarm, type Occurrence, type Pause, repeats } from './alarm';
import { remainingPause } from './pause';

export interface ListedStep extends LadderStep {
  booked: boolean;
}

export interface NextMorning extends Occurrence {
  steps: ListedStep[];
}

export interface ListedAlarm {
  alarm: Alarm;
  next: NextMorning | null;
  pause: Pause | null;
}

/** Marks a step that the system holds, at the intensity it holds it. */
export function listStep(step: LadderStep, alarmId: string, rings: PendingRing[]): ListedStep {
  const ring = rings.find(
    (one) =>
      one.next?.fireAt === step.fireAt &&
      one.alarmId === alarmId &&
      one.kind === step.kind &&
      isHeld(one),
  );
  return { ...step, intensity: ring?.intensity ?? step.intensity, booked: ring !== undefined };
}

export function listAlarm(
  alarm: Alarm,
  { confirmed, rings, moment }: { confirmed: MorningKey[]; rings: PendingRing[]; moment: Moment },
): ListedAlarm {
  const next = nextMorning(alarm, confirmed, moment);
  return {
    alarm,
    next: next && {
      ...next,
      steps: ladder(alarm, next.firstRingAt).map((step) => listStep(step, alarm.id, rings)),
    },
    pause: remainingPause(alarm, moment),
  };
}

export const byTimeOfDay = (a: Alarm, b: Alarm) => a.hour - b.hour || a.minute - b.minute;

/** The ids of the one-time alarms that are off. */
export const oneTimeOffIds = (list: ListedAlarm[]) =>
  list.flatMap(({ alarm }) => (alarm.enabled || repeats(alarm) ? [] : alarm.id));

/** Moves these alarms to the end of the list. */
export const moveToEnd = (list: ListedAlarm[], ids: string[]) =>
  [...list].sort((a, b) => Number(ids.includes(a.alarm.id)) - Number(ids.includes(b.alarm.id)));
