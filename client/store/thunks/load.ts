import * as v from 'valibot';

import { instantField } from '@/domain/fields';

import { selectIsLoaded } from '../selectors/session';
import { agendaLoaded, damageFound } from '../slices/agenda';
import { monthsListed } from '../slices/history';
import { placeChanged } from '../slices/place';
import { profileLoaded } from '../slices/profile';
import { readFailed, statusChanged } from '../slices/session';
import { tasksLoaded } from '../slices/tasks';
import type { AsyncThunk, Thunk } from '../state';
import {
  agendaDocument,
  INSTALL_DATE_KEY,
  monthsAmong,
  placeDocument,
  profileDocument,
  tasksDocument,
} from '../storage/documents';
import type { Reading } from '../storage/documentStore';
import { syncClock } from './syncClock';

const installDateSchema = v.fallback(
  v.pipe(v.string(), v.digits(), v.transform(Number), instantField),
  Infinity,
);

export const reportDamage =
  (readings: Reading<unknown>[]): Thunk =>
  (dispatch, _, { clock }) => {
    for (const { damaged } of readings) {
      if (damaged > 0) dispatch(damageFound({ count: damaged, at: clock.now() }));
    }
  };

const readDocuments =
  (): AsyncThunk =>
  async (dispatch, getState, { documents, secureStorage, clock, log }) => {
    if (selectIsLoaded(getState())) return;
    const [keys, agenda, tasks, profile, place, secureInstallAt] = await Promise.all([
      documents.keys(),
      documents.read(agendaDocument),
      documents.read(tasksDocument),
      documents.read(profileDocument),
      documents.read(placeDocument),
      secureStorage.read(INSTALL_DATE_KEY).catch((error) => void log.error('keychain', error)),
    ]);
    if (agenda.problem || !keys) {
      dispatch(statusChanged(agenda.problem ?? 'unreadable'));
      return;
    }

    const known = Math.min(
      profile.value.installAt ?? Infinity,
      v.parse(installDateSchema, secureInstallAt),
    );
    const installAt = Number.isFinite(known) ? known : clock.now();
    dispatch(agendaLoaded({ agenda: agenda.value, damaged: agenda.damaged > 0 }));
    dispatch(tasksLoaded(tasks.value));
    dispatch(placeChanged(place.value));
    dispatch(monthsListed(monthsAmong(keys)));
    dispatch(
      profileLoaded({
        ...profile.value,
        // An unreadable profile may hold the unlock, so without it no trial runs and nothing locks.
        installAt: profile.problem ? null : installAt,
        onboardingDone: profile.value.onboardingDone || agenda.value.alarms.length > 0,
      }),
    );
    dispatch(reportDamage([agenda, tasks, profile, place]));
    const problem = tasks.problem ?? profile.problem ?? place.problem;
    if (problem) dispatch(readFailed(problem));
    dispatch(syncClock());
    dispatch(statusChanged('loaded'));

    if (
      !profile.problem &&
      secureInstallAt !== undefined &&
      secureInstallAt !== String(installAt)
    ) {
      // The profile holds the date too, and the next launch tries again.
      secureStorage
        .write(INSTALL_DATE_KEY, String(installAt))
        .catch((error) => log.error('keychain', error));
    }
  };

/**
 * Reads stored state, unless that has been done. Until it succeeds nothing is written or cancelled.
 */
export const load =
  (): AsyncThunk =>
  (dispatch, _, { loadQueue, log }) =>
    loadQueue.run(() =>
      dispatch(readDocuments()).catch((error) => {
        log.error('load', error);
        dispatch(statusChanged('unreadable'));
      }),
    );
