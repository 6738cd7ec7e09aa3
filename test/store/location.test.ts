import { placeForZone, sunriseAt } from '@/domain/sun/sunrise';
import { SECOND } from '@/domain/time';
import { eraseLocation, takeLocation } from '@/store/thunks/location';

import { openTestPhone, settle, type TestPhone } from '../support/testPhone';
import { allEvents, answerAt, passCheck, save } from '../support/user';

const MUNICH = { lat: 48.14, lon: 11.58 };

let phone: TestPhone;

beforeEach(async () => {
  phone = await openTestPhone();
});

const take = () => phone.store.dispatch(takeLocation());
const everythingStored = () => [...phone.disk.values()].join();

async function recordedSunrise() {
  await save(phone, 'Work');
  await answerAt(phone, phone.system.state.rings[0].fireAt);
  await passCheck(phone);
  return (await allEvents(phone))[0].sunriseAt;
}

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
  await phone.store.dispatch(eraseLocation());
  expect(everythingStored()).not.toContain('48.14');
});

test('a morning’s sunrise is that of the saved location', async () => {
  await take();
  expect(await recordedSunrise()).toBe(sunriseAt('2027-01-11', MUNICH, 'Europe/Berlin'));
});

test('in another zone the sunrise is that of the zone’s city', async () => {
  const zone = 'Europe/London';
  await take();
  await phone.jump({ zone });
  expect(await recordedSunrise()).toBe(sunriseAt('2027-01-11', placeForZone(zone), zone));
});
