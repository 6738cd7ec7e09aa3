import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LastChoices } from '@/domain/alarms/lastChoices';
import { advanceTrialClock, type TrialClock } from '@/domain/trial';

import { clockRead, ownershipLearned } from '../actions';
import { locationErased } from './place';

export interface Profile extends TrialClock {
  unlocked: boolean;
  onboardingDone: boolean;
  /** Null while no trial has started. */
  installAt: number | null;
  lastReceiptCheck: number | null;
  ratingAsked: boolean;
  lastChoices: LastChoices | null;
  rehearsalOffered: boolean;
  /** Storage may still hold the sunrises of format 1, from which a location can be worked out. */
  sunrisesStored: boolean;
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
  sunrisesStored: false,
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
    sunrisesErased(state) {
      state.sunrisesStored = false;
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
      // A damaged profile may have lost the flag, so storage is searched in any case.
      .addCase(locationErased, (state) => {
        state.sunrisesStored = true;
      })
      .addCase(ownershipLearned, (state, { payload }) => {
        state.unlocked = payload.ownership === 'owned';
        state.lastReceiptCheck = payload.at;
      }),
});

export const profileReducer = slice.reducer;
export const {
  profileLoaded,
  onboardingFinished,
  choicesSaved,
  rehearsalShown,
  sunrisesErased,
  ratingRequested,
} = slice.actions;
