import { DAY, EVERY_DAY } from '@/domain/time';
import { selectAlarmList } from '@/store/selectors/alarms';
import { selectPlan } from '@/store/selectors/rings';
import { deleteAlarm } from '@/store/thunks/alarms';

import { openTestPhone, type TestPhone } from '../support/testPhone';
import { alarmNamed, save } from '../support/user';

async function phoneWithDailyAlarms(budget: number, hours: number[]) {
  const phone = await openTestPhone();
  phone.system.update({ budget });
  for (const hour of hours) {
    expect(await save(phone, `At ${hour}`, { hour, repeatDays: EVERY_DAY })).toBe('saved');
  }
  return phone;
}

const ringsPerDay = ({ system, moment }: TestPhone) =>
  EVERY_DAY.map(
    (day) =>
      system.state.rings.filter(({ fireAt }) => Math.floor((fireAt - moment.now) / DAY) === day)
        .length,
  );

test('past the budget the next day is booked whole, then main rings, then the nearest backups', async () => {
  const phone = await phoneWithDailyAlarms(60, [5, 6, 7, 8, 9]);
  expect(ringsPerDay(phone)).toEqual([15, 15, 10, 5, 5, 5, 5]);
  const { unfitted } = selectPlan(phone.state);
  expect(unfitted).toHaveLength(45);
  expect(unfitted.filter(({ kind }) => kind === 'main')).toEqual([]);
});

test('tomorrow’s backups come before the main rings of later days', async () => {
  const phone = await phoneWithDailyAlarms(9, [6, 7]);
  expect(ringsPerDay(phone)).toEqual([6, 2, 1, 0, 0, 0, 0]);
});

test('each open moves the booked stretch on, and reports no ring as dropped', async () => {
  const phone = await phoneWithDailyAlarms(60, [5, 6, 7, 8, 9]);
  phone.quit();
  await phone.waitUntil('2027-01-13T22:00+01:00');
  await phone.open();
  expect(ringsPerDay(phone)).toEqual([15, 15, 10, 5, 5, 5, 5]);
  expect(phone.state).toMatchObject({ system: { failure: null }, agenda: { lostRings: null } });
});

test('an edit goes through with the budget full', async () => {
  const phone = await phoneWithDailyAlarms(21, [7]);
  expect(await save(phone, 'At 7', { hour: 8 })).toBe('saved');
  expect(phone.system.state.rings.map(({ wallClock }) => wallClock.hour)).toEqual(
    Array(21).fill(8),
  );
});

test('the list says which alarm did not fit, until there is room', async () => {
  const phone = await phoneWithDailyAlarms(4, [7]);
  const booked = () =>
    selectAlarmList(phone.state)
      .at(-1)
      .next.rungs.map((rung) => rung.booked);
  await save(phone, 'Friday', { hour: 9, repeatDays: [5] });
  expect(booked()).toEqual([false, false, false]);
  await phone.store.dispatch(deleteAlarm(alarmNamed(phone, 'At 7').id));
  expect(booked()).toEqual([true, true, true]);
});

test('no ring gives way to one that could not be booked', async () => {
  const phone = await phoneWithDailyAlarms(21, [7]);
  const { rings } = phone.system.state;
  phone.system.update({ failBooking: true });
  expect(await save(phone, 'Early', { hour: 5, repeatDays: EVERY_DAY })).toBe('notBooked');
  expect(phone.system.state.rings).toEqual(rings);
});
