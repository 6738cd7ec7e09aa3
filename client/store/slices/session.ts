import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { stoppedTestRing } from '@/domain/checks/rehearsal';
import type { Preferences } from '@/domain/preferences';
import { sameValue } from '@/domain/sameValue';
import { isResultStale, type Result } from '@/domain/waking/result';

import { clockRead, systemObserved, wakeConfirmed } from '../actions';
import type { ReadProblem } from '../storage/documentStore';

/** State for this run of the app. It is not stored. */
interface Session {
  /** `loaded` becomes `ready` once the system has been asked whether a morning is live. */
  status: 'loading' | 'loaded' | 'ready' | ReadProblem;
  preferences: Preferences;
  /** A document other than the agenda could not be read. It is left as it is. */
  readProblem: ReadProblem | null;
  /** The last attempt to store failed. */
  unsaved: boolean;
  /** What the wake-up screen is about. It stays up after its waking has ended. */
  wakeUp: { view: 'waking'; label: string } | ({ view: 'result' } & Result) | null;
  /** The test ring stopped last, and whether its practice check is still to be opened. */
  rehearsal: { fireAt: number; due: boolean } | null;
}

const initialState: Session = {
  status: 'loading',
  preferences: { languageTags: [], uses24hourClock: null, firstWeekday: null, textScale: 1 },
  readProblem: null,
  unsaved: false,
  wakeUp: null,
  rehearsal: null,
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
      if (!sameValue(payload, state.preferences)) state.preferences = payload;
    },
    readFailed(state, { payload }: PayloadAction<ReadProblem>) {
      state.readProblem = payload;
    },
    storingEnded(state, { payload }: PayloadAction<{ stored: boolean }>) {
      state.unsaved = !payload.stored;
    },
    wakingShown(state, { payload: label }: PayloadAction<string>) {
      state.wakeUp = { view: 'waking', label };
    },
    wakeUpLeft(state) {
      state.wakeUp = null;
    },
    rehearsalHandled({ rehearsal }) {
      if (rehearsal) rehearsal.due = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(wakeConfirmed, (state, { payload }) => {
        state.wakeUp = { view: 'result', ...payload.result };
      })
      .addCase(clockRead, (state, { payload: { now } }) => {
        if (state.wakeUp?.view === 'result' && isResultStale(state.wakeUp, now))
          state.wakeUp = null;
      })
      .addCase(systemObserved, (state, { payload }) => {
        const ring = stoppedTestRing(payload.entries, payload.moment.now);
        if (ring && ring.fireAt !== state.rehearsal?.fireAt)
          state.rehearsal = { fireAt: ring.fireAt, due: true };
      }),
});

export const sessionReducer = slice.reducer;
export const {
  statusChanged,
  preferencesRead,
  readFailed,
  storingEnded,
  wakingShown,
  wakeUpLeft,
  rehearsalHandled,
} = slice.actions;
