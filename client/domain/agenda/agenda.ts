import * as v from 'valibot';

import type { Alarm } from '../alarms/alarm';
import { instantField } from '../fields';
import type { Morning, MorningKey } from '../waking/morning';
import type { Moment } from '../time';
import type { WakeEvent } from '../record/wakeEvent';
import type { Booking } from './bookings';

export const momentSchema = v.object({ now: instantField, zone: v.string() });

export const rewindSchema = v.object({
  /** The latest instant the app saw before the clock went back. */
  from: instantField,
  /** The misses that then lay in the future. */
  withdrawnIds: v.array(v.string()),
});

/** How many things were found wrong, and when last. */
export const findingSchema = v.object({ count: v.number(), at: instantField });

export type Finding = v.InferOutput<typeof findingSchema>;

/** Everything that decides what rings. It changes, and is stored, as one piece. */
export interface Agenda {
  alarms: Alarm[];
  /** The live mornings. Upcoming ones follow from the alarms; closed ones are wake events. */
  mornings: Morning[];
  /** Recent successes, so that nothing revives them. */
  confirmed: MorningKey[];
  /** Events on their way to the record, kept here so that a kill cannot lose one. */
  unfiled: WakeEvent[];
  /** The journal entries that have been applied, for as long as the system repeats them. */
  replayedIds: string[];
  /** The last reading of the clock. Every morning due by then has been opened. */
  seen: Moment;
  /** When the system was last read. Null once the clock or the zone has jumped since. */
  observedAt: number | null;
  rewind: v.InferOutput<typeof rewindSchema> | null;
  bookings: Booking[];
  /** Rings that the system dropped. The notice outlasts the repair. */
  lostRings: Finding | null;
  /** Stored records that could not be read. */
  damage: Finding | null;
  /** Alarms lost to damage, whose rings stay booked. Null until the system has been asked. */
  orphans: string[] | null;
}

export const EMPTY_AGENDA: Agenda = {
  seen: { now: 0, zone: 'UTC' },
  alarms: [],
  mornings: [],
  confirmed: [],
  unfiled: [],
  replayedIds: [],
  observedAt: null,
  rewind: null,
  lostRings: null,
  damage: null,
  orphans: null,
  bookings: [],
};

export const addFinding = (finding: Finding | null, count: number, at: number) =>
  count > 0 ? { count: count + (finding?.count ?? 0), at } : finding;

export const findAlarm = (agenda: Agenda, id: string) =>
  agenda.alarms.find((alarm) => alarm.id === id);

/** `map` that returns the list itself when no item changed, so that nothing renders again. */
export function revise<T>(items: T[], change: (item: T) => T): T[] {
  const changed = items.map(change);
  return changed.every((item, index) => item === items[index]) ? items : changed;
}
