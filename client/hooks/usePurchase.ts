import { useEffect, useState } from 'react';

import type { Ownership } from '@/ports/billing';
import { selectIsLockedOut, selectTrialDaysLeft } from '@/store/selectors/profile';
import { purchase, refreshOwnership, restorePurchase } from '@/store/thunks/purchase';
import { syncClock } from '@/store/thunks/syncClock';

import { useBusy } from './useBusy';
import { usePorts } from './usePorts';
import { useAppDispatch, useAppSelector } from './useStore';

export function useTrial() {
  const dispatch = useAppDispatch();
  return {
    unlocked: useAppSelector((state) => state.profile.unlocked),
    unsettled: useAppSelector((state) => state.purchase.unsettled),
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
  const reachable = useAppSelector((state) => state.purchase.reachable);
  const [busy, run] = useBusy();
  const [answer, setAnswer] = useState<Ownership | 'unreachable' | 'error' | null>(null);
  return {
    busy,
    /** The app store's last answer, if it should be shown. */
    answer: busy || (answer === 'unreachable' && reachable) ? null : answer,
    buy: () =>
      run(async () => setAnswer((await dispatch(purchase())) === 'error' ? 'error' : null)),
    /** Asks about a purchase that could not be confirmed. */
    checkAgain: () =>
      run(async () =>
        setAnswer((await dispatch(refreshOwnership())) === 'notOwned' ? 'error' : null),
      ),
    restore: () => run(async () => setAnswer((await dispatch(restorePurchase())) ?? 'unreachable')),
    forgetAnswer: () => setAnswer(null),
  };
}

/** Null until it has loaded. A failed request is retried after each ownership check. */
export function usePrice() {
  const { billing } = usePorts();
  const answeredAt = useAppSelector((state) => state.profile.lastReceiptCheck);
  const unlocked = useAppSelector((state) => state.profile.unlocked);
  const [price, setPrice] = useState<string | null>(null);
  const needed = price === null && !unlocked;
  useEffect(() => {
    if (needed) billing.getPrice().then(setPrice, () => setPrice(null));
  }, [billing, needed, answeredAt]);
  return price;
}
