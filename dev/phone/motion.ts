import type { Motion } from '@/ports/device';

const SAMPLE_MS = 20;
const SAMPLES_PER_SHAKE = 16;

export const FIRM_G = 3.2;
export const WEAK_G = 1.7;

/** An accelerometer at 50 Hz. It reports only gravity until it is shaken. */
export function createMotion(present: () => boolean) {
  const sideways: number[] = [];

  const port: Motion = {
    isAvailable: async () => present(),
    onSample(handler) {
      let atMs = 0;
      sideways.length = 0;
      const timer = setInterval(() => {
        atMs += SAMPLE_MS;
        if (present()) handler({ x: sideways.shift() ?? 0, y: 0, z: 1, atMs });
      }, SAMPLE_MS);
      return () => clearInterval(timer);
    },
  };

  function shake(peakG: number, times: number) {
    for (let sample = 0; sample < times * SAMPLES_PER_SHAKE; sample++) {
      sideways.push(peakG * Math.sin((Math.PI * sample) / SAMPLES_PER_SHAKE));
    }
  }

  return { port, shake };
}
