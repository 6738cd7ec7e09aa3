import * as fc from 'fast-check';

import { weekOf } from '@/domain/calendar';
import { instantAt } from '@/domain/time';
import { chartWeek } from '@/domain/record/weekChart';

import { SEEDED } from '../support/random';

const ZONE = 'Europe/Berlin';
const WEEK = weekOf('2027-03-17');

function morning(day, hour, minute, timeToRiseSec, zone = ZONE) {
  const firstRingAt = instantAt(WEEK[day], hour, minute, zone);
  const outcome = timeToRiseSec === null ? 'missed' : 'confirmed';
  const closedAt = firstRingAt + (timeToRiseSec ?? 0) * 1000;
  return {
    id: `${firstRingAt}`,
    date: WEEK[day],
    zone,
    firstRingAt,
    closedAt,
    timeToRiseSec,
    outcome,
  };
}

const atSix = (date) => instantAt(date, 6, 12, ZONE);

test('a morning runs from its first ring to its confirmation, and a miss has no end', () => {
  const events = [morning(0, 7, 0, 90), morning(0, 6, 30, null)];
  const { days, ticks } = chartWeek(WEEK, events, atSix, ZONE);
  expect(days[0]).toMatchObject({
    sunrise: 372,
    up: events[0],
    spans: [
      { from: 390, to: null },
      { from: 420, to: 421.5 },
    ],
  });
  expect(ticks).toEqual([360, 375, 390, 405, 420, 435]);
});

test('a morning abroad stays at the time its clock showed', () => {
  const { days } = chartWeek(WEEK, [morning(2, 7, 0, 60, 'Asia/Seoul')], atSix, ZONE);
  expect(days[2].spans[0]).toMatchObject({ from: 420, to: 421 });
});

test('the axis holds everything in a few ticks, with any events and with no sunrise', () => {
  const mornings = fc.array(fc.tuple(fc.nat(6), fc.nat(23), fc.nat(59), fc.option(fc.nat(7200))), {
    maxLength: 20,
  });
  fc.assert(
    fc.property(
      mornings,
      fc.constantFrom(atSix, () => 'polar'),
      (rows, sunriseOf) => {
        const { days, ticks, from, to } = chartWeek(
          WEEK,
          rows.map((row) => morning(...row)),
          sunriseOf,
          ZONE,
        );
        const spans = days.flatMap((day) => day.spans);
        expect(spans).toHaveLength(rows.length);
        expect(spans.every((span) => span.from >= from && (span.to ?? span.from) <= to)).toBe(true);
        expect(ticks.length).toBeGreaterThanOrEqual(2);
        expect(ticks.length).toBeLessThanOrEqual(6);
      },
    ),
    SEEDED,
  );
});
