import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WakeEvent } from '@/domain/record/wakeEvent';

import { monthFiled } from '../actions';
import type { ReadProblem } from '../storage/documentStore';

/** The stored record. A month is read only when something needs it. */
interface History {
  months: Record<string, WakeEvent[]>;
  /** The stored months not read yet, newest first. */
  unread: string[];
  /** The months that could not be read. Each resume tries them again. */
  failed: Record<string, ReadProblem>;
  /** Months that lost a record, to be written again without it. */
  damaged: string[];
}

interface MonthReading {
  month: string;
  events: WakeEvent[];
  damaged: boolean;
  problem: ReadProblem | null;
}

const initialState: History = { months: {}, unread: [], failed: {}, damaged: [] };

const slice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    monthsListed(state, { payload }: PayloadAction<string[]>) {
      state.unread = [...payload].sort().reverse();
    },
    monthsRead(state, { payload }: PayloadAction<MonthReading[]>) {
      state.unread = state.unread.filter(
        (unread) => !payload.some(({ month }) => month === unread),
      );
      for (const { month, events, damaged, problem } of payload) {
        if (problem) {
          state.failed[month] = problem;
          continue;
        }
        delete state.failed[month];
        state.months[month] = events;
        if (damaged) state.damaged.push(month);
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(monthFiled, (state, { payload }) => {
      state.months[payload.month] = payload.events;
      state.damaged = state.damaged.filter((month) => month !== payload.month);
    }),
});

export const historyReducer = slice.reducer;
export const { monthsListed, monthsRead } = slice.actions;
