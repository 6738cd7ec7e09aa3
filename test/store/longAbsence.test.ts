import { DAY, EVERY_DAY } from '@/domain/time';
import { deleteAlarm } from '@/store/thunks/alarms';

import { openTestPhone, settle } from '../support/testPhone';
import { alarmNamed, allEvents, answerAt, save } from '../support/user';

const ALARMS = 12;
const DAYS = 120;

let away;
beforeAll(async () => {
  away = await openTestPhone('2027-01-10T22:00+01:00');
  for (let index = 0; index < ALARMS; index++) {
    await save(away, `A${index}`, { hour: 7, minute: index * 5, repeatDays: EVERY_DAY });
  }
  away.quit();
  away.tick(DAYS * DAY);
});

/** Opens a copy of the phone, on which each slice waits for `next`. */
async function openSlowly(phone = away.copy()) {
  const waiting = [];
  phone.ports.clock.whenIdle = () => new Promise((resolve) => waiting.push(resolve));
  await phone.open();
  async function next() {
    waiting.shift()();
    await settle();
  }
  async function finish() {
    while (waiting.length > 0) await next();
  }
  return { phone, next, finish };
}

async function expectEveryMiss(phone) {
  const events = await allEvents(phone);
  expect(events).toHaveLength(ALARMS * DAYS);
  expect(events.every(({ outcome }) => outcome === 'missed')).toBe(true);
  expect(events.every(({ backupsUsed }) => backupsUsed === 2)).toBe(true);
  expect(new Set(events.map(({ closedAt }) => closedAt)).size).toBe(DAYS);
  expect(phone.system.state.journal).toEqual([]);
}

test('the list comes first, with no old waking on it, and the record follows', async () => {
  const { phone, next, finish } = await openSlowly();
  for (let slice = 0; slice < 2; slice++) {
    expect(phone.state).toMatchObject({
      session: { status: 'ready', wakeUp: null },
      agenda: { waking: null },
      system: { checked: null, rebooking: true },
    });
    await next();
  }
  await finish();
  await expectEveryMiss(phone);
});

test('an alarm deleted meanwhile keeps the mornings that it rang for', async () => {
  const { phone, finish } = await openSlowly();
  void phone.store.dispatch(deleteAlarm(alarmNamed(phone, 'A3').id));
  await finish();
  await expectEveryMiss(phone);
  expect(phone.state.system.rings).toHaveLength((ALARMS - 1) * 21);
});

test('a kill between slices loses nothing', async () => {
  const { phone, next } = await openSlowly();
  await next();
  await (await openSlowly(phone)).finish();
  await expectEveryMiss(phone);
});

test('after a stop the check is the first screen', async () => {
  const stopped = away.copy();
  await answerAt(stopped, '2027-05-11T07:00:20+02:00');
  const { phone, finish } = await openSlowly(stopped);
  expect(phone.state.session.status).toBe('loaded');
  await finish();
  expect(phone.state.session).toMatchObject({ status: 'ready', wakeUp: { view: 'waking' } });
});
