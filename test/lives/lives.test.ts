import * as fc from 'fast-check';

import { SEEDED } from '../support/random';
import { live } from './live';
import { CLAIMS, type Counts } from './oracle/verdicts';
import { lives } from './steps';

test('random lives with faults keep every claim, and put each to the test', async () => {
  const counts: Counts = {};
  await fc.assert(
    fc.asyncProperty(lives, (life) => live(life, counts)),
    { ...SEEDED, numRuns: 300, endOnFailure: true, includeErrorInReport: true },
  );
  expect(Object.keys(CLAIMS).filter((name) => !(counts[`judged: ${name}`] >= 10))).toEqual([]);
}, 1_200_000);
