/** Field types shared by the stored records. */
import * as v from 'valibot';

import type { Range } from './range';
import { zoneOffset } from './time';

export const wholeNumber = ({ min, max }: Range) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export const instantField = v.pipe(v.number(), v.minValue(0), v.maxValue(Date.UTC(9000, 0)));

export const dateField = v.pipe(v.string(), v.isoDate());

function isZone(zone: string) {
  try {
    return Number.isFinite(zoneOffset(0, zone));
  } catch {
    return false;
  }
}

export const zoneField = v.pipe(v.string(), v.check(isZone));

export const weekdayField = wholeNumber({ min: 0, max: 6 });
