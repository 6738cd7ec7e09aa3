import { readFileSync } from 'node:fs';
import path from 'node:path';

import { nextFiring } from '@/domain/rings/firing';
import { addDays, instantAt, localTime, weekdayOf } from '@/domain/time';

const rows = readFileSync(path.join(__dirname, '../cases/wallclock.csv'), 'utf8')
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map((line) => {
    const [zone, date, time, kind, utc] = line.split(',');
    const [hour, minute] = time.split(':').map(Number);
    return { zone, date, hour, minute, kind, instant: Date.parse(utc) };
  });

test('every local time in the table gives its instant, in gaps and repeated hours too', () => {
  const wrong = rows.filter(
    (row) => instantAt(row.date, row.hour, row.minute, row.zone) !== row.instant,
  );
  expect(rows.length).toBeGreaterThan(1000);
  expect(wrong).toEqual([]);
});

test('an ordinary instant reads back as its local time', () => {
  const ordinary = rows.filter(({ kind }) => kind === 'normal');
  expect(ordinary.map(({ instant, zone }) => localTime(instant, zone))).toMatchObject(
    ordinary.map(({ date, hour, minute }) => ({ date, hour, minute })),
  );
});

test('days are added across months, years and a leap day', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
  expect(addDays('2027-02-25', 7)).toBe('2027-03-04');
});

test('Sunday is day 0', () => {
  expect(['2027-01-10', '2027-01-16'].map(weekdayOf)).toEqual([0, 6]);
});

test.each([
  ['is later today', 1, '2027-01-11T01:00-05:00', '2027-01-11T01:30-05:00'],
  ['is never this very instant', 1, '2027-01-11T01:30-05:00', '2027-01-18T01:30-05:00'],
  ['waits for its weekday', 3, '2027-11-06T00:00-04:00', '2027-11-10T01:30-05:00'],
  ['leaves out the repeat of an hour', 0, '2027-11-07T01:10-05:00', '2027-11-14T01:30-05:00'],
])('a weekly ring’s next firing %s', (_, weekday, now, next) => {
  const moment = { now: Date.parse(now), zone: 'America/New_York' };
  const timing = { type: 'weekly', hour: 1, minute: 30, offsetMin: 0, weekday, leftOut: [] };
  expect(nextFiring({ timing }, moment).fireAt).toBe(Date.parse(next));
});

test.each([
  ['GMT+05:30', '01:30'],
  ['GMT-0300', '10:00'],
  ['GMT+2', '05:00'],
])('07:00 in the bare offset %s is %s UTC', (zone, utc) => {
  expect(instantAt('2027-01-11', 7, 0, zone)).toBe(Date.parse(`2027-01-11T${utc}Z`));
});
