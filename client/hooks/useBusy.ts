import { useRef, useState } from 'react';

/**
 * Runs one piece of work at a time, so that a double tap starts it once, and tells while it runs.
 */
export function useBusy() {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  function run(work: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    void work().finally(() => {
      running.current = false;
      setBusy(false);
    });
  }
  return [busy, run] as const;
}
