import type { Billing, Ownership, PurchaseResult, Rating } from '@/ports/billing';

import { createSignal } from './signal';

/**
 * `errorButCharged` reports an error for a purchase that went through. `chargedThenOffline` does
 * the same, and then cannot be reached.
 */
type StoreAnswer = PurchaseResult | 'errorButCharged' | 'chargedThenOffline' | 'offline';

export interface AppStoreState {
  ownership: Ownership;
  answer: StoreAnswer;
  ratingRequests: number;
}

export const newAppStoreState = (): AppStoreState => ({
  ownership: 'notOwned',
  answer: 'success',
  ratingRequests: 0,
});

/** The app store: its billing and its rating prompt. */
export function createAppStore(state: AppStoreState) {
  const changed = createSignal();
  const ratingRequested = createSignal();

  async function online<T>(answer: () => T) {
    if (state.answer === 'offline') throw new Error('The store cannot be reached');
    return answer();
  }

  const billing: Billing = {
    getState: () => online(() => state.ownership),
    getPrice: () => online(() => '$9.99'),
    restore: () => online(() => state.ownership),
    purchase: () =>
      online(() => {
        const { answer } = state;
        if (answer === 'cancelled' || answer === 'error') return answer;
        state.ownership = answer === 'pending' ? 'pending' : 'owned';
        if (answer === 'chargedThenOffline') state.answer = 'offline';
        return answer === 'success' || answer === 'pending' ? answer : 'error';
      }),
    onChanged: changed.subscribe,
  };

  const rating: Rating = {
    async request() {
      state.ratingRequests++;
      ratingRequested.emit();
    },
  };

  return {
    state,
    billing,
    rating,
    onRatingRequested: ratingRequested.subscribe,
    /** An approval or a refund, made outside the app. */
    settle(ownership: Ownership) {
      state.ownership = ownership;
      changed.emit();
    },
  };
}
