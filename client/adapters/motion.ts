import { Accelerometer } from 'expo-sensors';

import { SECOND } from '@/domain/time';
import type { Motion } from '@/ports/device';

/**
 * Android drops every sample that comes within the interval, so 20 ms could halve a 50 Hz sensor.
 */
const SAMPLE_INTERVAL_MS = 10;

export const motion: Motion = {
  isAvailable: () => Accelerometer.isAvailableAsync(),
  onSample(handler) {
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z, timestamp }) =>
      handler({ x, y, z, atMs: timestamp * SECOND }),
    );
    return () => subscription.remove();
  },
};
