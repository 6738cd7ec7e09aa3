import * as fc from 'fast-check';

import { DEFAULT_SETTINGS } from '@/domain/alarms/alarm';
import { armAlarm } from '@/domain/alarms/arm';
import { planRings } from '@/domain/rings/plan';
import { DAY, EVERY_DAY, MINUTE } from '@/domain/time';

import { SEEDED } from '../support/random';

const FRIDAY = Date.parse('2027-03-26T23:55+01:00');
const START = { now: FRIDAY - 10 * MINUTE, zone: 'Europe/Berlin' };
const PAUSE = { from: '2027-03-28', until: '2027-03-30', zone: START.zone };

const ALARMS = [[EVERY_DAY], [EVERY_DAY, PAUSE], [[0]], [[]]].map(([repeatDays, pause], id) =>
  armAlarm(
    { id: `${id}`, createdAt: 0, pause: pause ?? null },
    { ...DEFAULT_SETTINGS, hour: 23, minute: 55, repeatDays },
    START,
  ),
);

const textsFor = (title) => ({ title });
const planAt = (alarms, moment) =>
  planRings({ alarms, waking: null, confirmed: [], moment, textsFor });

test('a plan does not depend on the plans made before it', () => {
  const moment = fc.record({
    now: fc
      .tuple(fc.nat(5), fc.constantFrom(-60, -1, 0, 1, 7, 13, 179, 181))
      .map(([days, minutes]) => FRIDAY + days * DAY + minutes * MINUTE),
    zone: fc.constantFrom('Europe/Berlin', 'Europe/Paris', 'Europe/London'),
  });
  const property = fc.property(moment, (one) => {
    expect(planAt(ALARMS, one)).toEqual(planAt(structuredClone(ALARMS), one));
  });
  fc.assert(property, SEEDED);
});

test('a change to one alarm does not plan the others again', () => {
  const [before] = planAt(ALARMS, START);
  const [after] = planAt(ALARMS.slice(0, -1), { ...START, now: START.now + MINUTE });
  expect(after).toBe(before);
});
