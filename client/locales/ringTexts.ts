import type { Countdown, Ring, RingTexts } from '@/domain/rings/ring';

import type { Locale } from './locale';
import { joinWithDots } from './phrases';

/** What native code shows for a ring. A change of language changes it, and so rebooks the ring. */
export function ringTexts({ t }: Locale, label: string, kind: Ring['kind']): RingTexts {
  const name = label || t('common.alarm');
  return {
    title: joinWithDots(kind !== 'test' && name, kind !== 'main' && t(`kind.${kind}`)),
    stop: t('system.stop'),
    snooze: t('system.snooze'),
    snoozed: t('system.snoozed'),
    check: t('check.title'),
    confirmBy: t('system.confirmBy', { time: '{time}' }),
    timeUp: t('check.timeUp'),
    channel: t('system.channel'),
  };
}

export function countdownTexts(locale: Locale, label: string, type: Countdown['type']): RingTexts {
  const texts = ringTexts(locale, label, 'main');
  return type === 'secondCheck' ? { ...texts, check: locale.t('check.second') } : texts;
}
