import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { Readiness } from '@/domain/rings/readiness';
import type { RebookFailure } from '@/domain/rings/report';
import type { Firing, PendingRing } from '@/domain/rings/ring';
import { sameValue } from '@/domain/sameValue';
import type { Moment } from '@/domain/time';

import { systemObserved } from '../actions';

/** The latest reading of the phone's scheduler. It is not stored. */
interface SystemState {
  readiness: Readiness | null;
  rings: PendingRing[];
  sounding: Firing[];
  /** When it was read. The plan is made for this moment. */
  checked: Moment | null;
  /** A rebooking pass is under way, so a difference is no fault yet. */
  rebooking: boolean;
  failure: RebookFailure | null;
}

const initialState: SystemState = {
  readiness: null,
  rings: [],
  sounding: [],
  checked: null,
  rebooking: false,
  failure: null,
};

/** An equal value keeps its identity, so that nothing renders again. */
const keepIfSame = <T>(old: T, fresh: T) => (sameValue(old, fresh) ? old : fresh);

function keepSameRings(old: PendingRing[], fresh: PendingRing[]) {
  const byId = new Map(old.map((ring) => [ring.systemId, ring]));
  const rings = fresh.map((ring) => keepIfSame(byId.get(ring.systemId) ?? ring, ring));
  return keepIfSame(old, rings);
}

const slice = createSlice({
  name: 'system',
  initialState,
  reducers: {
    passRequested(state) {
      state.rebooking = true;
    },
    passEnded(state, { payload }: PayloadAction<Pick<SystemState, 'failure' | 'rebooking'>>) {
      Object.assign(state, payload);
    },
    stopFailed(state) {
      state.failure = 'system';
    },
  },
  extraReducers: (builder) =>
    builder.addCase(systemObserved, (draft, { payload }) => {
      const state = original(draft) ?? draft;
      return {
        ...state,
        readiness: keepIfSame(state.readiness, payload.readiness),
        rings: keepSameRings(state.rings, payload.rings),
        sounding: keepIfSame(state.sounding, payload.sounding),
        checked: payload.moment,
      };
    }),
});

export const systemReducer = slice.reducer;
export const { passRequested, passEnded, stopFailed } = slice.actions;
