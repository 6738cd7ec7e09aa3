import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Morning } from '@/domain/waking/morning';
import type { Preferences } from '@/domain/preferences';

import { ownershipLearned, wakeConfirmed } from '../actions';
import type { ReadProblem } from '../storage/documentStore';

/** What holds for this run of the app only. */
interface Session {
  /** `loaded` becomes `ready` once the system has been asked whether a morning is live. */
  status: 'loading' | 'loaded' | 'ready' | ReadProblem;
  preferences: Preferences;
  /** A document other than the agenda could not be read. It is left as it is. */
  readProblem: ReadProblem | null;
  /** The last attempt to store failed. */
  unsaved: boolean;
  purchasePending: boolean;
  /** The morning whose check the user is on, or has just seen run out. */
  watched: Morning | null;
  /** The event that the result screen shows. */
  resultId: string | null;
}

const initialState: Session = {
  status: 'loading',
  preferences: { languageTags: [], uses24hourClock: null, firstWeekday: null, textScale: 1 },
  readProblem: null,
  unsaved: false,
  purchasePending: false,
  watched: null,
  resultId: null,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    statusChanged(state, { payload }: PayloadAction<Session['status']>) {
      state.status = payload;
    },
    preferencesRead(state, { payload }: PayloadAction<Preferences>) {
      // A new object would render every screen again on each resume.
      if (JSON.stringify(payload) !== JSON.stringify(state.preferences))
        state.preferences = payload;
    },
    readFailed(state, { payload }: PayloadAction<ReadProblem>) {
      state.readProblem = payload;
    },
    storingEnded(state, { payload }: PayloadAction<{ stored: boolean }>) {
      state.unsaved = !payload.stored;
    },
    morningWatched(state, { payload }: PayloadAction<Morning>) {
      state.watched = payload;
      state.resultId = null;
    },
    wakeUpLeft(state) {
      state.watched = null;
      state.resultId = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(wakeConfirmed, (state, { payload }) => {
        state.watched = null;
        state.resultId = payload.morningId;
      })
      .addCase(ownershipLearned, (state, { payload }) => {
        state.purchasePending = payload.ownership === 'pending';
      }),
});

export const sessionReducer = slice.reducer;
export const {
  statusChanged,
  preferencesRead,
  readFailed,
  storingEnded,
  morningWatched,
  wakeUpLeft,
} = slice.actions;
