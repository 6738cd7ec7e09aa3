import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import {
  createShakeCounter,
  createShakeMeter,
  type ShakeSample,
  type ShakeStrength,
} from '@/domain/checks/shake';

const SILENCE_MS = 2500;

export interface Accelerometer {
  isAvailable(): Promise<boolean>;
  onSample(handler: (sample: ShakeSample) => void): () => void;
}

interface Handlers {
  /** The shakes counted since the screen opened. */
  onCount(count: number): void;
  /** Comes with every sample, so it must not render. */
  onStrength(strength: ShakeStrength): void;
  onNoSensor(): void;
}

export function useShakes(sensor: Accelerometer, handlers: Handlers) {
  const onCount = useEffectEvent(handlers.onCount);
  const onStrength = useEffectEvent(handlers.onStrength);
  const onNoSensor = useEffectEvent(handlers.onNoSensor);

  useEffect(() => {
    const count = createShakeCounter();
    const measure = createShakeMeter();
    let counted = 0;
    let heard = false;
    let open = true;
    let unsubscribe = () => {};

    function listen() {
      unsubscribe = sensor.onSample((sample) => {
        heard = true;
        onStrength(measure(sample));
        const total = count(sample);
        if (total > counted) onCount(total);
        counted = total;
      });
    }
    void sensor
      .isAvailable()
      .catch(() => false)
      .then((available) => open && (available ? listen() : onNoSensor()));

    // Phones pause the sensor in the background, so a gap there does not mean that it is broken.
    const appState = AppState.addEventListener('change', () => {
      heard = true;
    });
    const watchdog = setInterval(() => {
      if (!heard && AppState.currentState === 'active') onNoSensor();
      heard = false;
    }, SILENCE_MS);

    return () => {
      open = false;
      unsubscribe();
      appState.remove();
      clearInterval(watchdog);
    };
  }, [sensor]);
}
