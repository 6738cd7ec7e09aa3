import type { Ownership, PurchaseResult } from '@/ports/billing';

import { ownershipLearned } from '../actions';
import { selectIsLoaded } from '../selectors/session';
import type { AsyncThunk, Thunk } from '../state';

const learn =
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
    // A purchase made while the store was thinking is newer than its answer.
    if (!unlocked && getState().profile.unlocked) return 'owned';
    if (ownership) dispatch(learn(ownership));
    return ownership;
  };

export const refreshOwnership = () => askStore('getState');
export const restorePurchase = () => askStore('restore');

export const purchase =
  (): AsyncThunk<PurchaseResult> =>
  async (dispatch, _, { billing }) => {
    const result = await billing.purchase().catch(() => 'error' as const);
    if (result === 'success') dispatch(learn('owned'));
    if (result === 'pending') dispatch(learn('pending'));
    if (result !== 'error') return result;

    // Stores report errors for purchases that went through, and "nothing was charged" must be true.
    const ownership = await dispatch(refreshOwnership());
    if (ownership === 'owned') return 'success';
    return ownership === 'pending' ? 'pending' : 'error';
  };
