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
import { Eyebrow } from '../Section';
import { Stats, streakStat } from '../Stats';
import { useRoom } from '../useRoom';
import { Highlighted } from './Highlighted';
import { Passed } from './Passed';
import { SecondCheckCard, type WakingStatus } from './SecondCheckCard';

const LONG_RISE = 10;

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
  const { narrow } = useRoom();
  const time = timeAt(result.upAt, zone);
  const duration = locale.duration(Math.floor((result.upAt - result.firstRingAt) / SECOND));

  function howUp() {
    if (result.outcome === 'honestExit') return t('result.saidUpAt', { time });
    if (open) return t('result.upAtIn', { time, duration });
    return t(result.wasSecondCheck ? 'result.upAt' : 'result.confirmedAt', { time });
  }

  const page = {
    title: t(localTime(result.upAt, zone).hour < 12 ? 'result.morning' : 'result.otherTime'),
    subtitle: (
      <Highlighted
        text={sentences(howUp(), backupsCancelled && t('result.backupsCancelled'))}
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
      <Passed {...page}>
        {notices}
        <SecondCheckCard {...open} zone={zone} />
        {dueSoon}
      </Passed>
    );
  }

  const roomyRise = duration.length > LONG_RISE ? 'numeral' : 'display';
  return (
    <Passed {...page}>
      {notices}
      {dueSoon}
      <Card lead accessible style={styles.rise}>
        <Eyebrow center>{t('result.timeToRise')}</Eyebrow>
        <AppText center size={narrow ? 'hero' : roomyRise} maxScale={0.95} color="orange">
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
    </Passed>
  );
}

const styles = StyleSheet.create({
  rise: { alignItems: 'center', gap: space.xs, paddingVertical: space.xl },
});
