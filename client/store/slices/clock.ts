import { createReducer } from '@reduxjs/toolkit';

import type { Moment } from '@/domain/time';

import { clockRead } from '../actions';

/** The last reading of the phone's clock. */
export const clockReducer = createReducer<Moment>({ now: 0, zone: 'UTC' }, (builder) =>
  builder.addCase(clockRead, (state, { payload }) => void Object.assign(state, payload)),
);
