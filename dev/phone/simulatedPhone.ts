/**
 * A phone in the browser: a running clock, a system that rings by itself, and an app it can kill.
 */
import { createLog } from '@/adapters/createLog';
import { startApp } from '@/App';
import type { PendingRing } from '@/domain/rings/ring';
import { DAY } from '@/domain/time';
import type { Ports } from '@/ports';

import { version } from '../../package.json';
import { createAlarmSystem } from '../../test/fakes/alarmSystem';
import { createAppStore } from '../../test/fakes/appStore';
import { type Interceptor, startProcess } from '../../test/fakes/process';
import { createSignal } from '../../test/fakes/signal';
import { createTimers } from '../../test/fakes/timers';
import { overTheBridge } from './bridge';
import { createLocation } from './location';
import { createMotion } from './motion';
import {
  browserLogFile,
  browserStorage,
  type PhoneSettings,
  type PhoneState,
  savePhoneState,
} from './phoneState';
import { BROWSER_ZONE, preferencesOf } from './preferences';
import { tones } from './tones';

/** What the system shows over the app. */
export type Sheet =
  | { kind: 'permission'; answer(allowed: boolean): void }
  | { kind: 'settings' | 'rating' }
  | { kind: 'share'; uri: string; title: string }
  | { kind: 'mail'; to: string; subject: string; body: string };

/** An iPhone holds a paused weekly ring as stand-ins. Here only the status is imitated. */
const asOnIos = (ring: PendingRing): PendingRing =>
  ring.status === 'held' && ring.timing.type === 'weekly' && ring.timing.pause
    ? { ...ring, status: 'standIn' }
    : ring;

export function createSimulatedPhone(state: PhoneState) {
  const { settings } = state;
  const changed = createSignal();
  const resumed = createSignal();
  const timers = createTimers();
  const now = () => Date.now() + settings.clockAhead;
  const zone = () => settings.zone || BROWSER_ZONE;
  const uuid = () => crypto.randomUUID();

  const appStore = createAppStore(state.appStore);
  const motion = createMotion(() => settings.hasSensor);
  const system = createAlarmSystem(state.system, {
    moment: () => ({ now: now(), zone: zone() }),
    uuid,
    prompt: () => new Promise((answer) => show({ kind: 'permission', answer })),
    openSettings: () => show({ kind: 'settings' }),
  });

  const ports: Ports = {
    scheduler: {
      ...system.scheduler,
      async listPending() {
        const rings = await system.scheduler.listPending();
        return settings.platform === 'ios' ? rings.map(asOnIos) : rings;
      },
    },
    billing: { ...appStore.billing, purchase: () => appStore.billing.purchase().finally(publish) },
    rating: appStore.rating,
    storage: browserStorage,
    secureStorage: browserStorage,
    log: createLog(browserLogFile, now),
    clock: {
      now,
      zone,
      wakeAt(instant, handler) {
        queueMicrotask(setTimer);
        return timers.wakeAt(instant, handler);
      },
      // Safari has no idle callback.
      whenIdle: () => new Promise((resolve) => (window.requestIdleCallback ?? setTimeout)(resolve)),
    },
    random: { uuid, fraction: Math.random },
    device: {
      about: () => ({
        platform: settings.platform,
        systemVersion: '(simulated)',
        appVersion: version,
        supportAddress: 'support@surerise.example',
        privacyUrl: 'https://surerise.example/privacy',
      }),
      preferences: () => preferencesOf(settings),
      onResume: resumed.subscribe,
    },
    location: createLocation(() => settings.locationAnswer, zone),
    motion: motion.port,
    tones,
    sharing: {
      imageAs: 'data-uri',
      shareImage: async (uri, title) => show({ kind: 'share', uri, title }),
      async composeMail(mail) {
        if (settings.hasMailAccount) show({ kind: 'mail', ...mail });
        return settings.hasMailAccount;
      },
    },
  };

  const noAnswer = () => Promise.reject(new Error('The scheduler is down'));
  const intercept: Interceptor = (name, call, args) => {
    const fails = settings.schedulerDown && name.startsWith('scheduler.');
    return overTheBridge(name, fails ? noAnswer : call, args);
  };

  function launch() {
    const process = startProcess(ports, intercept);
    const { view, stop } = startApp(process.ports);
    return {
      view,
      kill() {
        process.kill();
        stop();
      },
    };
  }

  let sheet: Sheet | null = null;
  let app = settings.app === 'quit' ? null : launch();
  const takeSnapshot = () => ({
    settings: { ...settings },
    system: { ...state.system },
    appStore: { ...state.appStore },
    sheet,
    appView: app?.view,
  });
  let snapshot = takeSnapshot();

  // A pass books hundreds of rings in a row, so its changes are saved and shown together.
  let publishing: ReturnType<typeof setTimeout> | undefined;
  function publish() {
    clearTimeout(publishing);
    publishing = undefined;
    savePhoneState(state);
    snapshot = takeSnapshot();
    changed.emit();
    setTimer();
  }
  system.onChanged(() => (publishing ??= setTimeout(publish)));
  addEventListener('pagehide', () => publishing && publish());
  appStore.onRatingRequested(() => show({ kind: 'rating' }));

  let timeout: ReturnType<typeof setTimeout> | undefined;
  function setTimer() {
    clearTimeout(timeout);
    timeout = setTimeout(
      tick,
      Math.min(system.nextEventAt(), timers.nextAt(), now() + DAY) - now(),
    );
  }
  function tick() {
    system.catchUp();
    timers.fireDue(now());
    setTimer();
  }
  tick();

  function show(next: Sheet | null) {
    sheet = next;
    publish();
  }

  /** Changes the phone, then returns to the app if it is in front. */
  function change(fields: Partial<PhoneSettings> = {}) {
    const before = { now: now(), zone: zone() };
    Object.assign(settings, fields);
    if ('zone' in fields || 'clockAhead' in fields) system.clockChanged(before);
    // A timer may come early, and one set before the clock went back would come far too late.
    if ('clockAhead' in fields) timers.fireDue(Infinity);
    if (settings.app === 'quit') app?.kill();
    if (settings.app === 'open') resumed.emit();
    app = settings.app === 'quit' ? null : (app ?? launch());
    publish();
  }

  return {
    ports,
    system,
    appStore,
    shake: motion.shake,
    subscribe: changed.subscribe,
    getSnapshot: () => snapshot,
    publish,
    change,
    closeSheet() {
      sheet = null;
      change();
    },
    skipTo(instant: number) {
      settings.clockAhead += Math.max(0, instant - now());
      tick();
      publish();
    },
    /** As in the system's settings: unlike `skipTo`, no time passes and nothing rings on the way. */
    setClock: (instant: number) => change({ clockAhead: instant - Date.now() }),
    powerOff() {
      system.powerOff();
      sheet = null;
      change({ app: 'quit' });
    },
    powerOn() {
      system.powerOn();
      publish();
    },
    /** Stop opens the app, as it does on a phone. Snooze leaves it as it is. */
    answerRing(action: 'stop' | 'snooze') {
      system.answer(action);
      if (action === 'stop') change({ app: 'open' });
      else publish();
    },
  };
}

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;
