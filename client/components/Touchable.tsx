import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { acceptPress } from './doubleTap';
import { type Haptic, playHaptic } from './haptics';
import { onKeys } from './keys';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** What a screen reader calls it. */
  label: string;
  onPress(): void;
  haptic?: Haptic | null;
  /** Every fast tap counts, as on a keypad or a stepper. Not for what opens or closes something. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every pressable control: label, role, pressed style and haptic. */
export function Touchable({
  label,
  role = 'button',
  haptic = 'light',
  repeatable = false,
  onPress,
  style,
  ...rest
}: TouchableProps) {
  const press = () => {
    if (haptic) playHaptic(haptic);
    onPress();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={({ nativeEvent }) => acceptPress(nativeEvent, repeatable) && press()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...(role !== 'button' && !rest.disabled && onKeys({ ' ': press }))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
});
