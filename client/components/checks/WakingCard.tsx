import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { localTime, type Moment } from '@/domain/time';
import type { WakingSummary } from '@/domain/waking/summary';
import { useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ClockText } from '../ClockText';
import { RingLadder } from '../RingLadder';
import { Eyebrow } from '../Section';

interface Props {
  waking: WakingSummary;
  moment: Moment;
  onStop(): void;
  onCheckNow(): void;
}

/** A waking under way: ringing, snoozed, or waiting for its backup. */
export function WakingCard({
  waking: { phase, label, lastRingAt, toCome },
  moment,
  onStop,
  onCheckNow,
}: Props) {
  const { t } = useLocale();
  const next = phase === 'ringing' ? undefined : toCome[0];
  const heading = (() => {
    if (!next) return t('alarms.ringing');
    if (next.kind === 'main') return t('alarms.snoozedUntil');
    return t('check.backupAt', { kind: t(`kind.${next.kind}`) });
  })();
  return (
    <Card lead style={styles.card}>
      <View>
        <Eyebrow>{heading}</Eyebrow>
        <ClockText time={localTime(next?.fireAt ?? lastRingAt, moment.zone)} size="display" />
        <AppText size="small" color="secondary">
          <AppText size="small" weight="semibold">
            {label || t('common.alarm')}
          </AppText>
          {` · ${t('alarms.unconfirmed')}`}
        </AppText>
      </View>
      {toCome.length > 0 && <RingLadder steps={toCome.slice(0, 3)} zone={moment.zone} />}
      {phase === 'ringing' && <Button icon="square" label={t('system.stop')} onPress={onStop} />}
      {phase === 'snoozed' && <Button label={t('alarms.checkNow')} onPress={onCheckNow} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
});
