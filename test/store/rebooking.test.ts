import { LANGUAGES } from '@/domain/preferences';
import { specOf } from '@/domain/rings/difference';
import { EVERY_DAY, MINUTE } from '@/domain/time';
import { createLocale } from '@/locales/locale';
import { ringTexts } from '@/locales/ringTexts';
import { skipNext, switchOff, switchOn } from '@/store/thunks/alarms';

import { openTestPhone, settle, type TestPhone } from '../support/testPhone';
import { alarmNamed, allEvents, answerAt, heldRings, passCheck, save } from '../support/user';
import { fail, holdUp, SCHEDULER_WRITES, watch } from './calls';

let phone: TestPhone;

beforeEach(async () => {
  phone = await openTestPhone();
  await save(phone, 'Work', { repeatDays: EVERY_DAY });
});

async function expectTextsOfLanguage() {
  const rings = await heldRings(phone);
  expect(rings).toHaveLength(21);
  expect(rings.map(({ texts }) => texts)).toEqual(
    rings.map(({ kind }) => ringTexts(createLocale(phone.preferences), 'Work', kind)),
  );
}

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
    await expectTextsOfLanguage();
  },
);

test('a ring that differs in any one field is replaced, and not reported as dropped', async () => {
  const [original] = await phone.system.scheduler.listPending();
  const { timing, texts, ...plain } = specOf(original);
  const changed = (fields) =>
    Object.entries(fields).flatMap(([name, value]) =>
      ['string', 'number'].includes(typeof value) && !['type', 'kind', 'intensity'].includes(name)
        ? { ...fields, [name]: value + 1 }
        : [],
    );
  const variants = [
    ...changed(plain).map((one) => ({ ...one, timing, texts })),
    ...changed(timing).map((one) => ({ ...plain, timing: one, texts })),
    ...changed(texts).map((one) => ({ ...plain, timing, texts: one })),
  ];
  expect(variants.length).toBeGreaterThan(15);
  for (const variant of variants) {
    const [{ systemId }] = await heldRings(phone);
    const ring = { ...variant, systemId: phone.ports.random.uuid() };
    await phone.system.scheduler.apply({ book: [ring], cancel: [systemId], silence: [] });
    await phone.resume();
    const ids = (await heldRings(phone)).map((one) => one.systemId);
    expect([variant, ids.length, ids.includes(ring.systemId)]).toEqual([variant, 21, false]);
  }
  expect(phone.state.agenda.notices.lostRings).toBeNull();
});

test.each(['getReadiness', 'readActivity', 'listPending'])(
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

test('a slow pass cancels nothing once the alarm is switched on again', async () => {
  const { id } = alarmNamed(phone, 'Work');
  const changes = watch(phone, 'scheduler.apply');
  const release = holdUp(phone, 'storage.write');
  void phone.store.dispatch(switchOff(id));
  await settle();
  const switchedOn = phone.store.dispatch(switchOn(id));
  await release();
  expect(await switchedOn).toBe('saved');
  expect(changes).toEqual([]);
});

test('changes that a snooze has overtaken are not carried out', async () => {
  await phone.waitUntil('2027-01-11T07:00:20+01:00');
  const others = phone.intercept;
  phone.intercept = async (name, call) => {
    if (name === 'scheduler.apply') {
      phone.intercept = others;
      await phone.system.answer('snooze');
    }
    return call();
  };
  await save(phone, 'Work', { toneId: 2 });
  await phone.waitUntil('2027-01-11T08:00+01:00');
  const start = phone.heard[0].fireAt;
  expect(phone.heard.map(({ fireAt }) => (fireAt - start) / 1000)).toEqual([0, 560, 900, 1260]);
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

test.each([{ zone: 'America/New_York' }, { now: '2027-01-11T02:00+01:00' }])(
  'a reading from before a jump to %j does not end a skip made after it',
  async (jump) => {
    await phone.waitUntil('2027-01-11T08:00+01:00');
    const release = holdUp(phone, 'scheduler.listPending');
    await phone.resume();
    await phone.jump(jump);
    void phone.store.dispatch(skipNext(alarmNamed(phone, 'Work').id));
    await release();
    expect(alarmNamed(phone, 'Work').pause).toMatchObject({ from: '2027-01-11' });
  },
);

test('Skip takes the morning that a clock set back has revived, though no pass has run', async () => {
  await answerAt(phone, '2027-01-11T07:00:20+01:00');
  await passCheck(phone);
  const endOutage = fail(phone, 'scheduler.readActivity');
  await phone.jump({ now: '2027-01-10T22:00+01:00' });
  await phone.store.dispatch(skipNext(alarmNamed(phone, 'Work').id));
  endOutage();
  await phone.resume();
  expect((await heldRings(phone))[0].fireAt).toBe(Date.parse('2027-01-12T07:00+01:00'));
});
