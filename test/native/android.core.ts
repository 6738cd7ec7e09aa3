import { DAY, EVERY_DAY, SECOND } from '@/domain/time';
import { selectOpenCheck } from '@/store/selectors/waking';
import { switchOff } from '@/store/thunks/alarms';

import { heardTimes, monday, phoneWithDailyAlarm } from '../support/monday';
import { createTestPhone } from '../support/testPhone';
import { alarmNamed, allEvents, answerAt, heldRings, passCheck, save } from '../support/user';

const LADDER = ['07:00:00', '07:06:00', '07:12:00'];

const decide = (name, query) => createTestPhone().system.call(name, JSON.stringify(query));

async function ringingPhone() {
  const phone = await phoneWithDailyAlarm();
  phone.quit();
  await phone.waitUntil(monday('07:00:20'));
  return phone;
}

test.each([
  ['no other app has an alarm', Infinity, { count: 21 }],
  ['another app has an earlier alarm', monday('05:00'), null],
])(
  'after a force stop, opening the app books every ring again when %s',
  async (_, otherAppsAlarmAt, notice) => {
    const phone = await phoneWithDailyAlarm();
    phone.quit();
    phone.system.update({ otherAppsAlarmAt });
    phone.system.forceStop();
    await phone.open();
    expect(phone.state.agenda.notices).toMatchObject({ lostRings: notice });
    await phone.waitUntil(monday('08:00'));
    expect(heardTimes(phone)).toEqual(LADDER);
  },
);

describe('when the process dies in mid-ring', () => {
  test('the sound comes back within seconds', async () => {
    const phone = await ringingPhone();
    phone.system.killProcess();
    expect(phone.system.sounding()).toBeNull();
    await phone.waitUntil(monday('07:00:23'));
    expect(phone.system.sounding()).toMatchObject({ kind: 'main' });
  });

  test('Stop in the new process is journalled', async () => {
    const phone = await ringingPhone();
    phone.system.killProcess();
    phone.system.call('stop');
    await phone.waitUntil(monday('07:02'));
    await phone.open();
    expect(phone.system.sounding()).toBeNull();
    expect(selectOpenCheck(phone.state).deadline).toBe(monday('07:05:20'));
  });

  test('a ring cancelled in the new process does not sound again after an update', async () => {
    const phone = await ringingPhone();
    phone.system.killProcess();
    await phone.open();
    await phone.store.dispatch(switchOff(alarmNamed(phone, 'Work').id));
    phone.quit();
    phone.system.appUpdated();
    await phone.waitUntil(monday('07:01'));
    expect(phone.system.sounding()).toBeNull();
  });
});

test('a ring sounds even if its token goes as it is delivered', async () => {
  const phone = await phoneWithDailyAlarm();
  phone.quit();
  phone.system.update({ keepsFiredTokens: false });
  await phone.waitUntil(monday('08:00'));
  expect(heardTimes(phone)).toEqual(LADDER);
  await phone.open();
  expect(phone.state.agenda.notices.lostRings).toBeNull();
});

test('a morning is not missed while its last backup is only late', async () => {
  const phone = await phoneWithDailyAlarm({ repeatDays: [], windowMin: 1, backupCount: 1 });
  phone.system.update({ lateMs: 180 * SECOND });
  await answerAt(phone, monday('07:03:20'));
  await phone.waitUntil(monday('07:04:30'));
  expect(await allEvents(phone)).toEqual([]);
  await phone.waitUntil(monday('08:00'));
  expect(heardTimes(phone)).toEqual(['07:00:00', '07:02:00']);
});

test('a ring delivered minutes late still sounds after the app has been opened', async () => {
  const phone = await phoneWithDailyAlarm({ repeatDays: [] });
  phone.quit();
  phone.system.update({ lateMs: 180_000 });
  await phone.waitUntil(monday('07:02'));
  await phone.open();
  expect(selectOpenCheck(phone.state)).toBeNull();
  await phone.waitUntil(monday('08:00'));
  expect(heardTimes(phone)).toEqual(LADDER);
});

test.each([
  ['07:14', LADDER],
  ['07:16', LADDER.slice(1)],
  ['07:28', []],
])(
  'a phone started at %s sounds what came due in the last quarter of an hour',
  async (time, heard) => {
    const phone = await phoneWithDailyAlarm();
    phone.quit();
    phone.system.powerOff();
    await phone.waitUntil(monday(time));
    phone.system.powerOn();
    expect(heardTimes(phone)).toEqual(heard);
    await phone.open();
    expect(phone.state.agenda.notices.lostRings).toBeNull();
  },
);

test('with notifications off, a week of confirmations costs no ring', async () => {
  const phone = await phoneWithDailyAlarm();
  phone.system.update({ permission: 'denied' });
  for (const day of EVERY_DAY) {
    await answerAt(phone, monday('07:00:20') + day * DAY);
    await passCheck(phone);
  }
  expect(await allEvents(phone)).toHaveLength(7);
  expect(await heldRings(phone)).toHaveLength(21);
});

test('rings come back by themselves when exact alarms are allowed again', async () => {
  const phone = await phoneWithDailyAlarm();
  phone.quit();
  phone.system.setExactAlarms(false);
  await phone.open();
  expect(await heldRings(phone)).toEqual([]);
  phone.quit();
  phone.system.setExactAlarms(true);
  await phone.waitUntil(monday('08:00'));
  expect(heardTimes(phone)).toEqual(LADDER);
});

test('a ring that takes over never lowers the level', async () => {
  const phone = await phoneWithDailyAlarm();
  await save(phone, 'Second', { minute: 13, toneId: 2 });
  await phone.waitUntil(monday('07:13'));
  expect(phone.system.sounding().label).toBe('Second');
  expect(phone.system.state.playing).toMatchObject({ intensity: 'strong', sound: 'glass_strong' });
});

test('more rings than Android holds all sound, with the app closed for a week', async () => {
  const phone = await phoneWithDailyAlarm();
  await Promise.all(
    Array.from({ length: 24 }, (_, hour) =>
      save(phone, `At ${hour}`, { hour, minute: 20, repeatDays: EVERY_DAY }),
    ),
  );
  expect(await heldRings(phone)).toHaveLength(450);
  phone.quit();
  await phone.waitUntil(phone.moment.now + 7 * DAY);
  expect(phone.heard).toHaveLength(25 * 21);
});

test('a second check’s notice appears at its time with the app closed, even after a restart', async () => {
  const phone = await phoneWithDailyAlarm({ secondCheckMin: 10 });
  await answerAt(phone, monday('07:01:30'));
  await passCheck(phone);
  phone.quit();
  phone.system.powerOff();
  phone.system.powerOn();
  await phone.waitUntil(monday('07:10:59'));
  expect(phone.system.state.countdown).toBeNull();
  await phone.waitUntil(monday('07:11'));
  expect(phone.system.state.countdown).toMatchObject({
    deadline: monday('07:16'),
    texts: { check: 'Second check' },
  });
  expect(phone.system.sounding()).toBeNull();
});

test.each([
  ['soft', 0, 3],
  ['soft', 6, 6],
  ['normal', 1, 5],
  ['strong', 1, 7],
])('a %s ring at volume %i of 7 plays at %i', (intensity, current, volume) => {
  expect(decide('volumeFor', { intensity, current, max: 7 })).toBe(volume);
});

test.each([
  [{}, { permission: 'granted', warnings: [], vendorHint: false }],
  [{ ringChannel: 'LOWERED' }, { permission: 'granted', warnings: ['ringChannel'] }],
  [{ ringChannel: 'OFF' }, { permission: 'denied' }],
  [{ ringChannel: 'OFF', canPrompt: true }, { permission: 'undetermined' }],
  [{ exactAlarms: false }, { permission: 'denied' }],
  [{ manufacturer: 'Xiaomi' }, { vendorHint: true, warnings: [] }],
  [
    { checkChannel: 'OFF', fullScreen: false, alarmsMuted: true, batteryRestricted: true },
    { warnings: ['notifications', 'fullScreen', 'doNotDisturb', 'battery'] },
  ],
])('the settings %j give the readiness %j', (settings, readiness) => {
  const fine = {
    exactAlarms: true,
    ringChannel: 'HIGH',
    checkChannel: 'LOWERED',
    fullScreen: true,
    manufacturer: 'Google',
  };
  expect(decide('readiness', { ...fine, ...settings })).toMatchObject(readiness);
});

test('the app shows over the lock during a check, briefly after it, and not once it is left', async () => {
  const [{ texts }] = await heldRings(await phoneWithDailyAlarm());
  const shown = (type) => ({
    now: 0,
    countdown: { type, startedAt: 0, deadline: 300 * SECOND, texts },
  });
  const passed = { now: 60 * SECOND };
  const steps = [passed, shown('check'), passed, 'left', passed, shown('check'), shown('snooze')];
  expect(decide('overLock', { steps }).map((until) => until / SECOND)).toEqual([
    0, 330, 90, 0, 0, 330, 0,
  ]);
});
