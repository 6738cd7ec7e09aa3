/** Lives one life on the real store and the phone named in PHONE, and has the oracle judge it. */
import { DAY, HOUR, SECOND } from '@/domain/time';
import { selectAlarmList } from '@/store/selectors/alarms';
import { rebook } from '@/store/thunks/rebook';
import { syncClock } from '@/store/thunks/syncClock';

import { createTestPhone, settle } from '../support/testPhone';
import { heldRings } from '../support/user';
import { PLATFORM } from '../systems';
import { createCommands } from './commands';
import { createMishaps } from './mishaps';
import { createOracle } from './oracle';
import { type Counts, createVerdicts } from './oracle/verdicts';
import type { Life, Step } from './steps';

/** Lets the last morning play out, and the app record it. */
const EPILOGUE: Step[] = [{ do: 'quit' }, { do: 'wait', ms: 4 * HOUR }, { do: 'open' }];

/** Rejects with the first breach of a claim. */
export async function live({ start, zone, keepsJournal, episodes }: Life, counts: Counts) {
  const verdicts = createVerdicts(counts);
  const phone = createTestPhone(start, zone);
  const { moment, system } = phone;
  const mishaps = createMishaps(() => {
    owesPass = true;
    quit();
  });
  const oracle = createOracle(phone, verdicts);
  const commands = createCommands(phone, oracle);
  const model = oracle.model.state;

  /** The model as it was before each command that is not in storage yet. A kill undoes those. */
  const unstored = [];
  /** The app has been given something to do, and has not finished a pass since. */
  let owesPass = false;
  let writes = 0;

  phone.intercept = (name, call, args) => {
    if (name === 'scheduler.apply') writes++;
    if (name === 'scheduler.acknowledge' && keepsJournal) return Promise.resolve();
    const covered = name === 'storage.write' && args[0] === 'surerise/agenda' ? unstored.length : 0;
    const noted = () => {
      unstored.splice(0, covered);
      return call();
    };
    return mishaps.intercept(name, noted, args);
  };

  const isIdle = () =>
    phone.isOpen && !mishaps.isStalled() && phone.state.session.status === 'ready';
  const isAtRest = () => isIdle() && !phone.state.system.failure && !phone.state.session.unsaved;

  const hasJustPassed = () => isAtRest() && phone.state.system.checked.now === moment.now;

  function quit() {
    phone.quit();
    mishaps.forgetStalls();
    const [before] = unstored.splice(0);
    if (before) Object.assign(model, before.now === model.now ? before : { alarms: before.alarms });
  }

  function judge() {
    oracle.judgeRings();
    if (hasJustPassed()) {
      owesPass = false;
      unstored.length = 0;
      oracle.judgeApp();
    }
    verdicts.throwFirstBreach();
  }

  /** The world moves on, whether or not the app has finished. */
  const moveOn = () =>
    void ((owesPass || (phone.isOpen && !isAtRest())) && oracle.doubt('cutShort'));

  async function open() {
    owesPass = true;
    oracle.userPresent();
    await (phone.isOpen ? phone.resume() : phone.open());
    if (phone.isOpen && !isAtRest()) oracle.doubt('cutShort');
  }

  async function waitUntil(end: number) {
    // No phone keeps an app alive for days.
    if (end > moment.now + 2 * DAY) quit();
    while (moment.now < end) {
      moveOn();
      phone.tick(Math.max(0, Math.min(end, phone.nextEventAt()) - moment.now));
      if (phone.isOpen) await settle();
      judge();
    }
  }

  async function sleepUntilRing({ ms }) {
    const [heard, limit] = [phone.heard.length, moment.now + 9 * DAY];
    while (phone.heard.length === heard && system.nextEventAt() < limit)
      await waitUntil(system.nextEventAt());
    await waitUntil(Math.ceil(moment.now / SECOND) * SECOND + ms);
  }

  async function answer(action: 'stop' | 'snooze') {
    moveOn();
    const ring = system.sounding();
    // On iOS an open app sees the sound end before it hears of the stop, unless a mute ring stays.
    const fallsSilent = PLATFORM === 'ios' && action === 'stop' && system.alerting().length === 1;
    if (!ring || !(await system.answer(action))) return;
    if (fallsSilent && phone.isOpen) oracle.judgeRings();
    oracle.answered(action, ring);
  }

  function jump(ms: number, to = moment.zone) {
    moveOn();
    const before = { ...moment };
    Object.assign(moment, { now: moment.now + ms, zone: to });
    system.clockChanged(before);
    oracle.jumped(before);
    return phone.isOpen && open();
  }

  /** A ring that is interrupted takes a few seconds to come back. */
  async function interrupt(cause: () => void) {
    quit();
    oracle.interrupted(system.sounding());
    cause();
    await waitUntil(moment.now + 5 * SECOND);
    oracle.interrupted(null);
  }

  const weeklyLabels = async () =>
    (await heldRings(phone)).flatMap(({ timing, kind, label }) =>
      timing.type === 'weekly' && kind === 'main' ? label : [],
    );

  const happenings = {
    open,
    quit,
    sleepUntilRing,
    wait: ({ ms }) => waitUntil(moment.now + ms),
    stop: () => answer('stop'),
    snooze: () => answer('snooze'),
    async silence() {
      const ring = system.sounding();
      if (!ring) return;
      moveOn();
      system.silence();
      if (!phone.isOpen) return;
      // After a quarter of an hour by the clock, a ring ends by itself.
      if (moment.now < ring.fireAt + HOUR / 4) oracle.userPresent();
      await settle();
      if (!isAtRest()) oracle.doubt('cutShort');
    },
    travel: (step) => jump(0, step.zone),
    shiftClock: ({ ms }) => jump(ms),
    powerCut: ({ ms }) =>
      interrupt(() => {
        moveOn();
        system.powerOff();
        oracle.poweredOff();
        phone.tick(ms);
        system.powerOn();
        oracle.poweredOn();
      }),
    killProcess: () => interrupt(() => system.killProcess?.()),
    permission({ on }) {
      system.update({ permission: on ? 'granted' : 'denied' });
      if (!on) oracle.permissionOff();
      return phone.isOpen && open();
    },
    late({ ms }) {
      if (system.state.lateMs === undefined) return;
      if (ms > 0) oracle.doubt('late');
      system.update({ lateMs: ms });
      phone.tick(0);
    },
    async drop({ every }) {
      const canTell = PLATFORM === 'android' || system.state.permission === 'granted';
      oracle.dropped(
        every === 1 && canTell && !system.sounding() && (await weeklyLabels()).length > 0,
      );
      quit();
      system.drop(every);
    },
  };

  async function command(step: Step) {
    if (!phone.isOpen) await open();
    judge();
    if (!phone.isOpen || phone.state.session.status !== 'ready') return;
    moveOn();
    phone.store.dispatch(syncClock());
    mishaps.arm(step.mishap);
    owesPass = true;
    if (step.do !== 'stopInApp') unstored.push(structuredClone(model));
    else if (step.mishap) oracle.doubt('cutShort');
    if (step.id) oracle.edited();
    commands[step.do](step);
  }

  const repeats = (id: string) =>
    [model, ...unstored].every(({ alarms }) => alarms[id]?.on && alarms[id].onceDay === null);

  /** `before` is the repeating alarms that had a ring before the mishap. */
  async function judgeMishap(before: string[]) {
    const after = await weeklyLabels();
    verdicts.claim(
      'harmless',
      before.filter(repeats).every((id) => after.includes(id)),
      { before, after },
    );
    if (
      !isIdle() ||
      phone.state.system.failure === 'system' ||
      phone.state.system.checked?.now !== moment.now
    )
      return;
    const held = await heldRings(phone);
    for (const { alarm, next } of selectAlarmList(phone.state)) {
      const isHeld = held.some(
        ({ label, fireAt }) => label === alarm.id && fireAt === next?.firstRingAt,
      );
      verdicts.claim('owned', isHeld || !next?.steps[0].booked, next);
    }
  }

  async function judgeSecondPass() {
    const before = writes;
    await phone.store.dispatch(rebook('timer'));
    verdicts.claim('settled', writes === before, moment);
  }

  try {
    for (const step of [...episodes.flat(), ...EPILOGUE]) {
      const writesBefore = writes;
      const isExposed = step.mishap && (step.do in commands || step.do === 'open');
      const heldBefore = isExposed && (await weeklyLabels()).filter(repeats);
      if (step.do in commands) await command(step);
      else {
        mishaps.arm(step.mishap);
        await happenings[step.do](step);
      }
      await settle();
      judge();
      mishaps.arm(undefined);
      if (mishaps.endStep()) await settle();
      if (isExposed) await judgeMishap(heldBefore);
      if (isExposed && step.mishap.reopens && !phone.isOpen) await open();
      if (writes > writesBefore && hasJustPassed()) await judgeSecondPass();
      judge();
    }
  } finally {
    quit();
    system.powerOff();
  }
}
