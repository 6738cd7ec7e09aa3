import { addDays, DAY, EVERY_DAY } from '@/domain/time';
import { selectOpenCheck, selectOpenTask, selectWaking } from '@/store/selectors/waking';
import { monthDocument } from '@/store/storage/documents';
import { encode } from '@/store/storage/format';

import { createTestPhone } from '../support/testPhone';
import { allEvents, answerAt, heldRings, passCheck, save } from '../support/user';
import { watch } from './calls';
import { storedPhone } from './storedPhone';

const today = (time: string) => Date.parse(`2027-02-02T${time}+01:00`);

test.each([1, 2])('stored format %i opens whole', async (format) => {
  const phone = await storedPhone(format);
  await phone.open();

  expect(await allEvents(phone)).toMatchObject([
    { label: 'Work', date: '2027-01-28', outcome: 'confirmed', timeToRiseSec: 60 },
    { label: 'Work', date: '2027-01-29', outcome: 'missed', backupsUsed: 2 },
    { label: 'Work', date: '2027-02-01', outcome: 'honestExit', backupsUsed: 1 },
  ]);
  expect(phone.state).toMatchObject({
    session: { status: 'ready', readProblem: null, unsaved: false },
    place: { location: { lat: 48.14, lon: 11.58, zone: 'Europe/Berlin' } },
    profile: { unlocked: true, onboardingDone: true, installAt: Date.parse('2027-01-27T21:00Z') },
    agenda: {
      notices: { damage: null, lostRings: null },
      alarms: [
        {
          label: 'Work',
          hour: 7,
          repeatDays: [1, 2, 3, 4, 5],
          checkMethod: 'math',
          snoozeLimit: null,
        },
        {
          label: 'Long run 🏃',
          minute: 30,
          toneId: 4,
          windowMin: 10,
          pause: { from: '2027-02-06', until: '2027-02-07' },
        },
        { label: 'Flight', enabled: true, onceDate: '2027-02-02' },
        { label: 'Nap', enabled: false },
      ],
    },
  });
  expect(selectWaking(phone.state).toCome).toMatchObject(
    ['07:09:20', '07:15', '07:21'].map((time) => ({ fireAt: today(time), booked: true })),
  );
  const check = selectOpenCheck(phone.state);
  expect(check.deadline).toBe(today('07:09:20'));
  expect(selectOpenTask(phone.state).task).toMatchObject({
    problems: [{ solved: true }, { solved: false }, { solved: false }],
  });
  expect(await heldRings(phone)).toHaveLength(23);
});

async function trafficOfOneMorning(monthsOfHistory: number) {
  const sample = await storedPhone();
  await sample.open();
  const [event] = await allEvents(sample);

  const phone = createTestPhone();
  for (let back = 1; back <= monthsOfHistory; back++) {
    const first = new Date(Date.UTC(2027, -back)).toISOString().slice(0, 10);
    const events = Array.from({ length: 28 }, (_, day) => ({
      ...event,
      id: `${first}/${day}`,
      date: addDays(first, day),
      firstRingAt: Date.parse(first) + day * DAY,
    }));
    const document = monthDocument(first.slice(0, 7));
    phone.disk.set(document.key, encode({ events }, document)[0]);
  }
  const reads = watch(phone, 'storage.read');
  const writes = watch(phone, 'storage.write');
  await phone.open();
  await save(phone, 'Work', { repeatDays: EVERY_DAY });
  await answerAt(phone, '2027-01-11T07:00:20+01:00');
  await passCheck(phone);
  expect(phone.disk.get('surerise/events/2027-01')).toContain('confirmed');
  return { reads, writes: writes.map(([key, text]) => [key, text.length]) };
}

test('opening, saving and confirming read and write no more after ten years than after a month', async () => {
  expect(await trafficOfOneMorning(120)).toEqual(await trafficOfOneMorning(1));
});
