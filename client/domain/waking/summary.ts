/** A waking as the screens show it. */
import { type ListedStep, listStep } from '../alarms/alarmList';
import { soundOf } from '../rings/ladder';
import type { Firing, PendingRing } from '../rings/ring';
import { isAmong, snoozesLeft } from './morning';
import { startSecondCheck } from './transitions';
import { latestRing, type Phase, phaseOf, queueOf, type Waking } from './waking';

export interface WakingSummary {
  phase: Phase;
  /** Of the alarm that rang last. */
  label: string;
  lastRingAt: number;
  sounding: boolean;
  toCome: ListedStep[];
  /** The first ring to come that the system holds. No other may be promised. */
  nextRing: ListedStep | null;
  /** Of the ring that sounds or is snoozed. Null if there is no limit, or it is a backup. */
  snoozesLeft: number | null;
  /** When the second check opens, once a first success is waiting for it. */
  secondCheckAt: number | null;
  /** A success now would leave the waking open. */
  secondCheckFollows: boolean;
}

/** Null for a waking that has not rung and has no ring to come. */
export function summarize(
  waking: Waking,
  phone: { now: number; rings: PendingRing[]; sounding: Firing[] },
): WakingSummary | null {
  const queue = queueOf(waking, phone.now);
  const lead = latestRing(waking) ?? queue[0];
  if (!lead) return null;
  const byClock = phaseOf(waking, phone.now);
  const sounding = phone.sounding.some((firing) => isAmong(firing, waking.mornings));
  const phase = sounding && (byClock === 'waiting' || byClock === 'snoozed') ? 'ringing' : byClock;
  const toCome = queue.map(({ morning, step: { kind, fireAt } }) =>
    listStep({ kind, fireAt, ...soundOf(morning.settings, kind) }, morning.alarmId, phone.rings),
  );
  const current = phase === 'ringing' ? lead : queue[0];
  const { check, secondCheck } = waking;
  return {
    phase,
    label: lead.morning.settings.label,
    lastRingAt: lead.step.fireAt,
    sounding,
    toCome,
    nextRing: toCome.find(({ booked }) => booked) ?? null,
    snoozesLeft: current?.step.kind === 'main' ? snoozesLeft(current.morning) : null,
    secondCheckAt: check && secondCheck.state === 'pending' ? check.startedAt : null,
    secondCheckFollows: startSecondCheck(waking, 'confirmed', phone.now) !== null,
  };
}
