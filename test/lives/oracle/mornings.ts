/**
 * The mornings as the sleeper lived them: what rang, what they pressed, and what must ring next.
 */
import type { AlarmSettings } from '@/domain/alarms/alarm';
import type { Ring } from '@/domain/rings/ring';
import { DAY, HOUR, MINUTE, type Moment } from '@/domain/time';

import type { Verdicts } from './verdicts';

const KINDS = ['main', 'backup1', 'backup2'];
const LEVELS = ['soft', 'normal', 'strong'];

export const stepOf = (ring: Ring) => KINDS.indexOf(ring.kind);
export const firstRingOf = (ring: Ring) => ring.fireAt - ring.afterFirstMs;
export const keyOf = (ring: Ring) => `${ring.alarmId}@${firstRingOf(ring)}`;

export interface HeardMorning {
  key: string;
  alarmId: string;
  firstRingAt: number;
  /** Null for a morning whose ladder a fault has broken. */
  settings: AlarmSettings | null;
  /** The ladder's next step, and the span in which it must ring. */
  step: number;
  dueFrom: number;
  dueBy: number;
  lastRingAt: number;
  /** Its first ring was left over from before an edit. */
  outdated: boolean;
  answered: boolean;
  quietUntil: number;
  confirmed: boolean;
  /** Why its rings may be wrong until the app has finished a pass with no failure. */
  excuse: string | null;
  /** A fault has touched it, so the app may not know that it rang. */
  disturbed: boolean;
}

export function createMornings(moment: Moment, { claim, exempt }: Verdicts) {
  const mornings = new Map<string, HeardMorning>();
  const all = () => [...mornings.values()];
  const backupAfter = (anchor: number, { windowMin }: { windowMin: number }) =>
    anchor - (anchor % MINUTE) + (windowMin + 1) * MINUTE;
  const isOwedRing = ({ settings, step, confirmed }: HeardMorning) =>
    settings !== null && !confirmed && step <= settings.backupCount;

  function writeOff(morning: HeardMorning, reason: string) {
    if (isOwedRing(morning)) exempt('backups', reason);
    morning.settings = null;
  }

  function judgeLadder(morning: HeardMorning, statement: string, holds: boolean) {
    if (!holds && morning.excuse) writeOff(morning, morning.excuse);
    else claim('backups', statement, holds, morning);
  }

  return {
    all,
    get: (key: string) => mornings.get(key),
    isOwedRing,
    writeOff,

    begin(ring: Ring, settings: AlarmSettings | null, excuse: string | null) {
      const names = { key: keyOf(ring), alarmId: ring.alarmId, firstRingAt: firstRingOf(ring) };
      const fresh = {
        step: 0,
        lastRingAt: 0,
        answered: false,
        quietUntil: 0,
        confirmed: false,
        disturbed: !!excuse,
      };
      const due = { dueFrom: ring.fireAt, dueBy: ring.fireAt };
      const outdated =
        !!excuse &&
        (settings?.snoozeMin !== ring.snoozeMin || settings.windowMin !== ring.windowMin);
      mornings.set(names.key, { ...names, ...fresh, ...due, outdated, settings, excuse });
    },

    rang(ring: Ring) {
      const morning = mornings.get(keyOf(ring))!;
      const { settings, excuse, confirmed, quietUntil } = morning;
      const inTurn = !confirmed && ring.fireAt >= quietUntil;
      if (!inTurn && excuse) exempt('quiet', excuse);
      else if (confirmed || quietUntil) claim('quiet', 'a ring waits its turn', inTurn, morning);

      if (settings && !confirmed) {
        const level = LEVELS[Math.min(2, LEVELS.indexOf(settings.intensity) + morning.step)];
        const isNext = isOwedRing(morning) && stepOf(ring) === morning.step;
        const name = ring.kind === 'main' ? 'main ring' : 'backup';
        judgeLadder(
          morning,
          `a ${name} rings in order and at its level`,
          isNext && ring.intensity === level,
        );
      }
      // The app cannot know which ring this was, so it may repeat or leave out a step from here on.
      if (excuse && isOwedRing(morning)) writeOff(morning, excuse);
      morning.step = stepOf(ring) + 1;
      morning.dueFrom = morning.dueBy = backupAfter(ring.fireAt, settings ?? ring);
      morning.lastRingAt = Math.max(morning.lastRingAt, ring.fireAt);
      morning.answered = false;
    },

    answer(ring: Ring, action: 'stop' | 'snooze') {
      const morning = mornings.get(keyOf(ring))!;
      const settings = morning.settings ?? ring;
      const snoozed = action === 'snooze';
      morning.answered = true;
      const until = moment.now + (snoozed ? settings.snoozeMin : settings.windowMin) * MINUTE;
      morning.quietUntil = morning.outdated ? moment.now : until;
      morning.dueFrom = morning.dueBy = snoozed ? until : backupAfter(moment.now, settings);
      if (morning.outdated) exempt('quiet', 'the ring carried the lengths from before an edit');
      if (snoozed) morning.step = 0;
    },

    /**
     * The app may take any ring that fell silent as stopped now, and then has to move its backups.
     */
    allowUnreportedStops(sounding: Ring | null) {
      for (const morning of all()) {
        if (morning.answered || (sounding && keyOf(sounding) === morning.key)) continue;
        morning.excuse ??= 'the pass after an unreported stop did not finish';
        if (morning.settings && moment.now < morning.dueBy + HOUR) {
          morning.dueBy = Math.max(morning.dueBy, backupAfter(moment.now, morning.settings));
        }
      }
    },

    /**
     * A good pass ends every excuse, but cannot bring back a ring whose time went by in a fault.
     */
    repaired(morning: HeardMorning) {
      const { excuse, disturbed, dueFrom } = morning;
      if (excuse && disturbed && isOwedRing(morning) && moment.now >= dueFrom)
        writeOff(morning, excuse);
      morning.excuse = null;
    },

    noteTime() {
      for (const morning of all()) {
        if (isOwedRing(morning) && moment.now >= morning.dueBy) {
          judgeLadder(morning, 'a ring comes when it is due', false);
        }
      }
    },

    /**
     * A morning that lies ahead again, or was days old, is a new one. A success holds for 3 hours.
     */
    clockSetBack(from: number) {
      for (const morning of all()) {
        const ahead = morning.firstRingAt - moment.now;
        const isOld = morning.firstRingAt <= from - 2 * DAY;
        if (isOld || ahead > (morning.confirmed ? 3 * HOUR : 0)) mornings.delete(morning.key);
        else if (morning.lastRingAt > moment.now && !morning.confirmed) {
          writeOff(morning, 'the clock went back over a ring');
          morning.quietUntil = 0;
        }
      }
    },
    forget: (key: string) => mornings.delete(key),
  };
}

export type Mornings = ReturnType<typeof createMornings>;
