import * as fc from 'fast-check';
import * as v from 'valibot';

import { CHECK_METHODS } from '@/domain/alarms/alarm';
import { dealProblems } from '@/domain/checks/math';
import { sentencesIn } from '@/domain/checks/sentences';
import { checkTaskSchema, dealTask, isComplete, submitTask } from '@/domain/checks/task';
import { LANGUAGES } from '@/domain/preferences';

import { randomSource, SEEDED } from '../support/random';

describe('dealTask', () => {
  it.each(CHECK_METHODS)('deals a fresh %s task that survives being stored', (method) => {
    fc.assert(
      fc.property(fc.constantFrom(...LANGUAGES), randomSource, (language, random) => {
        const task = dealTask(method, { language, lastSentence: null, random });
        expect(task.method).toBe(method);
        expect(isComplete(task)).toBe(method === 'tap');
        expect(v.parse(checkTaskSchema, JSON.parse(JSON.stringify(task)))).toEqual(task);
      }),
      SEEDED,
    );
  });

  it.each(LANGUAGES)('can deal every sentence in %s but the last one', (language) => {
    const sentences = sentencesIn(language);
    for (const lastSentence of sentences) {
      const dealt = Array.from({ length: 100 }, (_, step) => {
        const task = dealTask('type', { language, lastSentence, random: () => step / 100 });
        return task.method === 'type' && task.sentence;
      });
      expect([...new Set(dealt)]).toEqual(sentences.filter((other) => other !== lastSentence));
    }
  });
});

describe('isComplete', () => {
  it('needs all three problems solved', () => {
    const solving = (count: number) =>
      dealProblems(() => 0.5).map((problem, index) => ({ ...problem, solved: index < count }));
    expect(isComplete({ method: 'math', problems: solving(2) })).toBe(false);
    expect(isComplete({ method: 'math', problems: solving(3) })).toBe(true);
  });

  it('needs the sentence with its final mark', () => {
    const task = { method: 'type', sentence: 'The sun is up.' } as const;
    expect(isComplete({ ...task, typed: 'the sun is up' })).toBe(false);
    expect(isComplete({ ...task, typed: 'the sun is up.' })).toBe(true);
  });

  it('needs fifteen shakes', () => {
    expect(isComplete({ method: 'shake', count: 14 })).toBe(false);
    expect(isComplete({ method: 'shake', count: 15 })).toBe(true);
  });
});

describe('submitTask', () => {
  const options = { language: 'en', random: () => 0 } as const;
  const shakes = (round, count) => ({ round, task: { method: 'shake', count } }) as const;

  it('keeps an unfinished round, deals the next, and passes after the last', () => {
    expect(submitTask(shakes(0, 14), 2, options)).toEqual(shakes(0, 14));
    expect(submitTask(shakes(0, 15), 2, options)).toEqual(shakes(1, 0));
    expect(submitTask(shakes(1, 15), 2, options)).toBeNull();
  });

  it('deals another sentence for the next round', () => {
    const [first, second] = sentencesIn('en');
    const task = { method: 'type', sentence: first, typed: first } as const;
    expect(submitTask({ round: 0, task }, 2, options).task).toMatchObject({ sentence: second });
  });
});

test.each([
  { method: 'math', problems: [] },
  { method: 'type', sentence: '', typed: '' },
  { method: 'shake', count: -1 },
  { method: 'whistle' },
])('the damaged task %j is not accepted from storage', (task) => {
  expect(v.is(checkTaskSchema, task)).toBe(false);
});
