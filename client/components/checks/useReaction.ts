import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

/** A short motion for a right or a wrong step. Reanimated skips both with reduced motion. */
export function useReaction(popScale = 1.1) {
  const shift = useSharedValue(0);
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }, { scale: scale.get() }],
  }));
  const steps = (values: number[], duration: number) =>
    withSequence(...values.map((value) => withTiming(value, { duration })));
  return {
    style,
    pop: () => scale.set(steps([popScale, 1], 110)),
    wobble: () => shift.set(steps([-10, 10, -7, 7, 0], 50)),
  };
}
