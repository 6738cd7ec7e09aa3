import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { NATIVE_DRIVER } from '../motion';
import { useInForeground } from './useInForeground';

const DELAY_MS = 1500;

/**
 * Tap's button works only once the screen has been in view and untouched for 1.5 seconds, so that
 * someone still tapping at Stop cannot pass the check without seeing it.
 */
export function useTapDelay() {
  const inForeground = useInForeground();
  const [ready, setReady] = useState(false);
  /** A new object for each touch, so that even the briefest restarts the wait. */
  const [lastTouch, setLastTouch] = useState<{ touching: boolean } | null>(null);
  const [progress] = useState(() => new Animated.Value(0));
  if (!inForeground && (ready || lastTouch)) {
    setReady(false);
    setLastTouch(null);
  }

  useEffect(() => {
    if (ready) return;
    progress.setValue(0);
    if (!inForeground || lastTouch?.touching) return;
    const timing = { toValue: 1, duration: DELAY_MS, easing: Easing.linear, ...NATIVE_DRIVER };
    const fill = Animated.timing(progress, timing);
    const timer = setTimeout(() => setReady(true), DELAY_MS);
    fill.start();
    return () => {
      fill.stop();
      clearTimeout(timer);
    };
  }, [ready, inForeground, lastTouch, progress]);

  return {
    ready,
    touched: lastTouch !== null,
    /** From 0 to 1. */
    progress,
    onTouch: (touching: boolean) => setLastTouch({ touching }),
  };
}
