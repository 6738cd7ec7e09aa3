/**
 * Measurements of sound. They share no code with the synthesiser, so they cannot share its faults.
 */

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const peak = (samples: number[]) =>
  samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);

export const rmsDb = (samples: number[]) =>
  10 * Math.log10(sum(samples.map((sample) => sample ** 2)) / samples.length);

export function decodeWav(file: Buffer) {
  const header = {
    tags: [0, 8, 12, 36].map((at) => file.toString('ascii', at, at + 4)),
    riffBytes: file.readUInt32LE(4),
    encoding: file.readUInt16LE(20),
    channels: file.readUInt16LE(22),
    rate: file.readUInt32LE(24),
    bytesPerSecond: file.readUInt32LE(28),
    bits: file.readUInt16LE(34),
    dataBytes: file.readUInt32LE(40),
  };
  const samples = Array.from(
    { length: header.dataBytes / 2 },
    (_, index) => file.readInt16LE(44 + 2 * index) / 0x8000,
  );
  return { header, samples };
}

export const FRAME = 512;

const turns = Array.from({ length: FRAME }, (_, index) => (2 * Math.PI * index) / FRAME);
const cosines = turns.map(Math.cos);
const sines = turns.map(Math.sin);
const bitReversed = turns.map((_, index) =>
  parseInt([...(FRAME + index).toString(2).slice(1)].reverse().join(''), 2),
);

/** The power in each frequency bin of one Hann-windowed frame. */
function powerSpectrum(frame: number[]): number[] {
  const real = bitReversed.map((index) => frame[index]! * (1 - cosines[index]!));
  const imaginary = real.map(() => 0);
  for (let half = 1; half < FRAME; half *= 2) {
    for (let low = 0; low < FRAME; low++) {
      if (low & half) continue;
      const high = low + half;
      const turn = ((low % half) * FRAME) / (2 * half);
      const re = real[high]! * cosines[turn]! + imaginary[high]! * sines[turn]!;
      const im = imaginary[high]! * cosines[turn]! - real[high]! * sines[turn]!;
      real[high] = real[low]! - re;
      imaginary[high] = imaginary[low]! - im;
      real[low]! += re;
      imaginary[low]! += im;
    }
  }
  return real.slice(0, FRAME / 2).map((re, bin) => re ** 2 + imaginary[bin]! ** 2);
}

/** Half-overlapping spectra of a loop, the last of them reaching over its seam. */
export function spectrogram(loop: number[]): number[][] {
  const hop = FRAME / 2;
  const looped = loop.concat(loop.slice(0, FRAME));
  return Array.from({ length: Math.floor(loop.length / hop) }, (_, index) =>
    powerSpectrum(looped.slice(index * hop, index * hop + FRAME)),
  );
}

/** Each frequency bin's share of all the energy. */
export function energyShares(frames: number[][]): number[] {
  const energy = frames[0]!.map((_, bin) => sum(frames.map((frame) => frame[bin]!)));
  const total = sum(energy);
  return energy.map((value) => value / total);
}

/** How often in a loop a sound starts: power appears at frequencies that lacked it just before. */
export function countOnsets(frames: number[][]): number {
  const floor = peak(frames.map(sum)) / 100;
  const starting = frames.map((frame, index) => {
    const earlier = frames.at(index - 2)!;
    const fresh = sum(frame.map((power, bin) => Math.max(0, power - 2 * earlier[bin]!)));
    const ending = sum(frame) < 0.9 * sum(earlier);
    return !ending && fresh > Math.max(floor, sum(frame) / 10);
  });
  return starting.filter((starts, index) => starts && !starting.at(index - 1)).length;
}
