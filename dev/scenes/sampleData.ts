/** Made-up alarms and mornings. */
import {
  type Alarm,
  type AlarmSettings,
  CHECK_METHODS,
  DEFAULT_SETTINGS,
  occurrenceOn,
  TONE_IDS,
} from '@/domain/alarms/alarm';
import { armAlarm } from '@/domain/alarms/arm';
import type { LogEntry } from '@/domain/log';
import type { WakeEvent } from '@/domain/record/wakeEvent';
import { backupGap } from '@/domain/rings/ladder';
import { RING_KINDS } from '@/domain/rings/ring';
import { addDays, dateAt, HOUR, MINUTE, type Moment, SECOND, weekdayOf } from '@/domain/time';
import { morningId } from '@/domain/waking/morning';

export type SampleAlarm = Partial<AlarmSettings> & { enabled?: boolean };

export const WORK: SampleAlarm = {
  label: 'Work',
  hour: 6,
  minute: 30,
  repeatDays: [1, 2, 3, 4, 5],
  checkMethod: 'math',
};

export const THREE_ALARMS: SampleAlarm[] = [
  WORK,
  { label: 'Long run', hour: 8, minute: 15, repeatDays: [6], checkMethod: 'shake', toneId: 2 },
  {
    label: 'Flight',
    hour: 4,
    minute: 50,
    checkMethod: 'type',
    toneId: 8,
    intensity: 'normal',
    enabled: false,
  },
];

/** The three sample alarms, then shift alarms spread over the week. */
export const manyAlarms = (count: number): SampleAlarm[] => [
  ...THREE_ALARMS,
  ...Array.from({ length: count - THREE_ALARMS.length }, (_, index) => ({
    label: `Shift ${index + 1}`,
    hour: 5 + (index % 6),
    minute: (index * 17) % 60,
    repeatDays: [index % 7, (index + 2) % 7, (index + 3) % 7],
    toneId: TONE_IDS[index % TONE_IDS.length],
    checkMethod: CHECK_METHODS[index % CHECK_METHODS.length],
  })),
];

export const alarmsFrom = (samples: SampleAlarm[], moment: Moment): Alarm[] =>
  samples.map(({ enabled = true, ...settings }) => ({
    ...armAlarm(
      { id: crypto.randomUUID(), createdAt: moment.now, pause: null },
      { ...DEFAULT_SETTINGS, ...settings },
      moment,
    ),
    enabled,
  }));

/** Mostly up within a few minutes, now and then after a backup, and a miss about once a month. */
function morningOf(alarm: Alarm, date: string, daysAgo: number, zone: string): WakeEvent {
  const { firstRingAt } = occurrenceOn(alarm, date, zone);
  const missed = daysAgo % 29 === 9;
  const seconds = 35 + ((daysAgo * 53) % 130) + (daysAgo % 6 === 3 ? 370 : 0);
  const confirmedAt = missed ? null : firstRingAt + seconds * SECOND;
  const success = daysAgo % 11 === 4 ? 'honestExit' : 'confirmed';
  return {
    id: morningId({ alarmId: alarm.id, firstRingAt }),
    alarmId: alarm.id,
    label: alarm.label,
    date,
    zone,
    firstRingAt,
    closedAt: confirmedAt ?? firstRingAt + 32 * MINUTE,
    confirmedAt,
    timeToRiseSec: missed ? null : seconds,
    outcome: missed ? 'missed' : success,
    backupsUsed: missed ? 2 : Math.floor((seconds * SECOND) / backupGap(alarm.windowMin)),
    snoozes: 0,
  };
}

/** One morning a day, and up to three in the last two weeks where that many alarms ring. */
export function pastMornings(alarms: Alarm[], days: number, { now, zone }: Moment): WakeEvent[] {
  const today = dateAt(now, zone);
  return Array.from({ length: days }, (_, daysAgo) => {
    const date = addDays(today, -daysAgo);
    const weekday = weekdayOf(date);
    return alarms
      .filter(({ repeatDays }) => repeatDays.includes(weekday))
      .slice(0, daysAgo < 14 ? 3 : 1)
      .map((alarm) => morningOf(alarm, date, daysAgo, zone));
  })
    .flat()
    .filter(({ firstRingAt }) => firstRingAt < now - HOUR);
}

const LOGGED_MORNINGS = 10;

function entriesOf({ firstRingAt, backupsUsed, outcome, closedAt }: WakeEvent): LogEntry[] {
  const rings = RING_KINDS.slice(0, backupsUsed + 1).map((kind, index): LogEntry => ({
    type: 'rang',
    kind,
    at: firstRingAt + index * backupGap(DEFAULT_SETTINGS.windowMin),
  }));
  const last = rings.at(-1);
  if (!last || outcome === 'missed') return rings;
  return [
    ...rings,
    { ...last, type: 'stop', at: last.at + 10 * SECOND },
    { type: outcome, at: closedAt },
  ];
}

/** The log that the latest of these mornings would have left. */
export const logOf = (mornings: WakeEvent[]) =>
  mornings
    .slice(0, LOGGED_MORNINGS)
    .flatMap(entriesOf)
    .sort((a, b) => a.at - b.at);
