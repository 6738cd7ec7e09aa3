/** What to book, cancel and silence so that the system holds the plan. */
import { isAmong } from '../waking/morning';
import { expectsRing } from '../waking/waking';
import { awaitedFiring, type DifferenceContext, type RingDifference, specOf } from './difference';
import type { Firing, PendingRing, RingSpec } from './ring';

export interface WantedChanges {
  book: RingSpec[];
  cancel: string[];
  silence: string[];
  /** Those of `cancel` that must go even if their replacements cannot be booked. */
  cancelAnyway: string[];
}

interface ChangeContext extends Omit<DifferenceContext, 'orphans'> {
  sounding: Firing[];
  /** Whether the agenda is stored. If not, a relaunch will want the old alarms' rings back. */
  stored: boolean;
}

export function changesFor(
  { slots, surplus }: RingDifference,
  { waking, confirmed, sounding, stored }: ChangeContext,
): WantedChanges {
  const live = waking?.mornings ?? [];
  const isConfirmed = ({ next, overdue }: PendingRing) =>
    [next, overdue].some((firing) => firing && isAmong(firing, confirmed));
  const mayCancel = (ring: PendingRing) =>
    stored || isConfirmed(ring) || (ring.next !== undefined && isAmong(ring.next, live));

  const open = slots.filter(({ matches }) => !matches);
  const leaving = [...surplus, ...open.flatMap(({ pending }) => pending ?? [])].filter(mayCancel);
  const missing = open.filter(
    ({ wanted, pending }) =>
      !pending || mayCancel(pending) || pending.next?.fireAt !== wanted.next.fireAt,
  );
  // A weekly ring that is late would take this morning's firing with it, so a copy stays.
  const late = leaving.flatMap((ring): RingSpec[] => {
    const firing = awaitedFiring(ring, waking);
    if (!firing || firing.fireAt <= (waking?.answeredAt ?? 0)) return [];
    const { alarmId: _alarm, kind: _kind, ...when } = firing;
    return [{ ...specOf(ring), timing: { type: 'fixed', ...when } }];
  });
  const isAnswered = (firing: Firing) =>
    isAmong(firing, confirmed) || (waking && isAmong(firing, live) && !expectsRing(waking, firing));

  return {
    book: [...missing.map(({ wanted }) => wanted.ring), ...late],
    cancel: leaving.map(({ systemId }) => systemId),
    silence: sounding.filter(isAnswered).map(({ alarmId }) => alarmId),
    cancelAnyway: leaving.filter(isConfirmed).map(({ systemId }) => systemId),
  };
}

export const changesNothing = ({ book, cancel, silence }: WantedChanges) =>
  book.length + cancel.length + silence.length === 0;
