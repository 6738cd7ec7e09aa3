import { DAY } from './time';

export const TRIAL_DAYS = 14;

/** Whole days, rounded up. It takes the highest clock seen, so setting the clock back adds none. */
export function trialDaysLeft(installAt: number, highestClock: number): number {
  const left = Math.ceil((installAt + TRIAL_DAYS * DAY - highestClock) / DAY);
  return Math.min(TRIAL_DAYS, Math.max(0, left));
}
