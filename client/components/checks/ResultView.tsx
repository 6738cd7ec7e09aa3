import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import type { DaySunrise } from '@/domain/record/day';
import { localTime, SECOND } from '@/domain/time';
import { useLocale } from '@/locales/locale';
import { dayAndTime, sentences } from '@/locales/phrases';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Eyebrow } from '../Section';
import { Stats, streakStat } from '../Stats';
import { useRoom } from '../useRoom';
import { Passed } from './Passed';

const LONG_RISE = 10;

interface Props extends PropsWithChildren {
  firstRingAt: number;
  upAt: number;
  sunrise: DaySunrise;
  /** There were backups to come, and the system no longer holds them. */
  backupsCancelled: boolean;
  streak: number | null;
  nextRingAt: number | null;
  zone: string;
  onDone(): void;
}

export function ResultView({
  firstRingAt,
  upAt,
  sunrise: { sunrise, zone: sunriseZone },
  backupsCancelled,
  streak,
  nextRingAt,
  zone,
  onDone,
  children,
}: Props) {
  const locale = useLocale();
  const { t, timeAt } = locale;
  const { narrow } = useRoom();
  const time = timeAt(upAt, zone);
  const [before, after] = sentences(
    t('result.confirmedAt', { time }),
    backupsCancelled && t('result.backupsCancelled'),
  ).split(time);
  const rise = locale.duration(Math.floor((upAt - firstRingAt) / SECOND));
  const roomyRise = rise.length > LONG_RISE ? 'numeral' : 'display';
  return (
    <Passed
      title={t(localTime(upAt, zone).hour < 12 ? 'result.morning' : 'result.otherTime')}
      subtitle={
        <>
          {before}
          <AppText weight="heavy" color="green">
            {time}
          </AppText>
          {after}
        </>
      }
      onDone={onDone}
    >
      {children}
      <Card lead accessible style={styles.rise}>
        <Eyebrow center>{t('result.timeToRise')}</Eyebrow>
        <AppText center size={narrow ? 'hero' : roomyRise} maxScale={0.95} color="orange">
          {rise}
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
      <AppText center size="small" color="secondary">
        {nextRingAt === null
          ? t('result.noNextRing')
          : t('result.nextRing', { when: dayAndTime(locale, nextRingAt, zone) })}
      </AppText>
    </Passed>
  );
}

const styles = StyleSheet.create({
  rise: { alignItems: 'center', gap: space.xs, paddingVertical: space.xl },
});
