/** The plan set against the pending rings. Rebooking acts on it, and Reliability shows it. */
import { sameValue } from '../sameValue';
import { isAmong, type MorningKey } from '../waking/morning';
import { expectsRing, type Waking } from '../waking/waking';
import type { PlannedRing } from './plan';
import type { Firing, PendingRing, RingSpec } from './ring';

export interface Slot {
  wanted: PlannedRing;
  /** The ring that was handed over in its place. Unless it `matches`, it is to be replaced. */
  pending: PendingRing | null;
  matches: boolean;
}

export interface RingDifference {
  /** One for each wanted ring. */
  slots: Slot[];
  /** Pending, and to be cancelled. */
  surplus: PendingRing[];
  /** Pending outside the plan, and left alone. */
  spared: PendingRing[];
}

export interface DifferenceContext {
  waking: Waking | null;
  confirmed: MorningKey[];
  /** Alarms lost to damage. */
  orphans: string[];
}

export function specOf(pending: PendingRing): RingSpec {
  const { systemId: _id, status: _status, next: _next, overdue: _overdue, ...ring } = pending;
  return ring;
}

const leftOutOf = ({ timing }: RingSpec) => (timing.type === 'weekly' ? timing.leftOut : []);

const withoutLeftOut = (ring: RingSpec) => ({ ...ring, timing: { ...ring.timing, leftOut: null } });

/** Every field counts, except that a ring may also leave out mornings that are over. */
function isAsWanted(pending: PendingRing, { ring, next }: PlannedRing) {
  const leftOut = leftOutOf(pending);
  return (
    sameValue(withoutLeftOut(specOf(pending)), withoutLeftOut(ring)) &&
    leftOutOf(ring).every((instant) => leftOut.includes(instant)) &&
    !leftOut.includes(next.firstRingAt)
  );
}

function timingKey({ alarmId, kind, timing }: RingSpec) {
  return [alarmId, kind, timing.type === 'weekly' ? timing.weekday : timing.date].join();
}

const dateKey = ({ alarmId, kind, date }: Firing) => [alarmId, kind, date].join();

/** The firing of a live morning that a ring may yet begin, late. */
export const awaitedFiring = ({ overdue }: PendingRing, waking: Waking | null) =>
  overdue && waking && expectsRing(waking, overdue) ? overdue : null;

/** Whether a ring outside the plan has to stay. */
function isSpared(ring: PendingRing, { waking, confirmed, orphans }: DifferenceContext) {
  const firing = ring.next ?? ring.overdue;
  return (
    ring.kind === 'test' ||
    (orphans.includes(ring.alarmId) && !(firing && isAmong(firing, confirmed))) ||
    (!ring.next && awaitedFiring(ring, waking) !== null)
  );
}

/** Rings that have not changed keep their identity, so a pair is compared only once. */
const lastMatches = new WeakMap<PlannedRing, PendingRing>();

/** Gives each wanted ring its equal, and takes that out of `unmatched`. */
function matchRings(plan: PlannedRing[], unmatched: Set<PendingRing>): Slot[] {
  const slotOf = (wanted: PlannedRing, ring?: PendingRing): Slot =>
    ring && unmatched.delete(ring)
      ? { wanted, pending: ring, matches: true }
      : { wanted, pending: null, matches: false };
  const known = plan.map((wanted) => slotOf(wanted, lastMatches.get(wanted)));

  const byTiming = new Map<string, PendingRing[]>();
  for (const ring of unmatched) {
    const key = timingKey(ring);
    byTiming.set(key, [...(byTiming.get(key) ?? []), ring]);
  }
  return known.map((slot) => {
    if (slot.matches) return slot;
    const { wanted } = slot;
    const candidates = byTiming.get(timingKey(wanted.ring));
    const equal = candidates?.find((ring) => unmatched.has(ring) && isAsWanted(ring, wanted));
    if (equal) lastMatches.set(wanted, equal);
    return slotOf(wanted, equal);
  });
}

export function compareRings(
  plan: PlannedRing[],
  rings: PendingRing[],
  context: DifferenceContext,
): RingDifference {
  const unmatched = new Set(rings);
  const slots = matchRings(plan, unmatched);
  const spared = [...unmatched].filter((ring) => isSpared(ring, context));
  spared.forEach((ring) => unmatched.delete(ring));
  const byDate = new Map([...unmatched].map((ring) => [ring.next && dateKey(ring.next), ring]));
  for (const slot of slots) {
    const outdated = slot.pending ? undefined : byDate.get(dateKey(slot.wanted.next));
    if (outdated && unmatched.delete(outdated)) slot.pending = outdated;
  }
  return { slots, surplus: [...unmatched], spared };
}
