import { DAY, EVERY_DAY } from '@/domain/time';
import { selectTally } from '@/store/selectors/rings';
import { selectOpenCheck, selectOpenTask } from '@/store/selectors/waking';
import { skipNext } from '@/store/thunks/alarms';
import { rebook } from '@/store/thunks/rebook';

import { heardTimes, monday, phoneWithDailyAlarm } from '../support/monday';
import { createTestPhone, settle } from '../support/testPhone';
import { allEvents, answerAt, heldRings, passCheck, save } from '../support/user';

const weekdaysOf = ({ system }, title) =>
  system.state.alarms.flatMap(({ ring, schedule: { weekly } }) =>
    weekly && ring.texts.title === title ? [[...weekly.weekdays].sort()] : [],
  );

test('saving a daily alarm is three bookings', async () => {
  const phone = await phoneWithDailyAlarm();
  expect(phone.system.state).toMatchObject({ booked: 3, cancelled: 0 });
});

test('ten stacked daily alarms fit, also through a week of confirmations', async () => {
  const phone = await phoneWithDailyAlarm();
  for (let minute = 1; minute < 10; minute++)
    await save(phone, `At ${minute}`, { minute, repeatDays: EVERY_DAY });
  expect(phone.system.state.alarms).toHaveLength(30);
  for (const day of EVERY_DAY) {
    await answerAt(phone, monday('07:09:20') + day * DAY);
    await passCheck(phone);
    expect(selectTally(phone.state)).toMatchObject({ wanted: 210, wrong: 0 });
    expect(phone.system.state.alarms.length).toBeLessThanOrEqual(60);
  }
});

test('past the limit the next day is whole, then come main rings, then backups', async () => {
  const phone = await phoneWithDailyAlarm({ repeatDays: [1] });
  phone.system.update({ capacity: 7 });
  await save(phone, 'Tuesday', { repeatDays: [2] });
  await save(phone, 'Friday', { repeatDays: [5] });
  await save(phone, 'Flight', { pickedDate: '2027-06-01' });
  expect((await heldRings(phone)).map(({ texts }) => texts.title)).toEqual([
    ...['Work', 'Work · Backup 1', 'Work · Backup 2'],
    ...['Tuesday', 'Tuesday · Backup 1', 'Friday', 'Flight'],
  ]);
});

test('a shared alarm that may yet ring late is not replaced to add a weekday', async () => {
  const phone = await phoneWithDailyAlarm();
  await answerAt(phone, monday('07:00:20'));
  await passCheck(phone);
  phone.quit();
  phone.system.update({ lateMs: 180_000 });
  await phone.waitUntil(monday('07:07') + DAY);
  await phone.system.scheduler.listPending();
  expect(weekdaysOf(phone, 'Work · Backup 1')).toEqual([[0, 2, 3, 4, 5, 6], [1]]);
  await phone.waitUntil(monday('08:00') + DAY);
  expect(heardTimes(phone)).toEqual(['07:00:00', '07:00:00', '07:06:00', '07:12:00']);
  await phone.system.scheduler.listPending();
  expect(weekdaysOf(phone, 'Work · Backup 1')).toEqual([EVERY_DAY]);
});

test('a snooze silences its ring even if the system cannot list', async () => {
  const phone = await phoneWithDailyAlarm();
  phone.quit();
  phone.system.update({ failList: true });
  await answerAt(phone, monday('07:00:20'), 'snooze');
  expect(phone.system.sounding()).toBeNull();
  await phone.waitUntil(monday('08:00'));
  expect(heardTimes(phone)).toEqual(['07:00:00', '07:09:20', '07:15:00', '07:21:00']);
});

test.each([[[]], [EVERY_DAY]])(
  'a stop delivered again minutes later is ignored, for the days %j',
  async (repeatDays) => {
    const phone = await phoneWithDailyAlarm({ repeatDays });
    phone.quit();
    await phone.waitUntil(monday('07:00:20'));
    const [{ id }] = phone.system.alerting();
    await phone.system.answer('stop');
    await phone.waitUntil(monday('07:03'));
    phone.system.runIntent('stopIntent', id);
    await phone.open();
    expect(selectOpenCheck(phone.state).deadline).toBe(monday('07:05:20'));
    expect((await heldRings(phone))[0].fireAt).toBe(monday('07:06'));
  },
);

test('a sound that ends just before its intent deals one check', async () => {
  const phone = await phoneWithDailyAlarm({ checkMethod: 'math', repeatDays: [] });
  await phone.waitUntil(monday('07:00:59.900'));
  const [{ id }] = phone.system.alerting();
  phone.system.silence();
  await settle();
  const dealt = selectOpenTask(phone.state);
  expect(dealt.task.method).toBe('math');
  phone.tick(300);
  phone.system.runIntent('stopIntent', id);
  await settle();
  expect(selectOpenTask(phone.state)).toBe(dealt);
  expect((await heldRings(phone)).map(({ fireAt }) => fireAt)).toEqual([
    monday('07:07'),
    monday('07:13'),
  ]);
});

test('a stop also ends the mute rings that the last one took over from', async () => {
  const phone = await phoneWithDailyAlarm();
  phone.quit();
  await phone.waitUntil(monday('07:12:10'));
  expect(phone.system.alerting()).toHaveLength(3);
  await phone.system.answer('stop');
  expect(phone.system.alerting()).toEqual([]);
});

test('a stop in the instant that a ring came early gets its check', async () => {
  const phone = await phoneWithDailyAlarm();
  await answerAt(phone, monday('06:59:59.998'));
  await phone.store.dispatch(rebook('timer'));
  await phone.waitUntil(monday('07:01'));
  expect(selectOpenCheck(phone.state).deadline).toBe(monday('07:05'));
});

test('a ring at midnight is booked again, and changes nothing else', async () => {
  const phone = await phoneWithDailyAlarm({ repeatDays: [] });
  phone.quit();
  await phone.waitUntil(monday('00:00'));
  phone.system.state.alarms[0].ringing = { dueAt: monday('00:00'), endsAt: monday('00:15') };
  await phone.system.answer('stop');
  const copy = phone.copy();
  await copy.open();
  expect(copy.state.agenda).toMatchObject({ waking: null, notices: { lostRings: null } });
  await phone.waitUntil(monday('08:00'));
  expect(heardTimes(phone)).toEqual(['07:00:00', '07:06:00', '07:12:00']);
});

test('mornings without permission stay blank', async () => {
  const phone = await phoneWithDailyAlarm();
  phone.quit();
  phone.system.update({ permission: 'denied' });
  await phone.waitUntil(monday('12:00'));
  await phone.open();
  phone.quit();
  await phone.waitUntil(monday('12:00') + DAY);
  phone.system.update({ permission: 'granted' });
  await phone.open();
  expect([phone.heard, await allEvents(phone)]).toEqual([[], []]);
});

test.each([
  [true, true, []],
  [false, true, ['notifications']],
  [true, false, ['liveActivities']],
])(
  'notifications %s and Live Activities %s give the warnings %j',
  (notifications, activities, warnings) => {
    expect(
      createTestPhone().system.call('warnings', JSON.stringify([notifications, activities])),
    ).toEqual(warnings);
  },
);

test('a backup that sounds after the miss gets its check, and the morning keeps its count', async () => {
  const phone = await phoneWithDailyAlarm({ windowMin: 1 });
  phone.system.update({ lateMs: 180_000 });
  await answerAt(phone, monday('07:05:40'));
  await phone.waitUntil(monday('07:06:50'));
  expect(await allEvents(phone)).toMatchObject([{ outcome: 'missed', backupsUsed: 2 }]);

  await answerAt(phone, monday('07:07:10'));
  await passCheck(phone);
  expect(await allEvents(phone)).toMatchObject([{ outcome: 'confirmed', backupsUsed: 2 }]);
});

test('a long ring gets its check when the open app sees it end before the stop', async () => {
  const phone = await phoneWithDailyAlarm();
  await phone.store.dispatch(skipNext(phone.state.agenda.alarms[0].id));
  await phone.waitUntil(monday('07:00:30') + DAY);
  await phone.jump({ now: monday('08:00:30') + DAY });
  await answerAt(phone, monday('08:00:30') + DAY);
  expect(selectOpenCheck(phone.state)?.deadline).toBe(monday('08:05:30') + DAY);
});

test('a long ring keeps its morning through a change of zone', async () => {
  const phone = await phoneWithDailyAlarm();
  await phone.waitUntil(monday('07:00:30'));
  await phone.jump({ now: monday('08:00:30') });
  await phone.jump({ zone: 'Asia/Kolkata' });
  expect(await allEvents(phone)).toEqual([]);
  await answerAt(phone, monday('08:00:30'));
  expect(selectOpenCheck(phone.state)?.deadline).toBe(monday('08:05:30'));
});
