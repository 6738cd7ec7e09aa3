/** Watches the events in storage, reading the bytes for itself. */
import type { Ring } from '@/domain/rings/ring';
import { HOUR } from '@/domain/time';
import type { WakeEvent } from '@/domain/record/wakeEvent';

import type { TestPhone } from '../../support/testPhone';
import { dayOfDate, weekdayOfDay } from './calendar';
import { type HeardMorning, keyOf } from './mornings';
import type { Verdicts } from './verdicts';

const WIDEST_ZONE_GAP = 26 * HOUR;

const keyOfEvent = ({ alarmId, firstRingAt }: WakeEvent) => `${alarmId}@${firstRingAt}`;

const eventsIn = (text: string): WakeEvent[] =>
  (text.match(/^\["(events|unfiled)",.*$/gm) ?? []).map((line) => JSON.parse(line)[1]);

export function createRecord({ disk, moment, heard }: TestPhone, { claim, exempt }: Verdicts) {
  const byDocument = new Map<string, WakeEvent[]>();
  let events = new Map<string, WakeEvent>();
  /** The earliest instant that the clock has been set back to. */
  let setBackTo = Infinity;
  const leaps: { from: number; to: number }[] = [];
  const flights: number[] = [];
  const vanished = new Set<string>();
  /** Mornings that a fault kept from being booked. They are live all the same. */
  const unbooked = new Set<string>();

  function excuseForSilence(event: WakeEvent) {
    if (leaps.some(({ from, to }) => event.firstRingAt > from && event.firstRingAt <= to)) {
      return 'the clock leapt over the morning';
    }
    const nearFlight = flights.some((at) => Math.abs(at - event.firstRingAt) <= WIDEST_ZONE_GAP);
    if (flights.length > 1 && nearFlight && !event.confirmedAt) {
      return 'a flight of a round trip leapt over the morning';
    }
    if (vanished.has(keyOfEvent(event))) return 'a vanished one-off ring looks as if it fired';
    return event.confirmedAt && unbooked.has(keyOfEvent(event)) && 'an unbooked morning was live';
  }

  function judgeNew(event: WakeEvent, all: WakeEvent[]) {
    const rang = heard.some((ring) => keyOf(ring) === keyOfEvent(event));
    // On a trip that the app never saw, the morning rang by another zone's clock.
    const rangAbroad = () =>
      heard.some(
        ({ alarmId, kind, wallClock, fireAt }) =>
          alarmId === event.alarmId &&
          kind === 'main' &&
          wallClock?.weekday === weekdayOfDay(dayOfDate(event.date)) &&
          Math.abs(fireAt - event.firstRingAt) <= WIDEST_ZONE_GAP,
      );
    const together = all.filter(
      (one) => one.alarmId === event.alarmId && one.confirmedAt === event.confirmedAt,
    );
    const [statement, holds] = event.confirmedAt
      ? ['a success is recorded once', rang || together.length === 1]
      : ['a missed morning rang', rang || (flights.length > 1 && rangAbroad())];
    const excuse = !holds && excuseForSilence(event);
    if (excuse) exempt('record', excuse);
    else claim('record', statement, holds, event);
  }

  return {
    get: (key: string) => events.get(key),
    isSuccess: (key: string) => (events.get(key)?.outcome ?? 'missed') !== 'missed',
    all: () => [...events.values()].sort((a, b) => a.id.localeCompare(b.id)),
    unbooked,

    mayVanish(rings: Ring[]) {
      for (const ring of rings) if (ring.wallClock?.weekday == null) vanished.add(keyOf(ring));
    },

    clockSet(byMs: number) {
      if (byMs === 0) flights.push(moment.now);
      if (byMs < 0) setBackTo = Math.min(setBackTo, moment.now);
      else leaps.push({ from: moment.now - byMs, to: moment.now });
    },

    judgeEnded(morning: HeardMorning) {
      const recorded = events.has(morning.key);
      const mayBeBlank = morning.disturbed || setBackTo < morning.firstRingAt;
      if (!recorded && mayBeBlank) exempt('record', 'a fault hid that the morning rang');
      else claim('record', 'a morning that is over has its event', recorded, morning);
    },

    written(key: string) {
      const found = eventsIn(disk.get(key)!);
      if (found.length === 0 && !byDocument.get(key)?.length) return;
      byDocument.set(key, found);
      const filed = [...byDocument].flatMap(([name, list]) =>
        name.includes('/events/') ? list : [],
      );
      const once = new Set(filed.map(keyOfEvent)).size === filed.length;
      claim('record', 'no morning is filed twice', once, filed);

      const before = events;
      events = new Map();
      for (const event of [...filed, ...(byDocument.get('surerise/agenda') ?? [])]) {
        const known = events.get(keyOfEvent(event));
        if (!known || (!known.confirmedAt && event.confirmedAt))
          events.set(keyOfEvent(event), event);
      }
      for (const [name, old] of before) {
        const kept =
          events.has(name) &&
          (!old.confirmedAt || events.get(name)!.confirmedAt === old.confirmedAt);
        if (!kept && !old.confirmedAt && old.closedAt > setBackTo) {
          exempt('record', 'a miss was withdrawn after the clock went back');
        } else claim('record', 'a stored event outlives a write', kept, old);
      }
      for (const [name, event] of events)
        if (!before.has(name)) judgeNew(event, [...events.values()]);
    },
  };
}

export type StoredRecord = ReturnType<typeof createRecord>;
