/** Wording that several screens put together from the domain's values. */
import { actionsRequired } from '@/domain/alarms/actionsRequired';
import {
  type Alarm,
  type AlarmSettings,
  type Pause,
  TONE_NAMES,
  type ToneId,
} from '@/domain/alarms/alarm';
import { dateBack, morningsOff } from '@/domain/alarms/pause';
import { presetOf } from '@/domain/alarms/repeatPresets';
import type { Sunrise } from '@/domain/sun/sunrise';
import { dateAt, type Moment } from '@/domain/time';

import type { Locale } from './locale';

type Part = string | false | null | undefined;

export const joinWithDots = (...parts: Part[]) => parts.filter(Boolean).join(' · ');
export const spokenLabel = (...parts: Part[]) => parts.filter(Boolean).join(', ');

/** Sentences in a row. A date can end in a full stop of its own, which then serves for both. */
export const sentences = (...parts: Part[]) =>
  parts.filter(Boolean).join(' ').replace(/\.\./g, '.').replace(/。 /g, '。');

export const toneName = ({ t }: Locale, toneId: ToneId) => t(`tone.${TONE_NAMES[toneId]}`);

/** "Weekdays", or the days one by one. */
export function repeatName({ t, week, weekdayShort }: Locale, days: number[]): string {
  const preset = presetOf(days);
  const chosen = week.filter((day) => days.includes(day));
  return preset ? t(`repeat.${preset}`) : chosen.map(weekdayShort).join(' ');
}

/** "Solve 6 problems" */
export const taskPhrase = ({ t }: Locale, check: Pick<AlarmSettings, 'checkMethod' | 'rounds'>) =>
  t(`task.${check.checkMethod}`, { count: actionsRequired(check) });

/** "6 mornings off. Rings again Mon, Mar 29." A single morning is named. */
export function pausePhrase({ t, day }: Locale, alarm: Alarm, pause: Pause, moment: Moment) {
  const [first = pause.from, ...more] = morningsOff(alarm, pause, moment);
  return sentences(
    more.length > 0
      ? t('pause.morningsOff', { count: more.length + 1 })
      : t('pause.skipped', { day: day(first) }),
    t('pause.ringsAgain', { day: day(dateBack(alarm, pause)) }),
  );
}

/** Sat, Mar 20 at 8:15 AM */
export const dayAndTime = ({ t, day, timeAt }: Locale, instant: number, zone: string) =>
  t('time.dayAt', { day: day(dateAt(instant, zone)), time: timeAt(instant, zone) });

/** "Sunrise 6:12 AM", or why there is none. */
export const sunrisePhrase = ({ t, timeAt }: Locale, sunrise: Sunrise, zone: string) =>
  typeof sunrise === 'number'
    ? t('sunrise.at', { time: timeAt(sunrise, zone) })
    : t(`sunrise.${sunrise}`);
