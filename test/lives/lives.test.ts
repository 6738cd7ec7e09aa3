import * as fc from 'fast-check';

import { SEEDED } from '../support/random';
import { live } from './live';
import { type Counts, INVARIANTS } from './oracle/verdicts';
import { lives } from './steps';

const LIVES = 300;

test('random lives with faults keep every invariant, and put each to the test', async () => {
  const counts: Counts = {};
  await fc.assert(
    fc.asyncProperty(lives, (life) => live(life, counts)),
    { ...SEEDED, numRuns: LIVES, includeErrorInReport: true },
  );

  const timesJudged = (invariant: string) =>
    Object.entries(counts)
      .filter(([name]) => name.startsWith(invariant) && !name.includes('(exempt)'))
      .reduce((sum, [, count]) => sum + count, 0);
  expect(Object.keys(INVARIANTS).filter((name) => timesJudged(name) < LIVES)).toEqual([]);
}, 300_000);
