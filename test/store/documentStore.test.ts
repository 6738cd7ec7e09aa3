import { DAY, EVERY_DAY } from '@/domain/time';

import { openTestPhone } from '../support/testPhone';
import { allEvents, save } from '../support/user';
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
}, 120_000);
