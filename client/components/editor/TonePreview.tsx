import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect, useEffectEvent } from 'react';

import { TONE_FILES } from '@/constants/toneFiles';
import type { Intensity, ToneId } from '@/domain/alarms/alarm';
import { soundName } from '@/domain/rings/ladder';

interface Props {
  toneId: ToneId;
  intensity: Intensity;
  onEnd(): void;
}

/** Plays a tone once. Unmounting it releases the player, so the sound cannot outlast the picker. */
export function TonePreview({ toneId, intensity, onEnd }: Props) {
  const player = useAudioPlayer(TONE_FILES[soundName(toneId, intensity)]);
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    // Alarms ring through the silent switch, and people set them with the switch on.
    void setAudioModeAsync({ playsInSilentMode: true });
    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
      if (didJustFinish) end();
    });
    player.play();
    return () => subscription.remove();
  }, [player]);
  return null;
}
