import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Readiness } from '@/domain/rings/readiness';
import type { RebookFailure } from '@/domain/rings/report';
import type { PendingRing } from '@/domain/rings/ring';

import { systemObserved } from '../actions';

/** What the phone's scheduler last said. None of it is stored. */
interface SystemState {
  readiness: Readiness | null;
  held: PendingRing[];
  checkedAt: number | null;
  /** How many callers wait for a rebooking pass. Meanwhile a difference is no fault. */
  waiting: number;
  /** How many passes have been asked for. */
  requests: number;
  failure: RebookFailure | null;
  userPresent: boolean;
  fellSilentAt: number | null;
  /** The check whose countdown the app last put on the Lock Screen. */
  countdownFor: string | null;
}

const initialState: SystemState = {
  readiness: null,
  held: [],
  checkedAt: null,
  waiting: 0,
  requests: 0,
  failure: null,
  userPresent: false,
  fellSilentAt: null,
  countdownFor: null,
};

const slice = createSlice({
  name: 'system',
  initialState,
  reducers: {
    userArrived(state) {
      state.userPresent = true;
    },
    ringFellSilent(state, { payload }: PayloadAction<number>) {
      state.fellSilentAt = payload;
    },
    passRequested(state) {
      state.waiting++;
      state.requests++;
    },
    passEnded(state, { payload }: PayloadAction<RebookFailure | null>) {
      state.waiting--;
      state.failure = payload;
    },
    stopFailed(state) {
      state.failure = 'system';
    },
    countdownShown(state, { payload }: PayloadAction<string | null>) {
      state.countdownFor = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(systemObserved, (state, { payload }) => {
      state.readiness = payload.readiness;
      state.held = payload.held;
      state.checkedAt = payload.moment.now;
      if (payload.userPresent) state.userPresent = false;
      if (payload.fellSilentAt === state.fellSilentAt) state.fellSilentAt = null;
    }),
});

export const systemReducer = slice.reducer;
export const { userArrived, ringFellSilent, passRequested, passEnded, stopFailed, countdownShown } =
  slice.actions;
