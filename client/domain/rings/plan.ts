/** The rings that the system should hold. */
import { type Alarm, type AlarmSettings, nextOccurrence, sameSettings } from '../alarms/alarm';
import { dateBack } from '../alarms/pause';
import { MINUTE, type Moment, onWeekdayFrom, weekdayOf } from '../time';
import {
  isAmong,
  MORNING_SPAN,
  type MorningName,
  sameMorning,
  snoozesLeft,
} from '../waking/morning';
import { type QueuedRing, queueOf, type Waking } from '../waking/waking';
import { nextFiring } from './firing';
import { ladder, soundName, soundOf } from './ladder';
import type { Firing, RingKind, RingSpec, RingTexts, Timing } from './ring';

export interface PlannedRing {
  ring: RingSpec;
  next: Firing;
}

export interface PlanInput {
  alarms: Alarm[];
  waking: Waking | null;
  confirmed: MorningName[];
  moment: Moment;
  textsFor(label: string, kind: RingKind): RingTexts;
}

function contentOf(alarmId: string, settings: AlarmSettings, kind: RingKind, input: PlanInput) {
  const { toneId, intensity } = soundOf(settings, kind);
  return {
    alarmId,
    kind,
    toneId,
    intensity,
    sound: soundName(toneId, intensity),
    snoozeMin: settings.snoozeMin,
    snoozesLeft: kind === 'main' ? (settings.snoozeLimit ?? undefined) : 0,
    windowMin: settings.windowMin,
    texts: input.textsFor(settings.label, kind),
  };
}

function timingsOf(alarm: Alarm, offsetMin: number, confirmed: MorningName[]): Timing[] {
  const time = { hour: alarm.hour, minute: alarm.minute, offsetMin };
  if (alarm.onceDate !== null) return [{ type: 'once', ...time, date: alarm.onceDate }];

  const pause = alarm.pause && { ...alarm.pause, until: dateBack(alarm, alarm.pause) };
  return alarm.repeatDays.map((weekday) => ({
    type: 'weekly',
    ...time,
    weekday,
    pause: pause && onWeekdayFrom(pause.from, weekday) < pause.until ? pause : undefined,
    leftOut: confirmed.flatMap((one) => (weekdayOf(one.date) === weekday ? one.firstRingAt : [])),
  }));
}

/** An alarm's own rings. They ring for a morning that has begun only where its queue says so. */
function alarmRings(alarm: Alarm, queue: QueuedRing[], input: PlanInput): PlannedRing[] {
  const confirmed = input.confirmed.filter(({ alarmId }) => alarmId === alarm.id);
  const isWanted = (firing: Firing) =>
    firing.firstRingAt > input.moment.now
      ? !isAmong(firing, confirmed)
      : queue.some((one) => isFiringOf(one, firing) && sameSettings(one.morning.settings, alarm));

  function plan(ring: RingSpec): PlannedRing[] {
    const next = nextFiring(ring, input.moment);
    if (!next || isWanted(next)) return next ? [{ ring, next }] : [];
    if (ring.timing.type !== 'weekly') return [];
    const leftOut = [...ring.timing.leftOut, next.firstRingAt];
    return plan({ ...ring, timing: { ...ring.timing, leftOut } });
  }

  return ladder(alarm, 0).flatMap(({ kind, fireAt: offset }) => {
    const content = contentOf(alarm.id, alarm, kind, input);
    const timings = timingsOf(alarm, offset / MINUTE, confirmed);
    return timings.flatMap((timing) => plan({ ...content, timing }));
  });
}

const lastPlans = new WeakMap<Alarm, { madeFor: unknown[]; rings: PlannedRing[] }>();

/** Between two mornings an alarm's rings stay the same, so a change plans only its own alarm. */
function currentAlarmRings(alarm: Alarm, queue: QueuedRing[], input: PlanInput): PlannedRing[] {
  const { moment, confirmed, textsFor } = input;
  const next = nextOccurrence(alarm, { ...moment, now: moment.now - MORNING_SPAN });
  if (!next || next.firstRingAt <= moment.now) return alarmRings(alarm, queue, input);

  const own = confirmed.flatMap((one) => (one.alarmId === alarm.id ? one.firstRingAt : []));
  const madeFor = [next.firstRingAt, moment.zone, textsFor, own.join()];
  const last = lastPlans.get(alarm);
  if (last?.madeFor.every((value, index) => value === madeFor[index])) return last.rings;
  const rings = alarmRings(alarm, queue, input);
  lastPlans.set(alarm, { madeFor, rings });
  return rings;
}

const isFiringOf = ({ morning, step }: QueuedRing, firing: Firing) =>
  step.fireAt === firing.fireAt && step.kind === firing.kind && sameMorning(morning, firing);

function fixedCopy({ morning, step }: QueuedRing, input: PlanInput): PlannedRing {
  const { alarmId, firstRingAt, date, zone } = morning;
  const settings = { ...morning.settings, snoozeLimit: snoozesLeft(morning) };
  const when = { fireAt: step.fireAt, firstRingAt, date, zone };
  return {
    ring: { ...contentOf(alarmId, settings, step.kind, input), timing: { type: 'fixed', ...when } },
    next: { alarmId, kind: step.kind, ...when },
  };
}

export function planRings(input: PlanInput): PlannedRing[] {
  const queue = input.waking ? queueOf(input.waking, input.moment.now) : [];
  const own = input.alarms.flatMap((alarm) =>
    alarm.enabled ? currentAlarmRings(alarm, queue, input) : [],
  );
  const moved = queue.filter((one) => !own.some(({ next }) => isFiringOf(one, next)));
  return [...moved.map((one) => fixedCopy(one, input)), ...own];
}
