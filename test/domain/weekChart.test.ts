import * as fc from 'fast-check';

import { datesOf, weekOf } from '@/domain/calendar';
import { chartWeek } from '@/domain/record/weekChart';
import { instantAt } from '@/domain/time';

import { SEEDED } from '../support/random';

const ZONE = 'Europe/Berlin';
const WEEK = datesOf(weekOf('2027-03-17'));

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

const chart = (events, zone = ZONE) =>
  chartWeek(weekOf(WEEK[0]), { events, today: '2027-03-25', zone, location: null });

test('a morning runs from its first ring to its confirmation, and a miss has no end', () => {
  const events = [morning(0, 7, 0, 90), morning(0, 6, 30, null)];
  const { days, ticks } = chart(events);
  expect(days[0]).toMatchObject({
    sunrise: expect.closeTo(382, -0.5),
    up: events[0],
    spans: [
      { from: 390, to: null },
      { from: 420, to: 421.5 },
    ],
  });
  expect(ticks).toEqual([330, 360, 390, 420, 450]);
});

test('a morning abroad stays at the time its clock showed', () => {
  const { days } = chart([morning(2, 7, 0, 60, 'Asia/Seoul')]);
  expect(days[2].spans[0]).toMatchObject({ from: 420, to: 421 });
});

test('a week lived in Berlin keeps its sunrises in New York, on its days off too', () => {
  const events = [morning(3, 7, 0, 60), morning(1, 7, 0, 60)];
  expect(chart(events, 'America/New_York')).toEqual(chart(events));
  expect(chart([], 'America/New_York').days[0].sunrise).not.toBe(chart([]).days[0].sunrise);
});

test('an afternoon nap gives a missed day no time of getting up', () => {
  expect(chart([morning(0, 15, 0, 60), morning(0, 7, 0, null)]).days[0].up).toBeNull();
});

test('the axis holds everything in a few ticks, with any events and with no sunrise', () => {
  const mornings = fc.array(fc.tuple(fc.nat(6), fc.nat(23), fc.nat(59), fc.option(fc.nat(7200))), {
    maxLength: 20,
  });
  fc.assert(
    fc.property(mornings, fc.constantFrom(ZONE, 'UTC'), (rows, zone) => {
      const { days, ticks, from, to } = chart(
        rows.map((row) => morning(...row, zone)),
        zone,
      );
      const spans = days.flatMap((day) => day.spans);
      expect(spans).toHaveLength(rows.length);
      expect(spans.every((span) => span.from >= from && (span.to ?? span.from) <= to)).toBe(true);
      expect(ticks.length).toBeGreaterThanOrEqual(2);
      expect(ticks.length).toBeLessThanOrEqual(6);
    }),
    SEEDED,
  );
});
