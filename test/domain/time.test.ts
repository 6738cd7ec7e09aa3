import { readFileSync } from 'node:fs';
import path from 'node:path';

import { addDays, instantAt, localTime, nextShowing, weekdayOf } from '@/domain/time';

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
  ['is later today', null, '2027-11-06T01:29-04:00', '2027-11-06T01:30-04:00'],
  ['is never this very instant', null, '2027-11-05T01:30-04:00', '2027-11-06T01:30-04:00'],
  ['waits for its weekday', 3, '2027-11-06T00:00-04:00', '2027-11-10T01:30-05:00'],
  ['leaves out the repeat of an hour', 0, '2027-11-07T01:10-05:00', '2027-11-14T01:30-05:00'],
])('the next showing of a time %s', (_, weekday, now, next) => {
  const moment = { now: Date.parse(now), zone: 'America/New_York' };
  expect(nextShowing({ hour: 1, minute: 30, weekday }, moment)).toBe(Date.parse(next));
});

test.each([
  ['GMT+05:30', '01:30'],
  ['GMT-0300', '10:00'],
  ['GMT+2', '05:00'],
])('07:00 in the bare offset %s is %s UTC', (zone, utc) => {
  expect(instantAt('2027-01-11', 7, 0, zone)).toBe(Date.parse(`2027-01-11T${utc}Z`));
});
