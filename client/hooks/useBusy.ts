import { useRef, useState } from 'react';

/** Ignores calls while one is running, so that a double tap starts the work once. */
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
