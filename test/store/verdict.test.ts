import { isAllClear } from '@/domain/rings/verdict';
import { EVERY_DAY, MINUTE } from '@/domain/time';
import { selectTally } from '@/store/selectors/rings';
import { selectAlarmVerdict, selectStrayRingAt, selectVerdict } from '@/store/selectors/verdict';
import { passEnded } from '@/store/slices/system';
import { skipNext, switchOff } from '@/store/thunks/alarms';
import { POLL_INTERVAL, rescheduleAll, watchSystem } from '@/store/thunks/reliability';

import { openTestPhone, settle, type TestPhone } from '../support/testPhone';
import { alarmNamed, answerAt, save } from '../support/user';
import { fail, holdUp, watch } from './calls';

const MONDAY_AT_7 = Date.parse('2027-01-11T07:00+01:00');

let phone: TestPhone;
let id: string;

beforeEach(async () => {
  phone = await openTestPhone(undefined, undefined, 'fake');
  await save(phone, 'Work', { hour: 7, minute: 0, repeatDays: EVERY_DAY });
  id = alarmNamed(phone, 'Work').id;
});

const verdict = () => selectVerdict(phone.state);
const summary = () => [verdict().outlook, ...verdict().faults.map(({ cause }) => cause)];
const wait = (ms) => phone.waitUntil(phone.moment.now + ms);

describe('the verdict', () => {
  it('is neither green nor red while a change is being booked', async () => {
    const release = holdUp(phone, 'scheduler.apply');
    void save(phone, 'Work', { hour: 8 });
    await settle();
    expect(summary()).toEqual(['checking', 'checking']);
    await release();
    expect(summary()).toEqual(['willRing']);
  });

  it('stays red while a refused booking is tried again', async () => {
    phone.system.update({ failBooking: true });
    await save(phone, 'Work', { hour: 8 });
    holdUp(phone, 'scheduler.apply');
    await phone.resume();
    expect(summary()).toEqual(['wontRing', 'wrongTime']);
  });

  it('blames only the permission for rings refused without it', async () => {
    phone.system.update({ permission: 'denied', warnings: ['notifications'], failBooking: true });
    phone.system.drop();
    await phone.resume();
    expect(summary()).toEqual(['wontRing', 'permission']);
  });

  it('calls no ring missing when the scheduler has never answered', async () => {
    fail(phone, 'scheduler.listPending');
    await phone.open();
    expect(summary()).toEqual(['mayNotSound', 'system']);
  });

  it("is not green after an error of the app's own", () => {
    phone.store.dispatch(passEnded({ failure: 'app', rebooking: false }));
    expect(summary()).toEqual(['mayNotSound', 'app']);
    expect(isAllClear(selectAlarmVerdict(phone.state, id))).toBe(false);
  });

  it('counts the rings that did not fit, and leaves a morning that did fit green', async () => {
    phone.system.update({ capacity: 6 });
    await phone.resume();
    expect(verdict()).toMatchObject({ outlook: 'mayNotSound', booked: 6, wanted: 21 });
    expect(verdict().faults[0].firstAt).toBe(Date.parse('2027-01-13T07:00+01:00'));
    expect(selectAlarmVerdict(phone.state, id)).toMatchObject({ faults: [], booked: 3 });
  });

  it('stays green through a ring, a snooze and a late stop', async () => {
    await answerAt(phone, MONDAY_AT_7 + MINUTE, 'snooze');
    expect(summary()).toEqual(['willRing']);
    await answerAt(phone, MONDAY_AT_7 + 13 * MINUTE);
    expect(summary()).toEqual(['willRing']);
    expect(selectAlarmVerdict(phone.state, id)).toMatchObject({ faults: [], booked: 3 });
  });

  it.each(['failCancel', 'failBooking'])('tells of a skip that %s has undone', async (fault) => {
    phone.system.update({ [fault]: true });
    await phone.store.dispatch(skipNext(id));
    expect(summary()).toContain('notSkipped');
    expect(selectStrayRingAt(phone.state, id)).toBe(MONDAY_AT_7);
  });

  it('does not call a failed cancel a failed booking', async () => {
    await save(phone, 'Gym', { hour: 9 });
    phone.system.update({ failCancel: true });
    await phone.store.dispatch(switchOff(id));
    expect(summary()).toEqual(['willRing', 'cancel']);
  });
});

test('Reschedule all tells of a drop that it found itself, and clears it the next time', async () => {
  phone.system.drop(7);
  expect(await phone.store.dispatch(rescheduleAll())).toBe(false);
  expect(selectTally(phone.state)).toMatchObject({ repaired: 3, booked: 21 });
  expect(await phone.store.dispatch(rescheduleAll())).toBe(true);
  expect(selectTally(phone.state).repaired).toBe(0);
});

describe('watching the system', () => {
  let stopWatching: () => void;
  beforeEach(async () => {
    stopWatching = phone.store.dispatch(watchSystem());
    await settle();
  });

  it('notices a setting that changed unannounced', async () => {
    phone.system.update({ warnings: ['doNotDisturb'] });
    await wait(POLL_INTERVAL);
    expect(summary()).toEqual(['mayNotSound', 'doNotDisturb']);
  });

  it('notices a drop that native code has already repaired', async () => {
    phone.system.drop();
    await phone.system.scheduler.readActivity();
    await wait(POLL_INTERVAL);
    expect(selectTally(phone.state)).toMatchObject({ repaired: 21, booked: 21 });
  });

  it('writes nothing while nothing changes, and reads nothing once ended', async () => {
    const writes = watch(phone, /write|apply/);
    await wait(MINUTE);
    stopWatching();
    const reads = watch(phone, 'scheduler');
    await wait(MINUTE);
    expect([writes, reads]).toEqual([[], []]);
  });

  it('logs a lasting refusal once', async () => {
    phone.system.update({ failBooking: true });
    await save(phone, 'Work', { hour: 8 });
    await wait(MINUTE);
    expect(await phone.ports.log.read()).toMatchObject([{ type: 'bookingRefused' }]);
  });

  it('logs a silent scheduler once, and sees it come back', async () => {
    const repair = fail(phone, 'scheduler.listPending');
    await wait(MINUTE);
    expect(summary()).toEqual(['mayNotSound', 'system']);
    expect(await phone.ports.log.read()).toMatchObject([{ type: 'error' }]);
    repair();
    await wait(POLL_INTERVAL);
    expect(summary()).toEqual(['willRing']);
  });
});
