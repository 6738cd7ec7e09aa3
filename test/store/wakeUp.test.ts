import type { CheckMethod } from '@/domain/alarms/alarm';
import { selectConfirmedStillRings, selectTally } from '@/store/selectors/rings';
import { selectOpenCheck, selectOpenTask, selectWaking } from '@/store/selectors/waking';
import { bookTestRing, TEST_RING_DELAY } from '@/store/thunks/reliability';
import { confirmAwake, stopRinging, updateTask } from '@/store/thunks/wakeUp';

import { openTestPhone, settle, type TestPhone } from '../support/testPhone';
import { allEvents, answerAt, heldRings, passCheck, save, startCheck } from '../support/user';
import { fail, holdUp, watch } from './calls';

const monday = (time: string) => Date.parse(`2027-01-11T${time}+01:00`);

async function ringingPhone(checkMethod: CheckMethod = 'tap') {
  const phone = await openTestPhone();
  await save(phone, 'Work', { checkMethod });
  await phone.waitUntil(monday('07:00:20'));
  return phone;
}

async function phoneInCheck(checkMethod?: CheckMethod) {
  const phone = await ringingPhone(checkMethod);
  await answerAt(phone, monday('07:00:20'));
  return phone;
}

const checkId = ({ state }: TestPhone) => selectOpenCheck(state).id;
const taskOf = (phone: TestPhone) => selectOpenTask(phone.state).task;

const PROGRESS = {
  math: (task) => ({
    ...task,
    problems: task.problems.with(0, { ...task.problems[0], solved: true }),
  }),
  type: (task) => ({ ...task, typed: task.sentence.slice(0, 5) }),
  shake: (task) => ({ ...task, count: 9 }),
};

const UNTOUCHED = {
  math: { problems: Array(3).fill({ solved: false }) },
  type: { typed: '' },
  shake: { count: 0 },
};

describe.each(['math', 'type', 'shake'] as const)('a %s task', (method) => {
  async function halfDone() {
    const phone = await phoneInCheck(method);
    const task = PROGRESS[method](taskOf(phone));
    await phone.store.dispatch(updateTask(selectOpenTask(phone.state), task));
    return { phone, task };
  }

  test('survives a kill with its progress', async () => {
    const { phone, task } = await halfDone();
    await phone.open();
    expect(taskOf(phone)).toEqual(task);
    expect(await allEvents(phone)).toEqual([]);
  });

  test('is dealt afresh for the next ring', async () => {
    const { phone } = await halfDone();
    await answerAt(phone, monday('07:06:10'));
    expect(phone.state.tasks.dealt).toMatchObject({
      checkId: checkId(phone),
      task: UNTOUCHED[method],
    });
  });
});

test('a sentence is not dealt twice running, even across a kill', async () => {
  const phone = await ringingPhone('type');
  phone.ports.random.fraction = () => 0;
  await answerAt(phone, monday('07:00:20'));
  const { sentence } = taskOf(phone);
  await phone.open();
  await answerAt(phone, monday('07:06:10'));
  expect(taskOf(phone).sentence).not.toBe(sentence);
});

test('passing twice makes one event, which the result shows', async () => {
  const phone = await phoneInCheck();
  const id = checkId(phone);
  await Promise.all([passCheck(phone), phone.store.dispatch(confirmAwake(id, 'confirmed'))]);
  await phone.store.dispatch(confirmAwake(id, 'honestExit'));
  expect(await allEvents(phone)).toMatchObject([{ outcome: 'confirmed' }]);
  expect(phone.state.session.wakeUp).toMatchObject({ view: 'result', outcome: 'confirmed' });
});

test('the task of an earlier ring cannot pass a later check', async () => {
  const phone = await phoneInCheck();
  const id = checkId(phone);
  await answerAt(phone, monday('07:06:10'));
  await phone.store.dispatch(updateTask({ checkId: id, round: 0 }, { method: 'tap' }));
  expect(await allEvents(phone)).toEqual([]);
});

test('a success is stored however slow the scheduler is, and a relaunch cancels its backups', async () => {
  const phone = await phoneInCheck();
  const release = holdUp(phone, 'scheduler.listPending');
  void passCheck(phone);
  await settle();
  phone.quit();
  await release();
  expect(await heldRings(phone)).toHaveLength(2);
  await phone.open();
  expect(await allEvents(phone)).toMatchObject([{ outcome: 'confirmed' }]);
  expect(await heldRings(phone)).toEqual([]);
});

test('a backup that stays after a cancel that reported success is owned up to', async () => {
  const phone = await phoneInCheck();
  phone.intercept = async (name, call) => (name === 'scheduler.apply' ? 'done' : call());
  await passCheck(phone);
  expect(selectConfirmedStillRings(phone.state)).toBe(true);
  expect(phone.state.system.failure).toBe('system');
});

test('the app’s own Stop ends the sound and starts the check', async () => {
  const phone = await ringingPhone();
  expect(selectWaking(phone.state).phase).toBe('ringing');
  await phone.store.dispatch(stopRinging());
  expect(phone.system.sounding()).toBeNull();
  expect(selectOpenCheck(phone.state).deadline).toBe(monday('07:05:20'));
});

test('a ring that ends early with no journal entry starts the check', async () => {
  const phone = await ringingPhone();
  phone.system.silence();
  await settle();
  expect(selectOpenCheck(phone.state).deadline).toBe(monday('07:05:20'));
});

test('word of an earlier ring’s end, left over from a failed pass, stops no later ring', async () => {
  const phone = await ringingPhone();
  const repair = fail(phone, 'scheduler.listPending');
  await answerAt(phone, monday('07:00:20'));
  repair();
  phone.tick(monday('07:06') - phone.moment.now);
  // A phone can start a ring a moment after the app has looked for it.
  phone.system.silence();
  await settle();
  expect(selectWaking(phone.state).phase).toBe('ringing');
});

test('a test ring sounds as the next alarm will, and records nothing', async () => {
  const phone = await openTestPhone();
  await save(phone, 'Work', { toneId: 3, intensity: 'normal' });
  expect(await phone.store.dispatch(bookTestRing())).toBe(true);
  expect(selectTally(phone.state).wrong).toBe(0);
  await phone.open();
  await answerAt(phone, phone.moment.now + TEST_RING_DELAY);
  await phone.waitUntil(monday('06:00'));
  await phone.open();
  expect(phone.heard).toMatchObject([{ label: 'Test ring', sound: 'harp_normal' }]);
  expect(phone.state.agenda).toMatchObject({ waking: null, notices: { lostRings: null } });
  expect(await allEvents(phone)).toEqual([]);
  expect(await heldRings(phone)).toHaveLength(3);
});

describe('the Lock Screen countdown', () => {
  test('of a snooze is left to the system', async () => {
    const phone = await ringingPhone();
    const calls = watch(phone, /Countdown/);
    await answerAt(phone, monday('07:00:20'), 'snooze');
    expect(selectWaking(phone.state).phase).toBe('snoozed');
    expect(calls).toEqual([]);
  });

  test('runs to the deadline and ends with a success', async () => {
    const phone = await phoneInCheck();
    expect(phone.system.state.countdown.deadline).toBe(monday('07:05:20'));
    await passCheck(phone);
    expect(phone.system.state.countdown).toBeNull();
  });

  test('ends when the check runs out', async () => {
    const phone = await phoneInCheck();
    await phone.waitUntil(monday('07:05:20'));
    expect(phone.system.state.countdown).toBeNull();
  });

  test('starts for a stop that the system never reported', async () => {
    const phone = await ringingPhone();
    phone.system.silence();
    await phone.resume();
    expect(phone.system.state.countdown.deadline).toBe(monday('07:05:20'));
  });

  test('runs to the snoozed ring for a check taken early', async () => {
    const phone = await ringingPhone();
    await answerAt(phone, monday('07:00:20'), 'snooze');
    const deadline = monday('07:09:20');
    expect(phone.system.state.countdown).toMatchObject({ type: 'snooze', deadline });
    await startCheck(phone);
    expect(phone.system.state.countdown).toMatchObject({ type: 'check', deadline });
  });

  test('holds up no success when it cannot be ended, and ends at the next pass', async () => {
    const phone = await phoneInCheck();
    const repair = fail(phone, 'scheduler.setCountdown');
    await passCheck(phone);
    expect(await heldRings(phone)).toEqual([]);
    repair();
    await phone.resume();
    expect(phone.system.state.countdown).toBeNull();
  });
});
