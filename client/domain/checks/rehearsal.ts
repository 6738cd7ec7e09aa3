/** A rehearsal is a test ring followed by the next alarm's check, as practice. */
import type { AlarmSettings } from '../alarms/alarm';
import type { JournalEntry } from '../rings/ring';
import { MINUTE } from '../time';

/** The practice check opens only if the app is opened this soon after the stop. */
const RECENT = 2 * MINUTE;

export type PracticeSettings = Pick<
  AlarmSettings,
  'checkMethod' | 'rounds' | 'windowMin' | 'backupCount'
>;

export function practiceSettingsOf(settings: AlarmSettings): PracticeSettings {
  const { checkMethod, rounds, windowMin, backupCount } = settings;
  return { checkMethod, rounds, windowMin, backupCount };
}

/** The test ring that was stopped a moment ago, if any. */
export const stoppedTestRing = (journal: JournalEntry[], now: number) =>
  journal.findLast(
    ({ type, at, firing }) =>
      type === 'stop' && firing.kind === 'test' && Math.abs(now - at) < RECENT,
  )?.firing;
