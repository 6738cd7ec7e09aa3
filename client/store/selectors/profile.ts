import { TRIAL_DAYS, trialDaysLeft } from '@/domain/trial';

import type { RootState } from '../state';

export const selectTrialDaysLeft = ({ profile }: RootState) =>
  profile.installAt === null ? TRIAL_DAYS : trialDaysLeft(profile.installAt, profile.highestClock);

export const selectIsLockedOut = (state: RootState) =>
  !state.profile.unlocked && selectTrialDaysLeft(state) === 0;
