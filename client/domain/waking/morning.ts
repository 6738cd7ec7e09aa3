/**
 * One live morning: an occurrence of an alarm from its first ring until it has an outcome.
 *
 *     ringing --stop--> check --deadline--> waiting --backup due--> ringing
 *        |                ^
 *        +--snooze--> snoozed --ring due--> ringing      (the check can be taken while snoozed)
 *
 * A passed check ends it. So does running out of rings, which is a miss. The phase is always
 * computed from timestamps, so it is right however long the app was closed.
 */
import * as v from 'valibot';

import {
  type Alarm,
  alarmSettingsSchema,
  INTENSITIES,
  nextOccurrence,
  type Occurrence,
  settingsOf,
} from '../alarms/alarm';
import { dateField, instantField } from '../fields';
import { ladder, type PendingRing, type Ring, RING_KINDS, type Rung, trail } from '../rings/ring';
import { MINUTE, type Moment } from '../time';

/** How long an unanswered ring sounds. */
export const RING_DURATION = 15 * MINUTE;

const checkSchema = v.object({ id: v.string(), startedAt: instantField, deadline: instantField });

export const morningKeySchema = v.object({ alarmId: v.string(), firstRingAt: instantField });

export const morningSchema = v.object({
  ...morningKeySchema.entries,
  date: dateField,
  /** The alarm as it stood at the first ring. Later edits do not reach a live morning. */
  settings: alarmSettingsSchema,
  rungs: v.pipe(
    v.array(
      v.object({
        kind: v.picklist(RING_KINDS),
        fireAt: instantField,
        intensity: v.picklist(INTENSITIES),
      }),
    ),
    v.minLength(1),
  ),
  /** The last stop or snooze. */
  answeredAt: v.nullable(instantField),
  check: v.nullable(checkSchema),
  /** Whether there is reason to think that it rang. Null until the system has been asked. */
  rang: v.nullable(v.boolean()),
  sounding: v.boolean(),
});

export type Check = v.InferOutput<typeof checkSchema>;
export type MorningKey = v.InferOutput<typeof morningKeySchema>;
export type Morning = v.InferOutput<typeof morningSchema>;
export type Phase = 'ringing' | 'check' | 'snoozed' | 'waiting';

export const morningId = ({ alarmId, firstRingAt }: MorningKey) => `${alarmId}@${firstRingAt}`;

export const sameMorning = (a: MorningKey, b: MorningKey) =>
  a.firstRingAt === b.firstRingAt && a.alarmId === b.alarmId;

export const isAmong = (key: MorningKey, keys: MorningKey[]) =>
  keys.some((other) => sameMorning(key, other));

/** The morning that a ring fires for next. */
export const morningOf = (ring: Pick<Ring, 'alarmId' | 'fireAt' | 'afterFirstMs'>): MorningKey => ({
  alarmId: ring.alarmId,
  firstRingAt: ring.fireAt - ring.afterFirstMs,
});

/** The morning that a ring sounds for now, or else the one it fires for next. */
export const currentMorningOf = (ring: PendingRing) =>
  morningOf({ ...ring, fireAt: ring.soundingSince ?? ring.fireAt });

/** The alarm's next morning. One that is confirmed can lie ahead after the clock was set back. */
export function nextMorning(alarm: Alarm, confirmed: MorningKey[], moment: Moment) {
  let next = nextOccurrence(alarm, moment);
  while (next && isAmong({ alarmId: alarm.id, ...next }, confirmed)) {
    next = nextOccurrence(alarm, { ...moment, now: next.firstRingAt });
  }
  return next;
}

export const openMorning = (alarm: Alarm, { date, firstRingAt }: Occurrence): Morning => ({
  alarmId: alarm.id,
  firstRingAt,
  date,
  settings: settingsOf(alarm),
  rungs: ladder(alarm, firstRingAt),
  answeredAt: null,
  check: null,
  rang: null,
  sounding: false,
});

export const rungsToCome = (morning: Morning, now: number) =>
  morning.rungs.filter((rung) => rung.fireAt > now);

function withTrailingBackups(morning: Morning, at: number, anchor: number): Rung[] {
  const backups = rungsToCome(morning, at).filter((rung) => rung.kind !== 'main');
  const others = morning.rungs.filter((rung) => !backups.includes(rung));
  return [...others, ...trail(backups, anchor, morning.settings.windowMin)];
}

const newCheck = (morning: Morning, startedAt: number, deadline: number): Check => ({
  id: `${morningId(morning)}/${startedAt}`,
  startedAt,
  deadline,
});

/** A stop also ends a snooze, whose ring would fall inside the check. */
export const stop = (morning: Morning, at: number): Morning => ({
  ...morning,
  rungs: withTrailingBackups(morning, at, at).map((rung) =>
    rung.kind === 'main' ? { ...rung, fireAt: Math.min(rung.fireAt, at) } : rung,
  ),
  answeredAt: at,
  check: newCheck(morning, at, at + morning.settings.windowMin * MINUTE),
});

export function snooze(morning: Morning, at: number): Morning {
  const fireAt = at + morning.settings.snoozeMin * MINUTE;
  const rungs = withTrailingBackups(morning, at, fireAt).map((rung) =>
    rung.kind === 'main' ? { ...rung, fireAt } : rung,
  );
  return { ...morning, rungs, answeredAt: at, check: null };
}

/**
 * Takes the check before the next ring, which is its deadline. Every ring stays until it is passed.
 */
export function checkEarly(morning: Morning, now: number): Morning {
  const [next] = rungsToCome(morning, now);
  return next && phaseOf(morning, now) === 'snoozed'
    ? { ...morning, check: newCheck(morning, now, next.fireAt) }
    : morning;
}

/**
 * After the clock was set back. A ring that lies ahead again sounds again, so no check outlasts it.
 */
export function setBack(morning: Morning, now: number): Morning {
  const { answeredAt, check } = morning;
  const ahead = rungsToCome(morning, now).map(({ fireAt }) => fireAt);
  return {
    ...morning,
    answeredAt: answeredAt && Math.min(answeredAt, now),
    check: check && { ...check, deadline: Math.min(check.deadline, ...ahead) },
  };
}

/** When its latest ring came due. */
export const lastRingAt = (morning: Morning, now: number) =>
  Math.max(...morning.rungs.map((rung) => rung.fireAt).filter((fireAt) => fireAt <= now));

export function phaseOf(morning: Morning, now: number): Phase {
  if (lastRingAt(morning, now) > (morning.answeredAt ?? 0)) return 'ringing';
  if (morning.check && now < morning.check.deadline) return 'check';
  return rungsToCome(morning, now)[0]?.kind === 'main' ? 'snoozed' : 'waiting';
}

/** When it becomes a miss if nothing more happens. */
export function endsAt(morning: Morning): number {
  const finalRingAt = lastRingAt(morning, Infinity);
  return morning.check && morning.check.startedAt >= finalRingAt
    ? morning.check.deadline
    : finalRingAt + RING_DURATION + morning.settings.windowMin * MINUTE;
}

export const isOver = (morning: Morning, now: number) =>
  !morning.sounding && now >= endsAt(morning);
