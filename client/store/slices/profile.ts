import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LastChoices } from '@/domain/alarms/lastChoices';
import { advanceTrialClock, type TrialClock } from '@/domain/trial';

import { clockRead, ownershipLearned } from '../actions';

export interface Profile extends TrialClock {
  unlocked: boolean;
  onboardingDone: boolean;
  /** Null while no trial has started. */
  installAt: number | null;
  lastReceiptCheck: number | null;
  ratingAsked: boolean;
  lastChoices: LastChoices | null;
  rehearsalOffered: boolean;
}

export const NEW_PROFILE: Profile = {
  unlocked: false,
  onboardingDone: false,
  installAt: null,
  highestClock: 0,
  lastClock: null,
  lastReceiptCheck: null,
  ratingAsked: false,
  lastChoices: null,
  rehearsalOffered: false,
};

const slice = createSlice({
  name: 'profile',
  initialState: NEW_PROFILE,
  reducers: {
    profileLoaded: (_, { payload }: PayloadAction<Profile>) => payload,
    onboardingFinished(state) {
      state.onboardingDone = true;
    },
    choicesSaved(state, { payload }: PayloadAction<LastChoices>) {
      state.lastChoices = payload;
    },
    rehearsalShown(state) {
      state.rehearsalOffered = true;
    },
    ratingRequested(state) {
      state.ratingAsked = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(clockRead, (state, { payload }) => {
        Object.assign(state, advanceTrialClock(state, payload.now));
      })
      .addCase(ownershipLearned, (state, { payload }) => {
        state.unlocked = payload.ownership === 'owned';
        state.lastReceiptCheck = payload.at;
      }),
});

export const profileReducer = slice.reducer;
export const { profileLoaded, onboardingFinished, choicesSaved, rehearsalShown, ratingRequested } =
  slice.actions;
