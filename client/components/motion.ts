import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

/** A browser has no native driver. */
export const NATIVE_DRIVER = { useNativeDriver: Platform.OS !== 'web' };

/**
 * Animates a value through its stops, or jumps to the last with reduced motion. The first screen
 * uses this, since the navigators load `Animated` anyway and Reanimated is slow to load.
 */
export async function ease(value: Animated.Value, stops: number[], duration: number, delay = 0) {
  const reduced = await AccessibilityInfo.isReduceMotionEnabled();
  const timing = {
    ...(reduced ? { duration: 0 } : { duration, delay }),
    easing: Easing.out(Easing.cubic),
    ...NATIVE_DRIVER,
  };
  const steps = stops
    .slice(reduced ? -1 : 0)
    .map((toValue) => Animated.timing(value, { toValue, ...timing }));
  Animated.sequence(steps).start();
}

/** An animated value that eases to `target` whenever that changes. */
export function useEased(target: number, { from = target, duration = 200, delay = 0 } = {}) {
  const [value] = useState(() => new Animated.Value(from));
  const lastTarget = useRef(from);
  useEffect(() => {
    if (lastTarget.current !== target) void ease(value, [target], duration, delay);
    lastTarget.current = target;
  }, [value, target, duration, delay]);
  return value;
}
