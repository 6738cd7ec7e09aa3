/** Random evenings on a faulty phone. The verdict is judged by the phone's own state and rings. */
import * as fc from 'fast-check';

import { READINESS_WARNINGS } from '@/domain/rings/readiness';
import { isAllClear, isAtRisk } from '@/domain/rings/verdict';
import { addDays, DAY, MINUTE } from '@/domain/time';
import { selectAlarmVerdict, selectVerdict } from '@/store/selectors/verdict';
import { skipNext, switchOff } from '@/store/thunks/alarms';

import { SEEDED } from '../support/random';
import { openTestPhone, settle } from '../support/testPhone';
import { alarmNamed, save } from '../support/user';
import { fail } from './calls';

const SUNDAY = '2027-01-10';
const CALLS = ['scheduler.getReadiness', 'scheduler.listPending', 'storage.write'];

const label = fc.constantFrom('A', 'B');
const rarely = (fault, sound) =>
  fc.oneof({ arbitrary: fc.constant(sound), weight: 6 }, { arbitrary: fault, weight: 1 });

const settings = fc.record({
  hour: fc.integer({ min: 6, max: 8 }),
  repeatDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  toneId: fc.constantFrom(1, 2),
  backupCount: fc.integer({ min: 0, max: 2 }),
});

const step = fc.record({
  system: fc.record({
    permission: rarely(fc.constantFrom('denied', 'undetermined'), 'granted'),
    warnings: rarely(fc.subarray([...READINESS_WARNINGS], { minLength: 1, maxLength: 2 }), []),
    capacity: rarely(fc.integer({ min: 0, max: 12 }), 450),
    failBooking: rarely(fc.constant(true), false),
    failCancel: rarely(fc.constant(true), false),
    vendorHint: fc.boolean(),
  }),
  dropEvery: rarely(fc.integer({ min: 1, max: 5 }), null),
  /** The place of one ring that the phone drops and will not take back. */
  refuses: rarely(fc.nat(5), null),
  failing: rarely(fc.constantFrom(...CALLS), null),
  command: fc.constantFrom('save', 'save', 'skip', 'switchOff', 'none'),
  label,
  settings,
});

/** The instants at which an alarm should ring, by morning, from its settings alone. In UTC. */
function morningsOf({ enabled, repeatDays, pause, hour, minute, backupCount, windowMin }) {
  const isOff = (date) => pause && date >= pause.from && date < pause.until;
  const dates = repeatDays.map((weekday) => {
    let date = addDays(SUNDAY, weekday || 7);
    while (isOff(date)) date = addDays(date, 7);
    return date;
  });
  return (enabled ? dates.sort() : []).map((date) =>
    Array.from(
      { length: backupCount + 1 },
      (_, k) => Date.parse(date) + (hour * 60 + minute + k * (windowMin + 1)) * MINUTE,
    ),
  );
}

function checkVerdicts(phone, failing) {
  const { permission, warnings, bookings, capacity } = phone.system.state;
  const { agenda, session } = phone.state;
  const held = bookings.slice(0, capacity).filter(({ status }) => status === 'held');
  const unsure = permission !== 'granted' || session.unsaved || /^scheduler/.test(failing);
  const silenced = warnings.includes('doNotDisturb') || warnings.includes('battery');
  const heldAt = (alarm, at) =>
    held.filter(({ next }) => next.alarmId === alarm.id && next.fireAt === at);
  const isHeld = ([alarm, at]) => heldAt(alarm, at).length > 0;
  const isRight = ([alarm, at]) =>
    heldAt(alarm, at).some(({ ring }) => ring.kind !== 'main' || ring.toneId === alarm.toneId);

  function check(verdict, rings) {
    const obstructed = unsure || warnings.length > 0 || !rings.every(isRight);
    if (obstructed) expect(isAllClear(verdict)).toBe(false);
    if (unsure || silenced || !rings.every(isHeld)) {
      expect(isAtRisk(verdict)).toBe(true);
    }
    return obstructed;
  }

  for (const alarm of agenda.alarms.filter(({ enabled }) => enabled)) {
    const [next] = morningsOf(alarm);
    check(
      selectAlarmVerdict(phone.state, alarm.id),
      next.map((at) => [alarm, at]),
    );
  }
  const all = agenda.alarms.flatMap((alarm) =>
    morningsOf(alarm)
      .flat()
      .map((at) => [alarm, at]),
  );
  const verdict = selectVerdict(phone.state);
  const healthy = !check(verdict, all) && all.length > 0 && bookings.length === all.length;
  expect(isAllClear(verdict)).toBe(healthy && !phone.state.system.failure);
  return verdict;
}

test('no state with a known obstacle is green, and every other one is', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(
      settings,
      fc.array(step, { minLength: 1, maxLength: 5 }),
      async (first, steps) => {
        const phone = await openTestPhone(Date.parse(SUNDAY) + DAY - MINUTE, 'UTC', 'fake');
        await save(phone, 'A', first);
        for (const { system, dropEvery, refuses, failing, command, ...on } of steps) {
          phone.system.update(system);
          if (dropEvery) phone.system.drop(dropEvery);
          if (phone.system.state.bookings[refuses]) {
            phone.system.state.bookings[refuses].status = 'dropped';
            phone.system.update({ failBooking: true });
          }
          const repair = failing && fail(phone, failing);
          await phone.resume();
          const id = alarmNamed(phone, on.label)?.id;
          if (command === 'save') await save(phone, on.label, on.settings);
          if (command === 'skip' && id) await phone.store.dispatch(skipNext(id));
          if (command === 'switchOff' && id) await phone.store.dispatch(switchOff(id));
          await settle();

          const { faults } = checkVerdicts(phone, failing);
          faults.forEach(({ cause }) => seen.add(cause));
          if (faults.length === 0) seen.add('green');
          repair?.();
        }
        phone.quit();
      },
    ),
    SEEDED,
  );
  const causes = [
    'permission',
    'nothingOn',
    'missing',
    'wrongTime',
    'backup',
    'noRoom',
    'system',
    'unsaved',
    'notSkipped',
    'cancel',
    'outdated',
  ];
  expect(seen).toEqual(new Set(['green', ...causes, ...READINESS_WARNINGS]));
});
