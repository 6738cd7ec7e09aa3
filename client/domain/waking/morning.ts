/** One occurrence of one alarm, from its first ring until it has an outcome. */
import * as v from 'valibot';

import {
  type Alarm,
  type AlarmSettings,
  alarmSettingsSchema,
  nextOccurrence,
  occurrenceOn,
  settingsOf,
} from '../alarms/alarm';
import { dateField, instantField, zoneField } from '../fields';
import { ladder } from '../rings/ladder';
import { RING_KINDS, type RingKind } from '../rings/ring';
import { HOUR, type Moment } from '../time';

/** Rings further apart than this are not the same getting up. */
export const MORNING_SPAN = 3 * HOUR;

const stepSchema = v.object({
  kind: v.picklist(RING_KINDS),
  fireAt: instantField,
  /** What the journal says of it. */
  sounded: v.picklist(['no', 'maybe', 'yes']),
});

/** What the journal shows between the last look before a morning and the first after it. */
export const obstacleSchema = v.nullable(v.picklist(['restart', 'clock', 'lost']));

export const morningNameSchema = v.object({
  alarmId: v.string(),
  firstRingAt: instantField,
  date: dateField,
  zone: zoneField,
});

export const morningSchema = v.object({
  ...morningNameSchema.entries,
  /** The alarm as it stood at the first ring. Later edits do not reach a live morning. */
  settings: alarmSettingsSchema,
  /** Its rings, past and to come. */
  steps: v.array(stepSchema),
  snoozes: v.number(),
  obstacle: obstacleSchema,
});

export type Obstacle = v.InferOutput<typeof obstacleSchema>;
export type Step = v.InferOutput<typeof stepSchema>;
export type MorningName = v.InferOutput<typeof morningNameSchema>;
export type MorningKey = Pick<MorningName, 'alarmId' | 'firstRingAt'>;
export type Morning = v.InferOutput<typeof morningSchema>;

export const morningId = ({ alarmId, firstRingAt }: MorningKey) => `${alarmId}@${firstRingAt}`;

export const nameOf = ({ alarmId, firstRingAt, date, zone }: MorningName): MorningName => ({
  alarmId,
  firstRingAt,
  date,
  zone,
});

export const sameMorning = (a: MorningKey, b: MorningKey) =>
  a.firstRingAt === b.firstRingAt && a.alarmId === b.alarmId;

export const isAmong = (key: MorningKey, keys: MorningKey[]) =>
  keys.some((other) => sameMorning(key, other));

/** A clock that goes back further than this was wrong, so the morning is still to be lived. */
export const stillConfirmed = <Key extends MorningKey>(confirmed: Key[], now: number) =>
  confirmed.filter(({ firstRingAt }) => firstRingAt <= now + MORNING_SPAN);

/** The alarm's next morning. One that is confirmed can lie ahead after the clock was set back. */
export function nextMorning(alarm: Alarm, confirmed: MorningKey[], moment: Moment) {
  const done = stillConfirmed(confirmed, moment.now);
  let next = nextOccurrence(alarm, moment);
  while (next && isAmong({ alarmId: alarm.id, ...next }, done)) {
    next = nextOccurrence(alarm, { ...moment, now: next.firstRingAt });
  }
  return next;
}

export const newStep = ({ kind, fireAt }: { kind: RingKind; fireAt: number }): Step => ({
  kind,
  fireAt,
  sounded: 'no',
});

export const openMorning = (
  name: MorningName,
  settings: AlarmSettings,
  obstacle: Obstacle,
): Morning => ({
  ...nameOf(name),
  settings: settingsOf(settings),
  steps: ladder(settings, name.firstRingAt).map(newStep),
  snoozes: 0,
  obstacle,
});

export const mayHaveSounded = (step: Step) => step.sounded !== 'no';
export const hasSounded = (step: Step) => step.sounded === 'yes';

export const lastStepAt = ({ firstRingAt, steps }: Morning) =>
  Math.max(firstRingAt, ...steps.map(({ fireAt }) => fireAt));

/** Whether a flight west to this zone has put the alarm's time on its date after its first ring. */
export const isAheadAgain = ({ settings, date, firstRingAt }: Morning, zone: string) =>
  occurrenceOn(settings, date, zone).firstRingAt > firstRingAt;

/** Null is unlimited. */
export const snoozesLeft = ({ settings: { snoozeLimit }, snoozes }: Morning) =>
  snoozeLimit === null ? null : Math.max(0, snoozeLimit - snoozes);

/** Notes a ring that the journal reports. The phone's time for it replaces ours. */
export function withRing(morning: Morning, ring: Step): Morning {
  const ofKind = morning.steps.filter(({ kind }) => kind === ring.kind);
  const known =
    ofKind.find(({ fireAt }) => fireAt === ring.fireAt) ??
    ofKind.find((step) => !mayHaveSounded(step));
  if (known && hasSounded(known)) return morning;
  return { ...morning, steps: [...morning.steps.filter((step) => step !== known), ring] };
}
