/** Field types shared by the stored records. */
import * as v from 'valibot';

export interface Range {
  min: number;
  max: number;
}

export const wholeNumber = ({ min, max }: Range) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export const instantField = v.pipe(v.number(), v.minValue(0), v.maxValue(Date.UTC(9000, 0)));

export const dateField = v.pipe(v.string(), v.isoDate());

export const weekdayField = wholeNumber({ min: 0, max: 6 });
