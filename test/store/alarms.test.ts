import { DEFAULT_SETTINGS, MAX_ALARMS, MAX_LABEL_LENGTH } from '@/domain/alarms/alarm';
import { selectAlarmList, selectRehearsalDue } from '@/store/selectors/alarms';
import { deleteAlarm, endPause, saveAlarm, saveDraft, skipNext } from '@/store/thunks/alarms';

import { openTestPhone, type TestPhone } from '../support/testPhone';
import { alarmNamed, allEvents, answerAt, heldRings, passCheck, save } from '../support/user';

let phone: TestPhone;

beforeEach(async () => {
  phone = await openTestPhone();
});

test('the alarm after the hundredth is refused, while edits and replacements go on', async () => {
  await Promise.all(Array.from({ length: MAX_ALARMS }, (_, index) => save(phone, `${index}`)));
  expect(await save(phone, 'One more')).toBe('tooMany');
  expect(phone.state.agenda.alarms).toHaveLength(100);
  expect(await heldRings(phone)).toHaveLength(300);

  expect(await save(phone, '0', { hour: 8 })).toBe('saved');
  await phone.store.dispatch(deleteAlarm(alarmNamed(phone, '1').id));
  expect(await save(phone, 'One more')).toBe('saved');
});

test.each(['a', '👨‍👩‍👧‍👦', '🇰🇷', 'e\u0301', '한'])(
  'a label holds forty of %s and no more',
  async (character) => {
    const label = character.repeat(MAX_LABEL_LENGTH);
    expect(await save(phone, label + character)).toBe('labelTooLong');
    expect(await save(phone, label)).toBe('saved');
    await phone.open();
    expect(phone.state.agenda.alarms).toMatchObject([{ label }]);
  },
);

test('a label is kept as one line with no spaces at its ends', async () => {
  await save(phone, '  Early\n shift ');
  expect(phone.state.agenda.alarms).toMatchObject([{ label: 'Early shift' }]);
});

test.each(['%{time} $&', '{time} {{count}} $1', '"],["alarms",\\'])(
  'the label %s stays text in rings, storage and the record',
  async (label) => {
    await save(phone, label);
    const titles = (await heldRings(phone)).map(({ texts }) => texts.title);
    expect(titles).toEqual([label, `${label} · Backup 1`, `${label} · Backup 2`]);
    await answerAt(phone, '2027-01-11T07:00:20+01:00');
    await passCheck(phone);
    await phone.open();
    expect(await allEvents(phone)).toMatchObject([{ label }]);
  },
);

test('a double tap on Save makes one alarm with one ladder', async () => {
  const tap = () => phone.store.dispatch(saveAlarm('draft', DEFAULT_SETTINGS));
  expect(await Promise.all([tap(), tap()])).toEqual(['saved', 'saved']);
  expect(phone.state.agenda.alarms).toHaveLength(1);
  expect(await heldRings(phone)).toHaveLength(3);
});

test('an alarm that could not be booked is kept, marked, and booked at the next open', async () => {
  const isBooked = () => selectAlarmList(phone.state)[0].next.steps[0].booked;
  phone.system.update({ failBooking: true });
  expect(await save(phone, 'Work')).toBe('notBooked');
  expect([phone.state.system.failure, isBooked()]).toEqual(['booking', false]);
  phone.system.update({ failBooking: false });
  await phone.open();
  expect([phone.state.system.failure, isBooked()]).toEqual([null, true]);
});

test('a backup at the same instant does not pass for a main ring that could not be booked', async () => {
  await save(phone, 'Work');
  await answerAt(phone, '2027-01-11T07:00:20+01:00');
  phone.system.update({ failBooking: true });
  await save(phone, 'Work', { minute: 6 });
  expect(selectAlarmList(phone.state)[0].next.steps.filter(({ booked }) => booked)).toEqual([]);
});

test('the row shows a skip with the real next date, and undoing it brings the morning back', async () => {
  await save(phone, 'Work', { repeatDays: [1, 3] });
  const { id } = alarmNamed(phone, 'Work');
  await phone.store.dispatch(skipNext(id));
  expect(selectAlarmList(phone.state)).toMatchObject([
    { pause: { from: '2027-01-11' }, next: { date: '2027-01-13' } },
  ]);
  await phone.store.dispatch(endPause(id));
  expect(selectAlarmList(phone.state)).toMatchObject([
    { pause: null, next: { date: '2027-01-11' } },
  ]);
  expect(await heldRings(phone)).toHaveLength(6);
});

test('a draft keeps, replaces or ends the pause', async () => {
  const settings = { ...DEFAULT_SETTINGS, repeatDays: [1, 3] };
  const nextAfterSaving = async (pause) => {
    await phone.store.dispatch(saveDraft({ id: 'work', settings, pause }));
    return selectAlarmList(phone.state)[0].next.date;
  };
  const holiday = { from: '2027-01-11', until: '2027-01-19', zone: 'Europe/Berlin' };
  expect(await nextAfterSaving(holiday)).toBe('2027-01-20');
  expect(await nextAfterSaving(undefined)).toBe('2027-01-20');
  expect(await nextAfterSaving(null)).toBe('2027-01-11');
});

test("the last choices outlast a relaunch, and a refused draft's are not kept", async () => {
  const choices = { toneId: 8, intensity: 'strong', checkMethod: 'math', rounds: 2 };
  const draft = (settings) =>
    phone.store.dispatch(saveDraft({ id: 'a', settings: { ...DEFAULT_SETTINGS, ...settings } }));
  expect(selectRehearsalDue(phone.state)).toBe(false);
  await draft({ ...choices, snoozeMin: 4 });
  expect(await draft({ label: 'x'.repeat(41) })).toBe('labelTooLong');
  await phone.open();
  expect(phone.state.profile.lastChoices).toEqual(choices);
  expect(selectRehearsalDue(phone.state)).toBe(true);
});

test('a ring that could not be cancelled is not called a failed booking', async () => {
  await save(phone, 'Work');
  phone.system.update({ failCancel: true });
  expect(await save(phone, 'Work', { hour: 8 })).toBe('notCancelled');
});
