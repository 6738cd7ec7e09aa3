import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useVisitState } from './useVisitState';

/** Long enough to see a mistake and tap the same place again. */
const HOLD_MS = 2500;

/** Limits on a view's height that keep what lies under it in place. */
export function useSteadyHeight() {
  const height = useRef(0);
  const [limits, setLimits] = useVisitState<{ minHeight: number; maxHeight?: number } | null>(null);
  useEffect(() => {
    if (limits?.maxHeight === undefined) return;
    const timer = setTimeout(() => setLimits({ minHeight: limits.minHeight }), HOLD_MS);
    return () => clearTimeout(timer);
  }, [limits, setLimits]);
  return {
    limits,
    measure: ({ nativeEvent }: LayoutChangeEvent) =>
      void (height.current = nativeEvent.layout.height),
    /** The view does not shrink for the rest of the visit. */
    stopShrinking: () => setLimits({ minHeight: height.current }),
    /** Fixes the height for a moment, and then acts as `stopShrinking`. */
    hold: () => setLimits({ minHeight: height.current, maxHeight: height.current }),
  };
}
