import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { NATIVE_DRIVER } from '../motion';
import { useInForeground } from './useInForeground';

const ARMING_MS = 1500;

/**
 * Tap's button works only once the screen has been in view and untouched for 1.5 seconds, so that
 * someone still tapping at Stop cannot pass the check without seeing it.
 */
export function useArming() {
  const inForeground = useInForeground();
  const [armed, setArmed] = useState(false);
  /** A new object for each touch, so that even the briefest restarts the wait. */
  const [lastTouch, setLastTouch] = useState<{ touching: boolean } | null>(null);
  const [progress] = useState(() => new Animated.Value(0));
  if (!inForeground && (armed || lastTouch)) {
    setArmed(false);
    setLastTouch(null);
  }

  useEffect(() => {
    if (armed) return;
    progress.setValue(0);
    if (!inForeground || lastTouch?.touching) return;
    const timing = { toValue: 1, duration: ARMING_MS, easing: Easing.linear, ...NATIVE_DRIVER };
    const fill = Animated.timing(progress, timing);
    const timer = setTimeout(() => setArmed(true), ARMING_MS);
    fill.start();
    return () => {
      fill.stop();
      clearTimeout(timer);
    };
  }, [armed, inForeground, lastTouch, progress]);

  return {
    armed,
    touched: lastTouch !== null,
    /** From 0 to 1. */
    progress,
    onTouch: (touching: boolean) => setLastTouch({ touching }),
  };
}
