import type { PropsWithChildren } from 'react';
import { Animated } from 'react-native';

import { useEased } from './motion';

/** Slides up and fades in on mount. `order` staggers siblings. */
export function SlideIn({ order = 0, children }: PropsWithChildren<{ order?: number }>) {
  const shown = useEased(1, { from: 0, duration: 400, delay: order * 60 });
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [16, 0] });
  return (
    <Animated.View style={{ opacity: shown, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  );
}
