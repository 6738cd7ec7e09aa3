import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { clockRead, ownershipLearned } from '../actions';

export interface Profile {
  unlocked: boolean;
  onboardingDone: boolean;
  /** Null while no trial has started. */
  installAt: number | null;
  highestClock: number;
  lastReceiptCheck: number | null;
  ratingAsked: boolean;
}

export const NEW_PROFILE: Profile = {
  unlocked: false,
  onboardingDone: false,
  installAt: null,
  highestClock: 0,
  lastReceiptCheck: null,
  ratingAsked: false,
};

const slice = createSlice({
  name: 'profile',
  initialState: NEW_PROFILE,
  reducers: {
    profileLoaded: (_, { payload }: PayloadAction<Profile>) => payload,
    onboardingFinished(state) {
      state.onboardingDone = true;
    },
    ratingRequested(state) {
      state.ratingAsked = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(clockRead, (state, { payload }) => {
        state.highestClock = Math.max(state.highestClock, payload.now);
      })
      .addCase(ownershipLearned, (state, { payload }) => {
        state.unlocked = payload.ownership === 'owned';
        state.lastReceiptCheck = payload.at;
      }),
});

export const profileReducer = slice.reducer;
export const { profileLoaded, onboardingFinished, ratingRequested } = slice.actions;
