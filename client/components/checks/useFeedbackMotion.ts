import { useState } from 'react';
import { Animated } from 'react-native';

import { ease } from '../motion';

/** Short animations for right and wrong input. */
export function useFeedbackMotion(popScale = 1.1) {
  const [translateX] = useState(() => new Animated.Value(0));
  const [scale] = useState(() => new Animated.Value(1));
  return {
    style: { transform: [{ translateX }, { scale }] },
    pop: () => void ease(scale, [popScale, 1], 110),
    wobble: () => void ease(translateX, [-10, 10, -7, 7, 0], 50),
  };
}
