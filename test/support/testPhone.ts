/**
 * A whole phone for tests: the real store on fake ports, with a clock that moves only when told.
 */
import { createLog } from '@/adapters/createLog';
import type { Preferences } from '@/domain/preferences';
import type { Ports } from '@/ports';
import { createStore, type Store } from '@/store';
import { run } from '@/store/run';

import { createAppStore, newAppStoreState } from '../fakes/appStore';
import { InjectedError } from '../fakes/injectedError';
import { type Interceptor, startProcess } from '../fakes/process';
import { createSignal } from '../fakes/signal';
import { createTimers } from '../fakes/timers';
import { createSystem, type HeardRing, PHONE } from '../systems';

/** What the app logged and no test had injected. It fails the test at its next step. */
const unexpectedErrors: unknown[] = [];

/** The fakes answer at once, so one turn of the event loop lets the app finish all it can. */
export async function settle() {
  await new Promise((resolve) => setImmediate(resolve));
  const [error] = unexpectedErrors.splice(0);
  if (error) throw error;
}

const storageOn = (map: Map<string, string>) => ({
  keys: async () => [...map.keys()],
  read: async (key: string) => map.get(key) ?? null,
  write: async (key: string, text: string) => void map.set(key, text),
  remove: async (key: string) => void map.delete(key),
});

let ids = 0;
const uuid = () => `00000000-0000-4000-8000-${String(++ids).padStart(12, '0')}`;

const instant = (time: string | number) => (typeof time === 'string' ? Date.parse(time) : time);

export function createTestPhone(
  start: string | number = '2027-01-10T22:00+01:00',
  zone = 'Europe/Berlin',
  kind = PHONE,
) {
  const moment = { now: instant(start), zone };
  let seed = 1;
  const system = createSystem(kind, { moment, uuid, settle });
  const appStore = createAppStore(newAppStoreState());
  const timers = createTimers();
  const resumed = createSignal();
  const disk = new Map<string, string>();
  const keychain = new Map<string, string>();
  const heard: HeardRing[] = [];
  system.onRang((ring) => heard.push(ring));
  const preferences: Preferences = {
    languageTags: ['en-US'],
    uses24hourClock: false,
    firstWeekday: 0,
    textScale: 1,
  };

  const logFile = { text: '' };
  const log = createLog(
    { read: async () => logFile.text, write: (text) => (logFile.text = text) },
    () => moment.now,
  );

  const ports: Ports = {
    scheduler: system.scheduler,
    billing: appStore.billing,
    rating: appStore.rating,
    storage: storageOn(disk),
    secureStorage: storageOn(keychain),
    log: {
      ...log,
      error(during, error) {
        if (!(error instanceof InjectedError)) unexpectedErrors.push(error);
        log.error(during, error);
      },
    },
    clock: {
      now: () => moment.now,
      zone: () => moment.zone,
      wakeAt: timers.wakeAt,
      whenIdle: async () => {},
    },
    random: { uuid, fraction: () => (seed = (seed * 48271) % 2147483647) / 2147483647 },
    device: {
      about: () => ({
        platform: kind === 'ios' ? 'ios' : 'android',
        systemVersion: '27.0',
        appVersion: '1',
        supportAddress: '',
      }),
      preferences: () => ({ ...preferences }),
      onResume: resumed.subscribe,
    },
    location: {
      access: async () => 'allowed',
      requestPermission: async () => true,
      read: async () => ({ lat: 48.13743, lon: 11.57549 }),
    },
    motion: { isAvailable: async () => false, onSample: () => () => {} },
    tones: { play: async () => {}, stop() {} },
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
    logFile,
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
      system.appStarted();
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
    /** A copy of this phone with the app closed, which can be inspected without side effects. */
    copy() {
      const copy = createTestPhone(moment.now, moment.zone, kind);
      Object.assign(copy.system.state, structuredClone(system.state));
      disk.forEach((text, key) => copy.disk.set(key, text));
      return copy;
    },
    quit() {
      if (app) system.appEnded();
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
      const before = { ...moment };
      Object.assign(moment, { now: instant(to.now ?? moment.now), zone: to.zone ?? moment.zone });
      system.clockChanged(before);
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
