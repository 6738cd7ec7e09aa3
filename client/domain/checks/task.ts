import * as v from 'valibot';

import type { CheckMethod } from '../alarms/alarm';
import type { Language } from '../preferences';
import { dealProblems, PROBLEM_COUNT, problemSchema } from './math';
import { pick } from './pick';
import { sentencesIn } from './sentences';
import { SHAKES_NEEDED } from './shake';
import { matchesSentence } from './typing';

/** A check's task and the user's progress. It is stored, so reopening the app keeps both. */
export const checkTaskSchema = v.variant('method', [
  v.object({ method: v.literal('tap') }),
  v.object({
    method: v.literal('math'),
    problems: v.pipe(v.array(problemSchema), v.length(PROBLEM_COUNT)),
  }),
  v.object({
    method: v.literal('type'),
    sentence: v.pipe(v.string(), v.nonEmpty()),
    typed: v.string(),
  }),
  v.object({ method: v.literal('shake'), count: v.pipe(v.number(), v.integer(), v.minValue(0)) }),
]);

export type CheckTask = v.InferOutput<typeof checkTaskSchema>;

interface DealOptions {
  language: Language;
  /** The sentence of the previous Type check, which is never picked twice in a row. */
  lastSentence: string | null;
  random: () => number;
}

export function dealTask(
  method: CheckMethod,
  { language, lastSentence, random }: DealOptions,
): CheckTask {
  switch (method) {
    case 'tap':
      return { method };
    case 'math':
      return { method, problems: dealProblems(random) };
    case 'type': {
      const others = sentencesIn(language).filter((sentence) => sentence !== lastSentence);
      return { method, sentence: pick(others, random), typed: '' };
    }
    case 'shake':
      return { method, count: 0 };
  }
}

/** Whether submitting this task ends its round. For Tap, submitting is enough. */
export function isComplete(task: CheckTask): boolean {
  switch (task.method) {
    case 'tap':
      return true;
    case 'math':
      return task.problems.every(({ solved }) => solved);
    case 'type':
      return matchesSentence(task.typed, task.sentence);
    case 'shake':
      return task.count >= SHAKES_NEEDED;
  }
}

export interface Progress {
  /** From 0. */
  round: number;
  task: CheckTask;
}

/**
 * The progress after submitting a task, or null if the check is passed. A Shake check that became
 * Math for lack of a sensor stays Math.
 */
export function submitTask(
  { round, task }: Progress,
  rounds: number,
  options: Omit<DealOptions, 'lastSentence'>,
): Progress | null {
  if (!isComplete(task)) return { round, task };
  if (round + 1 >= rounds) return null;
  const lastSentence = task.method === 'type' ? task.sentence : null;
  return { round: round + 1, task: dealTask(task.method, { ...options, lastSentence }) };
}
