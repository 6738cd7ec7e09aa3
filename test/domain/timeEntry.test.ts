import * as fc from 'fast-check';

import { enterTime } from '@/domain/alarms/timeEntry';
import { twoDigits } from '@/domain/time';

import { SEEDED } from '../support/random';

const MORNING = { hour: 7, minute: 15 };
const EVENING = { hour: 19, minute: 15 };

test.each([
  ['630', 6, 30],
  ['0630', 6, 30],
  [' 6:30 ', 6, 30],
  ['6.30', 6, 30],
  ['6h30', 6, 30],
  ['６：３０', 6, 30],
  ['6:30 PM', 18, 30],
  ['6:30\u202fp.m.', 18, 30],
  ['٦٣٠', 6, 30],
  ['६:३०', 6, 30],
  ['๐๖๔๕', 6, 45],
  ['6pm', 18, 0],
  ['1830', 18, 30],
  ['12:05', 0, 5],
  ['0:05', 0, 5],
])('"%s" in the hour field of a morning wheel is %i:%i', (text, hour, minute) => {
  expect(enterTime('hour', text, MORNING, false)).toEqual({ time: { hour, minute }, next: null });
});

test('a 12-hour wheel keeps its half of the day, and a 24-hour one takes the hour as typed', () => {
  expect(enterTime('hour', '6', EVENING, false).time.hour).toBe(18);
  expect(enterTime('hour', '12', EVENING, false).time.hour).toBe(12);
  expect(enterTime('hour', '6', EVENING, true).time.hour).toBe(6);
  expect(enterTime('hour', '12', MORNING, true).time.hour).toBe(12);
});

test('three digits are H:MM and four are HH:MM, and no keystroke on the way is refused', () => {
  const wrong = [];
  for (let hour = 0; hour < 24; hour++) {
    for (let minute = 0; minute < 60; minute++) {
      for (const text of [hour, twoDigits(hour), `${hour}:`].map(
        (start) => start + twoDigits(minute),
      )) {
        const steps = [...text].map((_, last) =>
          enterTime('hour', text.slice(0, last + 1), MORNING, true),
        );
        const { time } = steps.at(-1);
        if (steps.some(({ refused }) => refused) || time.hour !== hour || time.minute !== minute)
          wrong.push(text);
      }
    }
  }
  expect(wrong).toEqual([]);
});

test('typing is finished only when no further digit could follow', () => {
  fc.assert(
    fc.property(fc.constantFrom('hour', 'minute'), fc.stringMatching(/^\d{1,4}$/), (part, text) => {
      const { next, refused } = enterTime(part, text, MORNING, true);
      const canGoOn = [...'0123456789'].some(
        (digit) => !enterTime(part, text + digit, MORNING, true).refused,
      );
      expect(!refused && next !== null).toBe(canGoOn);
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});

test.each([
  ['hour', '2400', 'hour'],
  ['hour', '25:', 'hour'],
  ['hour', '675', 'minute'],
  ['hour', '6:75', 'minute'],
  ['hour', '1875', 'minute'],
  ['hour', 'six', 'hour'],
  ['hour', '-1', 'hour'],
  ['minute', '60', 'minute'],
])('the %s field refuses "%s" for its %s', (part, text, refused) => {
  expect(enterTime(part, text, MORNING, true)).toEqual({ refused });
});
