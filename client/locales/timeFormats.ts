import { HOUR, localTime, MINUTE, SECOND, type TimeOfDay, twoDigits } from '@/domain/time';

import type { Translate } from './catalogue';

interface Amount {
  key: `time.${'days' | 'hours' | 'minutes' | 'seconds'}`;
  n: number;
}

/** 4:32. It rounds up, so it shows 0:00 only when the time has run out. */
export function countdown(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / SECOND));
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}

/**
 * Times are put together from the catalogue, since Hermes cannot split Intl's into parts on iOS.
 */
export function createTimeFormats(uses24Hours: boolean, t: Translate) {
  const digits = ({ hour, minute }: TimeOfDay) =>
    `${uses24Hours ? twoDigits(hour) : hour % 12 || 12}:${twoDigits(minute)}`;
  const period = ({ hour }: TimeOfDay) =>
    uses24Hours ? null : t(hour < 12 ? 'time.am' : 'time.pm');

  function time(of: TimeOfDay) {
    const name = period(of);
    return name ? t('time.withPeriod', { time: digits(of), period: name }) : digits(of);
  }

  const inUnits = (amounts: Amount[]) =>
    amounts.flatMap(({ key, n }) => (n > 0 ? t(key, { n }) : [])).join(' ');

  /** The two largest units: 7 h 48 min, 1 min 12 s. */
  function duration(seconds: number) {
    const units = [
      { key: 'time.days', n: Math.floor(seconds / 86400) },
      { key: 'time.hours', n: Math.floor(seconds / 3600) % 24 },
      { key: 'time.minutes', n: Math.floor(seconds / 60) % 60 },
      { key: 'time.seconds', n: seconds % 60 },
    ] as const;
    const first = units.findIndex(({ n }) => n > 0);
    return first < 0 ? t('time.seconds', { n: 0 }) : inUnits(units.slice(first, first + 2));
  }

  /** Rounded up to the minute and, from two days on, to the nearest hour. */
  function timeLeft(ms: number) {
    const minutes = Math.max(1, Math.ceil(ms / MINUTE));
    if (minutes >= 48 * 60) return duration(3600 * Math.round(ms / HOUR));
    return inUnits([
      { key: 'time.hours', n: Math.floor(minutes / 60) },
      { key: 'time.minutes', n: minutes % 60 },
    ]);
  }

  return {
    uses24Hours,
    /** Whether the day period comes before the digits, as in 오전 6:30. */
    periodFirst: t('time.withPeriod', { time: '1', period: '0' }).startsWith('0'),
    digits,
    period,
    time,
    timeAt: (instant: number, zone: string) => time(localTime(instant, zone)),
    duration,
    timeLeft,
  };
}
