import { enterTime } from '@/domain/alarms/timeEntry';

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
  ['1830', 18, 30],
  ['12:05', 0, 5],
  ['0:05', 0, 5],
])('"%s" in the hour field of a morning wheel is %i:%i', (text, hour, minute) => {
  expect(enterTime('hour', text, MORNING, false)).toEqual({ time: { hour, minute }, next: null });
});

test('a 12-hour wheel keeps its half of the day, and a 24-hour one takes the hour as typed', () => {
  expect(enterTime('hour', '6', EVENING, false)?.time.hour).toBe(18);
  expect(enterTime('hour', '12', EVENING, false)?.time.hour).toBe(12);
  expect(enterTime('hour', '6', EVENING, true)?.time.hour).toBe(6);
  expect(enterTime('hour', '12', MORNING, true)?.time.hour).toBe(12);
});

test('the focus moves on only when no further digit could follow', () => {
  const nextAfter = (part, text) => enterTime(part, text, MORNING, true)?.next;
  expect(['2', '3', '02', '2:'].map((text) => nextAfter('hour', text))).toEqual([
    'hour',
    'minute',
    'minute',
    'minute',
  ]);
  expect([':', '5', '6', ':05'].map((text) => nextAfter('minute', text))).toEqual([
    'minute',
    'minute',
    null,
    null,
  ]);
});

test.each([
  ['hour', '24'],
  ['hour', '6:75'],
  ['hour', 'six'],
  ['hour', '-1'],
  ['minute', '60'],
])('the %s field refuses "%s"', (part, text) => {
  expect(enterTime(part, text, MORNING, true)).toBeNull();
});
