/** What every phone's scheduler does alike. It runs on the phone named in PHONE. */
import { DAY, MINUTE } from '@/domain/time';
import { selectTally } from '@/store/selectors/rings';
import { selectOpenCheck } from '@/store/selectors/waking';
import { bookTestRing, TEST_RING_DELAY } from '@/store/thunks/reliability';
import { stopRinging } from '@/store/thunks/wakeUp';

import { SCHEDULER_WRITES, watch } from './store/calls';
import { heardTimes, monday, phoneWithDailyAlarm } from './support/monday';
import { settle } from './support/testPhone';
import { allEvents, answerAt, heldRings, passCheck, save } from './support/user';

const journalTypes = async ({ system }) =>
  (await system.scheduler.readActivity()).journal.map(({ type }) => type);

test('a second open asks the scheduler for no change', async () => {
  const phone = await phoneWithDailyAlarm();
  await save(phone, '"%{x}" \\ 🛫', { hour: 23, minute: 55, snoozeLimit: null });
  const writes = watch(phone, SCHEDULER_WRITES);
  phone.tick(10 * MINUTE);
  await phone.open();
  expect(writes).toEqual([]);
});

test('a snooze that cannot be booked leaves the ring sounding, and is not journalled', async () => {
  const phone = await phoneWithDailyAlarm();
  phone.quit();
  await phone.waitUntil(monday('07:00:10'));
  phone.system.update({ failBooking: true });
  await answerAt(phone, monday('07:00:20'), 'snooze');
  expect(phone.system.sounding()).toMatchObject({ kind: 'main' });
  expect(await journalTypes(phone)).toEqual(['rang']);
  await phone.waitUntil(monday('08:00'));
  expect(heardTimes(phone)).toEqual(['07:00:00', '07:06:00', '07:12:00']);
});

test('a journal entry names its morning, date and zone', async () => {
  const phone = await phoneWithDailyAlarm({ hour: 23, minute: 55 });
  phone.quit();
  await answerAt(phone, monday('00:01:30'));
  const { journal } = await phone.system.scheduler.readActivity();
  expect(journal.map(({ type }) => type)).toEqual(['rang', 'rang', 'stop']);
  expect(journal[2]).toMatchObject({
    at: monday('00:01:30'),
    firing: {
      kind: 'backup1',
      firstRingAt: monday('23:55') - DAY,
      date: '2027-01-10',
      zone: 'Europe/Berlin',
    },
  });
  await phone.system.scheduler.acknowledge(journal[1].id);
  expect(await journalTypes(phone)).toEqual(['stop']);
});

test('changes made without the newest journal entry are refused whole', async () => {
  const phone = await phoneWithDailyAlarm();
  phone.quit();
  await answerAt(phone, monday('07:00:20'));
  const cancel = (await heldRings(phone)).map(({ systemId }) => systemId);
  const changes = { book: [], cancel, silence: [], lastEntryId: '' };
  expect(await phone.system.scheduler.apply(changes)).toBe('superseded');
  expect(await heldRings(phone)).toHaveLength(21);
});

test('an edit during a ring does not end its sound, and the app’s own Stop does', async () => {
  const phone = await phoneWithDailyAlarm();
  await phone.waitUntil(monday('07:02:10'));
  await save(phone, 'Work', { hour: 6 });
  expect(phone.system.sounding()).toMatchObject({ kind: 'main' });
  await phone.store.dispatch(stopRinging());
  expect(phone.system.sounding()).toBeNull();
  expect(selectOpenCheck(phone.state).deadline).toBe(monday('07:07:10'));
  phone.quit();
  await phone.waitUntil(monday('08:00') + DAY);
  expect(heardTimes(phone)).toEqual([
    '07:00:00',
    '07:08:00',
    '07:14:00',
    '06:00:00',
    '06:06:00',
    '06:12:00',
  ]);
});

test('a backup that cannot get louder gets harsher', async () => {
  const phone = await phoneWithDailyAlarm({ intensity: 'strong' });
  await phone.waitUntil(monday('08:00'));
  expect(phone.heard.map(({ sound }) => sound)).toEqual([
    'glass_strong',
    'square_strong',
    'siren_strong',
  ]);
});

test('stopping a test ring during a snooze moves nothing', async () => {
  const phone = await phoneWithDailyAlarm();
  await answerAt(phone, monday('07:00:20'), 'snooze');
  expect(await phone.store.dispatch(bookTestRing())).toBe(true);
  phone.quit();
  await answerAt(phone, phone.moment.now + TEST_RING_DELAY);
  await phone.waitUntil(monday('08:00'));
  expect(heardTimes(phone)).toEqual(['07:00:00', '07:00:30', '07:09:20', '07:15:00', '07:21:00']);
});

test('the countdown follows a snooze, a stop and a success', async () => {
  const phone = await phoneWithDailyAlarm();
  phone.quit();
  await answerAt(phone, monday('07:00:20'), 'snooze');
  expect(phone.system.state.countdown).toMatchObject({
    type: 'snooze',
    deadline: monday('07:09:20'),
  });
  await answerAt(phone, monday('07:09:30'));
  expect(phone.system.state.countdown).toMatchObject({
    type: 'check',
    deadline: monday('07:14:30'),
  });
  await phone.open();
  await passCheck(phone);
  expect(phone.system.state.countdown).toBeNull();
});

test('a full system holds the nearest rings, and Reliability reports the rest', async () => {
  const phone = await phoneWithDailyAlarm({ repeatDays: [] });
  phone.system.update({ capacity: 4 });
  expect(await save(phone, 'Early', { hour: 5 })).toBe('saved');
  await settle();
  expect((await heldRings(phone)).map(({ label }) => label)).toEqual([
    'Early',
    'Early',
    'Early',
    'Work',
  ]);
  expect(selectTally(phone.state)).toMatchObject({ wanted: 6, booked: 4 });

  phone.quit();
  await answerAt(phone, monday('05:12:10'));
  await phone.waitUntil(monday('08:00'));
  expect(phone.heard).toHaveLength(6);
});

test('a heavy sleeper who rarely opens the app gets every ring for half a year', async () => {
  const phone = await phoneWithDailyAlarm();
  const expected = [];
  for (let day = 0; day < 183; day++) {
    phone.quit();
    await phone.waitUntil(phone.nextEventAt() + 70_000);
    const habit = day % 23 === 0 ? 'confirm' : ['snooze', 'stop', 'sleep'][day % 3];
    if (habit !== 'sleep') await phone.system.answer(habit === 'snooze' ? habit : 'stop');
    if (habit === 'confirm') await phone.open().then(() => passCheck(phone));
    await phone.waitUntil(phone.moment.now + 60 * MINUTE);
    expected.push('main', ...(habit === 'snooze' ? ['main'] : []));
    if (habit !== 'confirm') expected.push('backup1', 'backup2');
  }
  expect(phone.heard.map(({ kind }) => kind)).toEqual(expected);
  await phone.open();
  expect(await allEvents(phone)).toHaveLength(183);
});
