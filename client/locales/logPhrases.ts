/** The log in plain words. */
import type { LogLine } from '@/domain/log';
import type { Platform } from '@/domain/rings/readiness';

import type { Locale } from './locale';
import { dayAndTime, joinWithDots } from './phrases';

/** iOS reports no rings, so there `rang` is presumed. */
export const logPhrases = (
  { t }: Locale,
  { type, kind, detail, count }: LogLine,
  platform: Platform,
) => ({
  title: t(`log.entry.${type === 'rang' && platform === 'ios' ? 'due' : type}`),
  detail: joinWithDots(kind && t(`kind.${kind}`), detail, count > 1 && t('log.times', { count })),
});

/** For the body of a mail. */
export function logText(
  locale: Locale,
  lines: LogLine[],
  { zone, platform }: { zone: string; platform: Platform },
) {
  const texts = lines.map((line) => {
    const { title, detail } = logPhrases(locale, line, platform);
    return joinWithDots(dayAndTime(locale, line.at, zone), title, detail);
  });
  return texts.length > 0 ? [locale.t('log.title'), ...texts].join('\n') : '';
}
