/** The alarms as the user has set them. */
import type { Alarm, AlarmSettings } from '@/domain/alarms/alarm';
import type { Moment } from '@/domain/time';

import { dayAt, dayOfDate, instantOf, weekdayOfDay } from './calendar';
import type { Verdicts } from './verdicts';

export interface Wish {
  settings: AlarmSettings;
  on: boolean;
  onceDay: number | null;
  skipDay: number | null;
  /** A one-time alarm whose time has come, so that the app may switch it off. */
  spent: boolean;
}

export function createWishes(moment: Moment, { claim }: Verdicts) {
  /** Newest first, back to the last version known to be stored. Null is no alarm. */
  const versions = new Map<string, (Wish | null)[]>();
  const get = (id: string) => versions.get(id)?.[0] ?? null;
  const set = (id: string, wish: Wish | null) =>
    void versions.set(id, [wish, ...(versions.get(id) ?? [null])]);
  const ringOn = (day: number, { hour, minute }: AlarmSettings) =>
    instantOf(day, hour * 60 + minute, moment.zone);

  /** The alarm's first ring after an instant, or null if it has none. */
  function nextRing(id: string, after = moment.now): number | null {
    const wish = get(id);
    if (!wish?.on) return null;
    const { settings, onceDay, skipDay } = wish;
    if (onceDay !== null)
      return ringOn(onceDay, settings) > after ? ringOn(onceDay, settings) : null;
    for (let day = dayAt({ ...moment, now: after }) - 1; ; day++) {
      const chosen = day !== skipDay && settings.repeatDays.includes(weekdayOfDay(day));
      if (chosen && ringOn(day, settings) > after) return ringOn(day, settings);
    }
  }

  function matches(wish: Wish | null, alarm: Alarm | undefined) {
    if (!wish || !alarm) return !wish && !alarm;
    return (
      Object.entries(wish.settings).every(([name, value]) => `${alarm[name]}` === `${value}`) &&
      (wish.on === alarm.enabled || wish.spent) &&
      wish.onceDay === (alarm.onceDate && dayOfDate(alarm.onceDate)) &&
      wish.skipDay === (alarm.skipDate && dayOfDate(alarm.skipDate))
    );
  }

  return {
    get,
    set,
    nextRing,
    ids: () => [...versions.keys()],
    ringsAt: (id: string, instant: number) => nextRing(id, instant - 1) === instant,

    save(id: string, settings: AlarmSettings) {
      const isAhead = (day: number) => ringOn(day, settings) > moment.now;
      const today = dayAt(moment);
      const skipDay = get(id)?.skipDay;
      const skips = skipDay && settings.repeatDays.includes(weekdayOfDay(skipDay));
      set(id, {
        settings,
        on: true,
        onceDay: settings.repeatDays.length > 0 ? null : today + (isAhead(today) ? 0 : 1),
        skipDay: skips && isAhead(skipDay) ? skipDay : null,
        spent: false,
      });
    },

    noteTime() {
      for (const wish of [...versions.values()].flat()) {
        if (wish?.on && wish.onceDay)
          wish.spent ||= ringOn(wish.onceDay, wish.settings) <= moment.now;
      }
    },

    /** A kill may undo a change that was not stored yet, and no other. */
    compareWith(alarms: Alarm[], stored: boolean) {
      for (const [id, known] of versions) {
        const alarm = alarms.find((one) => one.id === id);
        const index = known.findIndex((wish) => matches(wish, alarm));
        claim('booked', 'an alarm is as the user left it', index >= 0, { alarm, known });
        if (alarm && known[index]) known[index].on = alarm.enabled;
        versions.set(id, known.slice(index, stored ? index + 1 : undefined));
      }
    },
  };
}

export type Wishes = ReturnType<typeof createWishes>;
