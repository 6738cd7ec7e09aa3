import { DAY, EVERY_DAY, SECOND } from '@/domain/time';
import { selectIsLockedOut } from '@/store/selectors/profile';
import { purchase, restorePurchase } from '@/store/thunks/purchase';
import { leaveWakeUp } from '@/store/thunks/wakeUp';

import { openTestPhone, settle, type TestPhone } from '../support/testPhone';
import { answerAt, exitHonestly, heldRings, passCheck, save } from '../support/user';
import { holdUp } from './calls';

let phone: TestPhone;

beforeEach(async () => {
  phone = await openTestPhone();
  await phone.jump({ now: phone.moment.now + 17 * DAY });
});

const buy = () => phone.store.dispatch(purchase());
const isLockedOut = () => selectIsLockedOut(phone.state);

test.each([
  ['success', 'success', 'saved'],
  ['errorButCharged', 'success', 'saved'],
  ['cancelled', 'cancelled', 'lockedOut'],
  ['pending', 'pending', 'lockedOut'],
  ['error', 'error', 'lockedOut'],
  ['offline', 'error', 'lockedOut'],
  ['chargedThenOffline', 'unconfirmed', 'lockedOut'],
] as const)(
  'the store’s answer %s is shown as %s, and a new alarm is %s',
  async (answer, shown, saving) => {
    phone.appStore.state.answer = answer;
    expect(await buy()).toBe(shown);
    expect(await save(phone, 'Work')).toBe(saving);
  },
);

test('a pending purchase unlocks once it is approved', async () => {
  phone.appStore.state.answer = 'pending';
  await buy();
  expect(phone.state.purchase.unsettled).toBe('pending');
  phone.appStore.settle('owned');
  await settle();
  expect([phone.state.purchase.unsettled, isLockedOut()]).toEqual([null, false]);
});

test('a charge that could not be confirmed unlocks at the first check that the store answers', async () => {
  phone.appStore.state.answer = 'chargedThenOffline';
  await buy();
  await phone.resume();
  expect(phone.state.purchase).toEqual({ unsettled: 'unconfirmed', reachable: false });
  phone.appStore.state.answer = 'success';
  await phone.resume();
  expect(phone.state.purchase).toEqual({ unsettled: null, reachable: true });
  expect(isLockedOut()).toBe(false);
});

test('Restore tells nothing bought, no answer and a purchase apart', async () => {
  const restore = () => phone.store.dispatch(restorePurchase());
  expect(await restore()).toBe('notOwned');
  Object.assign(phone.appStore.state, { ownership: 'owned', answer: 'offline' });
  expect([await restore(), isLockedOut()]).toEqual([null, true]);
  phone.appStore.state.answer = 'success';
  expect([await restore(), isLockedOut()]).toEqual(['owned', false]);
});

test('offline, the unlock is trusted across a relaunch', async () => {
  await buy();
  phone.appStore.state.answer = 'offline';
  await phone.open();
  expect(isLockedOut()).toBe(false);
});

test('a slow answer from before the purchase does not undo it', async () => {
  const release = holdUp(phone, 'billing.getState');
  await phone.resume();
  await buy();
  await release();
  expect(isLockedOut()).toBe(false);
});

test('a refund locks the app again and cancels no ring', async () => {
  await buy();
  await save(phone, 'Work');
  phone.appStore.settle('notOwned');
  await settle();
  expect(isLockedOut()).toBe(true);
  await phone.open();
  expect(await heldRings(phone)).toHaveLength(3);
});

test('the rating prompt comes once, when the fifth success is dismissed, and a miss does not count', async () => {
  await buy();
  await save(phone, 'Work', { repeatDays: EVERY_DAY, backupCount: 0 });
  const oversleep = async () => {};
  const asked = [];
  for (const wake of [
    passCheck,
    passCheck,
    oversleep,
    exitHonestly,
    passCheck,
    passCheck,
    passCheck,
  ]) {
    await answerAt(phone, (await heldRings(phone))[0].fireAt + SECOND);
    await phone.open();
    await wake(phone);
    expect(phone.appStore.state.ratingRequests).toBe(asked.at(-1) ?? 0);
    await phone.store.dispatch(leaveWakeUp());
    asked.push(phone.appStore.state.ratingRequests);
  }
  expect(asked).toEqual([0, 0, 0, 0, 0, 1, 1]);
});
