/** The system's rings as the sleeper reads them: by morning, each with what is wrong with it. */
import type { ToneId } from '../alarms/alarm';
import { morningId, morningOf } from '../waking/morning';
import { byFireTime, type PendingRing, type Ring } from './ring';
import { type RingDifference, type SlotStatus, statusOf } from './difference';
import type { PlannedRing } from './plan';

export type RingStatus = SlotStatus | 'unknown';

export interface ReportedRing extends Pick<Ring, 'kind' | 'fireAt' | 'intensity'> {
  status: RingStatus;
  /** When it should fire. It differs from `fireAt` for a ring at the wrong time. */
  wantedAt: number;
}

export interface ReportedMorning {
  id: string;
  alarmId: string;
  firstRingAt: number;
  toneId: ToneId;
  /** What the system shows for it, which is all there is to go by once its alarm is gone. */
  title: string;
  rings: ReportedRing[];
}

/** Soonest first. */
export function reportMornings({ slots, surplus, spared }: RingDifference, now: number) {
  const line = (ring: PlannedRing | PendingRing, status: RingStatus, shown = ring) => ({
    ring,
    status,
    fireAt: shown.fireAt,
    intensity: shown.intensity,
  });
  const isAhead = (ring: PendingRing) => ring.fireAt > now;
  const lines = [
    ...slots.map((slot) => line(slot.wanted, statusOf(slot), slot.held ?? slot.wanted)),
    ...surplus.filter(isAhead).map((ring) => line(ring, 'unknown')),
    ...spared.filter(isAhead).map((ring) => line(ring, 'booked')),
  ].sort(byFireTime);

  const mornings = new Map<string, ReportedMorning>();
  for (const { ring, ...shown } of lines) {
    const key = morningOf(ring);
    const id = morningId(key);
    const morning = mornings.get(id) ?? {
      id,
      ...key,
      toneId: ring.toneId,
      title: ring.texts.title,
      rings: [],
    };
    morning.rings.push({ ...shown, kind: ring.kind, wantedAt: ring.fireAt });
    mornings.set(id, morning);
  }
  return [...mornings.values()];
}

export interface Tally {
  wanted: number;
  booked: number;
  missing: number;
  /** Missing, unknown, or held with the wrong time or sound. */
  wrong: number;
  /** Dropped by the system and since booked again. */
  repaired: number;
  /** The last backup that the system holds. */
  backupsReach: number | null;
}

export function tally({ slots, surplus }: RingDifference, lost: number, now: number): Tally {
  const booked = slots.filter((slot) => statusOf(slot) === 'booked').map(({ wanted }) => wanted);
  const missing = slots.filter(({ held }) => !held).length;
  const backups = booked.filter(({ kind }) => kind !== 'main').map(({ fireAt }) => fireAt);
  return {
    wanted: slots.length,
    booked: booked.length,
    missing,
    wrong: slots.length - booked.length + surplus.filter(({ fireAt }) => fireAt > now).length,
    repaired: Math.max(0, lost - missing),
    backupsReach: backups.length > 0 ? Math.max(...backups) : null,
  };
}

/** Why the last rebooking left the system short of the plan. */
export type RebookFailure = 'booking' | 'limit' | 'cancel' | 'system';
