import { newEntries } from '@/domain/agenda/journal';
import { logEntriesFor } from '@/domain/log';
import type { Activity } from '@/domain/rings/ring';
import type { AlarmScheduler } from '@/ports/alarmScheduler';

import { systemObserved } from '../actions';
import type { AsyncThunk } from '../state';
import { catchUp } from './journal';
import { presentWaking } from './presentWaking';
import { syncClock } from './syncClock';

/** A call to the scheduler failed, as opposed to our own code. */
export class SchedulerError extends Error {}

export const fromScheduler = <T>(call: Promise<T>) =>
  call.catch((cause: unknown) => {
    throw new SchedulerError('The scheduler did not answer', { cause });
  });

/** The rings come last. A stop in between then shows as a journal entry that we have not seen. */
export async function readSystem(scheduler: AlarmScheduler) {
  const [readiness, activity] = await Promise.all([
    scheduler.getReadiness(),
    scheduler.readActivity(),
  ]);
  return { readiness, activity, rings: await scheduler.listPending() };
}

/** Reads the journal and the pending rings into the store. */
export const observeSystem =
  (userArrived: boolean): AsyncThunk<Activity> =>
  async (dispatch, getState, { scheduler, clock, log }) => {
    const read = () => fromScheduler(readSystem(scheduler));
    const before = { now: clock.now(), zone: clock.zone() };
    const first = await read();
    const clockChanged = clock.now() < before.now || clock.zone() !== before.zone;
    const isOutdated = (await dispatch(catchUp(first.activity))) || clockChanged;
    const { readiness, activity, rings } = isOutdated ? await read() : first;
    const { now, zone, journal, sounding } = activity;
    const { agenda, system } = getState();
    const entries = newEntries(journal, agenda.evidence.lastEntryId);
    log.add(logEntriesFor(entries));
    dispatch(syncClock());
    dispatch(
      systemObserved({
        moment: { now, zone },
        readiness,
        entries,
        rings,
        sounding,
        wasSounding: system.sounding,
        userArrived,
      }),
    );
    dispatch(presentWaking());
    return activity;
  };
