import * as v from 'valibot';

import { dateField, instantField, weekdayField, wholeNumber, zoneField } from '../fields';
import { sameValue } from '../sameValue';
import { addDays, dateAt, instantAt, type Moment, type TimeOfDay, weekdayOf } from '../time';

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

export const TONE_GROUPS = ['gentle', 'harsh'] as const;

export const toneGroup = (toneId: ToneId) => (toneId <= 4 ? 'gentle' : 'harsh');

export const MAX_ALARMS = 100;
/** In characters as people count them: an emoji is one. */
export const MAX_LABEL_LENGTH = 40;
export const SNOOZE_RANGE = { min: 1, max: 30 };
export const WINDOW_RANGE = { min: 1, max: 15 };
export const BACKUP_RANGE = { min: 0, max: 2 };
export const SNOOZE_LIMIT_RANGE = { min: 0, max: 5 };
export const ROUND_RANGE = { min: 1, max: 3 };
export const SECOND_CHECK_MINUTES = [5, 10, 15] as const;
/** How far ahead a one-time alarm's date, or the end of a pause, may lie. */
export const MAX_DAYS_AHEAD = 366;

/** What the editor sets. */
export const alarmSettingsSchema = v.object({
  hour: wholeNumber({ min: 0, max: 23 }),
  minute: wholeNumber({ min: 0, max: 59 }),
  label: v.string(),
  /** None means one-time. */
  repeatDays: v.array(weekdayField),
  /** The date that the user picked for a one-time alarm. Null is the next with its time. */
  pickedDate: v.nullable(dateField),
  toneId: v.picklist(TONE_IDS),
  intensity: v.picklist(INTENSITIES),
  snoozeMin: wholeNumber(SNOOZE_RANGE),
  /** Null is unlimited. */
  snoozeLimit: v.nullable(wholeNumber(SNOOZE_LIMIT_RANGE)),
  checkMethod: v.picklist(CHECK_METHODS),
  rounds: wholeNumber(ROUND_RANGE),
  windowMin: wholeNumber(WINDOW_RANGE),
  backupCount: wholeNumber(BACKUP_RANGE),
  /** Null is off. */
  secondCheckMin: v.nullable(v.picklist(SECOND_CHECK_MINUTES)),
});

/** Leaves out the dates from `from` up to the day before `until`. `zone` is where it was set. */
const pauseSchema = v.object({ from: dateField, until: dateField, zone: zoneField });

export const alarmSchema = v.pipe(
  v.object({
    id: v.string(),
    ...alarmSettingsSchema.entries,
    enabled: v.boolean(),
    createdAt: instantField,
    /** The date of a one-time alarm. */
    onceDate: v.nullable(dateField),
    pause: v.nullable(pauseSchema),
    /** The unanswered ring that switched a one-time alarm off, in case the clock was wrong. */
    unansweredAt: v.nullable(instantField),
  }),
  v.check(({ repeatDays, onceDate }) => repeatDays.length > 0 === (onceDate === null)),
);

export type AlarmSettings = v.InferOutput<typeof alarmSettingsSchema>;
export type Pause = v.InferOutput<typeof pauseSchema>;
export type Alarm = v.InferOutput<typeof alarmSchema>;

export const DEFAULT_SETTINGS: AlarmSettings = {
  hour: 7,
  minute: 0,
  label: '',
  repeatDays: [],
  pickedDate: null,
  toneId: 1,
  intensity: 'soft',
  snoozeMin: 9,
  snoozeLimit: 3,
  checkMethod: 'tap',
  rounds: 1,
  windowMin: 5,
  backupCount: 2,
  secondCheckMin: null,
};

export const settingsOf = (alarm: AlarmSettings): AlarmSettings =>
  v.parse(alarmSettingsSchema, alarm);

export const sameSettings = (a: AlarmSettings, b: AlarmSettings) =>
  sameValue(settingsOf(a), settingsOf(b));

export const repeats = (alarm: AlarmSettings) => alarm.repeatDays.length > 0;

/** One morning of one alarm. */
export interface Occurrence {
  date: string;
  firstRingAt: number;
}

export const occurrenceOn = (alarm: TimeOfDay, date: string, zone: string): Occurrence => ({
  date,
  firstRingAt: instantAt(date, alarm.hour, alarm.minute, zone),
});

export const isPaused = (pause: Pause | null | undefined, date: string) =>
  Boolean(pause && date >= pause.from && date < pause.until);

const ringsOn = (alarm: Alarm, date: string) =>
  repeats(alarm)
    ? !isPaused(alarm.pause, date) && alarm.repeatDays.includes(weekdayOf(date))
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
