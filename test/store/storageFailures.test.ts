import { selectReadProblem } from '@/store/selectors/record';
import { selectOpenCheck } from '@/store/selectors/waking';
import { deleteAlarm } from '@/store/thunks/alarms';
import { takeLocation } from '@/store/thunks/location';
import { rescheduleAll } from '@/store/thunks/reliability';

import { monday, phoneWithDailyAlarm } from '../support/monday';
import { settle, type TestPhone } from '../support/testPhone';
import { alarmNamed, allEvents, answerAt, heldRings, passCheck, save } from '../support/user';
import { fail, SCHEDULER_WRITES, watch } from './calls';
import { AGENDA, KEYS, storedPhone } from './storedPhone';

const PROBLEMS = {
  unreadable: (phone: TestPhone, key: string) => fail(phone, 'storage.read', key),
  newer: ({ disk }: TestPhone, key: string) =>
    disk.set(key, disk.get(key).replace('"format":1', '"format":99')),
};

describe.each(Object.keys(PROBLEMS))('a document that is %s', (problem) => {
  test('stops the app from writing, cancelling or starting a trial, if it is the agenda', async () => {
    const phone = await storedPhone();
    PROBLEMS[problem](phone, AGENDA);
    const writes = [watch(phone, /\.write$/), watch(phone, SCHEDULER_WRITES)];
    await phone.open();
    await phone.store.dispatch(rescheduleAll());
    await answerAt(phone, '2027-02-02T07:09:30+01:00');

    expect(await save(phone, 'New')).toBe('notStored');
    expect(phone.state).toMatchObject({
      session: { status: problem },
      profile: { installAt: null },
    });
    expect(writes).toEqual([[], []]);
  });

  test.each(KEYS.slice(1))(
    'is reported and left as it is while the app works on: %s',
    async (key) => {
      const phone = await storedPhone();
      PROBLEMS[problem](phone, key);
      const bytes = phone.disk.get(key);
      const cancels = watch(phone, 'scheduler.apply');
      await phone.open();
      await allEvents(phone);
      expect([phone.state.session.status, selectReadProblem(phone.state)]).toEqual([
        'ready',
        problem,
      ]);
      expect(cancels).toEqual([]);

      await passCheck(phone);
      await phone.store.dispatch(takeLocation()).finally(settle);
      expect(await save(phone, 'New')).toBe('saved');
      expect(phone.disk.get(key)).toBe(bytes);
    },
  );
});

test.each(['storage.read', 'storage.keys'])(
  'a resume loads what a failing %s held back',
  async (call) => {
    const phone = await storedPhone();
    const repair = fail(phone, call);
    await phone.open();
    expect(phone.state.session.status).toBe('unreadable');
    repair();
    await phone.resume();
    expect(phone.state.session.status).toBe('ready');
    expect(phone.state.agenda.alarms).toHaveLength(4);
  },
);

test('an event whose month is unreadable waits, and joins the month once it can be read', async () => {
  const phone = await storedPhone();
  const repair = fail(phone, 'storage.read', 'surerise/events/2027-02');
  await phone.open();
  await passCheck(phone);
  repair();
  await phone.open();
  expect(phone.disk.get('surerise/events/2027-02')).toMatch(/2027-02-01[^]*2027-02-02/);
  expect(phone.state.agenda.unfiled).toEqual([]);
});

describe('full storage', () => {
  async function fullPhone(key?: string) {
    const phone = await storedPhone();
    const repair = fail(phone, 'storage.write', key);
    await phone.open();
    return { phone, repair };
  }

  test('is reported on opening, and costs no bytes and no ring', async () => {
    const { phone } = await fullPhone();
    expect(phone.state.session).toMatchObject({ status: 'ready', unsaved: true });
    expect(phone.disk).toEqual((await storedPhone()).disk);
    expect(await heldRings(phone)).toHaveLength(23);
  });

  test.each(KEYS.filter((key) => !key.endsWith('2027-01')))(
    'is reported for %s, which is written once there is room',
    async (key) => {
      const { phone, repair } = await fullPhone(key);
      const bytes = phone.disk.get(key);
      await answerAt(phone, '2027-02-02T07:09:30+01:00');
      await passCheck(phone);
      await phone.store.dispatch(takeLocation()).finally(settle);
      expect(phone.state.session.unsaved).toBe(true);

      repair();
      await phone.resume();
      expect(phone.state.session.unsaved).toBe(false);
      expect(phone.disk.get(key)).not.toBe(bytes);
      await phone.open();
      expect(await allEvents(phone)).toHaveLength(4);
    },
  );

  test('keeps the old rings of an edit or a deletion, since a relaunch would want them back', async () => {
    const { phone } = await fullPhone();
    const cancels = watch(phone, 'scheduler.apply');
    expect(await save(phone, 'Flight', { hour: 12 })).toBe('notStored');
    await phone.store.dispatch(deleteAlarm(alarmNamed(phone, 'Long run 🏃').id));
    expect(cancels.flatMap(([{ cancel }]) => cancel)).toEqual([]);
    const times = (await heldRings(phone)).map(({ fireAt }) => fireAt);
    expect(times).toContain(Date.parse('2027-02-02T12:15+01:00'));
  });

  test('leaves the rings that it kept on show until a pass has cancelled them', async () => {
    const { phone, repair } = await fullPhone();
    await phone.store.dispatch(deleteAlarm(alarmNamed(phone, 'Flight').id));
    repair();
    await phone.store.dispatch(takeLocation()).finally(settle);
    expect(phone.state).toMatchObject({
      session: { unsaved: false },
      system: { failure: 'cancel' },
    });
    await phone.resume();
    expect(phone.state.system.failure).toBeNull();
  });

  test('leaves a stop in the journal, so that its check survives a kill', async () => {
    const { phone } = await fullPhone();
    await answerAt(phone, '2027-02-02T07:09:30+01:00');
    await phone.waitUntil('2027-02-02T07:11+01:00');
    await phone.open();
    expect(selectOpenCheck(phone.state).deadline).toBe(Date.parse('2027-02-02T07:14:30+01:00'));
  });

  test('does not keep a passed check from silencing its morning', async () => {
    const { phone } = await fullPhone();
    await passCheck(phone);
    await phone.waitUntil('2027-02-02T09:00+01:00');
    expect(phone.heard).toEqual([]);
  });
});

test('no miss is recorded while the phone holds a ring that a lost write had booked', async () => {
  const phone = await phoneWithDailyAlarm({ backupCount: 0, secondCheckMin: 15 });
  await answerAt(phone, monday('07:00:20'));
  const repair = fail(phone, 'storage.write');
  await passCheck(phone);
  phone.quit();
  repair();

  phone.system.update({ failCancel: true });
  await phone.waitUntil(monday('07:10:00'));
  await phone.open();
  expect(await allEvents(phone)).toEqual([]);

  phone.system.update({ failCancel: false });
  await phone.resume();
  expect(await allEvents(phone)).toMatchObject([{ closedAt: monday('07:05:20') }]);
  expect(phone.state.agenda.waking).toBeNull();
});
