import * as v from 'valibot';

import { asciiDigits } from '../digits';
import { wholeNumber } from '../fields';
import { numbersIn, type Range } from '../range';
import { pick } from './pick';

const OPERATORS = ['+', '−', '×'] as const;
export const PROBLEM_COUNT = OPERATORS.length;

const operandField = wholeNumber({ min: 2, max: 99 });

export const problemSchema = v.object({
  left: operandField,
  operator: v.picklist(OPERATORS),
  right: operandField,
  solved: v.boolean(),
});

export type Problem = v.InferOutput<typeof problemSchema>;
export type Grade = 'right' | 'wrong' | 'empty';

interface Operation {
  operands: Range;
  /** Whether the pair is hard enough. */
  qualifies(left: number, right: number): boolean;
  apply(left: number, right: number): number;
}

const TWO_DIGITS = { min: 10, max: 99 };

/** A sum with a carry, a two-digit difference with a borrow, and a product of 6 to 9. */
const OPERATIONS: Record<Problem['operator'], Operation> = {
  '+': {
    operands: TWO_DIGITS,
    qualifies: (left, right) => (left % 10) + (right % 10) >= 10,
    apply: (left, right) => left + right,
  },
  '−': {
    operands: TWO_DIGITS,
    qualifies: (left, right) => left % 10 < right % 10 && left - right > 10,
    apply: (left, right) => left - right,
  },
  '×': {
    operands: { min: 6, max: 9 },
    qualifies: () => true,
    apply: (left, right) => left * right,
  },
};

export const answerTo = ({ left, operator, right }: Problem) =>
  OPERATIONS[operator].apply(left, right);

/** Its answer is none of the others', so 7 × 8 is never replaced by 8 × 7. */
function dealProblem(operator: Problem['operator'], others: Problem[], random: () => number) {
  const taken = others.map(answerTo);
  const { operands, qualifies, apply } = OPERATIONS[operator];
  const fits = (left: number, right: number) =>
    qualifies(left, right) && !taken.includes(apply(left, right));
  const all = numbersIn(operands);
  const lefts = all.filter((one) => all.some((other) => fits(one, other)));
  const left = pick(lefts, random);
  const rights = all.filter((other) => fits(left, other));
  return { left, operator, right: pick(rights, random), solved: false };
}

/** One round: a problem for each operator. */
export function dealProblems(random: () => number): Problem[] {
  const problems: Problem[] = [];
  for (const operator of OPERATORS) problems.push(dealProblem(operator, problems, random));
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
): { grade: Grade; problems: Problem[] } {
  const problem = problems[index];
  const answer = asciiDigits(typed).trim();
  if (!problem || problem.solved || answer === '') return { grade: 'empty', problems };

  const right = /^\d+$/.test(answer) && Number(answer) === answerTo(problem);
  const next = right
    ? { ...problem, solved: true }
    : dealProblem(problem.operator, problems, random);
  return {
    grade: right ? 'right' : 'wrong',
    problems: problems.map((other, position) => (position === index ? next : other)),
  };
}
