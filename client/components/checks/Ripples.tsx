import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { type Accent, tint } from '@/constants/theme';

const PERIOD_MS = 3600;
const SPREAD = {
  from: { opacity: 1, transform: [{ scale: 0.15 }] },
  to: { opacity: 0, transform: [{ scale: 1 }] },
};

/** Circles that spread from the backdrop's centre. They move only during a check. */
export function Ripples({ accent }: { accent: Accent }) {
  if (useReducedMotion()) return null;
  return [0, 1, 2].map((order) => (
    <Animated.View
      key={order}
      style={[
        styles.ripple,
        {
          borderColor: tint(accent, 0.3),
          animationName: SPREAD,
          animationDuration: PERIOD_MS,
          animationDelay: (order * PERIOD_MS) / 3,
          animationIterationCount: 'infinite',
          animationTimingFunction: 'ease-out',
        },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  ripple: {
    position: 'absolute',
    width: 480,
    height: 480,
    borderRadius: 240,
    borderWidth: 2.5,
    opacity: 0,
  },
});
