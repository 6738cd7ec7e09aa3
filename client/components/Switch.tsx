import { Animated, StyleSheet, View } from 'react-native';

import { colors, radius, TOUCH_TARGET } from '@/constants/theme';

import { useEased } from './motion';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  on: boolean;
  busy?: boolean;
  onChange(on: boolean): void;
}

export function Switch({ label, on, busy, onChange }: Props) {
  const position = useEased(on ? 1 : 0);
  const translateX = position.interpolate({ inputRange: [0, 1], outputRange: [0, 20] });
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={on}
      aria-busy={busy}
      disabled={busy}
      onPress={() => onChange(!on)}
      style={styles.target}
    >
      <View style={styles.track}>
        <Animated.View style={[styles.fill, { opacity: position }]} />
        <Animated.View style={[styles.knob, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.tile },
  track: { width: 52, height: 32, padding: 3, borderRadius: 16, backgroundColor: colors.edge },
  fill: { position: 'absolute', inset: 0, borderRadius: 16, backgroundColor: colors.green },
  knob: { width: 26, height: 26, borderRadius: 13, backgroundColor: colors.text },
});
