import { MINUTE } from '@/domain/time';
import { selectAlarmsDueSoon, selectResult } from '@/store/selectors/result';
import { selectWaking } from '@/store/selectors/waking';
import { restoreAlarms } from '@/store/thunks/alarms';
import { bookTestRing, TEST_RING_DELAY } from '@/store/thunks/reliability';
import { endWaking, skipAlarmsDueSoon, takeRehearsal } from '@/store/thunks/wakeUp';

import { openTestPhone } from '../support/testPhone';
import { alarmNamed, allEvents, answerAt, exitHonestly, passCheck, save } from '../support/user';
import { fail } from './calls';

const monday = (time: string) => Date.parse(`2027-01-11T${time}+01:00`);
const tuesday = (time: string) => Date.parse(`2027-01-12T${time}+01:00`);
const DAILY = { repeatDays: [0, 1, 2, 3, 4, 5, 6] };

async function phoneWith(alarms) {
  const phone = await openTestPhone();
  for (const [label, settings] of Object.entries(alarms)) await save(phone, label, settings);
  return phone;
}

async function labelsHeardBy(phone, instant: number) {
  const before = phone.heard.length;
  await phone.waitUntil(instant);
  return [...new Set(phone.heard.slice(before).map(({ label }) => label))];
}

describe('ending today only', () => {
  test('is an honest exit with no second check, and the alarm rings the next day', async () => {
    const phone = await phoneWith({ Work: { ...DAILY, secondCheckMin: 10 } });
    await answerAt(phone, monday('07:00:20'), 'snooze');
    await phone.store.dispatch(endWaking());
    expect(await allEvents(phone)).toMatchObject([{ outcome: 'honestExit', timeToRiseSec: 20 }]);
    expect(await labelsHeardBy(phone, tuesday('06:59'))).toEqual([]);
    expect(await labelsHeardBy(phone, tuesday('07:00'))).toEqual(['Work']);
  });

  test('keeps a first success that waits for its second check', async () => {
    const phone = await phoneWith({ Work: { secondCheckMin: 10 } });
    await answerAt(phone, monday('07:00:20'));
    await passCheck(phone);
    await phone.waitUntil(monday('07:04'));
    await phone.store.dispatch(endWaking());
    expect(await allEvents(phone)).toMatchObject([{ outcome: 'confirmed', timeToRiseSec: 20 }]);
    expect(alarmNamed(phone, 'Work').enabled).toBe(false);
  });
});

describe('the result', () => {
  test('is gone when the app resumes much later', async () => {
    const phone = await phoneWith({ Work: DAILY });
    await answerAt(phone, monday('07:00:20'));
    await passCheck(phone);
    await phone.waitUntil(monday('07:02'));
    await phone.resume();
    expect(selectResult(phone.state)).toMatchObject({ upAt: monday('07:00:20') });
    await phone.waitUntil(monday('09:00'));
    await phone.resume();
    expect(phone.state.session.wakeUp).toBeNull();
  });

  test('of a second check tells of the first success', async () => {
    const phone = await phoneWith({ Work: { secondCheckMin: 10 } });
    await answerAt(phone, monday('07:01:30'));
    expect(selectWaking(phone.state).secondCheckFollows).toBe(true);
    await exitHonestly(phone);
    expect(selectWaking(phone.state)).toMatchObject({
      secondCheckAt: monday('07:11'),
      secondCheckFollows: false,
      nextRing: { fireAt: monday('07:17') },
    });
    await phone.waitUntil(monday('07:12'));
    await passCheck(phone);
    expect(selectResult(phone.state)).toMatchObject({
      outcome: 'honestExit',
      upAt: monday('07:01:30'),
      wasSecondCheck: true,
    });
  });

  test('skips the alarms due within the hour, for that day only', async () => {
    const phone = await phoneWith({
      Work: {},
      Spare: { ...DAILY, minute: 30 },
      Once: { hour: 8 },
      Later: { hour: 8, minute: 1 },
    });
    await answerAt(phone, monday('07:00:20'));
    await passCheck(phone);
    const labels = selectAlarmsDueSoon(phone.state).map(({ alarm }) => alarm.label);
    expect(labels).toEqual(['Spare', 'Once']);
    const skip = () => phone.store.dispatch(skipAlarmsDueSoon());
    await Promise.all([skip(), skip()]);
    phone.quit();
    expect(await labelsHeardBy(phone, monday('12:00'))).toEqual(['Later']);
    expect(await labelsHeardBy(phone, tuesday('12:00'))).toEqual(['Spare']);
  });

  test('takes that skip back, also after the trial', async () => {
    const phone = await phoneWith({
      Work: DAILY,
      Once: { hour: 8, pickedDate: '2027-02-01' },
    });
    await answerAt(phone, '2027-02-01T07:00:20+01:00');
    await passCheck(phone);
    const before = selectAlarmsDueSoon(phone.state).map(({ alarm }) => alarm);
    await phone.store.dispatch(skipAlarmsDueSoon());
    expect(await save(phone, 'New')).toBe('lockedOut');
    await phone.store.dispatch(restoreAlarms(before));
    phone.quit();
    expect(await labelsHeardBy(phone, Date.parse('2027-02-01T12:00+01:00'))).toEqual(['Once']);
  });
});

test('the snoozes left are those of the main ring, and a backup has none', async () => {
  const phone = await phoneWith({ Work: { snoozeLimit: 1 } });
  const shown = () => [selectWaking(phone.state).phase, selectWaking(phone.state).snoozesLeft];
  await phone.waitUntil(monday('07:00:10'));
  expect(shown()).toEqual(['ringing', 1]);
  await answerAt(phone, monday('07:00:20'), 'snooze');
  expect(shown()).toEqual(['snoozed', 0]);
  await phone.waitUntil(monday('07:15:10'));
  expect(shown()).toEqual(['ringing', null]);
});

describe('a stopped test ring', () => {
  const rehearsal = (phone) => phone.store.dispatch(takeRehearsal());
  const WORK = { checkMethod: 'math', rounds: 2, windowMin: 3, backupCount: 1 };

  async function stopTestRing(phone, { quit = false } = {}) {
    await phone.store.dispatch(bookTestRing());
    if (quit) phone.quit();
    await answerAt(phone, phone.moment.now + TEST_RING_DELAY);
  }

  test('opens the next alarm’s check once, even if its journal entry stays', async () => {
    const phone = await phoneWith({ Later: { hour: 9 }, Work: WORK });
    fail(phone, 'scheduler.acknowledge');
    await stopTestRing(phone);
    expect(rehearsal(phone)).toEqual(WORK);
    await phone.resume();
    expect(rehearsal(phone)).toBeNull();
    await stopTestRing(phone);
    expect(rehearsal(phone)).toEqual(WORK);
  });

  test.each([
    [1, WORK],
    [3, null],
  ])('that the app learns of %d minutes later opens %j', async (minutes, expected) => {
    const phone = await phoneWith({ Work: WORK });
    await stopTestRing(phone, { quit: true });
    await phone.waitUntil(phone.moment.now + minutes * MINUTE);
    await phone.open();
    expect(rehearsal(phone)).toEqual(expected);
  });

  test('opens nothing during a waking, nor after it', async () => {
    const phone = await phoneWith({ Work: DAILY });
    await answerAt(phone, monday('07:00:20'), 'snooze');
    await stopTestRing(phone);
    expect(rehearsal(phone)).toBeNull();
    await phone.store.dispatch(endWaking());
    expect(rehearsal(phone)).toBeNull();
  });
});
