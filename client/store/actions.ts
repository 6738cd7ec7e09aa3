/** Actions that several slices handle. Reducers take the time from the payload. */
import { createAction } from '@reduxjs/toolkit';

import type { Observation } from '@/domain/agenda/observe';
import type { Success, WakeEvent } from '@/domain/record/wakeEvent';
import type { Readiness } from '@/domain/rings/readiness';
import type { Moment } from '@/domain/time';
import type { Result } from '@/domain/waking/result';
import type { Ownership } from '@/ports/billing';

export const clockRead = createAction<Moment>('clockRead');

export const systemObserved = createAction<Observation & { readiness: Readiness }>(
  'systemObserved',
);

export const wakeConfirmed = createAction<{
  moment: Moment;
  checkId: string;
  outcome: Success;
  result: Result;
}>('wakeConfirmed');

/** The user ended the waking outside a check. */
export const wakingEnded = createAction<Moment>('wakingEnded');

/** A month's stored events were rewritten. */
export const monthFiled = createAction<{ month: string; events: WakeEvent[]; filed: WakeEvent[] }>(
  'monthFiled',
);

export const ownershipLearned = createAction<{ ownership: Ownership; at: number }>(
  'ownershipLearned',
);
