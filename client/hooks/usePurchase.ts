import { useEffect, useState } from 'react';

import type { Ownership } from '@/ports/billing';
import { selectIsLockedOut, selectTrialDaysLeft } from '@/store/selectors/profile';
import { purchase, restorePurchase } from '@/store/thunks/purchase';
import { syncClock } from '@/store/thunks/syncClock';

import { useBusy } from './useBusy';
import { usePorts } from './usePorts';
import { useAppDispatch, useAppSelector } from './useStore';

export function useTrial() {
  const dispatch = useAppDispatch();
  return {
    unlocked: useAppSelector((state) => state.profile.unlocked),
    pending: useAppSelector((state) => state.session.purchasePending),
    daysLeft: useAppSelector(selectTrialDaysLeft),
    lockedOut: useAppSelector(selectIsLockedOut),
    /** Reads the clock first, since the trial can end while the app is open. */
    checkLockedOut: () =>
      dispatch((_, getState) => {
        dispatch(syncClock());
        return selectIsLockedOut(getState());
      }),
  };
}

export function usePurchase() {
  const dispatch = useAppDispatch();
  const [busy, run] = useBusy();
  const [answer, setAnswer] = useState<Ownership | 'unreachable' | 'error' | null>(null);
  return {
    busy,
    /** What the store said last, where that needs telling. */
    answer: busy ? null : answer,
    buy: () =>
      run(async () => setAnswer((await dispatch(purchase())) === 'error' ? 'error' : null)),
    restore: () => run(async () => setAnswer((await dispatch(restorePurchase())) ?? 'unreachable')),
    forgetAnswer: () => setAnswer(null),
  };
}

/** Null until the store has named it. Its own sheet shows the price in any case. */
export function usePrice() {
  const { billing } = usePorts();
  const [price, setPrice] = useState<string | null>(null);
  useEffect(() => {
    billing.getPrice().then(setPrice, () => setPrice(null));
  }, [billing]);
  return price;
}
