import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { INTENSITIES, type Intensity } from '@/domain/alarms/alarm';

export function IntensityBars({ intensity }: { intensity: Intensity }) {
  const lit = INTENSITIES.indexOf(intensity);
  return (
    <View aria-hidden style={styles.bars}>
      {[7, 11, 15].map((height, index) => (
        <View key={height} style={[styles.bar, index <= lit && styles.lit, { height }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4.5, borderRadius: 2, backgroundColor: colors.faint },
  lit: { backgroundColor: colors.orange },
});
