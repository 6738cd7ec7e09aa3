import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Progress } from '@/domain/checks/task';

interface DealtTask extends Progress {
  checkId: string;
}

/** The check's task with its progress, stored apart from the agenda since each key changes it. */
export interface Tasks {
  dealt: DealtTask | null;
  lastSentence: string | null;
}

export const NO_TASKS: Tasks = { dealt: null, lastSentence: null };

const slice = createSlice({
  name: 'tasks',
  initialState: NO_TASKS,
  reducers: {
    tasksLoaded: (_, { payload }: PayloadAction<Tasks>) => payload,
    taskChanged(state, { payload }: PayloadAction<DealtTask>) {
      state.dealt = payload;
      if (payload.task.method === 'type') state.lastSentence = payload.task.sentence;
    },
  },
});

export const tasksReducer = slice.reducer;
export const { tasksLoaded, taskChanged } = slice.actions;
