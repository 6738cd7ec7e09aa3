import * as v from 'valibot';

import { BACKUP_RANGE } from '../alarms/alarm';
import { dateField, instantField, wholeNumber, zoneField } from '../fields';

export const SUCCESSES = ['confirmed', 'honestExit'] as const;

/** How one morning ended. Its sunrise is worked out when shown, so no event reveals a place. */
export const wakeEventSchema = v.object({
  /** The morning's id, so that a morning can have no second event. */
  id: v.string(),
  alarmId: v.string(),
  label: v.string(),
  date: dateField,
  /** Where the phone was, so that its times read the same after travel. */
  zone: zoneField,
  firstRingAt: instantField,
  /** When its waking got its outcome. The events of one waking share it. */
  closedAt: instantField,
  confirmedAt: v.nullable(instantField),
  timeToRiseSec: v.nullable(v.number()),
  outcome: v.picklist([...SUCCESSES, 'missed']),
  backupsUsed: wholeNumber(BACKUP_RANGE),
  snoozes: v.number(),
  /** Its main ring did not sound. */
  backupsOnly: v.optional(v.literal(true)),
});

export type WakeEvent = v.InferOutput<typeof wakeEventSchema>;
export type Success = (typeof SUCCESSES)[number];

export const isSuccess = (event: WakeEvent) => event.outcome !== 'missed';

export const isMissWithin = (event: WakeEvent, { from, to }: { from: number; to: number }) =>
  !isSuccess(event) && event.firstRingAt > from && event.firstRingAt <= to;
