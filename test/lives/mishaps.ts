/** Stands between the app and the phone, and makes calls fail, stall or end the app. */
import { InjectedError } from '../fakes/injectedError';
import type { Interceptor } from '../fakes/process';
import type { Mishap } from './steps';

export function createMishaps(kill: () => void) {
  let armed: Mishap | undefined;
  let calls = 0;
  let step = 0;
  let stalls: { until: number; release: () => void }[] = [];
  const outages = new Map<string, number>();

  async function strike({ kind, steps }: Mishap, name: string) {
    if (kind === 'kill') return kill();
    if (kind === 'stall') {
      return new Promise<void>((release) => stalls.push({ until: step + steps, release }));
    }
    if (kind === 'outage') outages.set(name, step + steps);
    throw new InjectedError(`${name} failed`);
  }

  const intercept: Interceptor = async (name, call) => {
    if (step < (outages.get(name) ?? 0)) throw new InjectedError(`${name} is out of order`);
    const mishap = calls++ === armed?.call ? armed : null;
    if (mishap && !mishap.after) await strike(mishap, name);
    const result = await call();
    if (mishap?.after) await strike(mishap, name);
    return result;
  };

  return {
    intercept,
    isStalled: () => stalls.length > 0,
    forgetStalls: () => void (stalls = []),
    arm(mishap: Mishap | undefined) {
      armed = mishap;
      calls = 0;
    },
    /** Tells whether a stalled call went on. */
    endStep() {
      const over = stalls.filter(({ until }) => until <= step);
      stalls = stalls.filter((stall) => !over.includes(stall));
      over.forEach(({ release }) => release());
      step++;
      return over.length > 0;
    },
  };
}
