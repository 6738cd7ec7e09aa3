/**
 * A whole phone for tests: the real store on fake ports, with a clock that moves only when told.
 */
import type { Preferences } from '@/domain/preferences';
import type { Ring } from '@/domain/rings/ring';
import type { Ports } from '@/ports';
import { createStore, type Store } from '@/store';
import { run } from '@/store/run';

import { createAlarmSystem, newAlarmSystemState } from '../fakes/alarmSystem';
import { createAppStore, newAppStoreState } from '../fakes/appStore';
import { type Interceptor, startProcess } from '../fakes/process';
import { createSignal } from '../fakes/signal';
import { createTimers } from '../fakes/timers';

/** The fakes answer at once, so one turn of the event loop lets the app finish all it can. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

const storageOn = (map: Map<string, string>) => ({
  keys: async () => [...map.keys()],
  read: async (key: string) => map.get(key) ?? null,
  write: async (key: string, text: string) => void map.set(key, text),
});

let ids = 0;
const uuid = () => `00000000-0000-4000-8000-${String(++ids).padStart(12, '0')}`;

const instant = (time: string | number) => (typeof time === 'string' ? Date.parse(time) : time);

export function createTestPhone(
  start: string | number = '2027-01-10T22:00+01:00',
  zone = 'Europe/Berlin',
) {
  const moment = { now: instant(start), zone };
  let seed = 1;
  const system = createAlarmSystem(
    { ...newAlarmSystemState(), permission: 'granted' },
    { moment: () => ({ ...moment }), uuid, prompt: async () => true },
  );
  const appStore = createAppStore(newAppStoreState());
  const timers = createTimers();
  const resumed = createSignal();
  const disk = new Map<string, string>();
  const keychain = new Map<string, string>();
  const heard: Ring[] = [];
  system.onRang((ring) => heard.push(ring));
  const preferences: Preferences = {
    languageTags: ['en-US'],
    uses24hourClock: false,
    firstWeekday: 0,
    textScale: 1,
  };

  const ports: Ports = {
    scheduler: system.scheduler,
    billing: appStore.billing,
    rating: appStore.rating,
    storage: storageOn(disk),
    secureStorage: storageOn(keychain),
    clock: { now: () => moment.now, zone: () => moment.zone, wakeAt: timers.wakeAt },
    random: { uuid, fraction: () => (seed = (seed * 48271) % 2147483647) / 2147483647 },
    device: {
      about: () => ({
        platform: 'ios',
        systemVersion: '27.0',
        appVersion: '1',
        supportAddress: '',
      }),
      preferences: () => ({ ...preferences }),
      onResume: resumed.subscribe,
    },
    location: {
      requestPermission: async () => true,
      read: async () => ({ lat: 48.13743, lon: 11.57549 }),
    },
    motion: { isAvailable: async () => false, onSample: () => () => {} },
    sharing: { shareImage: async () => {}, composeMail: async () => true },
  };

  let app: { store: Store; end: () => void } | null = null;

  const phone = {
    moment,
    system,
    appStore,
    disk,
    keychain,
    heard,
    preferences,
    ports,
    /** Replace it to make calls fail, take time, or kill the app. */
    intercept: ((_, call) => call()) as Interceptor,

    get isOpen() {
      return app !== null;
    },
    get store() {
      if (!app) throw new Error('The app is not open');
      return app.store;
    },
    get state() {
      return phone.store.getState();
    },

    /** Launches a new store on the same storage and system. */
    async open() {
      phone.quit();
      const process = startProcess(ports, (...call) => phone.intercept(...call));
      const store = createStore(process.ports);
      const stop = run(store, process.ports);
      app = {
        store,
        end() {
          process.kill();
          stop();
        },
      };
      await settle();
    },
    /** Opens the app on a copy of the phone, to see what it holds without disturbing this one. */
    async openCopy() {
      const copy = createTestPhone(moment.now, moment.zone);
      Object.assign(copy.system.state, structuredClone(system.state));
      disk.forEach((text, key) => copy.disk.set(key, text));
      await copy.open();
      return copy;
    },
    quit() {
      app?.end();
      app = null;
    },
    async resume() {
      resumed.emit();
      await settle();
    },

    /** When the system or the app next does something by itself. */
    nextEventAt: () => Math.min(system.nextEventAt(), timers.nextAt()),
    /** Moves the clock on without letting the app run, as during a slow call. */
    tick(ms: number) {
      moment.now += ms;
      system.catchUp();
      timers.fireDue(moment.now);
    },
    /** Lets time pass. Rings fire on the way, and an open app keeps up. */
    async waitUntil(time: string | number) {
      while (moment.now < instant(time)) {
        const next = Math.min(instant(time), phone.nextEventAt());
        phone.tick(Math.max(0, next - moment.now));
        if (app) await settle();
      }
    },
    /** Changes the clock or the zone in the phone's settings, and comes back. */
    async jump(to: { now?: string | number; zone?: string }) {
      Object.assign(moment, { now: instant(to.now ?? moment.now), zone: to.zone ?? moment.zone });
      system.clockChanged();
      await phone.resume();
    },
  };
  return phone;
}

/** A fresh install with the app open. */
export async function openTestPhone(...when: Parameters<typeof createTestPhone>) {
  const phone = createTestPhone(...when);
  await phone.open();
  return phone;
}

export type TestPhone = ReturnType<typeof createTestPhone>;
