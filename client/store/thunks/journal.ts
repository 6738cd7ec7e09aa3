import { newEntries, oldSlices } from '@/domain/agenda/journal';
import type { Activity } from '@/domain/rings/ring';
import { MORNING_SPAN } from '@/domain/waking/morning';

import { sliceApplied } from '../slices/agenda';
import type { AsyncThunk } from '../state';
import { persist } from './persist';
import { presentWaking } from './presentWaking';

/** Stores the agenda and, if that worked, lets the phone drop the entries that it has applied. */
export const storeAndAcknowledge =
  ({ journal }: Activity): AsyncThunk<boolean> =>
  async (dispatch, getState, { scheduler, log }) => {
    const { lastEntryId } = getState().agenda.evidence;
    const stored = await dispatch(persist());
    if (stored && journal.length > 0) {
      // An entry that stays is not applied again, and is acknowledged next time.
      await scheduler.acknowledge(lastEntryId).catch((error) => log.error('acknowledge', error));
    }
    return stored;
  };

/**
 * After a long absence, applies the old part of the journal in slices with the list on screen.
 * Tells whether there was any.
 */
export const catchUp =
  (activity: Activity): AsyncThunk<boolean> =>
  async (dispatch, getState, { clock }) => {
    const { journal, now } = activity;
    const slices = oldSlices(newEntries(journal, getState().agenda.evidence.lastEntryId), now);
    if (slices.length === 0) return false;

    // A check has to be the first screen, since no other may show over the lock.
    const mayBeWaking = journal.some(({ at, firing }) => firing && at > now - MORNING_SPAN);
    for (const slice of slices) {
      dispatch(sliceApplied({ slice, now }));
      if (!mayBeWaking && !getState().agenda.waking) dispatch(presentWaking());
      await clock.whenIdle();
    }
    await dispatch(storeAndAcknowledge(activity));
    return true;
  };
