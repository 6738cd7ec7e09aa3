import { getCalendars } from 'expo-localization';

import { clamp } from '@/domain/range';
import { SECOND } from '@/domain/time';
import type { Clock } from '@/ports/device';

/** A longer delay overflows the timer, which then fires at once. */
const LONGEST_DELAY = 2 ** 31 - 1;

let lastRead = { zone: '', at: -Infinity };

export const clock: Clock = {
  now: () => Date.now(),
  zone() {
    // The native call is synchronous, so its result is cached for a second.
    const at = Date.now();
    if (Math.abs(at - lastRead.at) >= SECOND) {
      // The zone is null only in a browser.
      lastRead = { zone: getCalendars()[0].timeZone!, at };
    }
    return lastRead.zone;
  },
  wakeAt(instant, handler) {
    const timer = setTimeout(handler, clamp(instant - Date.now(), 0, LONGEST_DELAY));
    return () => clearTimeout(timer);
  },
  whenIdle: () => new Promise((resolve) => requestIdleCallback(resolve)),
};
