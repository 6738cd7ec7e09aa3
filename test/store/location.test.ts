import { SECOND } from '@/domain/time';
import { eraseLocation, takeLocation } from '@/store/thunks/location';

import { InjectedError } from '../fakes/injectedError';
import { openTestPhone, settle, type TestPhone } from '../support/testPhone';
import { allEvents } from '../support/user';
import { fail, watch } from './calls';
import { storedPhone } from './storedPhone';

const MUNICH = { lat: 48.14, lon: 11.58 };

let phone: TestPhone;

beforeEach(async () => {
  phone = await openTestPhone();
});

const take = () => phone.store.dispatch(takeLocation()).finally(settle);
const erase = () => phone.store.dispatch(eraseLocation()).finally(settle);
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

test('a phone with location switched off is told apart', async () => {
  phone.ports.location.read = () => Promise.reject(new Error('No provider'));
  phone.ports.location.access = async () => 'switchedOff';
  expect(await take()).toBe('switchedOff');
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
  await erase();
  expect(everythingStored()).not.toContain('48.14');
});

test('a reading that cannot leave storage stays on, and says so', async () => {
  await take();
  fail(phone, 'storage.remove');
  expect(await erase()).toBe('notErased');
  expect(phone.state.place.location).toMatchObject(MUNICH);
});

describe('on a phone that stored format 1', () => {
  const PLACE = 'surerise/place';
  const JANUARY = 'surerise/events/2027-01';
  const TRACE = /48\.14|"sunriseAt":\d/;
  const keysWithTraces = () =>
    [...phone.disk.keys()].filter((key) => TRACE.test(phone.disk.get(key)));

  beforeEach(async () => {
    phone = await storedPhone();
    for (const key of [PLACE, JANUARY])
      phone.disk.set(`damaged/${key}/1`, phone.disk.get(key).slice(0, -9));
  });

  test('switching it off leaves no trace in old months or damaged copies, and costs no event', async () => {
    await phone.open();
    const events = await allEvents(phone);
    expect(keysWithTraces()).toHaveLength(5);
    await erase();
    expect(keysWithTraces()).toEqual([]);
    expect(phone.disk.get(`damaged/${JANUARY}/1`)).toContain('2027-01-29');

    const reads = watch(phone, 'storage.read');
    await phone.open();
    expect(reads).not.toContainEqual([JANUARY]);
    expect(await allEvents(phone)).toEqual(events);
    expect(phone.state.agenda.notices.damage).toBeNull();
  });

  test('when nothing can be written it stays off, and old months follow once there is room', async () => {
    const repair = fail(phone, 'storage.write');
    await phone.open();
    expect(await erase()).toBe('erased');
    await phone.open();
    expect(phone.state).toMatchObject({ place: { location: null }, session: { unsaved: true } });
    expect(keysWithTraces()).toEqual([JANUARY, 'surerise/events/2027-02']);
    repair();
    await phone.open();
    expect(keysWithTraces()).toEqual([]);
    expect(await allEvents(phone)).toHaveLength(3);
  });

  test('a disk that takes nothing longer loses every trace at once', async () => {
    const { write } = phone.ports.storage;
    phone.ports.storage.write = (key, text) =>
      text.length > (phone.disk.get(key)?.length ?? 0)
        ? Promise.reject(new InjectedError('Full'))
        : write(key, text);
    await phone.open();
    await erase();
    expect(keysWithTraces()).toEqual([]);
  });

  test('a damaged month that is set aside only later takes no trace with it', async () => {
    phone.disk.set(JANUARY, `${phone.disk.get(JANUARY)}\n#`);
    const repair = fail(phone, 'storage.write');
    await phone.open();
    await allEvents(phone);
    await erase();
    repair();
    await phone.resume();
    expect(keysWithTraces()).toEqual([]);
  });

  test('a location that was switched off before the update leaves its months too', async () => {
    phone.disk.delete(PLACE);
    await phone.open();
    expect(everythingStored()).not.toMatch(/"sunriseAt":\d/);
  });
});
