/** The rebooking pass: the one place where the app's rings are booked and cancelled. */
import { bookingsIn } from '@/domain/agenda/bookings';
import type { RebookFailure } from '@/domain/rings/report';
import type { Ports } from '@/ports';

import { systemObserved } from '../actions';
import { applyDifference } from '../applyDifference';
import { selectDifference, selectIsSettled, selectPlan } from '../selectors/rings';
import { selectIsLoaded } from '../selectors/session';
import { bookingsNoted } from '../slices/agenda';
import { statusChanged } from '../slices/session';
import { passEnded, passRequested } from '../slices/system';
import type { AsyncThunk } from '../state';
import { syncCountdown } from './countdown';
import { persist } from './persist';
import { presentCheck } from './presentCheck';
import { syncClock } from './syncClock';

/** The system and the user can both act mid-pass, so each step gets a few tries to catch up. */
const TRIES = 3;

/** Reads the journal and the rings as they stood together, with no ring or stop in between. */
async function readSystem({ scheduler, clock }: Ports) {
  const [readiness, firstJournal] = await Promise.all([
    scheduler.getReadiness(),
    scheduler.readJournal(),
  ]);
  let journal = firstJournal;
  for (let attempt = 1; ; attempt++) {
    const before = { entries: journal.length, now: clock.now(), zone: clock.zone() };
    const held = await scheduler.listPending();
    journal = await scheduler.readJournal();
    const now = clock.now();
    const steady =
      journal.length === before.entries &&
      clock.zone() === before.zone &&
      !held.some(({ fireAt }) => fireAt > before.now && fireAt <= now);
    if (steady || attempt === TRIES) return { readiness, journal, held };
  }
}

const observeSystem =
  (): AsyncThunk<Awaited<ReturnType<typeof readSystem>>> => async (dispatch, getState, ports) => {
    const { userPresent, fellSilentAt } = getState().system;
    try {
      const system = await readSystem(ports);
      dispatch(systemObserved({ ...dispatch(syncClock()), ...system, userPresent, fellSilentAt }));
      dispatch(bookingsNoted(bookingsIn(selectDifference(getState()))));
      return system;
    } finally {
      dispatch(presentCheck());
      dispatch(statusChanged('ready'));
    }
  };

const runPass =
  (restarted = false): AsyncThunk<RebookFailure | null> =>
  async (dispatch, getState, ports) => {
    let failure: RebookFailure | null = null;
    let eventful = restarted;
    for (let round = 0; ; round++) {
      const { requests } = getState().system;
      const { journal, held, readiness } = await dispatch(observeSystem());
      // The difference is taken before storing, so that nothing unstored is acted on.
      const observed = getState();
      // Every command, ring, stop and resume asks for a pass, which then waits behind this one.
      const isOutdated = () => getState().system.requests > requests;
      const stored = await dispatch(persist());
      if (stored && journal.length > 0) {
        // An entry that stays is replayed to no effect and acknowledged next time.
        await ports.scheduler.acknowledge(journal.map(({ id }) => id)).catch(() => {});
      }
      eventful ||= journal.length > 0;

      if (selectIsSettled(observed)) failure = null;
      else if (round === TRIES) failure ??= 'system';
      // Old rings stay while storing fails, and that must show even after a later write succeeds.
      else if (!stored && round > 0) failure ??= 'cancel';
      else if (!failure) {
        const { confirmed } = observed.agenda;
        const { unfitted } = selectPlan(observed);
        const circumstances = { held, readiness, stored, unfitted, confirmed, isOutdated };
        failure = await applyDifference(selectDifference(observed), circumstances, ports);
        if (isOutdated()) return dispatch(runPass(true));
        eventful = true;
        continue;
      }
      await dispatch(syncCountdown(eventful));
      return failure;
    }
  };

/** Queues a pass and waits for it. Resolves with what went wrong, which is also on show. */
export const rebook =
  (): AsyncThunk<RebookFailure | null> =>
  async (dispatch, getState, { rebookQueue }) => {
    if (!selectIsLoaded(getState())) return null;
    dispatch(passRequested());
    dispatch(syncClock());
    const failure = await rebookQueue(() => dispatch(runPass()).catch(() => 'system'));
    dispatch(passEnded(failure));
    return failure;
  };
