import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import type { NextMorning } from '@/domain/alarms/alarmList';
import type { DaySunrise } from '@/domain/record/day';
import { localTime, SECOND } from '@/domain/time';
import type { Result } from '@/domain/waking/result';
import { useLocale } from '@/locales/locale';
import { dayAndTime, sentences } from '@/locales/phrases';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { CapsHeading } from '../Section';
import { Stats, streakStat } from '../Stats';
import { useScreenLayout } from '../useScreenLayout';
import { Highlighted } from './Highlighted';
import { PassedView } from './PassedView';
import { SecondCheckCard, type WakingStatus } from './SecondCheckCard';

const LONG_DURATION_TEXT = 10;

interface Props {
  result: Result;
  /** The waking, if it stays open for its second check. */
  open: WakingStatus | null;
  sunrise: DaySunrise;
  /** There were backups to come, and the system no longer holds them. */
  backupsCancelled: boolean;
  streak: number | null;
  next: NextMorning | null;
  zone: string;
  notices: ReactNode;
  dueSoon: ReactNode;
  onDone(): void;
}

export function ResultView(props: Props) {
  const { result, open, backupsCancelled, streak, next, zone, notices, dueSoon } = props;
  const { sunrise, zone: sunriseZone } = props.sunrise;
  const locale = useLocale();
  const { t, timeAt } = locale;
  const { narrow } = useScreenLayout();
  const time = timeAt(result.upAt, zone);
  const duration = locale.duration(Math.floor((result.upAt - result.firstRingAt) / SECOND));

  function outcomeText() {
    if (result.outcome === 'honestExit') return t('result.saidUpAt', { time });
    if (open) return t('result.upAtIn', { time, duration });
    return t(result.wasSecondCheck ? 'result.upAt' : 'result.confirmedAt', { time });
  }

  const page = {
    title: t(localTime(result.upAt, zone).hour < 12 ? 'result.morning' : 'result.otherTime'),
    subtitle: (
      <Highlighted
        text={sentences(outcomeText(), backupsCancelled && t('result.backupsCancelled'))}
        parts={[
          { text: time, color: 'green' },
          { text: duration, color: 'text' },
        ]}
      />
    ),
    onDone: props.onDone,
  };
  if (open) {
    return (
      <PassedView {...page}>
        {notices}
        <SecondCheckCard {...open} zone={zone} />
        {dueSoon}
      </PassedView>
    );
  }

  const wideSize = duration.length > LONG_DURATION_TEXT ? 'numeral' : 'display';
  return (
    <PassedView {...page}>
      {notices}
      {dueSoon}
      <Card lead accessible style={styles.rise}>
        <CapsHeading center>{t('result.timeToRise')}</CapsHeading>
        <AppText center size={narrow ? 'hero' : wideSize} maxScale={0.95} color="orange">
          {duration}
        </AppText>
      </Card>
      <Stats
        stats={[
          streakStat(locale, streak),
          {
            name: t('sunrise.name'),
            value: typeof sunrise === 'number' ? timeAt(sunrise, sunriseZone) : null,
          },
        ]}
      />
      {(!next || next.steps[0]?.booked) && (
        <AppText center size="small" color="secondary">
          {next
            ? t('result.nextRing', { when: dayAndTime(locale, next.firstRingAt, zone) })
            : t('result.noNextRing')}
        </AppText>
      )}
    </PassedView>
  );
}

const styles = StyleSheet.create({
  rise: { alignItems: 'center', gap: space.xs, paddingVertical: space.xl },
});
