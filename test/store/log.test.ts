import { LOG_LENGTH } from '@/domain/log';
import { DAY } from '@/domain/time';
import { takeLocation } from '@/store/thunks/location';

import { InjectedError } from '../fakes/injectedError';
import { monday, phoneWithDailyAlarm } from '../support/monday';
import { settle } from '../support/testPhone';
import { answerAt, passCheck, save } from '../support/user';

test('the log has rings, stops, refusals and errors, and no label or place', async () => {
  const phone = await phoneWithDailyAlarm();
  await phone.store.dispatch(takeLocation());
  await answerAt(phone, monday('07:00:20'));
  await passCheck(phone);
  phone.system.update({ failBooking: true });
  await save(phone, 'Work', { hour: 6 });
  phone.intercept = (name, call) =>
    name === 'scheduler.listPending' ? Promise.reject(new InjectedError('No ring "Work"')) : call();
  await phone.resume();

  const types = (await phone.ports.log.read()).map(({ type }) => type);
  expect(types).toEqual(['rang', 'stop', 'confirmed', 'bookingRefused', 'error']);
  expect(phone.logFile.text).not.toMatch(/Work|Berlin|48\.1/);
});

test('the log keeps its newest entries', async () => {
  const phone = await phoneWithDailyAlarm();
  phone.quit();
  await phone.waitUntil(monday('12:00') + 70 * DAY);
  await phone.open();
  const lines = phone.logFile.text.split('\n');
  expect(lines).toHaveLength(LOG_LENGTH);
  expect(JSON.parse(lines.at(-1)).at).toBe(monday('07:12') + 70 * DAY);
});

test('an error of our own in a pass is logged, is not blamed on the scheduler, and fails a test', async () => {
  const phone = await phoneWithDailyAlarm();
  phone.ports.random.uuid = undefined;
  await save(phone, 'Work', { hour: 6 });
  await expect(settle()).rejects.toThrow('not a function');
  expect(phone.state.system.failure).toBe('app');
  expect((await phone.ports.log.read()).at(-1).detail).toMatch(/^rebook: TypeError: .*uuid/);
});
