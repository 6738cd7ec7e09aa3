import * as v from 'valibot';

import { instantField } from '../fields';
import type { Moment } from '../time';

export interface Place {
  lat: number;
  lon: number;
}

/** The one location reading. It applies only in the zone where it was taken. */
export const savedLocationSchema = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  takenAt: instantField,
  zone: v.string(),
});

export type SavedLocation = v.InferOutput<typeof savedLocationSchema>;

const twoDecimals = (degrees: number) => Math.round(degrees * 100) / 100;

/** Rounds a reading to about a kilometre, which is all that is ever kept of it. */
export const roundedLocation = ({ lat, lon }: Place, { now, zone }: Moment): SavedLocation => ({
  lat: twoDecimals(lat),
  lon: twoDecimals(lon),
  takenAt: now,
  zone,
});
