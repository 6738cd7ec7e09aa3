import * as fc from 'fast-check';
import * as v from 'valibot';

import { dealProblems, type Problem, problemSchema, submitAnswer } from '@/domain/checks/math';

import { randomSource, SEEDED } from '../support/random';

const solve = ({ left, operator, right }: Problem) =>
  ({ '+': left + right, '−': left - right, '×': left * right })[operator];

function expectFair(problems: Problem[]) {
  expect(problems).toHaveLength(3);
  expect(new Set(problems.map(solve)).size).toBe(3);
  for (const problem of problems) {
    expect(`${problem.left}${problem.operator}${problem.right}`).toMatch(
      /^(\d\d[+−]\d\d|[2-9]×[2-9])$/,
    );
    expect(solve(problem)).toBeGreaterThan(0);
    expect(v.is(problemSchema, problem)).toBe(true);
    expect(problem.solved).toBe(false);
  }
}

describe('dealProblems', () => {
  it('deals three different problems with no negative answer and no times 0 or 1', () => {
    fc.assert(
      fc.property(randomSource, (random) => expectFair(dealProblems(random))),
      SEEDED,
    );
  });

  it('uses all three operators', () => {
    const dealt = fc.sample(randomSource, SEEDED).flatMap(dealProblems);
    expect(new Set(dealt.map(({ operator }) => operator))).toEqual(new Set('+−×'));
  });

  it.each([0, 0.5, 1])('still deals when random is stuck at %d', (value) => {
    expectFair(dealProblems(() => value));
  });
});

describe('submitAnswer', () => {
  const problems: Problem[] = [
    { left: 7, operator: '×', right: 8, solved: false },
    { left: 45, operator: '−', right: 12, solved: true },
    { left: 30, operator: '−', right: 30, solved: false },
  ];
  const submit = (index: number, typed: string) => submitAnswer(problems, index, typed, () => 0.3);

  it.each(['56', '056', ' 56 ', '５６', '\u3000５6\u00a0'])('takes "%s" for 56', (typed) => {
    expect(submit(0, typed).verdict).toBe('right');
  });

  it.each(['57', '560', '5 6', '56.0', '-56', '0x38', '5.6e1', '56a'])(
    'refuses "%s" for 56',
    (typed) => {
      expect(submit(0, typed).verdict).toBe('wrong');
    },
  );

  it.each(['', ' ', '\u3000'])('does not read an empty field ("%s") as 0', (typed) => {
    expect(submit(2, typed)).toEqual({ verdict: 'empty', problems });
  });

  it.each([1, 3, -1])('changes nothing when position %d has no open problem', (index) => {
    expect(submit(index, '1')).toEqual({ verdict: 'empty', problems });
  });

  it('solves the answered problem alone', () => {
    fc.assert(
      fc.property(randomSource, fc.nat(2), (random, index) => {
        const dealt = dealProblems(random);
        expect(submitAnswer(dealt, index, `${solve(dealt[index]!)}`, random)).toEqual({
          verdict: 'right',
          problems: dealt.with(index, { ...dealt[index]!, solved: true }),
        });
      }),
      SEEDED,
    );
  });

  it('replaces a wrongly answered problem alone, with a different one', () => {
    fc.assert(
      fc.property(randomSource, fc.nat(2), (random, index) => {
        const dealt = dealProblems(random);
        const answer = solve(dealt[index]!);
        const result = submitAnswer(dealt, index, `${answer + 1}`, random);
        expect(result.verdict).toBe('wrong');
        expect(solve(result.problems[index]!)).not.toBe(answer);
        expect(result.problems.toSpliced(index, 1)).toEqual(dealt.toSpliced(index, 1));
        expectFair(result.problems);
      }),
      SEEDED,
    );
  });
});
