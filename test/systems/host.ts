/** What the simulated iOS and Android share: files, a process for the core, and the bridge to it. */
import { schedulerOn } from '@/adapters/schedulerOn';
import { HOUR } from '@/domain/time';

import { InjectedError } from '../fakes/injectedError';
import { createSignal } from '../fakes/signal';
import { startCore } from './program';

export function refuseIf(condition: unknown, reason: string) {
  if (condition) throw new InjectedError(reason);
}

export const newHostState = (now: number) => ({
  files: {},
  countdown: null,
  permission: 'granted',
  powered: true,
  bootCount: 1,
  startedAt: now - HOUR,
  /** How late the system rings. */
  lateMs: 0,
  failBooking: false,
  failCancel: false,
  failRead: false,
  diskFull: false,
  /** How often the core has had the system book and cancel. */
  booked: 0,
  cancelled: 0,
});

export function createHost(platform: string, state, moment, system, readiness) {
  const nudged = createSignal();
  const rang = createSignal();
  let core = null;

  function write(name: string, text: string) {
    refuseIf(state.diskFull, 'The disk is full');
    state.files[name] = text;
  }
  const services = {
    ...system,
    read(name: string) {
      refuseIf(state.failRead, 'The file is locked');
      return state.files[name];
    },
    write,
    append: (name: string, text: string) => write(name, (state.files[name] ?? '') + text),
    show: (json: string) => void (state.countdown = JSON.parse(json)),
    log() {},
  };
  const environment = () => ({
    ...moment,
    uptime: moment.now - state.startedAt,
    bootCount: state.bootCount,
  });

  /** Starts the app's process if it is not running. */
  const call = (name: string, argument?: string | null) =>
    (core ??= startCore(platform, environment, services)).call(name, argument);

  const bridged = [
    'applyChanges',
    'listPending',
    'readActivity',
    'acknowledge',
    'stop',
    'setCountdown',
  ];
  const module = {
    ...Object.fromEntries(bridged.map((name) => [name, async (argument) => call(name, argument)])),
    getReadiness: async () => readiness(),
    async requestPermission() {
      if (state.permission === 'undetermined') state.permission = 'granted';
      return readiness().permission;
    },
    openSettings: async () => {},
    hideOverLock: async () => {},
    addListener: (_, handler) => ({ remove: nudged.subscribe(handler) }),
  };

  return {
    call,
    /** An event crosses the bridge after the native call that caused it has ended. */
    nudge: () => void Promise.resolve().then(() => nudged.emit()),
    ring: rang.emit,
    kill() {
      core?.end();
      core = null;
    },
    restart() {
      Object.assign(state, {
        powered: true,
        bootCount: state.bootCount + 1,
        startedAt: moment.now,
      });
    },
    common: {
      state,
      module,
      call,
      scheduler: schedulerOn(module),
      update: (fields) => void Object.assign(state, fields),
      onRang: rang.subscribe,
    },
  };
}
