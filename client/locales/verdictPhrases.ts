/** The verdict, its causes and an unconfirmed morning, in words. */
import type { Notices } from '@/domain/agenda/agenda';
import type { Platform } from '@/domain/rings/readiness';
import type { Fault, Verdict } from '@/domain/rings/verdict';
import { localTime } from '@/domain/time';

import type { Locale } from './locale';
import { dayAndTime, joinWithDots, sentences } from './phrases';

/** More times than this are given as a range. */
const MAX_TIMES_LISTED = 4;

/** "3 rings booked", or why that cannot be promised. */
export const verdictLabel = ({ t }: Locale, { outlook, booked }: Verdict) =>
  outlook === 'willRing' ? t('verdict.booked', { count: booked }) : t(`verdict.${outlook}`);

export function faultPhrases(
  locale: Locale,
  { cause, firstAt }: Fault,
  { zone, platform }: { zone: string; platform: Platform },
) {
  const { t } = locale;
  const byPlatform = cause === 'permission' || cause === 'noRoom' || cause === 'notifications';
  return {
    title: t(cause === 'permission' ? 'alarms.permissionOff' : `cause.${cause}`),
    text: sentences(
      firstAt !== null && t('verdict.firstAffected', { when: dayAndTime(locale, firstAt, zone) }),
      t(byPlatform ? `advice.${cause}.${platform}` : `advice.${cause}`),
    ),
  };
}

/** "6:30, 6:36 and 6:42" */
function listed({ t, language }: Locale, items: string[]) {
  const last = items.at(-1) ?? '';
  const others = items.slice(0, -1).join(language === 'zh-Hant' ? '、' : ', ');
  return others ? t('unconfirmed.and', { others, last }) : last;
}

/** iOS reports no rings, so its texts claim neither that a ring sounded nor that none did. */
export function unconfirmedPhrase(
  locale: Locale,
  morning: NonNullable<Notices['unconfirmed']>,
  { today, platform }: { today: string; platform: Platform },
) {
  const { t } = locale;
  const { date, zone, rangAt, obstacle } = morning;
  const label = morning.label || t('common.alarm');
  const times = [...new Set(rangAt.map((at) => locale.digits(localTime(at, zone))))];

  function whatHappened() {
    if (times.length === 0) {
      const reason = t(`unconfirmed.reason.${obstacle ?? 'unknown'}`);
      return t(`unconfirmed.${platform}.silent`, { label, reason });
    }
    return times.length > MAX_TIMES_LISTED
      ? t(`unconfirmed.${platform}.rangOften`, { label, times: `${times[0]}–${times.at(-1)}` })
      : t(`unconfirmed.${platform}.rang`, { label, times: listed(locale, times) });
  }
  return joinWithDots(date !== today && locale.relativeDay(date, today), whatHappened());
}
