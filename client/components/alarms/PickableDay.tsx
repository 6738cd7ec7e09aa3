import { StyleSheet, View } from 'react-native';

import { colors, TOUCH_TARGET } from '@/constants/theme';
import { useLocale } from '@/locales/locale';
import { spokenLabel } from '@/locales/phrases';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const DISC = 36;

interface Props {
  date: string;
  isToday: boolean;
  picked: boolean;
  inBand: boolean;
  disabled: boolean;
  onPress(date: string): void;
}

export function PickableDay({ date, isToday, picked, inBand, disabled, onPress }: Props) {
  const { t, longDay } = useLocale();
  const unpickedColor = disabled ? 'muted' : 'text';
  return (
    <Touchable
      role="radio"
      label={spokenLabel(isToday && t('time.today'), longDay(date))}
      aria-checked={picked}
      haptic="tick"
      repeatable
      disabled={disabled}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      {inBand && <View style={styles.band} />}
      <View style={[styles.disc, isToday && styles.today, picked && styles.picked]}>
        <AppText
          digits
          size="small"
          maxScale={1.3}
          weight={picked ? 'heavy' : 'semibold'}
          color={picked ? 'ink' : unpickedColor}
        >
          {Number(date.slice(8))}
        </AppText>
      </View>
    </Touchable>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  day: { ...centered, flex: 1, height: TOUCH_TARGET },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 6,
    bottom: 6,
    backgroundColor: colors.selected,
  },
  disc: { ...centered, width: DISC, height: DISC, borderRadius: DISC / 2 },
  today: { borderWidth: 1, borderColor: colors.muted },
  picked: { borderWidth: 0, backgroundColor: colors.orange },
});
