import * as fc from 'fast-check';

import { datesOf, monthSpan, weekOf } from '@/domain/calendar';
import { recordedDay } from '@/domain/record/day';
import { tallyDays, weeksWithin } from '@/domain/record/record';
import { sunriseOn } from '@/domain/sun/sunrise';
import { addDays, dateAt, instantAt, localTime, MINUTE, monthOf, SECOND } from '@/domain/time';
import {
  selectCountedEvents,
  selectDaySource,
  selectMedian,
  selectReadProblem,
  selectStreak,
} from '@/store/selectors/record';
import { monthDocument } from '@/store/storage/documents';
import { encode } from '@/store/storage/format';
import { readRecent, readWeekImage } from '@/store/thunks/history';
import { takeLocation } from '@/store/thunks/location';

import { SEEDED } from '../support/random';
import { createTestPhone, openTestPhone } from '../support/testPhone';
import { allEvents, answerAt, passCheck, save } from '../support/user';
import { fail, watch } from './calls';

const BERLIN = 'Europe/Berlin';
const TODAY = '2027-03-18';

/** The events of one waking of alarms five minutes apart. */
function waking({
  date,
  minute = 420,
  zone = BERLIN,
  outcome = 'confirmed',
  alarms = 1,
  riseSec = 60,
}) {
  const start = instantAt(date, 0, minute, zone);
  const closedAt = start + (alarms - 1) * 5 * MINUTE + riseSec * SECOND;
  const confirmedAt = outcome === 'missed' ? null : closedAt;
  return Array.from({ length: alarms }, (_, index) => {
    const firstRingAt = start + index * 5 * MINUTE;
    return {
      id: `${index}@${firstRingAt}`,
      alarmId: `${index}`,
      label: '',
      date: dateAt(firstRingAt, zone),
      zone,
      firstRingAt,
      closedAt,
      confirmedAt,
      timeToRiseSec: confirmedAt && (confirmedAt - firstRingAt) / SECOND,
      outcome,
      backupsUsed: 0,
      snoozes: 0,
    };
  });
}

function phoneWith(wakings) {
  const phone = createTestPhone(`${TODAY}T05:00+01:00`);
  const all = wakings.flatMap(waking);
  for (const month of new Set(all.map(({ date }) => monthOf(date)))) {
    const document = monthDocument(month);
    const events = all.filter(({ date }) => monthOf(date) === month);
    phone.disk.set(document.key, encode({ events }, document)[0]);
  }
  return phone;
}

const cellOf = (phone, date) => recordedDay(date, selectDaySource(phone.state, TODAY));

test('the sun marker goes by the sunrise in its cell, though location came on later', async () => {
  const phone = await openTestPhone(`${TODAY}T05:00+01:00`);
  await save(phone, 'Work', { hour: 6, minute: 18 });
  await answerAt(phone, `${TODAY}T06:19+01:00`);
  await passCheck(phone);
  expect(cellOf(phone, TODAY).sunrise).toBeLessThan(phone.moment.now);
  await phone.store.dispatch(takeLocation());
  expect(cellOf(phone, TODAY).sunrise).toBeGreaterThan(phone.moment.now);
  expect(cellOf(phone, TODAY).beforeSunrise).toBe(true);
});

test('a month that cannot be read gives a notice and no figures, until a resume reads it', async () => {
  const phone = phoneWith([
    ...['01-04', '01-05', '01-06', '03-01', '03-02'].map((day) => ({ date: `2027-${day}` })),
    { date: '2027-02-26', outcome: 'missed' },
  ]);
  const shown = () => [
    selectReadProblem(phone.state),
    selectStreak(phone.state),
    selectMedian(phone.state, TODAY),
  ];
  const repair = fail(phone, 'storage.read', 'surerise/events/2027-02');
  const reads = watch(phone, 'storage.read');
  await phone.open();
  await phone.store.dispatch(readRecent());
  expect(reads).not.toContainEqual(['surerise/events/2027-01']);
  await allEvents(phone);
  expect(shown()).toEqual(['unreadable', null, null]);
  expect(await phone.store.dispatch(readWeekImage('2027-02-26'))).toBeNull();

  repair();
  await phone.resume();
  expect(shown()).toEqual([null, 2, 60]);
});

const histories = fc.array(
  fc.record({
    date: fc.integer({ min: 3, max: 60 }).map((back) => addDays(TODAY, -back)),
    minute: fc.oneof(fc.integer({ min: 330, max: 480 }), fc.constantFrom(0, 900, 1438)),
    zone: fc.constantFrom(BERLIN, BERLIN, 'America/New_York', 'UTC'),
    outcome: fc.constantFrom('confirmed', 'confirmed', 'confirmed', 'honestExit', 'missed'),
    alarms: fc.integer({ min: 1, max: 3 }),
    riseSec: fc.nat(3000),
  }),
  { maxLength: 50, size: 'max' },
);

function medianOf(rows) {
  const times = rows.flatMap((row) => row.timeToRiseSec ?? []).sort((a, b) => a - b);
  const middle = (times.length - 1) / 2;
  return times.length
    ? Math.round((times[Math.floor(middle)] + times[Math.ceil(middle)]) / 2)
    : null;
}

const streakOf = (cells) =>
  cells.reduce((days, { outcome }) => (outcome === 'missed' ? 0 : days + Number(!!outcome)), 0);

test('the calendar, list, streak, median, result and image agree, whatever the history', async () => {
  const agree = async (history, located, riseSec) => {
    const phone = phoneWith(history);
    await phone.open();
    if (located) await phone.store.dispatch(takeLocation());
    await save(phone, 'Work', { hour: 6, minute: 20 });
    await answerAt(phone, Date.parse(`${TODAY}T06:20+01:00`) + riseSec * SECOND);
    await passCheck(phone);

    // Each figure is taken with only the months that it reads by itself.
    await phone.store.dispatch(readRecent());
    const figures = [selectStreak(phone.state), selectMedian(phone.state, TODAY)];
    const images = [];
    for (let back = 0; back <= 63; back += 7) {
      images.push(await phone.store.dispatch(readWeekImage(addDays(TODAY, -back))));
    }

    const events = await allEvents(phone);
    const months = ['2027-01', '2027-02', '2027-03'].map(monthSpan);
    const cells = months.flatMap(datesOf).map((date) => cellOf(phone, date));
    const weeks = months.flatMap((span) =>
      weeksWithin(selectDaySource(phone.state, TODAY).events, span),
    );
    const rows = weeks.flatMap(({ wakings }) => wakings);
    const rowsOn = (first, last = first) =>
      rows.filter(({ date }) => date >= first && date <= last);

    expect(rows.reduce((sum, row) => sum + 1 + row.otherAlarms, 0)).toBe(events.length);
    expect(
      weeks.every((week) => week.wakings.every((row) => weekOf(row.date).first === week.first)),
    ).toBe(true);
    expect(figures).toEqual([streakOf(cells), medianOf(rowsOn(addDays(TODAY, -29), TODAY))]);
    for (const span of months) {
      const marked = cells.filter(
        (cell) => cell.outcome && monthOf(cell.date) === monthOf(span.first),
      );
      expect(tallyDays(selectCountedEvents(phone.state), span)).toEqual({
        days: marked.length,
        up: marked.filter((cell) => cell.up).length,
      });
    }

    for (const { chart, median, streak } of images) {
      expect(median).toBe(medianOf(rowsOn(chart.week.first, chart.week.last)));
      expect(streak).toBe(streakOf(cells.filter(({ date }) => date <= chart.week.last)));
      for (const { date, sunrise, spans, up } of chart.days) {
        const cell = cells.find((one) => one.date === date);
        const first = events.find((event) => event.date === date);
        const time = typeof cell.sunrise === 'number' && localTime(cell.sunrise, cell.zone);
        expect({
          marked: cell.outcome !== null,
          up: up !== null,
          spans: spans.length,
          sunrise: sunrise !== null && Math.floor(sunrise),
          cellSunrise: cell.sunrise,
          sun: cell.beforeSunrise,
        }).toEqual({
          marked: first !== undefined,
          up: cell.outcome === 'confirmed',
          spans: rowsOn(date).length,
          sunrise: time && time.hour * 60 + time.minute,
          cellSunrise: sunriseOn(date, first?.zone ?? cell.zone, phone.state.place.location),
          sun: located && up !== null && up.confirmedAt < cell.sunrise,
        });
        if (up) expect(rows).toContainEqual(up);
      }
    }

    const result = phone.state.session.wakeUp;
    expect(cellOf(phone, result.date)).toMatchObject({
      up: { firstRingAt: result.firstRingAt, confirmedAt: result.upAt, timeToRiseSec: riseSec },
    });
    phone.quit();
  };
  await fc.assert(
    fc.asyncProperty(histories, fc.boolean(), fc.integer({ min: 1, max: 300 }), agree),
    {
      ...SEEDED,
      numRuns: 40,
    },
  );
});
