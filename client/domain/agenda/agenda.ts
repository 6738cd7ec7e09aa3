import * as v from 'valibot';

import { type Alarm, alarmSchema } from '../alarms/alarm';
import { instantField, zoneField } from '../fields';
import type { WakeEvent } from '../record/wakeEvent';
import { type MorningName, morningNameSchema, obstacleSchema } from '../waking/morning';
import type { Waking } from '../waking/waking';

/** How far the phone's own account of things has been taken in. */
export const evidenceSchema = v.object({
  /** Every morning due by this instant has been opened. Null before the first reading. */
  until: v.nullable(instantField),
  /** The phone's zone at `until`, if it is known. */
  zone: v.optional(zoneField),
  /** The highest that `until` has been. It is above it after the clock was set back. */
  highest: instantField,
  /** The newest journal entry that has been applied, or '' if there is none. */
  lastEntryId: v.string(),
  /** Alarms as they were before each edit made since, so that no edit rewrites the past. */
  edits: v.array(v.object({ id: v.string(), at: instantField, before: v.nullable(alarmSchema) })),
  /** A stretch that has passed a second time. Its stored misses are still to be removed. */
  relived: v.nullable(v.object({ from: instantField, to: instantField })),
});

/** How many things were found wrong, and when last. */
const findingSchema = v.object({ count: v.number(), at: instantField });

/** What the user is told until they clear it. */
export const noticesSchema = v.object({
  /** Rings that the system dropped. The notice outlasts the repair. */
  lostRings: v.nullable(findingSchema),
  /** Stored records that could not be read. */
  damage: v.nullable(findingSchema),
  /** Alarms lost to damage, whose rings stay booked. Null until the system has been asked. */
  orphans: v.nullable(v.array(v.string())),
  /** The latest waking, if it ended with no success. `rangAt` is empty if it never rang. */
  unconfirmed: v.nullable(
    v.object({
      ...morningNameSchema.entries,
      label: v.string(),
      rangAt: v.array(instantField),
      obstacle: obstacleSchema,
    }),
  ),
});

export type Evidence = v.InferOutput<typeof evidenceSchema>;
export type Finding = v.InferOutput<typeof findingSchema>;
export type Notices = v.InferOutput<typeof noticesSchema>;

/** Everything that decides what rings. It changes, and is stored, as one piece. */
export interface Agenda {
  alarms: Alarm[];
  /** The live mornings. Upcoming ones follow from the alarms; closed ones are wake events. */
  waking: Waking | null;
  /** Recent successes, so that nothing revives them. */
  confirmed: MorningName[];
  /** Events on their way to the record, kept here so that a kill cannot lose one. */
  unfiled: WakeEvent[];
  evidence: Evidence;
  notices: Notices;
}

export const EMPTY_AGENDA: Agenda = {
  alarms: [],
  waking: null,
  confirmed: [],
  unfiled: [],
  evidence: { until: null, highest: 0, lastEntryId: '', edits: [], relived: null },
  notices: { lostRings: null, damage: null, orphans: null, unconfirmed: null },
};

export const withEvidence = (agenda: Agenda, fields: Partial<Evidence>): Agenda => ({
  ...agenda,
  evidence: { ...agenda.evidence, ...fields },
});

export const withNotices = (agenda: Agenda, fields: Partial<Notices>): Agenda => ({
  ...agenda,
  notices: { ...agenda.notices, ...fields },
});

export const withFinding = (agenda: Agenda, about: 'lostRings' | 'damage', found: Finding) =>
  withNotices(agenda, {
    [about]: { count: found.count + (agenda.notices[about]?.count ?? 0), at: found.at },
  });

export const findAlarm = (agenda: Agenda, id: string) =>
  agenda.alarms.find((alarm) => alarm.id === id);

/** `map` that returns the list itself when no item changed, so that nothing renders again. */
export function revise<T>(items: T[], change: (item: T) => T): T[] {
  const changed = items.map(change);
  return changed.every((item, index) => item === items[index]) ? items : changed;
}
