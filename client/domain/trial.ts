import { clamp } from './range';
import { DAY } from './time';

export const TRIAL_DAYS = 14;

/** The alarm list mentions the trial from this many days before its end. */
export const REMINDER_DAYS = 3;

export interface TrialClock {
  /** The highest reading, plus the time that has passed while the clock was behind it. */
  highestClock: number;
  lastClock: number | null;
}

/** A step of more than a day may be the clock being set, so it counts as one day. */
export function advanceTrialClock(
  { highestClock, lastClock }: TrialClock,
  now: number,
): TrialClock {
  const passed = clamp(now - (lastClock ?? now), 0, DAY);
  return { highestClock: now < highestClock ? highestClock + passed : now, lastClock: now };
}

/** Whole days, rounded up. It takes the highest clock seen, so setting the clock back adds none. */
export function trialDaysLeft(installAt: number, highestClock: number): number {
  const left = Math.ceil((installAt + TRIAL_DAYS * DAY - highestClock) / DAY);
  return clamp(left, 0, TRIAL_DAYS);
}
