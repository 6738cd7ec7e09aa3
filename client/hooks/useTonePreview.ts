import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { type Sound, soundName } from '@/domain/rings/ladder';

import { usePorts } from './usePorts';

/** Plays one tone at a time while the screen is focused. A failed preview shows no error. */
export function useTonePreview() {
  const { tones } = usePorts();
  const [playing, setPlaying] = useState<Sound | null>(null);
  useFocusEffect(useCallback(() => () => tones.stop(), [tones]));

  async function play({ toneId, intensity }: Sound) {
    const started = { toneId, intensity };
    setPlaying(started);
    await Promise.allSettled([tones.play(soundName(toneId, intensity))]);
    setPlaying((current) => (current === started ? null : current));
  }

  return { playing: playing?.toneId ?? null, play, stop: () => tones.stop() };
}
