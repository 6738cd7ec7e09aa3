import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { localTime, type Moment } from '@/domain/time';
import type { WakingSummary } from '@/domain/waking/summary';
import { type Locale, useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ClockText } from '../ClockText';
import { Row } from '../Layout';
import { RingLadder } from '../RingLadder';
import { CapsHeading } from '../Section';
import { SecondCheckCard, type WakingStatus } from './SecondCheckCard';

interface Props extends WakingStatus {
  moment: Moment;
  onStop(): void;
  onCheckNow(): void;
}

/** The ring that the card leads with. */
function headline({ t }: Locale, { phase, sounding, nextRing, lastRingAt }: WakingSummary) {
  if (phase === 'ringing' || !nextRing) {
    return { heading: t(sounding ? 'waking.ringing' : 'waking.rangAt'), at: lastRingAt };
  }
  const { kind, fireAt: at } = nextRing;
  return kind === 'main'
    ? { heading: t('waking.snoozedUntil'), at }
    : { heading: t('check.backupAt', { kind: t(`kind.${kind}`) }), at };
}

/** A waking under way: ringing, snoozed, or waiting for a backup or the second check. */
export function WakingCard({ moment: { zone }, onStop, onCheckNow, ...status }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const { phase, label, sounding, toCome, snoozesLeft } = status.waking;
  if (phase === 'beforeSecondCheck') return <SecondCheckCard {...status} zone={zone} />;

  const { heading, at } = headline(locale, status.waking);
  return (
    <Card lead style={styles.card}>
      <View>
        <Row spread wrap>
          <CapsHeading>{heading}</CapsHeading>
          {snoozesLeft === 0 && <Chip accent="orange" label={t('waking.noSnoozes')} />}
          {!!snoozesLeft && <Chip label={t('waking.snoozesLeft', { count: snoozesLeft })} />}
        </Row>
        <ClockText time={localTime(at, zone)} size="display" />
        <AppText size="small" color="secondary">
          <AppText size="small" weight="semibold">
            {label || t('common.alarm')}
          </AppText>
          {` · ${t('waking.unconfirmed')}`}
        </AppText>
      </View>
      {toCome.length > 0 && <RingLadder steps={toCome.slice(0, 3)} zone={zone} />}
      {phase === 'ringing' &&
        (sounding ? (
          <Button icon="square" label={t('system.stop')} onPress={onStop} />
        ) : (
          <Button label={t('waking.checkNow')} onPress={onStop} />
        ))}
      {phase === 'snoozed' && <Button label={t('waking.checkNow')} onPress={onCheckNow} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
});
