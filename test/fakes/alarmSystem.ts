/** An Android phone's scheduler with our native code on top. It lives on when the app is killed. */
import type { Permission, ReadinessWarning, SystemSetting } from '@/domain/rings/readiness';
import {
  type Countdown,
  type Firing,
  type JournalEntry,
  type PendingRing,
  type Ring,
  RING_DURATION,
  type RingChanges,
} from '@/domain/rings/ring';
import { MINUTE, type Moment } from '@/domain/time';
import { MORNING_SPAN } from '@/domain/waking/morning';
import type { AlarmScheduler, ChangeResult } from '@/ports/alarmScheduler';

import {
  afterClockChange,
  afterRestart,
  type Booking,
  bookingsFor,
  fixedCopy,
  inFiringOrder,
  trail,
} from './heldRings';
import { createSignal } from './signal';

/** Plain data, so that the simulated phone can keep it across a page reload. */
export interface AlarmSystemState {
  /** In the order they fire. */
  bookings: Booking[];
  sounding: { ring: Ring; firing: Firing; since: number } | null;
  journal: JournalEntry[];
  countdown: Countdown | null;
  /** As with Android's notifications, rings are booked and sound whatever it says. */
  permission: Permission;
  warnings: ReadinessWarning[];
  vendorHint: boolean;
  /** How many rings the system holds. The others wait for room. */
  capacity: number;
  powered: boolean;
  failBooking: boolean;
  failCancel: boolean;
}

export const newAlarmSystemState = (): AlarmSystemState => ({
  bookings: [],
  sounding: null,
  journal: [],
  countdown: null,
  permission: 'undetermined',
  warnings: [],
  vendorHint: false,
  capacity: 450,
  powered: true,
  failBooking: false,
  failCancel: false,
});

interface PhoneEnvironment {
  moment(): Moment;
  uuid(): string;
  /** The user's answer to the permission prompt. */
  prompt(): Promise<boolean>;
  openSettings?(setting: SystemSetting): void;
}

export function createAlarmSystem(state: AlarmSystemState, phone: PhoneEnvironment) {
  const nudged = createSignal();
  const changed = createSignal();
  const rang = createSignal<{ ring: Ring; firing: Firing }>();

  function update(fields: Partial<AlarmSystemState>) {
    Object.assign(state, fields);
    changed.emit();
  }
  const setBookings = (bookings: Booking[]) => update({ bookings: bookings.sort(inFiringOrder) });
  const nextHeld = () => state.bookings.find(({ status }) => status === 'held');
  const silenceAt = () => (state.sounding ? state.sounding.since + RING_DURATION : Infinity);

  function note(type: JournalEntry['type'], firing?: Firing, at = phone.moment().now) {
    const entry = { id: phone.uuid(), type, at, zone: phone.moment().zone, firing };
    state.journal.push(entry as JournalEntry);
  }

  /** Whenever native code runs, it notes dropped rings and books what it can. */
  function repair(moment = phone.moment()) {
    const isMissing = ({ status }: Booking) => status === 'dropped' || status === 'refused';
    if (!state.bookings.some(isMissing)) return;
    const repaired = state.bookings.flatMap((booking) => {
      if (!isMissing(booking)) return booking;
      if (booking.status === 'dropped') note('lost', booking.next, moment.now);
      return bookingsFor(booking.ring, moment, state.failBooking ? 'refused' : 'held');
    });
    setBookings(repaired);
  }

  /** When the system next does something by itself. */
  const nextEventAt = () =>
    state.powered ? Math.min(nextHeld()?.next.fireAt ?? Infinity, silenceAt()) : Infinity;

  function silence() {
    update({ sounding: null });
    nudged.emit();
  }

  /** Fires every ring that is due, none before `from`. A new ring takes over from one sounding. */
  function catchUp(from = 0) {
    const { now, zone } = phone.moment();
    while (nextEventAt() <= now) {
      const due = nextHeld();
      if (!due || silenceAt() < due.next.fireAt) {
        silence();
        continue;
      }
      const { ring, next: firing } = due;
      const then = { now: Math.max(from, firing.fireAt), zone };
      const isSpent = (one: Booking) =>
        one === due || (one.status === 'passedOver' && one.ring.alarmId === ring.alarmId);
      setBookings([...state.bookings.filter((one) => !isSpent(one)), ...bookingsFor(ring, then)]);
      repair(then);
      note('rang', firing, then.now);
      update({ sounding: { ring, firing, since: then.now } });
      rang.emit({ ring, firing });
      nudged.emit();
    }
  }

  /** Stop or Snooze on the system's ringing screen. Tells whether it took effect. */
  function answer(action: 'stop' | 'snooze'): boolean {
    const { sounding } = state;
    const isSnooze = action === 'snooze';
    if (!sounding || (isSnooze && (sounding.ring.snoozesLeft === 0 || state.failBooking)))
      return false;
    repair();
    const { ring, firing } = sounding;
    const moment = phone.moment();
    const anchor = moment.now + (isSnooze ? ring.snoozeMin * MINUTE : 0);
    note(action, firing);
    if (ring.kind !== 'test') {
      const copy = fixedCopy(ring, { ...firing, fireAt: anchor }, phone.uuid());
      const snoozesLeft = ring.snoozesLeft && ring.snoozesLeft - 1;
      const snoozed = isSnooze ? bookingsFor({ ...copy, snoozesLeft }, moment) : [];
      if (!state.failBooking) {
        setBookings([...trail(state.bookings, sounding, anchor, moment, phone.uuid), ...snoozed]);
      }
      state.countdown = {
        type: isSnooze ? 'snooze' : 'check',
        startedAt: moment.now,
        deadline: isSnooze ? anchor : anchor + ring.windowMin * MINUTE,
        texts: ring.texts,
      };
    }
    silence();
    return true;
  }

  async function apply(changes: Partial<RingChanges>): Promise<ChangeResult> {
    const { book = [], cancel = [], lastEntryId } = changes;
    repair();
    const newest = state.journal.at(-1);
    if (newest && lastEntryId !== undefined && newest.id !== lastEntryId) return 'superseded';
    if (state.sounding && changes.silence?.includes(state.sounding.ring.alarmId)) silence();

    const refused = state.failBooking ? book.map(({ alarmId }) => alarmId) : [];
    const leaving = new Set(cancel);
    const kept = state.bookings.filter(
      ({ ring }) =>
        state.failCancel || !leaving.has(ring.systemId) || refused.includes(ring.alarmId),
    );
    const added = state.failBooking
      ? []
      : book.flatMap((ring) => bookingsFor(ring, phone.moment()));
    setBookings([...kept, ...added]);
    if (refused.length > 0) return 'bookingRefused';
    return state.failCancel && cancel.length > 0 ? 'cancelRefused' : 'done';
  }

  const pending = (): PendingRing[] =>
    state.bookings.map(({ ring, next, status }, place) => {
      if (status === 'passedOver') return { ...ring, status: 'refused' };
      if (status !== 'held') return { ...ring, next, status: 'refused' };
      return { ...ring, next, status: place < state.capacity ? 'held' : 'noRoom' };
    });

  const scheduler: AlarmScheduler = {
    schedule: (ring) => apply({ book: [ring] }),
    cancel: (systemId) => apply({ cancel: [systemId] }),
    apply,
    listPending: async () => pending(),
    onStopped: nudged.subscribe,
    async readActivity() {
      repair();
      const { journal, sounding, countdown } = state;
      return {
        ...phone.moment(),
        journal: [...journal],
        sounding: sounding ? [sounding.firing] : [],
        countdown: countdown ?? undefined,
      };
    },
    async acknowledge(entryId) {
      update({
        journal: state.journal.slice(state.journal.findIndex(({ id }) => id === entryId) + 1),
      });
    },
    stop: async () => void answer('stop'),
    setCountdown: async (countdown) => update({ countdown }),
    hideOverLock: async () => {},
    getReadiness: async () => ({
      permission: state.permission,
      warnings: [...state.warnings],
      vendorHint: state.vendorHint,
    }),
    async requestPermission() {
      if (state.permission === 'undetermined') {
        update({ permission: (await phone.prompt()) ? 'granted' : 'denied' });
      }
      return state.permission;
    },
    openSettings: async (setting) => phone.openSettings?.(setting),
  };

  return {
    state,
    scheduler,
    update,
    nextEventAt,
    catchUp: () => catchUp(),
    answer,
    /** Ends the sound with no journal entry, as iOS sometimes does. */
    silence,
    /** The system forgets every ring, or every nth. */
    drop: (every = 1) =>
      setBookings(
        state.bookings.map((one, index) =>
          index % every === 0 && one.status === 'held' ? { ...one, status: 'dropped' } : one,
        ),
      ),
    /** The clock was set or the zone changed. Nothing fires on the way. */
    clockChanged(before: Moment) {
      note('clock');
      const moment = phone.moment();
      setBookings(
        state.bookings.flatMap((one) =>
          afterClockChange(one, state.bookings, before, moment, phone.uuid),
        ),
      );
      repair();
      const { sounding } = state;
      if (sounding) sounding.since += moment.now - before.now;
      if (sounding && Math.abs(moment.now - sounding.firing.fireAt) >= MORNING_SPAN) silence();
      catchUp(moment.now);
    },
    powerOff: () => update({ powered: false }),
    powerOn() {
      const moment = phone.moment();
      note('restart');
      update({ powered: true });
      setBookings(state.bookings.flatMap((one) => afterRestart(one, state.bookings, moment)));
      catchUp(moment.now);
    },
    onChanged: changed.subscribe,
    onRang: rang.subscribe,
  };
}
