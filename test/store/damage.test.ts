import { selectOpenTask, selectWaking } from '@/store/selectors/waking';
import { acceptDamage, rescheduleAll } from '@/store/thunks/reliability';

import type { TestPhone } from '../support/testPhone';
import { allEvents, answerAt, heldRings, passCheck } from '../support/user';
import { fail, watch } from './calls';
import { AGENDA, fixture, KEYS, storedPhone } from './storedPhone';

async function damagedPhone(key: string, spoil: (text: string) => string) {
  const phone = await storedPhone();
  const bytes = spoil(phone.disk.get(key));
  phone.disk.set(key, bytes);
  return { phone, bytes };
}

const keptAside = ({ disk }: TestPhone) =>
  [...disk].flatMap(([key, text]) => (key.startsWith('damaged/') ? text : []));

const ringsTitled = async (phone: TestPhone, label: string) =>
  (await heldRings(phone)).filter(({ texts }) => texts.title.startsWith(label));

const DAMAGE = {
  'cut in half': (text) => text.slice(0, text.length / 2),
  'cut after its header': (text) => text.split('\n')[0],
  'cut to nothing': () => '',
  'of another shape': () => '{"alarms":[1,2,3]}',
  'holding only null': () => 'null',
  'with records of the wrong shape': (text) => text.replace(/^(\["\w+",).*$/gm, '$1{"a":[]}]'),
};

describe.each(KEYS)('%s', (key) => {
  test.each(Object.keys(DAMAGE))(
    '%s is reported and kept aside, and costs no ring',
    async (kind) => {
      const { phone, bytes } = await damagedPhone(key, DAMAGE[kind]);
      const cancels = watch(phone, 'scheduler.apply');
      await phone.open();
      await allEvents(phone);
      await phone.resume();
      const { damage } = phone.state.agenda.notices;
      expect(damage.count).toBeGreaterThan(0);

      await phone.open();
      await allEvents(phone);
      expect(phone.state).toMatchObject({
        session: { status: 'ready' },
        agenda: { notices: { damage } },
      });
      expect(keptAside(phone)).toEqual([bytes]);
      expect(cancels).toEqual([]);
    },
  );
});

const LINES = fixture(1, `${AGENDA}.jsonl`).split('\n');

test.each([
  ['is cut off', (index) => [...LINES.slice(0, index), LINES[index].slice(0, 9)]],
  ['loses a line', (index) => LINES.map((line, at) => (at === index ? '#' : line))],
])('wherever the agenda %s, every ring is still held', async (_, spoil) => {
  const times = async (phone) =>
    (await heldRings(phone)).map((ring) => `${ring.kind} ${ring.fireAt}`);
  for (const index of LINES.keys()) {
    const { phone } = await damagedPhone(AGENDA, () => spoil(index).join('\n'));
    const before = await times(phone);
    await phone.open();
    await phone.open();
    expect([index, await times(phone)]).toEqual([index, before]);
    expect(phone.state.agenda.notices.damage).not.toBeNull();
  }
});

describe('a damaged alarm', () => {
  const withoutFlight = () =>
    damagedPhone(AGENDA, (text) => text.replace('"hour":11', '"hour":99'));

  test('costs that alarm alone', async () => {
    const { phone } = await withoutFlight();
    await phone.open();
    const {
      alarms,
      notices: { damage, orphans },
    } = phone.state.agenda;
    expect(alarms.map(({ label }) => label)).toEqual(['Work', 'Long run 🏃', 'Nap']);
    expect(damage.count).toBe(1);
    expect(orphans).toHaveLength(1);
  });

  test('keeps its rings until the user accepts the notice', async () => {
    const { phone } = await withoutFlight();
    const held = (await heldRings(phone)).length;
    await phone.open();
    await phone.store.dispatch(rescheduleAll());
    await phone.open();
    expect(await ringsTitled(phone, 'Flight')).toHaveLength(3);

    await phone.store.dispatch(acceptDamage());
    expect(await ringsTitled(phone, 'Flight')).toEqual([]);
    expect(await heldRings(phone)).toHaveLength(held - 3);
    expect(phone.state.agenda.notices.damage).toBeNull();
  });

  test('keeps its rings when the system does not answer at the launch that finds it', async () => {
    const { phone } = await withoutFlight();
    const repair = fail(phone, 'scheduler.listPending');
    await phone.open();
    await phone.store.dispatch(acceptDamage());
    repair();
    await phone.open();
    expect(await ringsTitled(phone, 'Flight')).toHaveLength(3);
    expect(phone.state.agenda.notices.damage).not.toBeNull();
  });

  test('is not overwritten while its bytes cannot be kept aside', async () => {
    const { phone, bytes } = await withoutFlight();
    fail(phone, 'storage.write', `damaged/${AGENDA}/${phone.moment.now}`);
    await phone.open();
    expect(phone.disk.get(AGENDA)).toBe(bytes);
    expect(phone.state.session.unsaved).toBe(true);
  });

  test('still lets a passed check silence its live morning', async () => {
    const { phone } = await damagedPhone(AGENDA, (text) => text.replace('"hour":7', '"hour":99'));
    await phone.open();
    await passCheck(phone);
    await phone.waitUntil('2027-02-02T09:00+01:00');
    expect(phone.heard).toEqual([]);
    expect(phone.state.system.failure).toBeNull();
    expect(await ringsTitled(phone, 'Work')).toHaveLength(15);
  });
});

test('a damaged live morning is recovered from its rings and can be confirmed', async () => {
  const { phone } = await damagedPhone(AGENDA, (text) => text.replace('"rungs"', '"rugs"'));
  await phone.open();
  expect(selectWaking(phone.state).phase).toBe('snoozed');
  await answerAt(phone, '2027-02-02T07:09:30+01:00');
  await passCheck(phone);
  expect((await allEvents(phone)).at(-1)).toMatchObject({ date: '2027-02-02', timeToRiseSec: 570 });
});

test('a damaged task is dealt again', async () => {
  const { phone } = await damagedPhone('surerise/tasks', DAMAGE['cut in half']);
  await phone.open();
  expect(selectOpenTask(phone.state).task.method).toBe('math');
});

test('a damaged event costs that event alone', async () => {
  const { phone } = await damagedPhone('surerise/events/2027-01', (text) =>
    text.replace('missed', '?'),
  );
  await phone.open();
  expect((await allEvents(phone)).map(({ date }) => date)).toEqual(['2027-01-28', '2027-02-01']);
  expect(phone.state.agenda.notices.damage.count).toBe(1);
});
