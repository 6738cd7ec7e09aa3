import { localTime, MINUTE, type Moment, wholeMinute } from '../time';
import { type AlarmSettings, occurrenceOn } from './alarm';

export const NAP_MINUTES = [20, 45, 90];

type When = Pick<AlarmSettings, 'hour' | 'minute' | 'repeatDays' | 'pickedDate'>;

/**
 * The settings that ring once, this many minutes from now. A time that the clock shows twice rings
 * only the first time, so a nap that would end in the repeated hour lasts until that is over.
 */
export function napOf(minutes: number, moment: Moment): When {
  const end = wholeMinute(moment.now) + minutes * MINUTE;
  const { date, hour, minute } = localTime(end, moment.zone);
  return occurrenceOn({ hour, minute }, date, moment.zone).firstRingAt === end
    ? { hour, minute, repeatDays: [], pickedDate: null }
    : napOf(minutes + 1, moment);
}
