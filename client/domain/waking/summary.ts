/** A waking as the screens show it. */
import { type ListedStep, listStep } from '../alarms/alarmList';
import { soundOf } from '../rings/ladder';
import type { Firing, PendingRing } from '../rings/ring';
import { isAmong, snoozesLeft } from './morning';
import { latestRing, type Phase, phaseOf, queueOf, type Waking } from './waking';

export interface WakingSummary {
  phase: Phase;
  /** Of the alarm that rang last. */
  label: string;
  lastRingAt: number;
  sounding: boolean;
  toCome: ListedStep[];
  /** Of the next ring's morning. Null is unlimited. */
  snoozesLeft: number | null;
}

/** Null for a waking that has not rung and has no ring to come. */
export function summarize(
  waking: Waking,
  phone: { now: number; rings: PendingRing[]; sounding: Firing[] },
): WakingSummary | null {
  const queue = queueOf(waking, phone.now);
  const lead = latestRing(waking) ?? queue[0];
  if (!lead) return null;
  const phase = phaseOf(waking, phone.now);
  const sounding = phone.sounding.some((firing) => isAmong(firing, waking.mornings));
  return {
    phase: sounding && (phase === 'waiting' || phase === 'snoozed') ? 'ringing' : phase,
    label: lead.morning.settings.label,
    lastRingAt: lead.step.fireAt,
    sounding,
    toCome: queue.map(({ morning, step: { kind, fireAt } }) =>
      listStep({ kind, fireAt, ...soundOf(morning.settings, kind) }, morning.alarmId, phone.rings),
    ),
    snoozesLeft: snoozesLeft((queue[0] ?? lead).morning),
  };
}
