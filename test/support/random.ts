import * as fc from 'fast-check';

/** Property tests try the same cases on every run, so a failure can always be repeated. */
export const SEEDED = { seed: 520, numRuns: 200 };

/**
 * A `random` that cycles through a few values. Short cycles force the repeats that rules forbid.
 */
export const randomSource = fc
  .array(fc.integer({ min: 0, max: 9999 }), { minLength: 1, maxLength: 12 })
  .map((values) => {
    let calls = 0;
    return () => values[calls++ % values.length]! / 10_000;
  });
