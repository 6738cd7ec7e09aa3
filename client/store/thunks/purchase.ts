import type { Ownership, PurchaseResult } from '@/ports/billing';

import { ownershipLearned } from '../actions';
import { selectIsLoaded } from '../selectors/session';
import { purchaseLeftUnconfirmed, storeUnreachable } from '../slices/purchase';
import type { AsyncThunk, Thunk } from '../state';

const recordOwnership =
  (ownership: Ownership): Thunk =>
  (dispatch, _, { clock }) =>
    void dispatch(ownershipLearned({ ownership, at: clock.now() }));

/** Null when the store could not be asked. The cached unlock then stands. */
const askStore =
  (question: 'getState' | 'restore'): AsyncThunk<Ownership | null> =>
  async (dispatch, getState, { billing }) => {
    if (!selectIsLoaded(getState())) return null;
    const { unlocked } = getState().profile;
    const ownership = await billing[question]().catch(() => null);
    // A purchase made during the request is newer than its result.
    if (!unlocked && getState().profile.unlocked) return 'owned';
    if (ownership) dispatch(recordOwnership(ownership));
    else dispatch(storeUnreachable());
    return ownership;
  };

export const refreshOwnership = () => askStore('getState');
export const restorePurchase = () => askStore('restore');

export const purchase =
  (): AsyncThunk<PurchaseResult | 'unconfirmed'> =>
  async (dispatch, _, { billing }) => {
    const result = await billing.purchase().catch(() => 'notStarted' as const);
    if (result === 'success') dispatch(recordOwnership('owned'));
    if (result === 'pending') dispatch(recordOwnership('pending'));
    if (result !== 'error' && result !== 'notStarted') return result;

    // Stores report errors for purchases that went through, and "nothing was charged" must be true.
    const ownership = await dispatch(refreshOwnership());
    if (ownership === 'owned') return 'success';
    if (ownership === 'pending') return 'pending';
    if (ownership === 'notOwned' || result === 'notStarted') return 'error';
    dispatch(purchaseLeftUnconfirmed());
    return 'unconfirmed';
  };
