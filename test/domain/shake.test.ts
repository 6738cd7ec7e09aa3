import * as fc from 'fast-check';

import {
  createShakeCounter,
  createShakeMeter,
  METER_MARK,
  SHAKE_THRESHOLD_G,
  SHAKES_NEEDED,
  type ShakeSample,
} from '@/domain/checks/shake';

import { SEEDED } from '../support/random';

/** Each run replays hundreds of samples. */
const FEW_RUNS = { ...SEEDED, numRuns: 25 };

const at = (atMs: number, force: number): ShakeSample => ({ x: 0, y: 0, z: force, atMs });
const count = (samples: ShakeSample[]) => samples.map(createShakeCounter()).at(-1);
const tenths = (min: number, max: number) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);

describe.each([25, 50, 100])('at %d Hz', (rate) => {
  const record = (seconds: number, force: (second: number) => number) =>
    Array.from({ length: seconds * rate }, (_, index) =>
      at((index * 1000) / rate, force(index / rate)),
    );
  /** Up and down, with gravity: one peak a cycle. */
  const swing = (peak: number, hz: number) => (second: number) =>
    1 + (peak - 1) * Math.sin(2 * Math.PI * hz * second);

  it('each firm shake counts once, and nobody is told to shake harder', () => {
    fc.assert(
      fc.property(tenths(2.8, 4.4), tenths(1, 3.5), (peak, hz) => {
        const samples = record(SHAKES_NEEDED / hz, swing(peak, hz));
        expect(count(samples)).toBe(SHAKES_NEEDED);
        expect(samples.map(createShakeMeter()).some(({ tooWeak }) => tooWeak)).toBe(false);
      }),
      FEW_RUNS,
    );
  });

  it('a frantic shake passes, at no more than four counts a second', () => {
    fc.assert(
      fc.property(tenths(4, 8), tenths(4, 8), (peak, hz) => {
        const shakes = count(record(8, swing(peak, hz)));
        expect(shakes).toBeGreaterThanOrEqual(SHAKES_NEEDED);
        expect(shakes).toBeLessThanOrEqual(32);
      }),
      FEW_RUNS,
    );
  });

  it('walking with a vibrating phone counts nothing and brings no hint', () => {
    fc.assert(
      fc.property(tenths(1, 2.5), fc.integer({ min: 120, max: 250 }), (stepHz, motorHz) => {
        const samples = record(5, (s) => swing(1.4, stepHz)(s) + swing(1.15, motorHz)(s) - 1);
        expect(count(samples)).toBe(0);
        expect(samples.map(createShakeMeter()).some(({ tooWeak }) => tooWeak)).toBe(false);
      }),
      FEW_RUNS,
    );
  });

  it('a long plateau counts once', () => {
    expect(count(record(5, () => 3))).toBe(1);
  });

  it('weak shakes count nothing and bring the hint, which a rest clears', () => {
    fc.assert(
      fc.property(tenths(1.8, 2.4), tenths(2, 4), (peak, hz) => {
        const samples = record(5, (second) => (second < 2 ? swing(peak, hz)(second) : 1));
        const hints = samples.map(createShakeMeter()).map(({ tooWeak }) => tooWeak);
        expect(count(samples)).toBe(0);
        expect([hints[Math.floor(rate / hz)], hints[2 * rate], hints.at(-1)]).toEqual([
          false,
          true,
          false,
        ]);
      }),
      FEW_RUNS,
    );
  });

  it('the next count clears the hint', () => {
    const strengths = [...record(2, swing(2.2, 3)), at(2000, 3)].map(createShakeMeter());
    expect(strengths.slice(-2).map(({ tooWeak }) => tooWeak)).toEqual([true, false]);
  });
});

describe('the shake counter', () => {
  it('needs more than 2.5 g over the three axes together', () => {
    expect(count([at(0, 2.5)])).toBe(0);
    expect(count([{ x: -1.5, y: 1.5, z: -1.5, atMs: 0 }])).toBe(1);
  });

  it('needs 250 ms since the last count, however seconds were rounded', () => {
    expect(count([at(0, 3), at(100, 1), at(249, 3)])).toBe(1);
    expect(count([at(0.755 * 1000, 3), at(900, 1), at(1.005 * 1000, 3)])).toBe(2);
  });

  it('does not count a rise that came too early when it lasts', () => {
    expect(count([at(0, 3), at(100, 1), at(200, 3), at(300, 3), at(900, 3)])).toBe(1);
  });

  it.each([NaN, Infinity, -Infinity])('skips samples that hold %d', (bad) => {
    expect(count([at(0, 1), at(300, bad), at(bad, 3)])).toBe(0);
    expect(count([at(0, 3), at(300, bad), at(bad, 1), at(600, 3)])).toBe(1);
    expect(count([at(0, 3), at(bad, 3), at(300, 1), at(600, 3)])).toBe(2);
  });

  it('carries on when the sensor’s clock restarts, and gains nothing from it', () => {
    const restart = [at(90_000, 3), at(90_020, 1), at(0, 3)];
    expect(count(restart)).toBe(1);
    expect(count([...restart, at(100, 1), at(300, 3)])).toBe(2);
  });
});

describe('the shake meter', () => {
  const levels = (samples: ShakeSample[]) =>
    samples.map(createShakeMeter()).map(({ level }) => level);

  it('is empty at rest, at its mark on the threshold, and full beyond', () => {
    expect(levels([at(0, 1), at(20, SHAKE_THRESHOLD_G), at(40, 9)])).toEqual([0, METER_MARK, 1]);
  });

  it('holds a peak long enough to be seen and lets go within a second', () => {
    const [, soon, later] = levels([at(0, 3), at(100, 1), at(1000, 1)]);
    expect(soon).toBeGreaterThan(0.5);
    expect(later).toBeLessThan(0.05);
  });

  it('stays between 0 and 1 whatever the sensor reports, and works afterwards', () => {
    const time = fc.oneof(fc.integer(), fc.constantFrom(NaN, Infinity, -Infinity));
    const noise = fc.array(
      fc.record({ x: fc.double(), y: fc.double(), z: fc.double(), atMs: time }),
    );
    fc.assert(
      fc.property(noise, (samples) => {
        const seen = levels([...samples, at(0, 1), at(5000, SHAKE_THRESHOLD_G)]);
        expect(seen.every((level) => level >= 0 && level <= 1)).toBe(true);
        expect(seen.at(-1)).toBe(METER_MARK);
      }),
      SEEDED,
    );
  });
});
