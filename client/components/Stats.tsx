import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import type { Locale } from '@/locales/locale';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { useRoom } from './useRoom';

/** Longer values step down a size to stay on one line. */
const LONG_VALUE = 10;

interface Stat {
  icon: IconName;
  name: string;
  value: string | null;
}

export const streakStat = ({ t }: Locale, days: number | null): Stat => ({
  icon: 'trending-up',
  name: t('record.streak'),
  value: days === null ? null : t('record.days', { count: days }),
});

/** Figures side by side, each on its own card. */
export function Stats({ stats }: { stats: Stat[] }) {
  const { narrow, largeText } = useRoom();
  const small = narrow || stats.some(({ value }) => (value?.length ?? 0) > LONG_VALUE);
  return (
    <View style={[styles.stats, !largeText && styles.across]}>
      {stats.map(({ icon, name, value }) => (
        <Card key={icon} accessible style={[styles.stat, !largeText && styles.half]}>
          <Row gap={6}>
            <Icon name={icon} size={15} color="orange" />
            <AppText size={narrow ? 'caption' : 'small'} color="secondary">
              {name}
            </AppText>
          </Row>
          <AppText size={small ? 'heading' : 'title'}>{value ?? '–'}</AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { gap: space.md },
  across: { flexDirection: 'row' },
  stat: {
    gap: 2,
    paddingVertical: space.md,
    paddingHorizontal: 14,
    justifyContent: 'space-between',
  },
  half: { flex: 1 },
});
