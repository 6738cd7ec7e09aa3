/** Writes every tone at every intensity to assets/tones. Run it with `npm run tones`. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { INTENSITIES, TONE_NAMES } from '../../client/domain/alarms/alarm';
import { master } from './master';
import { SCORES } from './scores';
import { FILE_RATE, mixLoop } from './synth';
import { encodeWav } from './wav';

const folder = path.join(__dirname, '../../assets/tones');
mkdirSync(folder, { recursive: true });

for (const name of Object.values(TONE_NAMES)) {
  const { seconds, loudness, parts } = SCORES[name];
  for (const intensity of INTENSITIES) {
    const notes = parts[intensity].flatMap((part) => part(seconds));
    const wav = encodeWav(master(mixLoop(seconds, notes), loudness[intensity]), FILE_RATE);
    const file = `${name}_${intensity}.wav`;
    writeFileSync(path.join(folder, file), wav);
    console.log(`${file}: ${seconds} s, ${notes.length} notes, ${wav.length} bytes`);
  }
}
