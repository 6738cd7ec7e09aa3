/**
 * A phone in the browser: a running clock, a system that rings by itself, and an app it can kill.
 */
import { createLog } from '@/adapters/createLog';
import { DAY } from '@/domain/time';
import type { Ports } from '@/ports';

import { version } from '../../package.json';
import { createAlarmSystem } from '../../test/fakes/alarmSystem';
import { createAppStore } from '../../test/fakes/appStore';
import { startProcess } from '../../test/fakes/process';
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
    scheduler: system.scheduler,
    billing: { ...appStore.billing, purchase: () => appStore.billing.purchase().finally(publish) },
    rating: appStore.rating,
    storage: browserStorage,
    secureStorage: browserStorage,
    log: createLog(browserLogFile, now),
    clock: {
      now,
      zone,
      wakeAt(instant, handler) {
        queueMicrotask(wind);
        return timers.wakeAt(instant, handler);
      },
    },
    random: { uuid, fraction: Math.random },
    device: {
      about: () => ({
        platform: settings.platform,
        systemVersion: '(simulated)',
        appVersion: version,
        supportAddress: 'support@surerise.example',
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

  let sheet: Sheet | null = null;
  let process = settings.app === 'quit' ? null : startProcess(ports, overTheBridge);
  const takeSnapshot = () => ({
    settings: { ...settings },
    system: { ...state.system },
    appStore: { ...state.appStore },
    sheet,
    appPorts: process?.ports,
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
    wind();
  }
  system.onChanged(() => (publishing ??= setTimeout(publish)));
  addEventListener('pagehide', () => publishing && publish());
  appStore.onRatingRequested(() => show({ kind: 'rating' }));

  let timeout: ReturnType<typeof setTimeout> | undefined;
  function wind() {
    clearTimeout(timeout);
    timeout = setTimeout(
      tick,
      Math.min(system.nextEventAt(), timers.nextAt(), now() + DAY) - now(),
    );
  }
  function tick() {
    system.catchUp();
    timers.fireDue(now());
    wind();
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
    if ('zone' in fields) system.clockChanged(before);
    if (settings.app === 'quit') process?.kill();
    process = settings.app === 'quit' ? null : (process ?? startProcess(ports, overTheBridge));
    publish();
    if (settings.app === 'open') resumed.emit();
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
    /** Stop opens the app, as it does on a phone. Snooze leaves it as it is. */
    answerRing(action: 'stop' | 'snooze') {
      const opensApp = action === 'stop' && system.state.sounding?.ring.kind !== 'test';
      system.answer(action);
      if (opensApp) change({ app: 'open' });
      else publish();
    },
  };
}

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;
