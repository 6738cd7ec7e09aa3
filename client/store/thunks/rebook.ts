/** The rebooking pass: the one place where the alarms' rings are booked and cancelled. */
import { changesFor, changesNothing, type WantedChanges } from '@/domain/rings/changes';
import type { RebookFailure } from '@/domain/rings/report';

import { selectDifference, selectTally } from '../selectors/rings';
import { selectIsLoaded } from '../selectors/session';
import { passEnded, passRequested } from '../slices/system';
import type { AsyncThunk, RebookReason, RootState } from '../state';
import { syncCountdown } from './countdown';
import { storeAndAcknowledge } from './journal';
import { fromScheduler, observeSystem, SchedulerError } from './observeSystem';
import { presentWaking } from './presentWaking';
import { syncClock } from './syncClock';

type Attempt = 'settled' | 'changed' | 'superseded' | { failed: RebookFailure };

/**
 * The system and the user can both act during a pass, so each change is verified by another
 * attempt.
 */
const MAX_ATTEMPTS = 6;

const applyChanges =
  (changes: WantedChanges, lastEntryId: string): AsyncThunk<Attempt> =>
  async (dispatch, _, { scheduler, random, clock, log }) => {
    const { cancel, silence, cancelAnyway } = changes;
    const book = changes.book.map((ring) => ({ ...ring, systemId: random.uuid() }));
    const result = await fromScheduler(scheduler.apply({ book, cancel, silence, lastEntryId }));
    if (result === 'done') return 'changed';
    if (result === 'superseded') return result;

    log.add([{ at: clock.now(), type: result }]);
    for (const systemId of cancelAnyway) await fromScheduler(scheduler.cancel(systemId));
    await dispatch(observeSystem(false));
    return { failed: result === 'bookingRefused' ? 'booking' : 'cancel' };
  };

/**
 * With nothing to change, a pass still fails if a write failed or native code was refused a ring.
 */
function resultWithoutChanges(state: RootState): Attempt {
  const { slots, surplus } = selectDifference(state);
  if (surplus.length > 0 || slots.some(({ matches }) => !matches)) return { failed: 'cancel' };
  return selectTally(state).missing > 0 ? { failed: 'booking' } : 'settled';
}

const runAttempt =
  (userArrived: boolean): AsyncThunk<Attempt> =>
  async (dispatch, getState) => {
    const activity = await dispatch(observeSystem(userArrived));
    // The changes follow from the state before storing, so that nothing unstored is acted on.
    const observed = getState();
    const { alarms, waking, confirmed, evidence } = observed.agenda;
    const stored = await dispatch(storeAndAcknowledge(activity));
    await dispatch(syncCountdown(activity.countdown));
    const { agenda } = getState();
    if (agenda.alarms !== alarms || agenda.waking !== waking) return 'superseded';

    const { sounding } = observed.system;
    const changes = changesFor(selectDifference(observed), { waking, confirmed, sounding, stored });
    return changesNothing(changes)
      ? resultWithoutChanges(observed)
      : dispatch(applyChanges(changes, evidence.lastEntryId));
  };

const runAttempts =
  (reasons: Set<RebookReason>): AsyncThunk<RebookFailure | null> =>
  async (dispatch) => {
    for (let count = 0; count < MAX_ATTEMPTS; count++) {
      const attempt = await dispatch(runAttempt(count === 0 && reasons.has('userArrived')));
      if (attempt === 'settled') return null;
      if (typeof attempt === 'object') return attempt.failed;
    }
    return 'system';
  };

const runPass =
  (reasons: Set<RebookReason>): AsyncThunk<RebookFailure | null> =>
  async (dispatch, _, { rebookQueue, log }) => {
    const failure = await dispatch(runAttempts(reasons)).catch((error: unknown) => {
      const isOurs = !(error instanceof SchedulerError);
      log.error(isOurs ? 'rebook' : 'scheduler', isOurs ? error : error.cause);
      dispatch(presentWaking());
      return isOurs ? 'app' : 'system';
    });
    dispatch(passEnded({ failure, rebooking: rebookQueue.hasWaiting() }));
    return failure;
  };

/** Queues a pass and waits for it. Resolves with the failure, which is also put in the state. */
export const rebook =
  (reason: RebookReason): AsyncThunk<RebookFailure | null> =>
  async (dispatch, getState, { rebookQueue }) => {
    if (!selectIsLoaded(getState())) return null;
    dispatch(passRequested());
    dispatch(syncClock());
    return rebookQueue.run((reasons) => dispatch(runPass(reasons)), reason);
  };
