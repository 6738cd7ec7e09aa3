/** The voices of the tones. None goes much below 500 Hz, where a phone's speaker gives out. */
import type { Overtone, Sound } from './synth';

const SEMITONES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];

/** The steady pitch of a note such as 'F#5'. */
function pitchOf(note: string) {
  const semitone = SEMITONES.indexOf(note.slice(0, -1));
  if (semitone < 0) throw new Error(`Unknown note: ${note}`);
  const hz = 440 * 2 ** (Number(note.slice(-1)) - 4 + (semitone - 9) / 12);
  return () => hz;
}

const harmonics = (count: number, shape: (ratio: number) => Omit<Overtone, 'ratio'>) =>
  Array.from({ length: count }, (_, index) => ({ ratio: index + 1, ...shape(index + 1) }));

/** A glass is never quite round, so its lowest mode is a close pair that shimmers. */
export const glassBell = (note: string): Sound => ({
  seconds: 2.4,
  pitch: pitchOf(note),
  overtones: [
    { ratio: 1, gain: 1, decay: 0.42 },
    { ratio: 1.003, gain: 0.22, decay: 0.6 },
    { ratio: 2.32, gain: 0.26, decay: 0.2 },
    { ratio: 4.25, gain: 0.12, decay: 0.07 },
  ],
  attack: 0.004,
  release: 0.6,
});

/** A marimba's bars are cut to sound the fourth and tenth harmonics. The rest is the mallet. */
export const marimbaBar = (note: string): Sound => ({
  seconds: 0.9,
  pitch: pitchOf(note),
  overtones: [
    { ratio: 1, gain: 1, decay: 0.15 },
    { ratio: 2.6, gain: 0.12, decay: 0.01 },
    { ratio: 3.98, gain: 0.42, decay: 0.045 },
    { ratio: 9.9, gain: 0.12, decay: 0.015 },
  ],
  attack: 0.003,
  release: 0.2,
});

const PLUCK_POINT = 0.28;

export const harpString = (note: string): Sound => ({
  seconds: 2.4,
  pitch: pitchOf(note),
  overtones: harmonics(9, (ratio) => ({
    gain: Math.sin(Math.PI * ratio * PLUCK_POINT) / ratio ** 1.2,
    decay: 0.5 / ratio ** 0.7,
  })),
  attack: 0.005,
  release: 0.6,
});

/** A bird's whistle is close to a pure tone, and all of its character is in the slide. */
const whistle = (seconds: number, pitch: Sound['pitch']): Sound => ({
  seconds,
  pitch,
  overtones: [
    { ratio: 1, gain: 1 },
    { ratio: 2, gain: 0.06 },
  ],
  attack: seconds * 0.25,
  release: seconds * 0.45,
});

export const birdCalls = {
  rising: whistle(0.17, (x) => 2200 + 1500 * x ** 1.6),
  arching: whistle(0.12, (x) => 2700 + 1200 * Math.sin(Math.PI * x) - 300 * x),
  warbling: whistle(0.34, (x) => 3200 - 600 * x + 190 * Math.sin(2 * Math.PI * 9 * x)),
  chip: whistle(0.055, (x) => 4400 - 1400 * x),
  answering: whistle(0.22, (x) => 2050 + 500 * (1 - x) ** 3),
};

export const sonarPing: Sound = {
  seconds: 1.6,
  pitch: (x) => 1080 - 14 * x,
  overtones: [
    { ratio: 1, gain: 1, decay: 0.16 },
    { ratio: 1.006, gain: 0.12, decay: 0.4 },
    { ratio: 2, gain: 0.16, decay: 0.06 },
    { ratio: 3, gain: 0.07, decay: 0.03 },
  ],
  attack: 0.005,
  release: 0.5,
};

export const piezoBeep = (seconds: number): Sound => ({
  seconds,
  pitch: () => 2048,
  overtones: harmonics(3, (ratio) => ({ gain: 1 / ratio ** 1.7 })),
  attack: 0.004,
  release: 0.004,
});

/** The signal that smoke alarms for bedrooms use, because it wakes people best. */
export const squareBuzz = (seconds: number): Sound => ({
  seconds,
  pitch: () => 520,
  overtones: harmonics(13, (ratio) => ({ gain: (ratio % 2) / ratio })),
  attack: 0.006,
  release: 0.006,
});

/** Climbs for most of its length and drops back at the end. */
export const sirenSweep = (seconds: number, topHz: number): Sound => ({
  seconds,
  pitch: (x) => 680 + (topHz - 680) * Math.sin(0.8 * Math.PI * x ** 1.3),
  overtones: harmonics(7, (ratio) => ({ gain: (ratio % 2 ? 1 : 0.35) / ratio })),
  attack: 0.015,
  release: 0.02,
});
