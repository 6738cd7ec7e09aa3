/**
 * Follows a life from outside and judges it. It knows what the user did, what the system rang and
 * what lies in storage. Of the app it reads only what the screens show.
 *
 * A fault excuses only what it touches, and only until the app next finishes a pass without failure.
 */
import type { Ring } from '@/domain/rings/ring';
import { DAY, HOUR } from '@/domain/time';
import { selectActiveCheck } from '@/store/selectors/waking';
import { selectIsLoaded } from '@/store/selectors/session';

import type { TestPhone } from '../../support/testPhone';
import { createBookings } from './bookings';
import { createMornings, firstRingOf, type HeardMorning, keyOf } from './mornings';
import { createRecord } from './record';
import type { Verdicts } from './verdicts';
import { createWishes } from './wishes';

const WEEK = 7 * DAY;
/** A weekday that cannot be booked weekly is covered this far ahead. */
const COVERED = 3 * WEEK;
const CLOCK_SHIFTS = [-HOUR, -HOUR / 2, HOUR / 2, HOUR];

export function createOracle(phone: TestPhone, isStalled: () => boolean, verdicts: Verdicts) {
  const { moment, system } = phone;
  const { claim, exempt } = verdicts;
  const wishes = createWishes(moment, verdicts);
  const mornings = createMornings(moment, verdicts);
  const record = createRecord(phone, verdicts);
  const bookings = createBookings(phone, { wishes, mornings, record }, verdicts);

  /** Why an alarm's rings may be wrong. */
  const doubts = new Map<string, string>();
  /** When each alarm's last doubt ended. A morning under way by then may have begun in silence. */
  const repairs = new Map<string, { at: number; of: string }>();
  /** Moving a weekly backup takes it from the following weeks, until a pass puts it back. */
  const moved = new Set<HeardMorning>();
  const confirmedUnstored = new Set<HeardMorning>();
  let lastGoodPass = moment.now;
  let lastLook = 0;
  /** The app has read the system since a drop, or a change of permission or budget. */
  let appIsInformed = false;
  let passRan = false;
  /** The app has been opened or nudged, and has not finished a good pass since. */
  let userCame = false;

  const isIdle = () => phone.isOpen && !isStalled() && phone.state.session.status === 'ready';
  const isAtRest = () =>
    isIdle() && appIsInformed && !phone.state.system.failure && !phone.state.session.unsaved;

  function disturb(reason: string, ids = wishes.ids()) {
    ids.forEach((id) => doubts.set(id, reason));
    for (const morning of mornings.all().filter(({ alarmId }) => ids.includes(alarmId))) {
      Object.assign(morning, { excuse: reason, disturbed: true });
    }
  }

  function beginMorning(ring: Ring) {
    const repair = repairs.get(ring.alarmId);
    if (repair && repair.at >= firstRingOf(ring)) {
      exempt('backups', repair.of);
      return mornings.begin(ring, null, repair.of);
    }
    const doubt = doubts.get(ring.alarmId);
    const wanted = wishes.ringsAt(ring.alarmId, firstRingOf(ring));
    const unopened = moment.now > lastGoodPass + WEEK - HOUR;
    // Weekly backups keep their own clock time, so a change of the clocks can part them
    // from the main ring.
    const parted =
      unopened &&
      ring.kind !== 'main' &&
      CLOCK_SHIFTS.some((shift) => wishes.ringsAt(ring.alarmId, firstRingOf(ring) + shift));
    if (!wanted && parted) exempt('booked', 'the clocks changed mid-ladder after a week unopened');
    else if (wanted || !doubt) claim('booked', 'a morning that rings was asked for', wanted, ring);
    const lostBackups = [...moved].some(
      ({ alarmId, firstRingAt }) =>
        alarmId === ring.alarmId && Math.round((firstRingOf(ring) - firstRingAt) / DAY) % 7 === 0,
    );
    const unbooked = lostBackups || unopened;
    const excuse = doubt ?? (unbooked ? 'no pass since the same morning a week before' : null);
    mornings.begin(ring, wanted ? wishes.get(ring.alarmId)!.settings : null, excuse);
  }

  system.onRang((ring) => {
    if (!mornings.get(keyOf(ring))) beginMorning(ring);
    const [previous] = phone.heard.slice(-2, -1);
    const doubled = previous?.fireAt === ring.fireAt && keyOf(previous) === keyOf(ring);
    if (doubled || bookings.hasTwins(keyOf(ring))) {
      mornings.get(keyOf(ring))!.excuse ??= 'a replacement was left half done';
    }
    mornings.rang(ring);
  });

  function judgeGoodPass() {
    lastGoodPass = moment.now;
    moved.clear();
    for (const [id, doubt] of doubts) {
      repairs.set(id, { at: moment.now, of: doubt });
      // A weekly ring cannot be cancelled without ending its sound, so that waits for
      // the next pass.
      if (id !== system.state.sounding?.alarmId) doubts.delete(id);
    }
    const held = new Set([...system.state.rings, system.state.sounding ?? []].flat().map(keyOf));
    for (const morning of mornings.all()) {
      const { key, confirmed, settings, dueBy } = morning;
      if (confirmedUnstored.has(morning) || (confirmed && held.has(key))) {
        claim('quiet', 'a confirmed morning has no ring left', !held.has(key), morning);
      }
      if (settings && moment.now > dueBy + HOUR) {
        record.judgeEnded(morning);
        morning.settings = null;
      }
      mornings.repaired(morning);
    }
  }

  function noteTime() {
    wishes.noteTime();
    mornings.noteTime();
    if (userCame) {
      mornings.allowUnreportedStops(system.state.sounding);
      mornings.all().forEach((one) => one.dueBy > moment.now - HOUR && moved.add(one));
    }
  }

  function readAlarms(stored = false) {
    wishes.noteTime();
    wishes.compareWith(phone.state.agenda.alarms, stored);
  }

  function readCheck() {
    const active = selectActiveCheck(phone.state);
    const checked = active && mornings.get(`${active.alarmId}@${active.firstRingAt}`);
    if (checked) checked.quietUntil = active.check.deadline;
  }

  return {
    wishes,
    record,
    hasJustPassed: () => isAtRest() && lastLook === moment.now,

    /** Called whenever the phone has come to rest. */
    judge() {
      noteTime();
      if (phone.isOpen && selectIsLoaded(phone.state)) readAlarms(isAtRest());
      if (isAtRest() && passRan) {
        readCheck();
        judgeGoodPass();
        confirmedUnstored.clear();
        passRan = userCame = false;
      }
      if (isIdle() && appIsInformed) bookings.judgeList();
      if (bookings.isFull()) disturb('the budget is full');
      const neglect = moment.now > lastGoodPass + COVERED ? 'three weeks unopened' : undefined;
      bookings.judgeSystem((id) => doubts.get(id) ?? neglect);
      verdicts.throwFirstBreach();
    },

    callMade(name: string, [first]: unknown[]) {
      if (name === 'scheduler.getReadiness') readAlarms();
      if (name !== 'scheduler.cancel') return;
      if (bookings.isFull()) disturb('the budget is full');
      if (appIsInformed) bookings.judgeCancel(first as string);
      else exempt('harmless', 'the system changed during the pass');
    },
    callTookEffect(name: string, [first]: unknown[]) {
      if (name === 'storage.write') record.written(first as string);
      if (name !== 'scheduler.getReadiness') return;
      appIsInformed = passRan = true;
      lastLook = moment.now;
    },

    userCame: () => void (userCame = true),
    systemChanged: () => void (appIsInformed = false),

    edited(id: string) {
      doubts.set(id, 'the pass after an edit did not finish');
      for (const { key, alarmId, firstRingAt } of mornings.all()) {
        if (alarmId === id && firstRingAt > moment.now) mornings.forget(key);
      }
    },

    answered(ring: Ring, action: 'stop' | 'snooze') {
      const morning = mornings.get(keyOf(ring))!;
      if (isStalled()) morning.excuse ??= 'it was answered while a call was under way';
      if (bookings.hasTwins(morning.key)) morning.excuse ??= 'a replacement was left half done';
      mornings.answer(ring, action);
      moved.add(morning);
      userCame ||= phone.isOpen;
    },

    /** Closes every morning that has rung, or those of one alarm. */
    confirmed(id?: string) {
      for (const morning of mornings.all()) {
        if (morning.confirmed || (id && morning.alarmId !== id)) continue;
        if (morning.dueBy < moment.now - HOUR) continue;
        const missed = record
          .all()
          .some((one) => one.id === morning.key && one.outcome === 'missed');
        if (missed && !mornings.isOwedRing(morning)) continue;
        morning.confirmed = true;
        morning.excuse = 'the pass after a confirmation did not finish';
        confirmedUnstored.add(morning);
        moved.add(morning);
      }
    },

    appEnded() {
      noteTime();
      userCame = false;
      for (const morning of confirmedUnstored) {
        if (record.isSuccess(morning.key)) continue;
        Object.assign(morning, { confirmed: false, settings: null });
        confirmedUnstored.delete(morning);
      }
    },

    dropped(rings: Ring[]) {
      disturb(
        'the system dropped rings',
        rings.map(({ alarmId }) => alarmId),
      );
      record.mayVanish(rings);
    },

    /** Called once the phone's clock or zone has changed. */
    jumped(byMs: number, heldBefore: Ring[]) {
      record.mayVanish(
        heldBefore.filter((ring) => !system.state.rings.some((one) => keyOf(one) === keyOf(ring))),
      );
      disturb('the clock or the zone jumped');
      record.clockSet(byMs);
      if (byMs < 0) mornings.clockSetBack(moment.now - byMs);
      for (const morning of mornings.all()) {
        if (morning.firstRingAt <= lastGoodPass || morning.quietUntil > 0) continue;
        mornings.writeOff(morning, 'a jump hid a morning that nobody had answered or seen');
      }
    },
  };
}

export type Oracle = ReturnType<typeof createOracle>;
