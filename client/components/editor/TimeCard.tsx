import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { type AlarmSettings, type Occurrence, repeats } from '@/domain/alarms/alarm';
import { NAP_MINUTES, napOf } from '@/domain/alarms/nap';
import type { Sunrise } from '@/domain/sun/sunrise';
import { addDays, dateAt, MINUTE, type Moment, wholeMinute } from '@/domain/time';
import { type Locale, useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { ChipOptions } from './ChipOptions';
import { SunriseStrip } from './SunriseStrip';
import { TimeWheel } from './TimeWheel';

/** Hours stay left of minutes on a right-to-left phone. */
const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

export interface TimeCardProps extends PropsWithChildren {
  settings: AlarmSettings;
  /** The first morning that saving would book. A one-time alarm that is under way has none. */
  next: Occurrence | null;
  moment: Moment;
  sunrise: Sunrise;
  offersNaps: boolean;
  onChange(change: Partial<AlarmSettings>): void;
}

function ringsWhen({ t, day, timeLeft }: Locale, next: Occurrence, { now, zone }: Moment) {
  const today = dateAt(now, zone);
  const duration = timeLeft(next.firstRingAt - now);
  if (next.date === today) return t('editor.ringsToday', { duration });
  if (next.date === addDays(today, 1)) return t('editor.ringsTomorrow', { duration });
  return t('editor.ringsOn', { day: day(next.date), duration });
}

/** The wheel, when it will ring, and the sunrise strip. Children go last. */
export function TimeCard({
  settings,
  next,
  moment,
  sunrise,
  offersNaps,
  onChange,
  children,
}: TimeCardProps) {
  const locale = useLocale();
  const { t } = locale;
  const time = { hour: settings.hour, minute: settings.minute };
  const napLength = next && !repeats(settings) && next.firstRingAt - wholeMinute(moment.now);
  return (
    <Card lead style={[styles.card, LEFT_TO_RIGHT]}>
      <TimeWheel time={time} onChange={onChange} />
      <AppText center size="small" weight="heavy" color="orange" style={!offersNaps && styles.when}>
        {next ? ringsWhen(locale, next, moment) : t('editor.underWay')}
      </AppText>
      {offersNaps && (
        <ChipOptions
          label={t('editor.nap')}
          options={NAP_MINUTES.map((n) => ({
            text: t('editor.napOf', { n }),
            selected: napLength === n * MINUTE,
            onPress: () => onChange(napOf(n, moment)),
          }))}
        />
      )}
      <SunriseStrip alarm={time} sunrise={sunrise} zone={moment.zone} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, paddingBottom: 10, paddingHorizontal: space.md, gap: 2 },
  when: { marginBottom: space.sm },
});
