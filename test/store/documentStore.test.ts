import { DAY, EVERY_DAY } from '@/domain/time';
import { switchOff, switchOn } from '@/store/thunks/alarms';

import { InjectedError } from '../fakes/injectedError';
import { openTestPhone } from '../support/testPhone';
import { alarmNamed, allEvents, save } from '../support/user';
import { fail, watch } from './calls';
import { AGENDA, storedPhone } from './storedPhone';

test('a key that failed once stays unreadable until it is read with content', async () => {
  const phone = await storedPhone();
  const text = phone.disk.get(AGENDA);
  const repair = fail(phone, 'storage.read', AGENDA);
  await phone.open();
  // This is what AsyncStorage does on iOS.
  phone.disk.delete(AGENDA);
  repair();
  const writes = watch(phone, /\.(write|apply)$/);
  await phone.resume();
  expect([phone.state.session.status, writes]).toEqual(['unreadable', []]);

  phone.disk.set(AGENDA, text);
  await phone.resume();
  expect(phone.state.agenda.alarms).toHaveLength(4);
});

test('twenty alarms with the longest labels, unopened for a year, write no value near 2 MB', async () => {
  const phone = await openTestPhone();
  for (let hour = 0; hour < 20; hour++) {
    await save(phone, hour + '👨‍👩‍👧‍👦'.repeat(38), { hour, repeatDays: EVERY_DAY, backupCount: 0 });
  }
  phone.quit();
  phone.tick(365 * DAY);
  const writes = watch(phone, 'storage.write');
  await phone.open();
  expect(Math.max(...writes.map(([, text]) => Buffer.byteLength(text)))).toBeLessThan(750_000);

  await phone.open();
  expect(await allEvents(phone)).toHaveLength(20 * 365);
  expect(phone.state.agenda.notices.damage).toBeNull();
});

test('a write that fails after taking effect is undone by the next', async () => {
  const phone = await openTestPhone();
  await save(phone, 'Work');
  const { id } = alarmNamed(phone, 'Work');
  phone.intercept = async (name, call) => {
    const result = await call();
    if (name === 'storage.write') throw new InjectedError('The write failed');
    return result;
  };
  await phone.store.dispatch(switchOff(id));
  phone.intercept = (_, call) => call();
  const undo = fail(phone, 'storage.write');
  await phone.store.dispatch(switchOn(id));
  undo();
  await phone.resume();

  await phone.open();
  expect(alarmNamed(phone, 'Work').enabled).toBe(true);
});
