/** Additive synthesis. Every sound is a sum of sines, so nothing is made that could alias. */

export const FILE_RATE = 16_000;
/**
 * Sounds are built at a multiple of the file's rate, so that peaks between its samples are seen.
 */
export const OVERSAMPLING = 4;
const RATE = FILE_RATE * OVERSAMPLING;

/** Partials fade out between these, short of the 8 kHz that the files can hold. */
const ROLL_OFF_HZ = { from: 6400, to: 7300 };

export interface Overtone {
  /** Its frequency as a multiple of the pitch. */
  ratio: number;
  gain: number;
  /** The seconds in which it falls to 1/e. Without it the overtone is held. */
  decay?: number;
}

export interface Sound {
  seconds: number;
  /** In hertz, given how much of the sound has passed, from 0 to 1. */
  pitch: (progress: number) => number;
  overtones: Overtone[];
  attack: number;
  release: number;
}

export interface Note {
  at: number;
  sound: Sound;
  gain?: number;
}

export const samplesIn = (seconds: number) => Math.round(seconds * RATE);

/** A smooth step from 0 to 1. A straight ramp has corners, which are heard as clicks. */
export const ease = (x: number) => (x >= 1 ? 1 : x <= 0 ? 0 : (1 - Math.cos(Math.PI * x)) / 2);

const rollOff = (hz: number) => ease((ROLL_OFF_HZ.to - hz) / (ROLL_OFF_HZ.to - ROLL_OFF_HZ.from));

function render({ seconds, pitch, overtones, attack, release }: Sound): Float64Array {
  let phase = 0;
  return new Float64Array(samplesIn(seconds)).map((_, index) => {
    const time = index / RATE;
    const hz = pitch(time / seconds);
    let sum = 0;
    for (const { ratio, gain, decay = Infinity } of overtones) {
      sum += gain * rollOff(hz * ratio) * Math.exp(-time / decay) * Math.sin(phase * ratio);
    }
    phase += (2 * Math.PI * hz) / RATE;
    return sum * ease(time / attack) * ease((seconds - time) / release);
  });
}

/** Mixes notes into a loop. What rings past its end is heard at its start. */
export function mixLoop(seconds: number, notes: Note[]): Float64Array {
  const loop = new Float64Array(samplesIn(seconds));
  for (const { at, sound, gain = 1 } of notes) {
    render(sound).forEach((sample, offset) => {
      const index = (samplesIn(at) + offset) % loop.length;
      loop[index] = (loop[index] ?? 0) + gain * sample;
    });
  }
  return loop;
}
