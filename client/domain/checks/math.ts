import * as v from 'valibot';

import { wholeNumber } from '../fields';
import { pick } from './pick';

export const PROBLEM_COUNT = 3;

const OPERATORS = ['+', '−', '×'] as const;
const operandField = wholeNumber({ min: 2, max: 99 });

export const problemSchema = v.object({
  left: operandField,
  operator: v.picklist(OPERATORS),
  right: operandField,
  solved: v.boolean(),
});

export type Problem = v.InferOutput<typeof problemSchema>;
export type Verdict = 'right' | 'wrong' | 'empty';

const numbers = (min: number, max: number) =>
  Array.from({ length: max - min + 1 }, (_, index) => min + index);

interface Operation {
  lefts: () => number[];
  /** Always more than `PROBLEM_COUNT` of them, so that one is left once repeats are ruled out. */
  rights: (left: number) => number[];
  apply: (left: number, right: number) => number;
}

const twoDigits = () => numbers(10, 99);
const factors = () => numbers(2, 9);

const OPERATIONS: Record<Problem['operator'], Operation> = {
  '+': { lefts: twoDigits, rights: twoDigits, apply: (left, right) => left + right },
  '−': {
    lefts: () => numbers(20, 99),
    rights: (left) => numbers(10, left - 1),
    apply: (left, right) => left - right,
  },
  '×': { lefts: factors, rights: factors, apply: (left, right) => left * right },
};

export const answerTo = ({ left, operator, right }: Problem) =>
  OPERATIONS[operator].apply(left, right);

/** Its answer is none of the others', which also rules out 7 × 8 beside 8 × 7. */
function dealProblem(others: readonly Problem[], random: () => number): Problem {
  const taken = others.map(answerTo);
  const operator = pick(OPERATORS, random);
  const { lefts, rights } = OPERATIONS[operator];
  const left = pick(lefts(), random);
  const fresh = rights(left)
    .map((right) => ({ left, operator, right, solved: false }))
    .filter((problem) => !taken.includes(answerTo(problem)));
  return pick(fresh, random);
}

export function dealProblems(random: () => number): Problem[] {
  const problems: Problem[] = [];
  while (problems.length < PROBLEM_COUNT) problems.push(dealProblem(problems, random));
  return problems;
}

/**
 * A right answer solves its problem and a wrong one replaces it. With nothing typed, or no open
 * problem at `index`, there is nothing to judge, so a double tap cannot undo a solved problem.
 */
export function submitAnswer(
  problems: Problem[],
  index: number,
  typed: string,
  random: () => number,
): { verdict: Verdict; problems: Problem[] } {
  const problem = problems[index];
  // Chinese and Korean keyboards can be set to type full-width digits.
  const answer = typed.normalize('NFKC').trim();
  if (!problem || problem.solved || answer === '') return { verdict: 'empty', problems };

  const right = /^\d+$/.test(answer) && Number(answer) === answerTo(problem);
  const next = right ? { ...problem, solved: true } : dealProblem(problems, random);
  return {
    verdict: right ? 'right' : 'wrong',
    problems: problems.map((other, position) => (position === index ? next : other)),
  };
}
