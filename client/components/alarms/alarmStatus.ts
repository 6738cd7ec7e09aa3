import type { Alarm } from '@/domain/alarms/alarm';
import type { Locale } from '@/locales/locale';
import { dayAndTime } from '@/locales/phrases';

export interface AlarmStatus {
  alarm: Alarm;
  nextDate: string | null;
  pausedFrom: string | null;
  /** When the phone will still ring for a morning that was skipped or switched off. */
  strayRingAt: number | null;
  today: string;
  zone: string;
}

/** When the alarm rings next, in words. */
export function statusLine(locale: Locale, status: AlarmStatus) {
  const { alarm, nextDate, pausedFrom, strayRingAt, today, zone } = status;
  const { t } = locale;
  if (strayRingAt !== null) {
    const when = dayAndTime(locale, strayRingAt, zone);
    return { text: t('verdict.stillRings', { when }), color: 'redText' } as const;
  }
  if (nextDate && pausedFrom && pausedFrom < nextDate) {
    return {
      text: t('pause.backOn', { day: locale.day(nextDate) }),
      color: 'orange',
      paused: true,
    } as const;
  }
  const text = alarm.enabled ? locale.relativeDay(nextDate ?? today, today) : t('alarms.off');
  return { text, color: 'secondary' } as const;
}
