/** What follows a passed check. */
import type { ListedAlarm } from '../alarms/alarmList';
import type { Success } from '../record/wakeEvent';
import { HOUR, MINUTE } from '../time';
import { earliestMorning, type Waking } from './waking';

const RESULT_DURATION = 2 * MINUTE;

export interface Result {
  shownAt: number;
  /** Of the first success, if this one passed the second check. */
  outcome: Success;
  upAt: number;
  wasSecondCheck: boolean;
  /** The waking's earliest morning. */
  firstRingAt: number;
  date: string;
  /** The system held rings that the success cancels. */
  hadRingsToCome: boolean;
}

export function resultOf(
  waking: Waking,
  success: { outcome: Success; at: number },
  hadRingsToCome: boolean,
): Result {
  const { secondCheck } = waking;
  const wasSecondCheck = secondCheck.state === 'pending';
  const { outcome, at: upAt } = wasSecondCheck ? secondCheck : success;
  const { firstRingAt, date } = earliestMorning(waking);
  const shownAt = success.at;
  return { shownAt, outcome, upAt, wasSecondCheck, firstRingAt, date, hadRingsToCome };
}

export const resultClosesAt = ({ shownAt }: Result) => shownAt + RESULT_DURATION;

/** Also true once the clock has been set back. */
export const isResultStale = ({ shownAt }: Result, now: number) =>
  Math.abs(now - shownAt) >= RESULT_DURATION;

/** The alarms outside the waking that ring within the hour, soonest first. */
export const alarmsDueSoon = (list: ListedAlarm[], waking: Waking | null, now: number) =>
  list
    .flatMap(({ alarm, next }) => (next ? { alarm, ringsAt: next.firstRingAt } : []))
    .filter(({ ringsAt }) => ringsAt <= now + HOUR)
    .filter(({ alarm }) => !waking?.mornings.some(({ alarmId }) => alarmId === alarm.id))
    .sort((a, b) => a.ringsAt - b.ringsAt);
