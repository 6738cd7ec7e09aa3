import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/constants/theme';
import { TRIAL_DAYS } from '@/domain/trial';
import { useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../Layout';
import { CapsHeading } from '../Section';

interface Props {
  unlocked: boolean;
  unsettled: 'pending' | 'unconfirmed' | null;
  price: string | null;
  daysLeft: number;
  restoring: boolean;
  onUnlock(): void;
  onRestore(): void;
}

export function TrialCard(props: Props) {
  const { unlocked, unsettled, price, daysLeft, restoring, onUnlock, onRestore } = props;
  const { t } = useLocale();
  if (unlocked) {
    return (
      <Card lead>
        <CapsHeading>{t('settings.purchase')}</CapsHeading>
        <AppText size="hero">{t('settings.unlocked')}</AppText>
        <AppText size="small" color="secondary">
          {t('settings.unlockedBody')}
        </AppText>
      </Card>
    );
  }
  const offer = price ? t('settings.offerWithPrice', { price }) : t('settings.offer');
  return (
    <Card lead>
      <CapsHeading>{t('settings.trial')}</CapsHeading>
      <AppText size="hero">
        {daysLeft > 0 ? t('settings.daysLeft', { count: daysLeft }) : t('settings.trialEnded')}
      </AppText>
      <Row aria-hidden gap={space.xs}>
        {Array.from({ length: TRIAL_DAYS }, (_, day) => (
          <View key={day} style={[styles.day, day < daysLeft && styles.left]} />
        ))}
      </Row>
      <AppText size="small" color="secondary">
        {unsettled ? t(`ownership.${unsettled}`) : offer}
      </AppText>
      <Button label={t('settings.unlock')} onPress={onUnlock} style={styles.unlock} />
      <Button
        small
        look="link"
        label={t('paywall.restore')}
        busy={restoring}
        onPress={onRestore}
        style={styles.restore}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, height: 8, borderRadius: 4, backgroundColor: colors.border },
  left: { backgroundColor: colors.orange },
  unlock: { marginTop: space.xs },
  restore: { marginTop: -space.xs, marginBottom: -space.md },
});
