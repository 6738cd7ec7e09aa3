/** AlarmKit as its documentation and other apps' reports describe it, under the Swift core. */
import { DAY, MINUTE } from '@/domain/time';

import { dayAt, instantsShowing, weekdayOfDay } from '../support/calendar';
import { heardAs } from './heard';
import { createHost, newHostState, refuseIf } from './host';

/** Every ring comes this much early. */
const EARLY_MS = 3;

/** Nobody has published how long a ring lasts. This is Android's length. */
const RING_LENGTH = 15 * MINUTE;

/** What it does at a skipped or repeated time is unknown, so here it rings never and twice. */
function nextShowing({ schedule: { fixed, once, weekly }, after }, zone: string) {
  if (fixed) return fixed.at > after ? fixed.at : Infinity;
  for (let day = dayAt({ now: after - DAY, zone }); ; day++) {
    if (weekly && !weekly.weekdays.includes(weekdayOfDay(day))) continue;
    const next = instantsShowing(day, (weekly ?? once).minutes, zone).find((at) => at > after);
    if (next) return next;
  }
}

function alarmsInLedger(text: string) {
  if (!text.startsWith('['))
    return text.split('\n').flatMap((line) => JSON.parse(line).booking ?? []);
  return JSON.parse(text).map(({ ring }) => {
    const { hour, minute, weekday } = ring.wallClock ?? {};
    const minutes = hour * 60 + minute;
    const onClock =
      weekday === undefined ? { once: { minutes } } : { weekly: { minutes, weekdays: [weekday] } };
    return {
      id: ring.systemId,
      ring,
      schedule: ring.wallClock ? onClock : { fixed: { at: ring.fireAt } },
    };
  });
}

export function createIosSystem({ moment, settle }) {
  const state = {
    ...newHostState(moment.now),
    /** `after` is the instant after which it next shows. `ringing` is set while it alerts. */
    alarms: [],
    capacity: 64,
    failList: false,
  };
  let appIsRunning = false;

  const find = (id: string) => state.alarms.find((alarm) => alarm.id === id);
  const remove = (isGone) => void (state.alarms = state.alarms.filter((...one) => !isGone(...one)));
  const alerting = () => state.alarms.filter(({ ringing }) => ringing);
  /** A later ring takes the sound, and the earlier stays on screen, mute. */
  const audible = () =>
    alerting()
      .sort((a, b) => a.ringing.dueAt - b.ringing.dueAt)
      .at(-1);

  function endSound(alarm) {
    alarm.ringing = null;
    if (!alarm.schedule.weekly) remove((one) => one === alarm);
    host.nudge();
  }

  const host = createHost(
    'ios',
    state,
    moment,
    {
      isPermitted: () => state.permission === 'granted',
      list() {
        refuseIf(state.failList, 'code 0');
        return JSON.stringify(
          state.alarms.map(({ id, schedule, ringing }) => ({
            id,
            schedule,
            isSounding: !!ringing,
          })),
        );
      },
      book(id: string, scheduleJson: string, ringJson: string) {
        const schedule = JSON.parse(scheduleJson);
        refuseIf(state.failBooking || state.permission !== 'granted', 'code 0');
        refuseIf(find(id) || schedule.fixed?.at <= moment.now, 'code 0');
        refuseIf(state.alarms.length >= state.capacity, 'full');
        const { texts, sound, snoozesLeft } = JSON.parse(ringJson);
        const alarm = { id, schedule, ring: { texts, sound, snoozesLeft }, after: moment.now };
        state.alarms.push({ ...alarm, next: nextShowing(alarm, moment.zone), ringing: null });
        state.booked++;
      },
      cancel(id: string) {
        refuseIf(state.failCancel || !find(id), 'code 0');
        remove((alarm) => alarm.id === id);
        state.cancelled++;
      },
      stop(id: string) {
        refuseIf(!find(id), 'code 0');
        endSound(find(id));
      },
    },
    () => ({ permission: state.permission, warnings: [], vendorHint: false }),
  );

  function passOver(alarm, after: number) {
    alarm.after = after;
    alarm.next = nextShowing(alarm, moment.zone);
  }

  /** What came due in a jump, or with the phone off, does not ring. */
  function skipToNow() {
    state.alarms.forEach((alarm) => passOver(alarm, moment.now));
    remove(({ next, ringing }) => next === Infinity && !ringing);
  }

  const eventAt = ({ next, ringing }) =>
    Math.min(ringing?.endsAt ?? Infinity, next + (state.lateMs || -EARLY_MS));
  const nextEventAt = () => (state.powered ? Math.min(...state.alarms.map(eventAt)) : Infinity);

  function catchUp() {
    for (let at; (at = nextEventAt()) <= moment.now;) {
      const alarm = state.alarms.find((one) => eventAt(one) === at);
      if (alarm.ringing?.endsAt === at) {
        endSound(alarm);
        continue;
      }
      const dueAt = alarm.next;
      passOver(alarm, dueAt);
      alarm.ringing = { dueAt, endsAt: dueAt + state.lateMs + RING_LENGTH };
      if (state.permission === 'granted') host.ring(heardAs(alarm.ring, dueAt));
      else endSound(alarm);
      host.nudge();
    }
  }

  /** With the app closed, the process lives only as long as the intent. */
  function runIntent(name: string, id: string) {
    host.call(name, id);
    if (!appIsRunning) host.kill();
    host.nudge();
  }

  return {
    ...host.common,
    nextEventAt,
    catchUp,
    runIntent,
    alerting,
    sounding: () => (audible() ? heardAs(audible().ring, audible().ringing.dueAt) : null),
    appStarted: () => void (appIsRunning = true),
    appEnded() {
      appIsRunning = false;
      host.kill();
    },
    /** Stop ends the sound before its intent runs, and the intent runs twice. */
    async answer(action: 'stop' | 'snooze') {
      const alarm = audible();
      if (!alarm || (action === 'snooze' && alarm.ring.snoozesLeft === 0)) return false;
      if (action === 'stop') {
        endSound(alarm);
        await settle();
        runIntent('stopIntent', alarm.id);
      }
      runIntent(`${action}Intent`, alarm.id);
      return !alarm.ringing;
    },
    /** A stop that the system never reports. */
    silence: () => alerting().forEach(endSound),
    drop(every = 1) {
      state.alarms.sort((a, b) => a.next - b.next);
      remove(({ ringing }, index) => !ringing && index % every === 0);
    },
    clockChanged(before) {
      state.startedAt += moment.now - before.now;
      for (const { ringing } of alerting()) ringing.endsAt += moment.now - before.now;
      skipToNow();
      if (appIsRunning) runIntent('followClock', '');
    },
    /** Sets the system's alarms as a fixture's ledger had them at an instant, and rings those due. */
    holdAsInLedger(after: number) {
      for (const alarm of alarmsInLedger(state.files['ledger.json'])) {
        passOver(alarm, after);
        if (alarm.next < Infinity) state.alarms.push(alarm);
      }
      catchUp();
    },
    powerOff() {
      alerting().forEach(endSound);
      state.powered = false;
    },
    powerOn() {
      host.restart();
      skipToNow();
    },
  };
}
