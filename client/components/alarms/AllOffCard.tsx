import { StyleSheet } from 'react-native';

import { glow, tint } from '@/constants/theme';
import { useLocale } from '@/locales/locale';

import { EmptyState } from '../EmptyState';
import { LeadCard } from './LeadCard';

export function AllOffCard() {
  const { t } = useLocale();
  return (
    <LeadCard style={styles.card}>
      <EmptyState
        icon="bell-off"
        accent="red"
        title={t('alarms.allOff')}
        body={t('alarms.allOffBody')}
      />
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, borderColor: tint('red', 0.35), ...glow('red', 0.1) },
});
