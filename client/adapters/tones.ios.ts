import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

import { SECOND } from '@/domain/time';
import type { TonePlayer } from '@/ports/device';

/** The files are AlarmKit's, in which a tone repeats for half a minute. */
const PREVIEW_LENGTH = 4 * SECOND;

let end = () => {};

export const tones: TonePlayer = {
  async play(sound) {
    end();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const ended = new Promise<void>((resolve) => {
      end = resolve;
      timer = setTimeout(resolve, PREVIEW_LENGTH);
    });
    const player = createAudioPlayer(new File(Paths.bundle, `${sound}.wav`).uri);
    try {
      // Alarms ring through the silent switch, and people set them with the switch on.
      await setAudioModeAsync({ playsInSilentMode: true });
      player.play();
      await ended;
    } finally {
      clearTimeout(timer);
      player.release();
    }
  },
  stop: () => end(),
};
