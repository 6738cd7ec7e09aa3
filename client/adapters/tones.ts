import type { TonePlayer } from '@/ports/device';

import { SureriseAlarm } from '../../modules/surerise-alarm';

/** The alarm module plays on the alarm stream, so a preview is as loud as the ring will be. */
export const tones: TonePlayer = {
  play: (sound) => SureriseAlarm.playTone(sound),
  stop: () => void SureriseAlarm.stopTone(),
};
