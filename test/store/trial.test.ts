import { DAY, HOUR, SECOND } from '@/domain/time';
import { selectIsLockedOut, selectTrialDaysLeft } from '@/store/selectors/profile';
import { INSTALL_DATE_KEY } from '@/store/storage/documents';
import { syncClock } from '@/store/thunks/syncClock';

import { openTestPhone, settle, type TestPhone } from '../support/testPhone';
import { save } from '../support/user';
import { fail } from './calls';

let phone: TestPhone;
let installAt: number;

beforeEach(async () => {
  phone = await openTestPhone();
  installAt = phone.moment.now;
});

async function daysLeftAfter(ms: number) {
  phone.quit();
  await phone.jump({ now: installAt + ms });
  await phone.open();
  return selectTrialDaysLeft(phone.state);
}

test('the trial counts fourteen days down, rounding up, and then refuses a new alarm', async () => {
  expect(await daysLeftAfter(SECOND)).toBe(14);
  expect(await daysLeftAfter(14 * DAY - SECOND)).toBe(1);
  expect(await daysLeftAfter(14 * DAY)).toBe(0);
  expect(await save(phone, 'Work')).toBe('lockedOut');
});

test('setting the clock back adds no day', async () => {
  await daysLeftAfter(10 * DAY);
  expect(await daysLeftAfter(DAY)).toBe(4);
  expect(await daysLeftAfter(-30 * DAY)).toBe(4);
});

test('set back four weeks on its last day, the trial ends a day later', async () => {
  await daysLeftAfter(13 * DAY);
  expect(await daysLeftAfter(-15 * DAY)).toBe(1);
  expect(await daysLeftAfter(-14 * DAY - SECOND)).toBe(1);
  expect(await daysLeftAfter(-14 * DAY)).toBe(0);
});

test('behind the highest clock, a step counts for a day at most', async () => {
  await daysLeftAfter(-300 * DAY);
  expect(await daysLeftAfter(-100 * DAY)).toBe(13);
});

test('a clock that was wrong for an hour costs only that hour', async () => {
  await daysLeftAfter(-300 * DAY);
  await daysLeftAfter(-300 * DAY + HOUR);
  await daysLeftAfter(HOUR);
  expect(await daysLeftAfter(14 * DAY - SECOND)).toBe(1);
});

test('a trial that ended with the app open stays ended after a kill and a clock set back', async () => {
  await phone.waitUntil(installAt + 14 * DAY);
  phone.store.dispatch(syncClock());
  await settle();
  expect(await daysLeftAfter(DAY)).toBe(0);
});

test('a reinstall goes on from the date in the keychain', async () => {
  phone.disk.clear();
  expect(await daysLeftAfter(10 * DAY)).toBe(4);
});

test.each([
  ['a later date', () => String(installAt + 9 * DAY)],
  ['nonsense', () => 'soon'],
  ['an empty text', () => ''],
])('a keychain that holds %s is put right from the profile', async (_, text) => {
  phone.keychain.set(INSTALL_DATE_KEY, text());
  expect(await daysLeftAfter(10 * DAY)).toBe(4);
  expect(phone.keychain.get(INSTALL_DATE_KEY)).toBe(String(installAt));
});

test('an unreadable keychain is not overwritten, and its earlier date wins later', async () => {
  phone.disk.clear();
  const repair = fail(phone, 'secureStorage.read');
  expect(await daysLeftAfter(10 * DAY)).toBe(14);
  repair();
  expect(await daysLeftAfter(10 * DAY)).toBe(4);
});

test('an unreadable profile locks nobody out', async () => {
  fail(phone, 'storage.read', 'surerise/profile');
  await daysLeftAfter(20 * DAY);
  expect(selectIsLockedOut(phone.state)).toBe(false);
});
