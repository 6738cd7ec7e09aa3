/** Brings a mixed loop to its loudness without clipping it. */
import { ease, OVERSAMPLING, samplesIn } from './synth';

const CEILING = 10 ** (-1 / 20);
/** Longer than a cycle of the lowest note, so that the limiter follows notes and not waves. */
const LIMITER_BLOCK = samplesIn(0.01);
const SEAM = samplesIn(0.006);
const MAX_PASSES = 40;

const rms = (samples: Float64Array) =>
  Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);

/** Turns the gain down smoothly around each peak that would pass the ceiling. */
function limit(loop: Float64Array): Float64Array {
  const allowed = Array.from({ length: Math.ceil(loop.length / LIMITER_BLOCK) }, (_, block) => {
    const samples = loop.subarray(block * LIMITER_BLOCK, (block + 1) * LIMITER_BLOCK);
    return CEILING / samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), CEILING);
  });
  const gainEntering = (block: number) => Math.min(allowed[block - 1] ?? 1, allowed[block] ?? 1);
  return loop.map((sample, index) => {
    const block = Math.floor(index / LIMITER_BLOCK);
    const blend = ease(index / LIMITER_BLOCK - block);
    return sample * (gainEntering(block) * (1 - blend) + gainEntering(block + 1) * blend);
  });
}

/**
 * Both ends come to zero, so that there is no click when the ring starts or when a player leaves a
 * gap between repeats. Every loop opens with a note, whose attack hides the dip.
 */
const closeSeam = (loop: Float64Array) =>
  loop.map((sample, index) => sample * ease(Math.min(index, loop.length - index) / SEAM));

/** The loop at the file's sample rate, with the given RMS in dBFS. */
export function master(mix: Float64Array, loudness: number): Float64Array {
  const loop = closeSeam(mix);
  const target = 10 ** (loudness / 20);
  let gain = target / rms(loop);
  for (let pass = 0; pass < MAX_PASSES; pass++) {
    const limited = limit(loop.map((sample) => sample * gain));
    const shortfall = target / rms(limited);
    if (shortfall < 1.002) return limited.filter((_, index) => index % OVERSAMPLING === 0);
    gain *= shortfall;
  }
  throw new Error(`The loop is too sparse to reach ${loudness} dBFS without clipping.`);
}
