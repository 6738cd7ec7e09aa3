import * as fc from 'fast-check';

import { labelStarts } from '@/components/editor/stripLayout';

import { SEEDED } from './support/random';

const ROOM = 270;
const label = fc.record({ x: fc.nat(ROOM), width: fc.integer({ min: 40, max: 200 }) });

test("the strip's labels stay inside it and never touch", () => {
  fc.assert(
    fc.property(label, label, (...labels) => {
      const [left, right] = labels.sort((a, b) => a.x - b.x);
      const { starts, stacked } = labelStarts(left, right, ROOM);
      expect(Math.min(...starts)).toBeGreaterThanOrEqual(0);
      expect(Math.max(starts[0] + left.width, starts[1] + right.width)).toBeLessThanOrEqual(ROOM);
      expect(stacked || starts[0] + left.width < starts[1]).toBe(true);
    }),
    SEEDED,
  );
});
