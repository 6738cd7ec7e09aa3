/** The first morning of a new test phone. */
import { EVERY_DAY, HOUR } from '@/domain/time';

import { openTestPhone } from './testPhone';
import { save } from './user';

export const monday = (time: string) => Date.parse(`2027-01-11T${time}+01:00`);

/** With the app open. The alarm is at 07:00 and is called Work. */
export async function phoneWithDailyAlarm(settings = {}) {
  const phone = await openTestPhone();
  await save(phone, 'Work', { repeatDays: EVERY_DAY, ...settings });
  return phone;
}

/** When the rings heard were due, on Berlin's winter clock. */
export const heardTimes = ({ heard }) =>
  heard.map(({ fireAt }) => new Date(fireAt + HOUR).toISOString().slice(11, 19));
