/** The system's rings grouped by morning, each with what is wrong with it. */
import { morningId } from '../waking/morning';
import type { RingDifference, Slot } from './difference';
import { byFireTime, type Firing, isHeld, type PendingRing, type RingSpec } from './ring';

type RingStatus = 'booked' | 'missing' | 'noRoom' | 'wrongTime' | 'wrongSound' | 'unknown';

/** A ring that differs only in timing type or texts sounds the same, so it counts as booked. */
export function statusOf({ wanted, pending }: Slot): RingStatus {
  if (!pending || !isHeld(pending)) return pending?.status === 'noRoom' ? 'noRoom' : 'missing';
  if (pending.next?.fireAt !== wanted.next.fireAt) return 'wrongTime';
  return pending.sound === wanted.ring.sound ? 'booked' : 'wrongSound';
}

export interface ReportedRing extends Pick<RingSpec, 'kind' | 'toneId' | 'intensity'> {
  status: RingStatus;
  fireAt: number;
  /** When it should fire. It differs from `fireAt` for a ring at the wrong time. */
  wantedAt: number;
}

export interface ReportedMorning {
  id: string;
  alarmId: string;
  firstRingAt: number;
  /** The ring's title, used as the label once its alarm has been deleted. */
  title: string;
  rings: ReportedRing[];
}

/** Soonest first. */
export function reportMornings({ slots, surplus, spared }: RingDifference) {
  const line = (wanted: Firing, ring: RingSpec & { next?: Firing }, status: RingStatus) => ({
    wanted,
    ring,
    status,
    fireAt: (ring.next ?? wanted).fireAt,
  });
  const unplanned = (rings: PendingRing[], status: RingStatus) =>
    rings.flatMap((ring) => (ring.next && isHeld(ring) ? line(ring.next, ring, status) : []));
  const lines = [
    ...slots.map((slot) =>
      line(slot.wanted.next, slot.pending ?? slot.wanted.ring, statusOf(slot)),
    ),
    ...unplanned(surplus, 'unknown'),
    ...unplanned(spared, 'booked'),
  ].sort(byFireTime);

  const mornings = new Map<string, ReportedMorning>();
  for (const { wanted, ring, status, fireAt } of lines) {
    const { alarmId, firstRingAt, kind } = wanted;
    const { toneId, intensity, texts } = ring;
    const id = morningId(wanted);
    const morning = mornings.get(id) ?? { id, alarmId, firstRingAt, title: texts.title, rings: [] };
    morning.rings.push({ kind, toneId, intensity, status, fireAt, wantedAt: wanted.fireAt });
    mornings.set(id, morning);
  }
  return [...mornings.values()];
}

interface Tally {
  wanted: number;
  booked: number;
  missing: number;
  /** Missing, unknown, without room, or held with the wrong time or sound. */
  wrong: number;
  /** Dropped by the system and since booked again. */
  repaired: number;
  /** Held at a fixed instant, so they would not follow a change of zone. */
  standIns: number;
}

export function tally({ slots, surplus }: RingDifference, lost: number): Tally {
  const having = (status: RingStatus) => slots.filter((slot) => statusOf(slot) === status);
  const booked = having('booked').length;
  const missing = having('missing').length;
  return {
    wanted: slots.length,
    booked,
    missing,
    wrong: slots.length - booked + surplus.filter((ring) => ring.next && isHeld(ring)).length,
    repaired: Math.max(0, lost - missing),
    standIns: slots.filter(({ pending }) => pending?.status === 'standIn').length,
  };
}

/** Why the last pass did not reach the plan. `app` is an error in our own code. */
export type RebookFailure = 'booking' | 'cancel' | 'system' | 'app';

/** The pass ended in an error, so the last reading of the system may be out of date. */
export const passErrored = (failure: string | null): failure is 'system' | 'app' =>
  failure === 'system' || failure === 'app';
