import { selectIsLoaded } from '../selectors/session';
import { storingEnded } from '../slices/session';
import type { AsyncThunk } from '../state';
import {
  agendaDocument,
  placeDocument,
  profileDocument,
  tasksDocument,
} from '../storage/documents';
import { fileEvents } from './history';

const writeDocuments =
  (): AsyncThunk<boolean> =>
  async (dispatch, getState, { documents }) => {
    if (!selectIsLoaded(getState())) return false;
    const writeAgenda = () => documents.write(agendaDocument, getState().agenda);
    // An event is stored with its closed morning first, and leaves the agenda only once
    // it is filed.
    const agendaWritten = writeAgenda();
    const { tasks, profile, place } = getState();
    const results = await Promise.allSettled([
      agendaWritten,
      agendaWritten.then(() => dispatch(fileEvents())).then(writeAgenda),
      documents.write(tasksDocument, tasks),
      documents.write(profileDocument, profile),
      documents.write(placeDocument, place),
    ]);
    dispatch(storingEnded({ stored: results.every(({ status }) => status === 'fulfilled') }));
    return results[0].status === 'fulfilled';
  };

/** Stores whatever has changed, and tells whether the agenda is safe. Any failure is shown. */
export const persist =
  (): AsyncThunk<boolean> =>
  (dispatch, _, { storeQueue }) =>
    storeQueue(() => dispatch(writeDocuments()));
