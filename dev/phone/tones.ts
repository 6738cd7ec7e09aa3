import { Asset } from 'expo-asset';

import type { SoundName } from '@/domain/rings/ladder';
import type { TonePlayer } from '@/ports/device';

import { TONE_FILES } from './toneFiles';

export const audioFor = (sound: SoundName) => new Audio(Asset.fromModule(TONE_FILES[sound]).uri);

let end = () => {};

export const tones: TonePlayer = {
  play: (sound) =>
    new Promise((resolve, reject) => {
      end();
      const audio = audioFor(sound);
      end = audio.onended = () => resolve(audio.pause());
      audio.play().catch(reject);
    }),
  stop: () => end(),
};
