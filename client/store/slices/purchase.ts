import { createSlice } from '@reduxjs/toolkit';

import { ownershipLearned } from '../actions';

/** What the app store has said in this run. The unlock itself is stored in the profile. */
interface Purchase {
  /** `unconfirmed`: the store reported an error, and could not be asked whether it had charged. */
  unsettled: 'pending' | 'unconfirmed' | null;
  /** The last request to the app store succeeded. */
  reachable: boolean;
}

const initialState: Purchase = { unsettled: null, reachable: true };

const slice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    storeUnreachable(state) {
      state.reachable = false;
    },
    purchaseLeftUnconfirmed(state) {
      state.unsettled = 'unconfirmed';
    },
  },
  extraReducers: (builder) =>
    builder.addCase(ownershipLearned, (state, { payload }) => {
      state.unsettled = payload.ownership === 'pending' ? 'pending' : null;
      state.reachable = true;
    }),
});

export const purchaseReducer = slice.reducer;
export const { storeUnreachable, purchaseLeftUnconfirmed } = slice.actions;
