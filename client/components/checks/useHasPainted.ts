import { useEffect, useState } from 'react';

/**
 * False for the first frame, so that the task is on screen before Reanimated loads for decoration.
 * A wrapper component would not do, since creating an element already loads its module.
 */
export function useHasPainted() {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setPainted(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return painted;
}
