/** What the fake phone does to its rings by itself. It follows the Android core. */
import { nextFiring } from '@/domain/rings/firing';
import { backupGap } from '@/domain/rings/ladder';
import { type Firing, type Ring, RING_DURATION } from '@/domain/rings/ring';
import { DAY, MINUTE, type Moment, weekdayOf, wholeMinute } from '@/domain/time';
import { MORNING_SPAN, sameMorning } from '@/domain/waking/morning';

export interface Booking {
  ring: Ring;
  next: Firing;
  /**
   * `dropped` lasts until native code next runs and notices. `passedOver` is a one-time ring that the
   * clock jumped over, kept in case it comes back.
   */
  status: 'held' | 'refused' | 'dropped' | 'passedOver';
}

export const inFiringOrder = ({ next: a }: Booking, { next: b }: Booking) =>
  a.fireAt - b.fireAt || a.firstRingAt - b.firstRingAt || a.alarmId.localeCompare(b.alarmId);

/** None for a ring that has no firing left. */
export function bookingsFor(ring: Ring, moment: Moment, status: Booking['status'] = 'held') {
  const next = nextFiring(ring, moment);
  return next ? [{ ring, next, status }] : [];
}

export function fixedCopy(ring: Ring, firing: Firing, systemId: string): Ring {
  const { alarmId: _alarm, kind: _kind, ...when } = firing;
  return { ...ring, systemId, timing: { type: 'fixed', ...when } };
}

function withLeftOut(ring: Ring, change: (leftOut: number[]) => number[]): Ring {
  const { timing } = ring;
  if (timing.type !== 'weekly') return ring;
  return { ...ring, timing: { ...timing, leftOut: change(timing.leftOut) } };
}

/** What is left of a booking without its next morning. */
function withoutNext({ ring, next, status }: Booking, moment: Moment) {
  const rest = withLeftOut(ring, (leftOut) => [...leftOut, next.firstRingAt]);
  return rest === ring ? [] : bookingsFor(rest, moment, status);
}

/** Lines the waking's rings still to come up behind the anchor. */
export function trail(
  bookings: Booking[],
  answered: { ring: Ring; firing: Firing },
  anchor: number,
  moment: Moment,
  uuid: () => string,
) {
  let fireAt = wholeMinute(anchor);
  return bookings.flatMap((booking) => {
    const { ring, next, status } = booking;
    const isUnderWay = status !== 'passedOver' && next.firstRingAt <= moment.now;
    if (ring.kind === 'test' || !isUnderWay) return booking;
    // After the clock was set back, a copy of the ring just answered can still lie ahead.
    if (ring.kind === answered.ring.kind && sameMorning(next, answered.firing)) return [];
    fireAt += backupGap(answered.ring.windowMin);
    if (fireAt === next.fireAt) return booking;
    const copy = fixedCopy(ring, { ...next, fireAt }, uuid());
    return [...bookingsFor(copy, moment), ...withoutNext(booking, moment)];
  });
}

const accountsFor = ({ kind, timing }: Ring, firstRingAt: number) =>
  timing.type === 'weekly'
    ? kind === 'main' && timing.leftOut.includes(firstRingAt)
    : timing.type === 'fixed' && timing.firstRingAt === firstRingAt;

function accountsForDateOf({ kind, timing }: Ring, { date, firstRingAt }: Firing) {
  if (timing.type === 'fixed') return timing.date === date;
  if (timing.type !== 'weekly' || kind !== 'main' || timing.weekday !== weekdayOf(date))
    return false;
  return timing.leftOut.some((one) => Math.abs(one - firstRingAt) < 2 * DAY);
}

const hasNotRung = ({ alarmId }: Ring, all: Booking[]) =>
  all.some(
    ({ ring }) => ring.alarmId === alarmId && ring.kind === 'main' && ring.timing.type === 'once',
  );

/** `before` is what the clock would show had it not been changed. */
export function afterClockChange(
  booking: Booking,
  all: Booking[],
  before: Moment,
  moment: Moment,
  uuid: () => string,
): Booking[] {
  const { next, status } = booking;
  const { now } = moment;
  if (status === 'passedOver') return [bookingsFor(booking.ring, moment)[0] ?? booking];
  if (next.fireAt <= now && now - next.fireAt < MINUTE) return [booking];
  const hadBegun = next.firstRingAt <= before.now;
  const isStillToLive = (firstRingAt: number) => firstRingAt > now + MORNING_SPAN;
  const isFixed = booking.ring.timing.type === 'fixed';
  if (isFixed && hadBegun && isStillToLive(next.firstRingAt)) return [];

  const staysLeftOut = (firstRingAt: number) =>
    firstRingAt <= now ||
    (!isStillToLive(firstRingAt) &&
      all.some(({ ring }) => ring.alarmId === next.alarmId && accountsFor(ring, firstRingAt)));
  const ring = withLeftOut(booking.ring, (leftOut) => leftOut.filter(staysLeftOut));
  const rebooked = bookingsFor(ring, moment, status);
  const isUnderWay = hadBegun && next.fireAt > now;
  if (!isFixed && hasNotRung(ring, all) && !isUnderWay && rebooked.length === 0)
    return [{ ...booking, status: 'passedOver' }];
  if (isFixed || before.zone === moment.zone) return rebooked;

  // A morning under way keeps its instants, and the new zone does not give it a second ladder.
  const kept = hadBegun ? bookingsFor(fixedCopy(ring, next, uuid()), moment, status) : [];
  const rest = hadBegun ? withoutNext({ ...booking, ring }, moment) : rebooked;
  const hasHadDateOf = (firing: Firing) =>
    firing.date < next.date ||
    (hadBegun && firing.date === next.date) ||
    all.some(({ ring }) => ring.alarmId === next.alarmId && accountsForDateOf(ring, firing));
  const isDouble = (one: Booking) => one.next.firstRingAt <= now && hasHadDateOf(one.next);
  return [...kept, ...rest.flatMap((one) => (isDouble(one) ? withoutNext(one, moment) : one))];
}

/** A ring that came due in the last quarter of an hour still sounds. */
export function afterRestart(booking: Booking, all: Booking[], moment: Moment): Booking[] {
  const { ring, next, status } = booking;
  if (status === 'passedOver') return [booking];
  if (next.fireAt > moment.now - RING_DURATION) return [{ ring, next, status: 'held' }];
  return ring.timing.type === 'once' && hasNotRung(ring, all)
    ? [{ ring, next, status: 'passedOver' }]
    : bookingsFor(ring, moment);
}
