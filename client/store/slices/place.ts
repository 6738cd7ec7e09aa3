import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SavedLocation } from '@/domain/sun/place';

/** Stored under a key of its own, so that no copy of another damaged document holds it. */
export interface PlaceState {
  location: SavedLocation | null;
}

export const NO_PLACE: PlaceState = { location: null };

const slice = createSlice({
  name: 'place',
  initialState: NO_PLACE,
  reducers: {
    placeChanged: (_, { payload }: PayloadAction<PlaceState>) => payload,
    locationErased: () => NO_PLACE,
  },
});

export const placeReducer = slice.reducer;
export const { placeChanged, locationErased } = slice.actions;
