import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { INTENSITIES, TONE_NAMES } from '@/domain/alarms/alarm';

import {
  countOnsets,
  decodeWav,
  energyShares,
  FRAME,
  peak,
  rmsDb,
  spectrogram,
  sum,
} from './support/audio';

const FOLDER = path.join(__dirname, '../assets/tones');
const RATE = 16_000;
const NAMES = Object.values(TONE_NAMES);

const tones = NAMES.flatMap((name) =>
  INTENSITIES.map((intensity) => {
    const file = `${name}_${intensity}.wav`;
    const contents = readFileSync(path.join(FOLDER, file));
    const { header, samples } = decodeWav(contents);
    const frames = spectrogram(samples);
    return {
      name,
      intensity,
      file,
      bytes: contents.length,
      header,
      samples,
      loudness: rmsDb(samples),
      onsets: countOnsets(frames),
      shares: energyShares(frames),
    };
  }),
);

const binOf = (hz: number) => Math.round((hz * FRAME) / RATE);
const shareBetween = (shares: number[], fromHz: number, toHz: number) =>
  sum(shares.slice(binOf(fromHz), binOf(toHz) + 1));

test('the folder holds the 24 tones and nothing else, in at most 2.4 MB', () => {
  expect(tones).toHaveLength(24);
  expect(readdirSync(FOLDER).sort()).toEqual(tones.map(({ file }) => file).sort());
  expect(sum(tones.map(({ bytes }) => bytes))).toBeLessThanOrEqual(2_400_000);
});

describe.each(tones)('$file', ({ bytes, header, samples, loudness, shares }) => {
  it('is 2 to 4 seconds of 16-bit mono linear PCM', () => {
    expect(header).toEqual({
      tags: ['RIFF', 'WAVE', 'fmt ', 'data'],
      riffBytes: bytes - 8,
      encoding: 1,
      channels: 1,
      rate: RATE,
      bytesPerSecond: 2 * RATE,
      bits: 16,
      dataBytes: bytes - 44,
    });
    expect(samples.length / RATE).toBeGreaterThanOrEqual(2);
    expect(samples.length / RATE).toBeLessThanOrEqual(4);
  });

  it('is loud enough for an alarm and does not clip', () => {
    expect(loudness).toBeGreaterThanOrEqual(-24);
    expect(peak(samples)).toBeLessThan(0.9);
  });

  it('lies where a small speaker plays, clear of the frequencies that alias', () => {
    expect(shareBetween(shares, 450, 5000)).toBeGreaterThan(0.95);
    expect(shareBetween(shares, 7600, RATE / 2)).toBeLessThan(1e-6);
  });

  it('loops with no click and no long silence', () => {
    expect(peak([...samples.slice(-3), ...samples.slice(0, 3)])).toBeLessThan(0.002);
    expect(peak(samples.slice(0, 0.05 * RATE))).toBeGreaterThan(0.05);
    expect(peak(samples.slice(-1.5 * RATE))).toBeGreaterThan(0.05);
  });
});

test.each(NAMES)(
  'each intensity of %s is 3 dB louder and strikes more often than the last',
  (name) => {
    const [soft, normal, strong] = tones.filter((tone) => tone.name === name);
    for (const [weaker, stronger] of [
      [soft, normal],
      [normal, strong],
    ]) {
      expect(stronger!.loudness - weaker!.loudness).toBeGreaterThanOrEqual(3);
      expect(stronger!.onsets).toBeGreaterThan(weaker!.onsets);
    }
  },
);

test.each(INTENSITIES)('no two %s tones have half of their spectrum in common', (intensity) => {
  const set = tones.filter((tone) => tone.intensity === intensity);
  const pairs = set.flatMap((one, index) =>
    set.slice(index + 1).map((other) => ({
      names: [one.name, other.name],
      overlap: sum(one.shares.map((share, bin) => Math.min(share, other.shares[bin]!))),
    })),
  );
  expect(pairs.filter(({ overlap }) => overlap >= 0.5)).toEqual([]);
});

test.each(tones.filter(({ name }) => name === 'square'))(
  '$file is a 520 Hz square wave: odd harmonics that fall as 1/n, and no even ones',
  ({ shares }) => {
    const harmonic = (n: number) => shareBetween(shares, 520 * n - 100, 520 * n + 100);
    expect(harmonic(1)).toBeGreaterThan(0.8);
    for (const n of [3, 5, 7, 9, 11]) {
      expect(Math.sqrt(harmonic(n) / harmonic(1))).toBeCloseTo(1 / n, 2);
      expect(harmonic(n - 1)).toBeLessThan(1e-4);
    }
  },
);
