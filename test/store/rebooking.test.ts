import { LANGUAGES } from '@/domain/preferences';
import { EVERY_DAY, MINUTE } from '@/domain/time';
import { createLocale } from '@/locales/locale';
import { ringTexts } from '@/locales/ringTexts';
import { switchOff, switchOn } from '@/store/thunks/alarms';

import { openTestPhone, settle, type TestPhone } from '../support/testPhone';
import { alarmNamed, allEvents, answerAt, save } from '../support/user';
import { fail, holdUp, SCHEDULER_WRITES, watch } from './calls';

let phone: TestPhone;

beforeEach(async () => {
  phone = await openTestPhone();
  await save(phone, 'Work', { repeatDays: EVERY_DAY });
});

const heldTexts = () => phone.system.state.rings.map(({ texts }) => texts);
const wantedTexts = () =>
  phone.system.state.rings.map(({ kind }) =>
    ringTexts(createLocale(phone.preferences), 'Work', kind),
  );

test('a second open makes no scheduler write', async () => {
  await save(phone, 'Flight', { hour: 23, minute: 55 });
  const writes = watch(phone, SCHEDULER_WRITES);
  phone.tick(10 * MINUTE);
  await phone.open();
  await phone.resume();
  expect(writes).toEqual([]);
});

test.each(LANGUAGES)(
  'after a change of language to %s every ring has its texts',
  async (language) => {
    phone.preferences.languageTags = [language];
    await phone.resume();
    expect(heldTexts()).toHaveLength(21);
    expect(heldTexts()).toEqual(wantedTexts());
  },
);

test('rings worded for another language are replaced, and not reported as dropped', async () => {
  const { state, update } = phone.system;
  update({
    rings: state.rings.map((ring) => ({ ...ring, texts: { ...ring.texts, stop: 'Stopp' } })),
  });
  await phone.resume();
  expect(heldTexts()).toHaveLength(21);
  expect(heldTexts()).toEqual(wantedTexts());
  expect(phone.state.agenda.lostRings).toBeNull();
});

test.each(['getReadiness', 'readJournal', 'listPending'])(
  'a failing %s is shown, touches no ring, and is forgotten after a good pass',
  async (call) => {
    const repair = fail(phone, `scheduler.${call}`);
    const writes = watch(phone, SCHEDULER_WRITES);
    await phone.open();
    expect(phone.state).toMatchObject({
      session: { status: 'ready' },
      system: { failure: 'system' },
    });
    expect(writes).toEqual([]);
    repair();
    await phone.resume();
    expect(phone.state.system.failure).toBeNull();
  },
);

test('a slow pass stops cancelling once the alarm is switched on again', async () => {
  const { id } = alarmNamed(phone, 'Work');
  const cancels = watch(phone, 'scheduler.cancel');
  const release = holdUp(phone, 'scheduler.cancel');
  void phone.store.dispatch(switchOff(id));
  await settle();
  const switchedOn = phone.store.dispatch(switchOn(id));
  await release();
  expect(await switchedOn).toBe('saved');
  expect(cancels).toHaveLength(1);
  expect(phone.system.state.rings).toHaveLength(21);
  expect(phone.state.agenda.lostRings).toBeNull();
});

test('a morning whose alarm is moved while the system is slow to answer is still a miss', async () => {
  await save(phone, 'Work', { repeatDays: [] });
  const release = holdUp(phone, 'scheduler.getReadiness');
  await phone.waitUntil('2027-01-11T07:01+01:00');
  void save(phone, 'Work', { hour: 5 });
  await settle();
  phone.quit();
  await release();
  await phone.waitUntil('2027-01-11T12:00+01:00');
  await phone.open();
  expect(await allEvents(phone)).toMatchObject([{ date: '2027-01-11', outcome: 'missed' }]);
});

test('a snooze that stays in the journal is not applied again after the clock goes back', async () => {
  fail(phone, 'scheduler.acknowledge');
  await answerAt(phone, '2027-01-11T07:00:20+01:00', 'snooze');
  await phone.jump({ now: '2027-01-11T06:00+01:00' });
  await phone.waitUntil('2027-01-11T07:06+01:00');
  expect(phone.heard.map(({ kind }) => kind)).toEqual(['main', 'main', 'backup1']);
});
