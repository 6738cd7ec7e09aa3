import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '../Icon';

const TILTED = { transform: [{ translateX: 7 }, { rotate: '16deg' }] };

const SHAKING = {
  animationName: { from: { transform: [{ translateX: -7 }, { rotate: '-16deg' }] }, to: TILTED },
  animationDuration: 260,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

/** Shows what to do with the phone, at the pace that counts. */
export function ShakingPhone({ size }: { size: number }) {
  return (
    <Animated.View testID="shaking-phone" style={useReducedMotion() ? TILTED : SHAKING}>
      <Icon name="smartphone" size={size} color="orange" />
    </Animated.View>
  );
}
