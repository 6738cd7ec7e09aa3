import { selectIsLoaded } from '../selectors/session';
import { sunrisesErased } from '../slices/profile';
import { storingEnded } from '../slices/session';
import type { AsyncThunk } from '../state';
import {
  agendaDocument,
  placeDocument,
  profileDocument,
  tasksDocument,
} from '../storage/documents';
import { fileEvents } from './fileEvents';

/** More than this many events are misses from a long absence, which the journal can replay. */
const MAX_UNFILED = 200;

/** With location off, it is retried on every write until it succeeds, also after a relaunch. */
const eraseSunrises =
  (): AsyncThunk =>
  async (dispatch, getState, { documents }) => {
    const { place, profile } = getState();
    if (place.location || !profile.sunrisesStored) return;
    if (await documents.eraseSunrises()) dispatch(sunrisesErased());
  };

const writeDocuments =
  (): AsyncThunk<boolean> =>
  async (dispatch, getState, { documents, log }) => {
    if (!selectIsLoaded(getState())) return false;
    const writeAgenda = () => documents.write(agendaDocument, getState().agenda);
    if (getState().agenda.unfiled.length > MAX_UNFILED) {
      await dispatch(fileEvents()).catch((error) => log.error('write', error));
    }
    // An event is stored with its closed morning, and leaves the agenda only once it is filed.
    const agendaWritten = writeAgenda();
    const { tasks, profile, place } = getState();
    const results = await Promise.allSettled([
      agendaWritten,
      agendaWritten.then(() => dispatch(fileEvents())).then(writeAgenda),
      documents.write(tasksDocument, tasks),
      documents.write(profileDocument, profile),
      documents.write(placeDocument, place),
    ]);
    // It comes last, since the writes can create copies of damaged documents.
    const erasing = await Promise.allSettled([dispatch(eraseSunrises())]);
    const failure = [...results, ...erasing].find((result) => result.status === 'rejected');
    if (failure) log.error('write', failure.reason);
    dispatch(storingEnded({ stored: !failure }));
    return results[0].status === 'fulfilled';
  };

/** Stores whatever has changed, and tells whether the agenda is safe. Any failure is shown. */
export const persist =
  (): AsyncThunk<boolean> =>
  (dispatch, _, { storeQueue }) =>
    storeQueue.run(() => dispatch(writeDocuments()));
