/** The log in plain words. */
import type { LogLine } from '@/domain/log';

import type { Locale } from './locale';
import { dayAndTime, dotted } from './phrases';

export const logPhrases = ({ t }: Locale, { type, kind, detail, count }: LogLine) => ({
  title: t(`log.entry.${type}`),
  detail: dotted(kind && t(`kind.${kind}`), detail, count > 1 && t('log.times', { count })),
});

/** For the body of a mail. */
export function logText(locale: Locale, lines: LogLine[], zone: string) {
  const texts = lines.map((line) => {
    const { title, detail } = logPhrases(locale, line);
    return dotted(dayAndTime(locale, line.at, zone), title, detail);
  });
  return texts.length > 0 ? [locale.t('log.title'), ...texts].join('\n') : '';
}
