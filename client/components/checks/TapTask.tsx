import { StyleSheet } from 'react-native';

import { colors, glow, radius, space } from '@/constants/theme';
import { useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useArmed } from '../useArmed';
import { useRoom } from '../useRoom';
import type { TaskProps } from './TaskBody';

export function TapTask({ task, onChange }: TaskProps<'tap'>) {
  const { t } = useLocale();
  const { gutter, short } = useRoom();
  return (
    <Touchable
      label={t('check.awake')}
      haptic={null}
      disabled={!useArmed()}
      onPress={() => onChange(task)}
      style={[styles.button, { marginHorizontal: gutter, minHeight: short ? 132 : 190 }]}
    >
      <Icon name="sun" size={46} color="ink" />
      <AppText center size="hero" color="ink">
        {t('check.awake')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.green,
    ...glow('green'),
  },
});
