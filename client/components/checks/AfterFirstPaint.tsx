import { type PropsWithChildren, useEffect, useState } from 'react';

/** Delays decoration by a frame, so that the task is on screen before Reanimated loads. */
export function AfterFirstPaint({ children }: PropsWithChildren) {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setPainted(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return painted && children;
}
