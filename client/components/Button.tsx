import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors, glow, radius, space, tint, TOUCH_TARGET } from '@/constants/theme';

import { AppText } from './AppText';
import type { Haptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { color: 'ink', weight: 'heavy', haptic: 'medium' },
  confirm: { color: 'ink', weight: 'heavy', haptic: 'medium' },
  secondary: { color: 'text', weight: 'semibold', haptic: 'light' },
  danger: { color: 'redText', weight: 'semibold', haptic: 'heavy' },
  tinted: { color: 'orange', weight: 'heavy', haptic: 'light' },
  link: { color: 'orange', weight: 'heavy', haptic: 'light' },
  quiet: { color: 'secondary', weight: 'regular', haptic: 'light' },
  quietLink: { color: 'secondary', weight: 'regular', haptic: 'light' },
} as const satisfies Record<string, { color: ColorName; weight: string; haptic: Haptic }>;

export interface ButtonProps extends Pick<TouchableProps, 'label' | 'onPress' | 'repeatable'> {
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** For a title bar or a row, where it cannot grow much with the text size. */
  small?: boolean;
  iconOnly?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** Ignores presses without looking any different. */
  inert?: boolean;
  style?: StyleProp<ViewStyle>;
}

export type ButtonAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'busy'>;

export function Button(props: ButtonProps) {
  const { label, look = 'primary', icon, small, iconOnly, disabled, busy, inert, style } = props;
  const { weight, haptic } = LOOKS[look];
  const color = disabled ? 'secondary' : LOOKS[look].color;
  return (
    <Touchable
      label={label}
      haptic={haptic}
      onPress={props.onPress}
      repeatable={props.repeatable}
      disabled={disabled || busy || inert}
      aria-busy={busy}
      style={[
        styles.button,
        small && styles.small,
        iconOnly && styles.iconOnly,
        disabled ? styles.disabled : styles[look],
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={iconOnly ? 22 : 17} color={color} />
      )}
      {!iconOnly && (
        <AppText
          center
          size={small ? 'small' : 'body'}
          maxScale={small ? 1.25 : 1.6}
          weight={weight}
          color={color}
          style={look === 'quietLink' && styles.underlined}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  small: { minHeight: TOUCH_TARGET, paddingVertical: space.xs, borderRadius: radius.tile },
  iconOnly: { minHeight: TOUCH_TARGET, paddingHorizontal: 0, borderRadius: radius.tile },
  primary: { backgroundColor: colors.orange, ...glow('orange') },
  confirm: { backgroundColor: colors.green, ...glow('green') },
  secondary: { borderWidth: 1, borderColor: colors.edge },
  danger: { borderWidth: 1, borderColor: tint('red', 0.35) },
  tinted: { backgroundColor: tint('orange', 0.14), paddingHorizontal: space.md },
  link: { paddingHorizontal: space.xs },
  quiet: { paddingHorizontal: space.xs },
  quietLink: { alignSelf: 'center', minHeight: TOUCH_TARGET, paddingVertical: 0 },
  underlined: { textDecorationLine: 'underline' },
  disabled: { borderWidth: 1, borderColor: colors.edge, backgroundColor: colors.border },
});
