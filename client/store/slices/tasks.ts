import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CheckTask } from '@/domain/checks/task';

interface DealtTask {
  checkId: string;
  task: CheckTask;
}

/**
 * The task of each check with its progress, stored apart from the agenda since it changes by the
 * key press.
 */
export interface Tasks {
  dealt: DealtTask[];
  lastSentence: string | null;
}

export const NO_TASKS: Tasks = { dealt: [], lastSentence: null };

const slice = createSlice({
  name: 'tasks',
  initialState: NO_TASKS,
  reducers: {
    tasksLoaded: (_, { payload }: PayloadAction<Tasks>) => payload,
    taskDealt(state, { payload }: PayloadAction<DealtTask & { openCheckIds: string[] }>) {
      const { checkId, task, openCheckIds } = payload;
      state.dealt = state.dealt.filter((one) => openCheckIds.includes(one.checkId));
      state.dealt.push({ checkId, task });
      if (task.method === 'type') state.lastSentence = task.sentence;
    },
    taskChanged(state, { payload }: PayloadAction<DealtTask>) {
      const dealt = state.dealt.find(({ checkId }) => checkId === payload.checkId);
      if (dealt) dealt.task = payload.task;
    },
  },
});

export const tasksReducer = slice.reducer;
export const { tasksLoaded, taskDealt, taskChanged } = slice.actions;
