/** Behaviour that both native cores have and the fake does not. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DAY } from '@/domain/time';
import { selectTally } from '@/store/selectors/rings';
import { selectOpenCheck } from '@/store/selectors/waking';

import { fixture } from '../store/storedPhone';
import { heardTimes, monday, phoneWithDailyAlarm } from '../support/monday';
import { createTestPhone } from '../support/testPhone';
import { allEvents, answerAt, heldRings, passCheck, save } from '../support/user';
import { PLATFORM } from '../systems';

const [LEDGER, JOURNAL] = ['ledger', 'journal'].map(
  (name) => `${name}.${PLATFORM === 'ios' ? 'json' : 'jsonl'}`,
);

const tuesday = (time: string) => Date.parse(`2027-02-02T${time}+01:00`);

test('every local time in the table gives its instant, in gaps and repeated hours too', () => {
  const { system } = createTestPhone();
  const rows = readFileSync(path.join(__dirname, '../cases/wallclock.csv'), 'utf8')
    .trim()
    .split(/\r?\n/)
    .slice(1);
  const wrong = rows.filter((row) => {
    const [zone, date, time, , utc] = row.split(',');
    const minutes = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
    return system.call('instantAt', JSON.stringify({ date, minutes, zone })) !== Date.parse(utc);
  });
  expect([rows.length, wrong]).toEqual([1680, []]);
});

/** A phone just updated in mid-snooze, whose app last ran the evening before. */
function updatedPhone(format: number) {
  const phone = createTestPhone(tuesday('07:09:25'));
  const folder = path.join(__dirname, `../fixtures/format-${format}`, PLATFORM);
  for (const name of readdirSync(folder))
    phone.system.state.files[name] = fixture(format, `${PLATFORM}/${name}`);
  for (const [key, text] of Object.entries(JSON.parse(fixture(format, 'evening.json'))))
    phone.disk.set(key, text);
  phone.system.holdAsInLedger(tuesday('07:01'));
  return phone;
}

describe.each([1, 2])('rings booked in format %i, with the app not yet opened,', (format) => {
  test('snooze, ring and stop, and the app then finds the check', async () => {
    const phone = updatedPhone(format);
    await answerAt(phone, tuesday('07:09:30'), 'snooze');
    await answerAt(phone, tuesday('07:20:10'));
    await phone.waitUntil(tuesday('07:26:05'));
    expect(heardTimes(phone).slice(-2)).toEqual(['07:18:30', '07:26:00']);
    await phone.system.answer('stop');
    await phone.open();
    expect(selectOpenCheck(phone.state).deadline).toBe(tuesday('07:31:05'));
    await passCheck(phone);
    expect(await allEvents(phone)).toMatchObject([
      { label: 'Work', timeToRiseSec: 1565, snoozes: 2, backupsUsed: 1 },
    ]);
    expect(phone.state.agenda.notices).toMatchObject({ damage: null, lostRings: null });
    expect(selectTally(phone.state)).toMatchObject({ wanted: 23, wrong: 0 });
  });

  test('ring on their days: one-time, past midnight and after a skip', async () => {
    const phone = updatedPhone(format);
    await phone.waitUntil(tuesday('12:00') + 12 * DAY);
    const dates = (label) =>
      phone.heard.flatMap((ring) =>
        ring.label === label ? new Date(ring.fireAt).toISOString().slice(5, 16) : [],
      );
    expect(dates('Flight')).toEqual(['02-02T10:15', '02-02T10:21', '02-02T10:27']);
    expect(dates('Long run 🏃')).toEqual(['02-13T07:30', '02-13T07:36']);
    expect(dates('Night shift')).toEqual(
      ['06', '13'].flatMap((day) => ['22:58', '23:04', '23:10'].map((time) => `02-${day}T${time}`)),
    );
  });
});

test('a record with a field from a later version is read all the same', async () => {
  const phone = await phoneWithDailyAlarm();
  phone.quit();
  const { files } = phone.system.state;
  files[LEDGER] = files[LEDGER].replaceAll('"toneId"', '"fadeIn":3,"toneId"');
  await answerAt(phone, monday('07:00:20'), 'snooze');
  await phone.waitUntil(monday('08:00'));
  expect(heardTimes(phone)).toEqual(['07:00:00', '07:09:20', '07:15:00', '07:21:00']);
});

test('whichever ledger record is damaged, it is kept aside and reported, and no other ring is lost', async () => {
  const original = await phoneWithDailyAlarm({ repeatDays: [1] });
  await save(original, 'Flight', { hour: 9 });
  const lines = original.system.state.files[LEDGER].trim().split('\n');
  for (const index of lines.keys()) {
    const phone = original.copy();
    const { files } = phone.system.state;
    const damaged = lines[index].slice(0, 30);
    files[LEDGER] = lines.with(index, damaged).join('\n');
    expect((await heldRings(phone)).length).toBeGreaterThanOrEqual(5);
    await phone.open();
    expect(phone.state.agenda.notices.damage).toMatchObject({ count: 1 });
    expect(
      Object.entries(files).flatMap(([name, text]) => (name.endsWith('.damaged') ? text : [])),
    ).toEqual([`${damaged}\n`]);
    await phone.waitUntil(monday('12:00'));
    expect([index, phone.heard.length]).toEqual([index, 6]);
  }
});

test('a damaged journal entry costs that entry alone', async () => {
  const phone = await phoneWithDailyAlarm();
  phone.quit();
  await answerAt(phone, monday('07:00:20'));
  const { files } = phone.system.state;
  files[JOURNAL] = files[JOURNAL].replace('"rang"', '"?"');
  await phone.open();
  expect(selectOpenCheck(phone.state).deadline).toBe(monday('07:05:20'));
  expect(phone.state.agenda.notices.damage).toMatchObject({ count: 1 });
});

test('a ledger that cannot be read is not taken for an empty one', async () => {
  const phone = await phoneWithDailyAlarm();
  phone.quit();
  const before = structuredClone(phone.system.state);
  phone.system.update({ failRead: true });
  await phone.open();
  expect(phone.state.system.failure).toBe('system');
  expect(structuredClone(phone.system.state)).toEqual({ ...before, failRead: true });
});

test('with the disk full nothing is booked without its record, and the old rings stay', async () => {
  const phone = await phoneWithDailyAlarm();
  const { booked } = phone.system.state;
  phone.system.update({ diskFull: true });
  expect(await save(phone, 'Work', { hour: 6 })).toBe('notBooked');
  expect(phone.system.state).toMatchObject({ booked, cancelled: 0 });
  phone.quit();
  await phone.waitUntil(monday('08:00'));
  expect(heardTimes(phone)).toEqual(['07:00:00', '07:06:00', '07:12:00']);
});

test.each([0, 3])(
  'a ring that comes minutes late keeps its morning whole, with %i more alarms and an edit',
  async (others) => {
    const phone = await phoneWithDailyAlarm();
    for (let index = 0; index < others; index++) {
      await save(phone, `Later ${index}`, { hour: 10 + index, repeatDays: [0, 1, 2, 3, 4, 5, 6] });
    }
    phone.system.update({ lateMs: 180_000 });
    await phone.waitUntil(monday('07:02'));
    await save(phone, 'Work', { hour: 6 });
    await phone.waitUntil(monday('08:00'));
    expect(heardTimes(phone)).toEqual(['07:00:00', '07:06:00', '07:12:00']);
    await phone.waitUntil(monday('23:00'));
    phone.heard.length = 0;
    await phone.waitUntil(monday('08:00') + DAY);
    expect(heardTimes(phone)).toEqual(['06:00:00', '06:06:00', '06:12:00']);
  },
);
