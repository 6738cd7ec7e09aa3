import { StyleSheet, View } from 'react-native';

import { type ColorName, space } from '@/constants/theme';
import type { TimeOfDay } from '@/domain/time';
import { useLocale } from '@/locales/locale';

import { AppText } from './AppText';

interface Props {
  time: TimeOfDay;
  size: 'display' | 'numeral';
  color?: ColorName;
}

/** A time in large digits, with its day period small and on the locale's side. */
export function ClockText({ time, size, color }: Props) {
  const locale = useLocale();
  const period = !locale.uses24Hours && (
    <AppText size="heading" weight="regular" color="secondary" maxScale={1.15}>
      {locale.period(time)}
    </AppText>
  );
  return (
    <View accessible style={styles.clock}>
      {locale.periodFirst && period}
      <AppText digits size={size} color={color}>
        {locale.digits(time)}
      </AppText>
      {!locale.periodFirst && period}
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
});
