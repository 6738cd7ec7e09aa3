import { useEffect, useRef } from 'react';
import { Vibration } from 'react-native';

import { SECOND } from '@/domain/time';

import { useInForeground } from './useInForeground';

const IDLE_MS = 20 * SECOND;
/** A haptic tick is too faint to rouse anyone. */
const PATTERN = [0, 500, 200, 500];

/** Vibrates after every 20 seconds in which the returned function has not been called. */
export function useIdleVibration() {
  const inForeground = useInForeground();
  const restart = useRef<() => void>(null);
  useEffect(() => {
    if (!inForeground) return;
    const start = () => setInterval(() => Vibration.vibrate(PATTERN), IDLE_MS);
    let timer = start();
    restart.current = () => {
      clearInterval(timer);
      timer = start();
    };
    return () => {
      clearInterval(timer);
      restart.current = null;
    };
  }, [inForeground]);
  return () => restart.current?.();
}
