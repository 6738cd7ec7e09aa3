import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Preferences } from '@/domain/preferences';

import { type Result, wakeConfirmed } from '../actions';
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
  /** What the wake-up screen is about. It stays up after its waking has ended. */
  wakeUp: { view: 'waking'; label: string } | ({ view: 'result'; shownAt: number } & Result) | null;
}

const initialState: Session = {
  status: 'loading',
  preferences: { languageTags: [], uses24hourClock: null, firstWeekday: null, textScale: 1 },
  readProblem: null,
  unsaved: false,
  wakeUp: null,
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
    wakingShown(state, { payload: label }: PayloadAction<string>) {
      state.wakeUp = { view: 'waking', label };
    },
    wakeUpLeft(state) {
      state.wakeUp = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(wakeConfirmed, (state, { payload }) => {
      state.wakeUp = { view: 'result', shownAt: payload.moment.now, ...payload.result };
    }),
});

export const sessionReducer = slice.reducer;
export const { statusChanged, preferencesRead, readFailed, storingEnded, wakingShown, wakeUpLeft } =
  slice.actions;
