import { SECOND } from '@/domain/time';
import { eraseLocation, takeLocation } from '@/store/thunks/location';

import { openTestPhone, settle, type TestPhone } from '../support/testPhone';

const MUNICH = { lat: 48.14, lon: 11.58 };

let phone: TestPhone;

beforeEach(async () => {
  phone = await openTestPhone();
});

const take = () => phone.store.dispatch(takeLocation()).finally(settle);
const everythingStored = () => [...phone.disk.values()].join();

test('a reading is rounded to two decimals before it is stored', async () => {
  expect(await take()).toBe('taken');
  expect(everythingStored()).not.toMatch(/48\.137|11\.575/);
  await phone.open();
  expect(phone.state.place.location).toMatchObject({ ...MUNICH, zone: 'Europe/Berlin' });
});

test('a refusal reads nothing', async () => {
  Object.assign(phone.ports.location, { requestPermission: async () => false, read: jest.fn() });
  expect(await take()).toBe('refused');
  expect(phone.ports.location.read).not.toHaveBeenCalled();
  expect(phone.state.place.location).toBeNull();
});

test('a reading that fails keeps the zone’s estimate', async () => {
  phone.ports.location.read = () => Promise.reject(new Error('No fix'));
  expect(await take()).toBe('unavailable');
  expect(phone.state.place.location).toBeNull();
});

test.each([
  [9, 'taken', expect.objectContaining(MUNICH)],
  [10, 'unavailable', null],
])('a reading that arrives after %d seconds is %s', async (seconds, result, location) => {
  let arrive;
  phone.ports.location.read = () => new Promise((resolve) => (arrive = resolve));
  const taking = take();
  await settle();
  await phone.waitUntil(phone.moment.now + seconds * SECOND);
  arrive(MUNICH);
  await settle();
  expect(await taking).toBe(result);
  expect(phone.state.place.location).toEqual(location);
});

test('switching it off erases it from storage', async () => {
  await take();
  expect(everythingStored()).toContain('48.14');
  phone.store.dispatch(eraseLocation());
  await settle();
  expect(everythingStored()).not.toContain('48.14');
});
