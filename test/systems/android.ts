/** Android as its documentation and other apps' reports describe it, under the Kotlin core. */
import { MINUTE } from '@/domain/time';

import { heardAs } from './heard';
import { createHost, newHostState, refuseIf } from './host';

export function createAndroidSystem({ moment }) {
  const state = {
    ...newHostState(moment.now),
    /** When each alarm is due. Its token, here null, can outlive it. */
    alarms: new Map<string, number | null>(),
    keepsFiredTokens: true,
    capacity: 500,
    /** Android 12 lets the user revoke this. `permission` is that of notifications. */
    exactAlarms: true,
    otherAppsAlarmAt: Infinity,
    playing: null,
  };
  let appIsRunning = false;

  const due = () => [...state.alarms].filter(([, at]) => at !== null).sort(([, a], [, b]) => a - b);
  const nextDelivery = () => (due()[0]?.[1] ?? Infinity) + state.lateMs;

  const host = createHost(
    'android',
    state,
    moment,
    {
      isAllowed: () => state.exactAlarms,
      book(id: string, at: number) {
        refuseIf(state.failBooking || !state.exactAlarms, 'refused');
        refuseIf(
          !state.alarms.get(id) &&
            state.alarms.size >= state.capacity &&
            due().length >= state.capacity,
          'full',
        );
        state.alarms.set(id, at);
        state.booked++;
      },
      cancel(id: string) {
        refuseIf(state.failCancel && state.alarms.get(id), 'refused');
        if (state.alarms.delete(id)) state.cancelled++;
      },
      withToken: (ids: string[]) => ids.filter((id) => state.alarms.has(id)),
      nextAlarmAt: () => Math.min(due()[0]?.[1] ?? Infinity, state.otherAppsAlarmAt),
      nameChannels() {},
      play(sounding) {
        state.playing = sounding ? { ...sounding, endsAt: moment.now + 15 * MINUTE } : null;
        host.nudge();
      },
    },
    () => {
      const channel = state.permission === 'granted' ? 'HIGH' : 'OFF';
      const settings = {
        exactAlarms: state.exactAlarms,
        canPrompt: state.permission === 'undetermined',
        ringChannel: channel,
        checkChannel: channel,
        fullScreen: true,
        manufacturer: 'Google',
      };
      return host.call('readiness', JSON.stringify(settings));
    },
  );

  /** A process with no screen and no service is ended at once. */
  const reap = () => void (appIsRunning || state.playing || host.kill());

  function broadcast(name: string, id?: string) {
    host.call(name, id);
    reap();
  }

  function deliver(id: string) {
    if (state.keepsFiredTokens) state.alarms.set(id, null);
    else state.alarms.delete(id);
    // Of two rings at one instant only the later is heard for long, so the ledger says what rang.
    const line = state.files['ledger.jsonl']?.split('\n').find((one) => one.includes(`"${id}"`));
    const before = state.playing;
    broadcast('fire', id);
    if (!line || !state.playing || state.playing === before) return;
    const record = JSON.parse(line);
    host.ring(heardAs(record.ring ?? state.playing.ring, (record.next ?? record).fireAt));
  }

  const nextEventAt = () =>
    state.powered ? Math.min(nextDelivery(), state.playing?.endsAt ?? Infinity) : Infinity;

  function catchUp() {
    while (nextEventAt() <= moment.now) {
      if (nextDelivery() === nextEventAt()) deliver(due()[0][0]);
      else broadcast('timeOut');
    }
  }

  function die() {
    appIsRunning = false;
    state.playing = null;
    host.kill();
  }

  return {
    ...host.common,
    nextEventAt,
    catchUp,
    sounding: () => state.playing && heardAs(state.playing.ring, state.playing.firing.fireAt),
    appStarted: () => void (appIsRunning = true),
    appEnded() {
      appIsRunning = false;
      reap();
    },
    answer(action: 'stop' | 'snooze') {
      if (!state.playing) return false;
      broadcast(action);
      return !state.playing;
    },
    silence: () => void (state.playing && broadcast('timeOut')),
    drop: (every = 1) => due().forEach(([id], index) => index % every || state.alarms.delete(id)),
    /** Alarms that the clock has jumped over are delivered before the change is announced. */
    clockChanged(before) {
      state.startedAt += moment.now - before.now;
      if (state.playing) state.playing.endsAt += moment.now - before.now;
      if (!state.powered) return;
      catchUp();
      broadcast('look');
    },
    powerOff() {
      die();
      Object.assign(state, { powered: false, alarms: new Map(), countdown: null });
    },
    powerOn() {
      host.restart();
      // Before the first unlock, and after it.
      broadcast('look');
      catchUp();
      broadcast('look');
    },
    setExactAlarms(allowed: boolean) {
      state.exactAlarms = allowed;
      if (allowed) return broadcast('look');
      die();
      state.alarms.clear();
    },
    /** The system restarts a service that was running, with no right to the foreground. */
    killProcess() {
      const hadService = state.playing;
      die();
      if (hadService) broadcast('look');
    },
    /** As before Android 15, which cancels the tokens too. */
    forceStop() {
      die();
      for (const id of state.alarms.keys()) state.alarms.set(id, null);
    },
    /** Sets the system's alarms as a fixture's ledger has them, and updates the app. */
    holdAsInLedger() {
      for (const record of state.files['ledger.jsonl']
        .split('\n')
        .map((line) => JSON.parse(line))) {
        state.alarms.set((record.ring ?? record).systemId, (record.next ?? record).fireAt);
      }
      broadcast('restore');
    },
    appUpdated() {
      die();
      broadcast('restore');
    },
  };
}
