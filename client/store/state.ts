import { combineReducers, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { RebookFailure } from '@/domain/rings/report';
import type { Ports } from '@/ports';

import type { Queue } from './queue';
import { agendaReducer } from './slices/agenda';
import { clockReducer } from './slices/clock';
import { historyReducer } from './slices/history';
import { placeReducer } from './slices/place';
import { profileReducer } from './slices/profile';
import { purchaseReducer } from './slices/purchase';
import { sessionReducer } from './slices/session';
import { systemReducer } from './slices/system';
import { tasksReducer } from './slices/tasks';
import type { DocumentStore } from './storage/documentStore';

export const rootReducer = combineReducers({
  agenda: agendaReducer,
  clock: clockReducer,
  history: historyReducer,
  place: placeReducer,
  profile: profileReducer,
  purchase: purchaseReducer,
  session: sessionReducer,
  system: systemReducer,
  tasks: tasksReducer,
});

export type RootState = ReturnType<typeof rootReducer>;

/** With `userArrived`, a ring that has fallen silent unanswered counts as stopped. */
export type RebookReason = 'userArrived' | 'command' | 'ring' | 'timer';

export interface Services extends Ports {
  documents: DocumentStore;
  loadQueue: Queue<void>;
  storeQueue: Queue<boolean>;
  rebookQueue: Queue<RebookFailure | null, RebookReason>;
}

export type Thunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AsyncThunk<Result = void> = Thunk<Promise<Result>>;
