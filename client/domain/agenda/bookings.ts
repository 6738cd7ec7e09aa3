/** What the system was last seen to hold for the app, kept to notice a ring that it drops. */
import * as v from 'valibot';

import { instantField } from '../fields';
import { type Morning, morningKeySchema, morningOf, sameMorning } from '../waking/morning';
import { type PendingRing, RING_KINDS } from '../rings/ring';
import type { RingDifference } from '../rings/difference';
import { DAY, weekdayOf } from '../time';

export const bookingSchema = v.object({
  ...morningKeySchema.entries,
  systemId: v.string(),
  kind: v.picklist(RING_KINDS),
  fireAt: instantField,
  weekly: v.boolean(),
  /** The app is about to replace it, so its absence proves nothing. */
  leaving: v.boolean(),
});

export type Booking = v.InferOutput<typeof bookingSchema>;

export function bookingsIn({ slots }: RingDifference): Booking[] {
  return slots.flatMap(({ wanted, held, booked }) =>
    held && sameMorning(morningOf(held), morningOf(wanted))
      ? {
          ...morningOf(held),
          systemId: held.systemId,
          kind: wanted.kind,
          fireAt: held.fireAt,
          weekly: held.wallClock?.weekday != null,
          leaving: !booked,
        }
      : [],
  );
}

/** Whether the booking rang for this morning, in its first week or a later one. */
function serves(booking: Booking, morning: Morning) {
  const days = Math.round((morning.firstRingAt - booking.firstRingAt) / DAY);
  return booking.alarmId === morning.alarmId && (booking.weekly ? days % 7 : days) === 0;
}

interface Evidence {
  held: PendingRing[];
  /** The mornings stopped or snoozed since the last look, whose backups native code has moved. */
  answered: Morning[];
  now: number;
  /** The clock or the zone jumped, so a one-off ring may have fired ahead of its instant. */
  jumped: boolean;
}

/** The bookings that are gone although they neither fired for the last time nor were moved. */
export function findLost(bookings: Booking[], { held, answered, now, jumped }: Evidence) {
  const heldIds = new Set(held.map((ring) => ring.systemId));
  const wasMoved = (booking: Booking, morning: Morning) => {
    const rung = morning.rungs.find(({ kind }) => kind === booking.kind);
    if (!rung || rung.kind === 'main' || !serves(booking, morning)) return false;
    if (rung.fireAt - morning.firstRingAt === booking.fireAt - booking.firstRingAt) return false;
    return (
      rung.fireAt <= now ||
      held.some((ring) => ring.kind === rung.kind && sameMorning(morningOf(ring), morning))
    );
  };
  return bookings.filter(
    (booking) =>
      !heldIds.has(booking.systemId) &&
      !booking.leaving &&
      (booking.weekly || (booking.fireAt > now && !jumped)) &&
      !answered.some((morning) => wasMoved(booking, morning)),
  );
}

/** Whether the system must have rung a morning that nobody answered. */
export function wasBooked(
  morning: Morning,
  { bookings, lost, held }: { bookings: Booking[]; lost: Booking[]; held: PendingRing[] },
): boolean {
  const weeklyRingStands = held.some(
    ({ alarmId, kind, wallClock }) =>
      alarmId === morning.alarmId &&
      kind === 'main' &&
      wallClock?.hour === morning.settings.hour &&
      wallClock.minute === morning.settings.minute &&
      wallClock.weekday === weekdayOf(morning.date),
  );
  if (weeklyRingStands) return true;
  // A one-off ring that fired looks the same as one that was dropped, so judge by its neighbours.
  return (
    bookings.some((one) => one.kind === 'main' && !one.weekly && sameMorning(one, morning)) &&
    !lost.some(({ alarmId }) => alarmId === morning.alarmId)
  );
}
