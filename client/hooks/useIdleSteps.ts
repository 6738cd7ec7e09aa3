import { useEffect, useEffectEvent } from 'react';

import { usePorts } from './usePorts';

/** Runs each step once after mounting, each time waiting until the app has nothing else to do. */
export function useIdleSteps(steps: (() => unknown)[]) {
  const { clock } = usePorts();
  const runStep = useEffectEvent((index: number) => steps[index]?.());
  const count = steps.length;
  useEffect(() => {
    let mounted = true;
    async function runSteps() {
      for (let index = 0; index < count; index++) {
        await clock.whenIdle();
        if (mounted) runStep(index);
      }
    }
    void runSteps();
    return () => {
      mounted = false;
    };
  }, [clock, count]);
}
