/** Lives one life on the real store and the fake system, under the oracle's eye. */
import { DAY, HOUR } from '@/domain/time';
import { TRIAL_DAYS } from '@/domain/trial';
import { rebook } from '@/store/thunks/rebook';
import { syncClock } from '@/store/thunks/syncClock';

import { createTestPhone, settle } from '../support/testPhone';
import { createCommands } from './commands';
import { createMishaps } from './mishaps';
import { createOracle } from './oracle';
import { type Counts, createVerdicts, type Verdicts } from './oracle/verdicts';
import type { Life, Step } from './steps';

/**
 * A jittery phone never forgets a journal entry, and kills and relaunches the app at each mishap.
 */
type Temper = 'faulty' | 'calm' | 'jittery';

/** Lets the last morning play out, and the app record it. */
const EPILOGUE: Step[] = [{ do: 'quit' }, { do: 'wait', ms: 3 * HOUR }, { do: 'open' }];

async function play({ start, zone, episodes }: Life, temper: Temper, verdicts: Verdicts) {
  const phone = createTestPhone(start, zone);
  const { moment, system } = phone;
  const mishaps = createMishaps(quit);
  const oracle = createOracle(phone, mishaps.isStalled, verdicts);
  const commands = createCommands(phone, oracle);
  let writes = 0;

  phone.intercept = (name, call, args) => {
    if (name === 'scheduler.schedule' || name === 'scheduler.cancel') writes++;
    if (name === 'scheduler.acknowledge' && temper === 'jittery') return Promise.resolve();
    oracle.callMade(name, args);
    const watched = () => call().finally(() => oracle.callTookEffect(name, args));
    return mishaps.intercept(name, watched, args);
  };

  function quit() {
    phone.quit();
    mishaps.forgetStalls();
    oracle.appEnded();
  }

  async function open() {
    oracle.userCame();
    await (phone.isOpen ? phone.resume() : phone.open());
  }

  async function waitUntil(end: number) {
    // No phone keeps an app alive for days.
    if (end > moment.now + 2 * DAY) quit();
    while (moment.now < end) {
      phone.tick(Math.max(0, Math.min(end, phone.nextEventAt()) - moment.now));
      if (phone.isOpen) await settle();
      oracle.judge();
    }
  }

  function answer(action: 'stop' | 'snooze') {
    const ring = system.state.sounding;
    if (ring && system.answer(action)) oracle.answered(ring, action);
  }

  function jump(ms: number, to = moment.zone) {
    if (phone.isOpen) oracle.userCame();
    const { rings } = system.state;
    void phone.jump({ now: moment.now + ms, zone: to });
    oracle.jumped(ms, rings);
  }

  function change(fields: Parameters<typeof system.update>[0]) {
    system.update(fields);
    oracle.systemChanged();
  }

  const happenings = {
    open,
    quit,
    wait: ({ ms }) => waitUntil(moment.now + ms),
    sleepUntilRing: ({ ms }) => waitUntil((system.state.rings[0]?.fireAt ?? moment.now) + ms),
    outlastTrial: () => waitUntil(moment.now + (TRIAL_DAYS + 1) * DAY),
    stop: () => answer('stop'),
    snooze: () => answer('snooze'),
    silence: system.silence,
    travel: (step) => jump(0, step.zone),
    shiftClock: ({ ms }) => jump(ms),
    permission: ({ on }) => change({ permission: on ? 'granted' : 'denied' }),
    budget: ({ rings }) => change({ budget: rings }),
    drop({ every }) {
      const lost = system.state.rings.filter((_, index) => index % every === 0);
      change({ rings: system.state.rings.filter((ring) => !lost.includes(ring)) });
      oracle.dropped(lost);
    },
  };

  /** A kill before a command's first write would undo the command, so a jittery one comes after. */
  function arm({ mishap }: Step, userIsThere: boolean) {
    if (temper === 'faulty') mishaps.arm(mishap);
    else if (temper === 'jittery' && userIsThere && mishap) {
      mishaps.arm({ ...mishap, kind: 'kill', call: mishap.call + 1, after: true });
    }
  }

  async function command(step: Step) {
    if (!phone.isOpen) await open();
    oracle.judge();
    if (phone.state.session.status !== 'ready') return;
    phone.store.dispatch(syncClock());
    arm(step, true);
    commands[step.do](step);
  }

  async function judgeSecondPass() {
    const before = writes;
    void phone.store.dispatch(rebook());
    await settle();
    verdicts.claim('harmless', 'a second pass writes nothing', writes === before, moment);
    oracle.judge();
  }

  for (const step of [...episodes.flat(), ...EPILOGUE]) {
    const before = writes;
    if (step.do in commands) await command(step);
    else {
      arm(step, step.do === 'open');
      await happenings[step.do](step);
    }
    await settle();
    oracle.judge();
    if (mishaps.endStep()) {
      await settle();
      oracle.judge();
    }
    mishaps.arm(undefined);
    if (temper !== 'faulty' && step.mishap && (step.do === 'open' || step.do in commands)) {
      if (temper === 'jittery') quit();
      await open();
      oracle.judge();
    }
    if (writes > before && oracle.hasJustPassed()) await judgeSecondPass();
  }
  quit();
  return {
    rings: [...phone.heard, ...system.state.rings].map(
      (ring) => `${ring.alarmId} ${ring.kind} ${ring.intensity} ${ring.fireAt}`,
    ),
    events: oracle.record.all().map((event) => JSON.stringify(event)),
  };
}

/** Rejects with the first breach of an invariant. */
export async function live(life: Life, counts: Counts) {
  const verdicts = createVerdicts(counts);
  const plain = await play(life, life.calm ? 'calm' : 'faulty', verdicts);
  if (!life.calm) return;

  const jittery = await play(life, 'jittery', verdicts);
  for (const what of ['rings', 'events'] as const) {
    for (let index = 0; index < Math.max(plain[what].length, jittery[what].length); index++) {
      const pair = [plain[what][index], jittery[what][index]];
      verdicts.claim('repeatable', `the ${what} of both lives agree`, pair[0] === pair[1], pair);
    }
  }
  verdicts.throwFirstBreach();
}
