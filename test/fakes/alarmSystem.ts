/** A phone's alarm scheduler with our native code on top. It lives on when the app is killed. */
import { RING_DURATION } from '@/domain/waking/morning';
import type { Permission, ReadinessWarning, SystemSetting } from '@/domain/rings/readiness';
import {
  byFireTime,
  type Countdown,
  type JournalEntry,
  type PendingRing,
  type Ring,
} from '@/domain/rings/ring';
import { MINUTE, type Moment, nextShowing } from '@/domain/time';
import { type AlarmScheduler, RingRefused } from '@/ports/alarmScheduler';

import { afterClockChange, answerRing } from './nativeRules';
import { createSignal } from './signal';

/** How far the system's real limit lies above the budget that it states. */
const HEADROOM = 4;

/** Which of two simultaneous rings takes over does not depend on the order of booking. */
const inFiringOrder = (a: Ring, b: Ring) =>
  byFireTime(a, b) || b.afterFirstMs - a.afterFirstMs || a.alarmId.localeCompare(b.alarmId);

/** Plain data, so that the simulated phone can keep it across a page reload. */
export interface AlarmSystemState {
  /** Still to fire, each at its next firing. */
  rings: Ring[];
  /** The ring that sounds, with the instant it was due as its `fireAt`. */
  sounding: Ring | null;
  journal: JournalEntry[];
  countdown: Countdown | null;
  permission: Permission;
  warnings: ReadinessWarning[];
  budget: number;
  failBooking: boolean;
  failCancel: boolean;
}

export const newAlarmSystemState = (): AlarmSystemState => ({
  rings: [],
  sounding: null,
  journal: [],
  countdown: null,
  permission: 'undetermined',
  warnings: [],
  budget: 450,
  failBooking: false,
  failCancel: false,
});

export interface Surroundings {
  moment(): Moment;
  uuid(): string;
  /** The user's answer to the permission prompt. */
  prompt(): Promise<boolean>;
  openSettings?(setting: SystemSetting): void;
}

export function createAlarmSystem(state: AlarmSystemState, phone: Surroundings) {
  const stopped = createSignal();
  const changed = createSignal();
  const rang = createSignal<Ring>();

  function update(fields: Partial<AlarmSystemState>) {
    Object.assign(state, fields);
    changed.emit();
  }
  const setRings = (rings: Ring[]) => update({ rings: [...rings].sort(inFiringOrder) });
  const without = (ids: string[]) => state.rings.filter(({ systemId }) => !ids.includes(systemId));
  const silenceAt = () => (state.sounding ? state.sounding.fireAt + RING_DURATION : Infinity);

  /** When the system next does something by itself. */
  const nextEventAt = () => Math.min(state.rings[0]?.fireAt ?? Infinity, silenceAt());

  /** Fires every ring that is due. A new ring takes over from one still sounding. */
  function catchUp() {
    const { now, zone } = phone.moment();
    while (nextEventAt() <= now) {
      const [ring, ...rest] = state.rings;
      if (!ring || silenceAt() < ring.fireAt) {
        update({ sounding: null });
        stopped.emit();
        continue;
      }
      if (ring.wallClock?.weekday != null) {
        rest.push({ ...ring, fireAt: nextShowing(ring.wallClock, { now: ring.fireAt, zone }) });
      }
      state.sounding = ring;
      setRings(rest);
      rang.emit(ring);
    }
  }

  /** Stop or Snooze on the system's ringing screen. Tells whether there was such a button. */
  function answer(action: JournalEntry['action']): boolean {
    const ring = state.sounding;
    if (!ring || (action === 'snooze' && ring.kind !== 'main')) return false;
    const at = phone.moment().now;
    state.sounding = null;
    if (ring.kind !== 'test') {
      const { systemId, alarmId, texts } = ring;
      const firstRingAt = ring.fireAt - ring.afterFirstMs;
      const deadline = at + ring.windowMin * MINUTE;
      const entry = { id: phone.uuid(), action, at, systemId, alarmId, firstRingAt };
      state.journal = [...state.journal, entry];
      if (action === 'stop') state.countdown = { startedAt: at, deadline, texts };
    }
    const { book, cancel } = answerRing(state.rings, ring, ring.fireAt, action, at);
    setRings([...without(cancel), ...book.map((copy) => ({ ...copy, systemId: phone.uuid() }))]);
    stopped.emit();
    return true;
  }

  function pending(): PendingRing[] {
    const { rings, sounding } = state;
    const isSounding = ({ systemId }: Ring) => systemId === sounding?.systemId;
    const all = sounding && !rings.some(isSounding) ? [sounding, ...rings] : rings;
    return all.map((ring) => ({
      ...ring,
      soundingSince: sounding && isSounding(ring) ? sounding.fireAt : null,
    }));
  }

  const scheduler: AlarmScheduler = {
    async schedule(ring) {
      const moment = phone.moment();
      if (state.permission !== 'granted') throw new RingRefused('PermissionDenied');
      if (state.failBooking) throw new Error('The system did not book the ring');
      if (ring.fireAt <= moment.now) throw new RingRefused('PastTime');
      if (without([ring.systemId]).length < state.rings.length)
        throw new RingRefused('DuplicateId');
      if (state.rings.length >= state.budget + HEADROOM) throw new RingRefused('OverLimit');
      // Like the phones, it goes by the wall-clock time and not by the instant that the app meant.
      const fireAt = ring.wallClock ? nextShowing(ring.wallClock, moment) : ring.fireAt;
      setRings([...state.rings, { ...ring, fireAt }]);
    },
    async cancel(systemId) {
      if (state.failCancel) throw new Error('The system did not cancel the ring');
      if (state.sounding?.systemId === systemId) state.sounding = null;
      setRings(without([systemId]));
    },
    listPending: async () => pending(),
    async stop(systemId) {
      if (state.sounding?.systemId === systemId) update({ sounding: null });
    },
    onStopped: stopped.subscribe,
    readJournal: async () => [...state.journal],
    acknowledge: async (ids) =>
      update({ journal: state.journal.filter(({ id }) => !ids.includes(id)) }),
    showCountdown: async (countdown) => update({ countdown }),
    endCountdown: async () => update({ countdown: null }),
    getReadiness: async () => ({
      permission: state.permission,
      budget: state.budget,
      warnings: [...state.warnings],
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
    catchUp,
    answer,
    /** Ends the sound and reports nothing, as iOS sometimes does. */
    silence: () => update({ sounding: null }),
    drop: (rings: Ring[]) => setRings(without(rings.map(({ systemId }) => systemId))),
    /** The clock was set or the zone changed. Nothing fires on the way. */
    clockChanged() {
      const moment = phone.moment();
      if (state.sounding && state.sounding.fireAt > moment.now) state.sounding = null;
      setRings(afterClockChange(state.rings, moment));
      catchUp();
    },
    onChanged: changed.subscribe,
    onRang: rang.subscribe,
  };
}

export type AlarmSystem = ReturnType<typeof createAlarmSystem>;
