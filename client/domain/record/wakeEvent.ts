import * as v from 'valibot';

import { BACKUP_RANGE } from '../alarms/alarm';
import { dateField, instantField, wholeNumber, zoneField } from '../fields';

/** How one morning ended. */
export const wakeEventSchema = v.object({
  /** The morning's id, so that a morning can have no second event. */
  id: v.string(),
  alarmId: v.string(),
  label: v.string(),
  date: dateField,
  /** Where the phone was, so that its times read the same after travel. */
  zone: zoneField,
  firstRingAt: instantField,
  /** When the morning got its outcome. */
  closedAt: instantField,
  confirmedAt: v.nullable(instantField),
  timeToRiseSec: v.nullable(v.number()),
  outcome: v.picklist(['confirmed', 'honestExit', 'missed']),
  backupsUsed: wholeNumber(BACKUP_RANGE),
  sunriseAt: v.nullable(instantField),
});

export type WakeEvent = v.InferOutput<typeof wakeEventSchema>;

export type Success = Exclude<WakeEvent['outcome'], 'missed'>;
