import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

/**
 * A value that eases to `target`, or jumps there with reduced motion. The alarm list moves with this
 * alone, so that Reanimated is not loaded before the first screen.
 */
export function useEased(target: number, { from = target, duration = 200, delay = 0 } = {}) {
  const [value] = useState(() => new Animated.Value(from));
  const heading = useRef(from);
  useEffect(() => {
    if (heading.current === target) return;
    heading.current = target;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      Animated.timing(value, {
        toValue: target,
        ...(reduced ? { duration: 0 } : { duration, delay }),
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [value, target, duration, delay]);
  return value;
}
