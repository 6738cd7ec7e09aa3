/** The plan set against what the system holds. Rebooking acts on it, and Reliability shows it. */
import {
  currentMorningOf,
  isAmong,
  type MorningKey,
  morningOf,
  RING_DURATION,
} from '../waking/morning';
import type { PendingRing } from './ring';
import type { PlannedRing } from './plan';
import { dateAt, type Moment } from '../time';

export interface Slot {
  wanted: PlannedRing;
  /** The ring that the system holds in its place. Unless `booked`, it is to be replaced. */
  held: PendingRing | null;
  booked: boolean;
}

export interface RingDifference {
  /** One for each wanted ring, in the plan's order. */
  slots: Slot[];
  /** Held, and to be cancelled. */
  surplus: PendingRing[];
  /** Held outside the plan and left alone. */
  spared: PendingRing[];
}

export interface DifferenceContext {
  moment: Moment;
  live: MorningKey[];
  confirmed: MorningKey[];
  orphans: string[];
}

type AnyRing = PlannedRing | PendingRing;

/** Native code hands the fields back in any order. */
const fingerprint = ({ wallClock, texts, ...ring }: AnyRing) =>
  [
    [ring.alarmId, ring.kind, ring.fireAt, ring.afterFirstMs, ring.sound],
    [ring.snoozeMin, ring.windowMin, wallClock?.weekday, wallClock?.hour, wallClock?.minute],
    Object.values(texts).sort(),
  ].join();

const sameMorningKey = (ring: AnyRing) =>
  [ring.alarmId, ring.kind, morningOf(ring).firstRingAt].join();

/** Fills each empty slot with a ring that has its key, and returns the rings left over. */
function fill(slots: Slot[], rings: PendingRing[], keyOf: (ring: AnyRing) => string) {
  if (rings.length === 0) return rings;
  const empty = new Map(slots.filter(({ held }) => !held).map((one) => [keyOf(one.wanted), one]));
  return rings.filter((ring) => {
    const slot = empty.get(keyOf(ring));
    if (!slot || slot.held) return true;
    slot.held = ring;
    slot.booked = keyOf === fingerprint;
    return false;
  });
}

export function compareRings(
  wanted: PlannedRing[],
  held: PendingRing[],
  { moment, live, confirmed, orphans }: DifferenceContext,
): RingDifference {
  const slots = wanted.map((ring): Slot => ({ wanted: ring, held: null, booked: false }));
  // Of two equal rings the sounding one is kept, since cancelling it would end the sound.
  const soundingFirst = [...held].sort((a, b) => (b.soundingSince ?? 0) - (a.soundingSince ?? 0));
  const unmatched = fill(slots, soundingFirst, fingerprint);

  // A phone can ring minutes late, so a live morning's ring that is due stays, sounding or not.
  const isDue = (ring: PendingRing) => ring.soundingSince !== null || ring.fireAt <= moment.now;
  const isSpared = (ring: PendingRing) =>
    (ring.kind === 'test' && ring.fireAt > moment.now - RING_DURATION) ||
    (orphans.includes(ring.alarmId) && !isAmong(morningOf(ring), confirmed)) ||
    (isDue(ring) && isAmong(currentMorningOf(ring), live));

  const sameDayKey = (ring: AnyRing) =>
    [ring.alarmId, ring.kind, dateAt(morningOf(ring).firstRingAt, moment.zone)].join();
  const stale = unmatched.filter((ring) => !isSpared(ring));
  const surplus = fill(slots, fill(slots, stale, sameMorningKey), sameDayKey);
  return { slots, surplus, spared: unmatched.filter(isSpared) };
}

export const isSettled = ({ slots, surplus }: RingDifference) =>
  surplus.length === 0 && slots.every(({ booked }) => booked);

export type SlotStatus = 'booked' | 'missing' | 'wrongTime' | 'wrongSound';

/**
 * How a slot looks to the sleeper. A ring that differs only in form or wording will be heard alike.
 */
export function statusOf({ wanted, held }: Slot): SlotStatus {
  if (!held) return 'missing';
  if (held.fireAt !== wanted.fireAt) return 'wrongTime';
  return held.sound === wanted.sound ? 'booked' : 'wrongSound';
}
