/** The rings that the system should hold. */
import {
  type Alarm,
  type AlarmSettings,
  type Occurrence,
  occurrenceOn,
  repeats,
  ringsOn,
  sameSettings,
} from '../alarms/alarm';
import { isAmong, type Morning, type MorningKey, morningOf, rungsToCome } from '../waking/morning';
import {
  backupGap,
  byFireTime,
  ladder,
  type Ring,
  RING_KINDS,
  type RingKind,
  type RingTexts,
  type Rung,
  soundName,
} from './ring';
import {
  addDays,
  dateAt,
  DAY,
  localTime,
  MINUTE,
  type Moment,
  nextShowing,
  type WallClock,
  weekdayOf,
} from '../time';

/** A weekday that has no weekly ring is booked this many more weeks ahead, so as not to run out. */
const SPARE_WEEKS = 3;

export type PlannedRing = Omit<Ring, 'systemId' | 'kind'> & { kind: RingKind };

export interface RingPlan {
  /** Most urgent first. */
  rings: PlannedRing[];
  /** What the budget left out. */
  unfitted: PlannedRing[];
}

export interface PlanInput {
  alarms: Alarm[];
  mornings: Morning[];
  confirmed: MorningKey[];
  moment: Moment;
  budget: number;
  textsFor(label: string, kind: RingKind): RingTexts;
}

/**
 * The rung's usual time on the clock face, if the next time the clock shows that is when it fires.
 */
function wallClockFor(settings: AlarmSettings, date: string, rung: Rung, moment: Moment) {
  const delay = (RING_KINDS.indexOf(rung.kind) * backupGap(settings.windowMin)) / MINUTE;
  const minutes = settings.hour * 60 + settings.minute + delay;
  const wall: WallClock = {
    hour: Math.floor(minutes / 60) % 24,
    minute: minutes % 60,
    weekday: repeats(settings) ? (weekdayOf(date) + Math.floor(minutes / 1440)) % 7 : null,
  };
  const shown = localTime(rung.fireAt, moment.zone);
  const isShown = shown.hour === wall.hour && shown.minute === wall.minute;
  return isShown && nextShowing(wall, moment) === rung.fireAt ? wall : null;
}

function ringFor(
  {
    alarmId,
    date,
    firstRingAt,
    settings,
  }: Pick<Morning, keyof Occurrence | 'alarmId' | 'settings'>,
  rung: Rung,
  input: PlanInput,
): PlannedRing {
  return {
    alarmId,
    ...rung,
    afterFirstMs: rung.fireAt - firstRingAt,
    wallClock: wallClockFor(settings, date, rung, input.moment),
    toneId: settings.toneId,
    sound: soundName(settings.toneId, rung.intensity),
    snoozeMin: settings.snoozeMin,
    windowMin: settings.windowMin,
    texts: input.textsFor(settings.label, rung.kind),
  };
}

/** Left on the wall clock, a ring comes back next week, whatever the alarm says by then. */
const mayRecur = (alarm: Alarm, date: string) =>
  !repeats(alarm) || ringsOn(alarm, addDays(date, 7));

const fixed = (ring: PlannedRing): PlannedRing => ({ ...ring, wallClock: null });

function liveRings(morning: Morning, input: PlanInput): PlannedRing[] {
  const alarm = input.alarms.find(({ id }) => id === morning.alarmId);
  const rings = rungsToCome(morning, input.moment.now).map((rung) => ringFor(morning, rung, input));
  const unchanged = alarm?.enabled && sameSettings(alarm, morning.settings);
  return unchanged && mayRecur(alarm, morning.date) ? rings : rings.map(fixed);
}

function upcomingRings(alarm: Alarm, input: PlanInput): PlannedRing[] {
  const { now, zone } = input.moment;
  const isOpen = ({ date, firstRingAt }: Occurrence) =>
    firstRingAt > now &&
    ringsOn(alarm, date) &&
    !isAmong({ alarmId: alarm.id, firstRingAt }, input.confirmed);
  const ringsOf = (occurrence: Occurrence) => {
    const rings = ladder(alarm, occurrence.firstRingAt).map((rung) =>
      ringFor({ ...occurrence, alarmId: alarm.id, settings: alarm }, rung, input),
    );
    return mayRecur(alarm, occurrence.date) ? rings : rings.map(fixed);
  };

  if (alarm.onceDate !== null) {
    return [occurrenceOn(alarm, alarm.onceDate, zone)].filter(isOpen).flatMap(ringsOf);
  }

  const openFrom = (date: string): Occurrence => {
    const occurrence = occurrenceOn(alarm, date, zone);
    return isOpen(occurrence) ? occurrence : openFrom(addDays(date, 7));
  };
  const yesterday = addDays(dateAt(now, zone), -1);
  return alarm.repeatDays.flatMap((weekday) => {
    let occurrence = openFrom(addDays(yesterday, (weekday - weekdayOf(yesterday) + 7) % 7));
    const rings = ringsOf(occurrence);
    for (let week = 0; !rings[0]?.wallClock && week < SPARE_WEEKS; week++) {
      occurrence = openFrom(addDays(occurrence.date, 7));
      rings.push(...ringsOf(occurrence).slice(0, 1));
    }
    return rings;
  });
}

/** A live morning's weekly backup comes back by itself, so next week needs no second one. */
const comesBackAs = (live: PlannedRing, ring: PlannedRing) =>
  live.wallClock?.weekday != null &&
  live.alarmId === ring.alarmId &&
  live.kind === ring.kind &&
  Math.round((ring.fireAt - live.fireAt) / DAY) === 7;

export function planRings(input: PlanInput): RingPlan {
  const live = input.mornings.flatMap((morning) => liveRings(morning, input));
  const upcoming = input.alarms
    .filter((alarm) => alarm.enabled)
    .flatMap((alarm) => upcomingRings(alarm, input))
    .filter((ring) => !live.some((liveRing) => comesBackAs(liveRing, ring)));

  // The next 24 hours whole, then main rings, then backups.
  const rank = (ring: PlannedRing) => {
    if (morningOf(ring).firstRingAt <= input.moment.now + DAY) return 0;
    return ring.kind === 'main' ? 1 : 2;
  };
  const all = [...live, ...upcoming].sort((a, b) => rank(a) - rank(b) || byFireTime(a, b));
  return { rings: all.slice(0, input.budget), unfitted: all.slice(input.budget) };
}
