/** The events that more than one slice answers. Reducers take the time from them. */
import { createAction } from '@reduxjs/toolkit';

import type { Observation } from '@/domain/agenda/observe';
import type { SavedLocation } from '@/domain/sun/place';
import type { Readiness } from '@/domain/rings/readiness';
import type { Moment } from '@/domain/time';
import type { Success, WakeEvent } from '@/domain/record/wakeEvent';
import type { Ownership } from '@/ports/billing';

/** When and where something happened. */
export interface Stamp {
  moment: Moment;
  location: SavedLocation | null;
}

export const clockRead = createAction<Stamp>('clockRead');

export const systemObserved = createAction<Stamp & Observation & { readiness: Readiness }>(
  'systemObserved',
);

export const wakeConfirmed = createAction<
  Stamp & { checkId: string; morningId: string; outcome: Success }
>('wakeConfirmed');

/** A month's stored events were rewritten. */
export const monthFiled = createAction<{
  month: string;
  events: WakeEvent[];
  filed: WakeEvent[];
  withdrawnIds: string[];
}>('monthFiled');

export const ownershipLearned = createAction<{ ownership: Ownership; at: number }>(
  'ownershipLearned',
);
