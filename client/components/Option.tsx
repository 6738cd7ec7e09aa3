import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius, space, tint, TOUCH_TARGET } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface OptionProps extends PropsWithChildren {
  text: string;
  /** What a screen reader says, where the text is an abbreviation. */
  label?: string;
  role?: 'radio' | 'checkbox';
  selected: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A tile that can be chosen. Its children come before its text. */
export function Option({
  text,
  label = text,
  role = 'radio',
  selected,
  onPress,
  style,
  children,
}: OptionProps) {
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={selected}
      haptic="tick"
      repeatable={role === 'checkbox'}
      onPress={onPress}
      style={[styles.option, selected && styles.selected, style]}
    >
      {children}
      <AppText
        center
        size="small"
        weight={selected ? 'heavy' : 'semibold'}
        maxScale={1.5}
        color={selected ? 'orange' : 'secondary'}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

interface GroupProps extends PropsWithChildren {
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function OptionGroup({ label, style, children }: GroupProps) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: space.sm },
  option: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.recessed,
  },
  selected: { borderColor: tint('orange', 0.7), backgroundColor: colors.selected },
});
