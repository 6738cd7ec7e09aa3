import * as v from 'valibot';

import { dateField, instantField, weekdayField, wholeNumber } from '../fields';
import { addDays, dateAt, instantAt, type Moment, weekdayOf } from '../time';

export const INTENSITIES = ['soft', 'normal', 'strong'] as const;
export const CHECK_METHODS = ['tap', 'math', 'type', 'shake'] as const;
export const TONE_IDS = [1, 2, 3, 4, 5, 6, 7, 8] as const;

export type Intensity = (typeof INTENSITIES)[number];
export type CheckMethod = (typeof CHECK_METHODS)[number];
export type ToneId = (typeof TONE_IDS)[number];

/** From gentle to harsh. A tone's files are `assets/tones/<name>_<intensity>.wav`. */
export const TONE_NAMES = {
  1: 'glass',
  2: 'marimba',
  3: 'harp',
  4: 'birds',
  5: 'sonar',
  6: 'beeper',
  7: 'square',
  8: 'siren',
} as const satisfies Record<ToneId, string>;

export const MAX_ALARMS = 100;
/** In characters as people count them: an emoji is one. */
export const MAX_LABEL_LENGTH = 40;
export const SNOOZE_RANGE = { min: 1, max: 30 };
export const WINDOW_RANGE = { min: 1, max: 15 };
export const BACKUP_RANGE = { min: 0, max: 2 };

/** What the editor sets. */
export const alarmSettingsSchema = v.object({
  hour: wholeNumber({ min: 0, max: 23 }),
  minute: wholeNumber({ min: 0, max: 59 }),
  label: v.string(),
  /** None means one-time. */
  repeatDays: v.array(weekdayField),
  toneId: v.picklist(TONE_IDS),
  intensity: v.picklist(INTENSITIES),
  snoozeMin: wholeNumber(SNOOZE_RANGE),
  checkMethod: v.picklist(CHECK_METHODS),
  windowMin: wholeNumber(WINDOW_RANGE),
  backupCount: wholeNumber(BACKUP_RANGE),
});

export const alarmSchema = v.pipe(
  v.object({
    id: v.string(),
    ...alarmSettingsSchema.entries,
    enabled: v.boolean(),
    createdAt: instantField,
    /** The date of a one-time alarm. */
    onceDate: v.nullable(dateField),
    /** The upcoming morning that a repeating alarm leaves out. */
    skipDate: v.nullable(dateField),
    /** The unanswered ring that switched a one-time alarm off, in case the clock was wrong. */
    lapsedAt: v.nullable(instantField),
  }),
  v.check(({ repeatDays, onceDate }) => repeatDays.length > 0 === (onceDate === null)),
);

export type AlarmSettings = v.InferOutput<typeof alarmSettingsSchema>;
export type Alarm = v.InferOutput<typeof alarmSchema>;

export const DEFAULT_SETTINGS: AlarmSettings = {
  hour: 7,
  minute: 0,
  label: '',
  repeatDays: [],
  toneId: 1,
  intensity: 'soft',
  snoozeMin: 9,
  checkMethod: 'tap',
  windowMin: 5,
  backupCount: 2,
};

export const settingsOf = (alarm: AlarmSettings): AlarmSettings =>
  v.parse(alarmSettingsSchema, alarm);

export const sameSettings = (a: AlarmSettings, b: AlarmSettings) =>
  JSON.stringify(settingsOf(a)) === JSON.stringify(settingsOf(b));

export const repeats = (alarm: AlarmSettings) => alarm.repeatDays.length > 0;

/** One morning of one alarm. */
export interface Occurrence {
  date: string;
  firstRingAt: number;
}

export const occurrenceOn = (alarm: AlarmSettings, date: string, zone: string): Occurrence => ({
  date,
  firstRingAt: instantAt(date, alarm.hour, alarm.minute, zone),
});

export const ringsOn = (alarm: Alarm, date: string) =>
  repeats(alarm)
    ? date !== alarm.skipDate && alarm.repeatDays.includes(weekdayOf(date))
    : date === alarm.onceDate;

/** The alarm's first morning after `now`, or null if it is off or has none left. */
export function nextOccurrence(alarm: Alarm, { now, zone }: Moment): Occurrence | null {
  if (!alarm.enabled) return null;
  let date = alarm.onceDate ?? addDays(dateAt(now, zone), -1);
  for (; ; date = addDays(date, 1)) {
    const occurrence = ringsOn(alarm, date) ? occurrenceOn(alarm, date, zone) : null;
    if (occurrence && occurrence.firstRingAt > now) return occurrence;
    if (!repeats(alarm)) return null;
  }
}

/** The morning that the alarm skips, while that is still ahead. */
export function skippedOccurrence(alarm: Alarm, { now, zone }: Moment): Occurrence | null {
  const skipped = alarm.skipDate === null ? null : occurrenceOn(alarm, alarm.skipDate, zone);
  return skipped && skipped.firstRingAt > now ? skipped : null;
}

/** The alarm that saving these settings gives: on, with its date or a skip that still applies. */
export function armAlarm(
  base: Pick<Alarm, 'id' | 'createdAt' | 'skipDate'>,
  settings: AlarmSettings,
  { now, zone }: Moment,
): Alarm {
  const isAhead = (date: string) => occurrenceOn(settings, date, zone).firstRingAt > now;
  const today = dateAt(now, zone);
  const { skipDate } = base;
  const stillSkipped =
    skipDate !== null && settings.repeatDays.includes(weekdayOf(skipDate)) && isAhead(skipDate);
  return {
    id: base.id,
    ...settingsOf(settings),
    repeatDays: [...new Set(settings.repeatDays)].sort(),
    enabled: true,
    createdAt: base.createdAt,
    onceDate: repeats(settings) ? null : addDays(today, isAhead(today) ? 0 : 1),
    skipDate: stillSkipped ? skipDate : null,
    lapsedAt: null,
  };
}
