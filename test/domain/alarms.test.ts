import * as fc from 'fast-check';

import { DEFAULT_SETTINGS, nextOccurrence } from '@/domain/alarms/alarm';
import { armAlarm } from '@/domain/alarms/arm';
import { napOf } from '@/domain/alarms/nap';
import { dateBack, firstMorningOff, morningsOff, pauseUntil } from '@/domain/alarms/pause';
import { addDays, HOUR } from '@/domain/time';

import { SEEDED } from '../support/random';

const zone = 'Europe/Berlin';
const alarmWith = (settings, moment) =>
  armAlarm({ id: 'a', createdAt: 0, pause: null }, { ...DEFAULT_SETTINGS, ...settings }, moment);

test.each([
  ['in the afternoon', '2027-03-18T14:15:40+01:00', 20, '2027-03-18T14:35+01:00'],
  ['over midnight', '2027-03-18T23:30+01:00', 45, '2027-03-19T00:15+01:00'],
  ['over a skipped hour', '2027-03-28T01:30+01:00', 90, '2027-03-28T04:00+02:00'],
  ['into a repeated hour', '2027-10-31T02:50+02:00', 45, '2027-10-31T03:00+01:00'],
])('a nap %s rings once, the same night or day', (_, start, minutes, end) => {
  const moment = { now: Date.parse(start), zone };
  const alarm = alarmWith({ repeatDays: [2], ...napOf(minutes, moment) }, moment);
  expect(nextOccurrence(alarm, moment).firstRingAt).toBe(Date.parse(end));
});

test('what the day picker says of a pause is what the alarm then does', () => {
  const days = fc.uniqueArray(fc.nat(6), { minLength: 1 });
  const lengths = fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(days, fc.nat(7 * 24), lengths, (repeatDays, hours, picks) => {
      const moment = { now: Date.parse('2027-03-18T00:30Z') + hours * HOUR, zone };
      const unpaused = alarmWith({ repeatDays }, moment);
      let alarm = unpaused;
      for (const length of picks) {
        const { date } = nextOccurrence(alarm, moment);
        const from = firstMorningOff(alarm, date, moment);
        const shown = { from, until: addDays(from, length), zone };
        alarm = { ...alarm, pause: pauseUntil(alarm, date, shown.until, moment) };

        const back = nextOccurrence(alarm, moment).date;
        const leftOut = [];
        let morning = nextOccurrence(unpaused, moment);
        for (
          ;
          morning.date < back;
          morning = nextOccurrence(unpaused, { now: morning.firstRingAt, zone })
        ) {
          leftOut.push(morning.date);
        }
        expect([morningsOff(alarm, shown, moment), dateBack(alarm, shown)]).toEqual([
          leftOut,
          back,
        ]);
      }
    }),
    SEEDED,
  );
});
