import type { Clock } from '@/ports/device';

/** The app's timers, on a clock that the caller advances. */
export function createTimers() {
  const timers = new Set<{ at: number; handler: () => void }>();

  const wakeAt: Clock['wakeAt'] = (at, handler) => {
    const timer = { at, handler };
    timers.add(timer);
    return () => void timers.delete(timer);
  };

  return {
    wakeAt,
    nextAt: () => Math.min(...[...timers].map(({ at }) => at)),
    fireDue(now: number) {
      for (const timer of [...timers]) {
        if (timer.at <= now && timers.delete(timer)) timer.handler();
      }
    },
  };
}
