import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import type { Locale } from '@/locales/locale';

import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Layout';
import { useScreenLayout } from './useScreenLayout';

/** Longer values step down a size to stay on one line. */
const LONG_VALUE = 10;

interface Stat {
  name: string;
  value: string | null;
  /** Small words after the value. */
  note?: string;
}

export const streakStat = ({ t }: Locale, days: number | null): Stat => ({
  name: t('record.streak'),
  value: days === null ? null : t('record.days', { count: days }),
});

/** Statistics side by side, each on its own card. */
export function Stats({ stats }: { stats: Stat[] }) {
  const { narrow, largeText } = useScreenLayout();
  const small = narrow || stats.some(({ value }) => (value?.length ?? 0) > LONG_VALUE);
  return (
    <View style={[styles.stats, !largeText && styles.across]}>
      {stats.map(({ name, value, note }) => (
        <Card key={name} accessible style={[styles.stat, !largeText && styles.half]}>
          <AppText size={narrow ? 'caption' : 'small'} color="secondary">
            {name}
          </AppText>
          <Row wrap gap={6} style={styles.value}>
            <AppText size={small ? 'heading' : 'title'}>{value ?? '–'}</AppText>
            {note !== undefined && (
              <AppText size="caption" color="secondary">
                {note}
              </AppText>
            )}
          </Row>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { gap: space.md },
  across: { flexDirection: 'row' },
  stat: {
    gap: 0,
    paddingVertical: 10,
    paddingHorizontal: 14,
  },
  value: { alignItems: 'baseline', rowGap: 0 },
  half: { flex: 1 },
});
