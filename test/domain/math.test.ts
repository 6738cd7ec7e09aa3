import * as fc from 'fast-check';
import * as v from 'valibot';

import { dealProblems, type Problem, problemSchema, submitAnswer } from '@/domain/checks/math';

import { randomSource, SEEDED } from '../support/random';

const solve = ({ left, operator, right }: Problem) =>
  ({ '+': left + right, '−': left - right, '×': left * right })[operator];

function expectFair(problems: Problem[]) {
  const [sum, difference] = problems;
  expect(problems.map(({ operator }) => operator)).toEqual([...'+−×']);
  expect((sum.left % 10) + (sum.right % 10)).toBeGreaterThan(9);
  expect(difference.left % 10).toBeLessThan(difference.right % 10);
  expect(new Set(problems.map(solve)).size).toBe(3);
  for (const problem of problems) {
    expect(`${problem.left}${problem.operator}${problem.right}`).toMatch(
      /^(\d\d[+−]\d\d|[6-9]×[6-9])$/,
    );
    expect(solve(problem)).toBeGreaterThan(10);
    expect(v.is(problemSchema, problem)).toBe(true);
    expect(problem.solved).toBe(false);
  }
}

describe('dealProblems', () => {
  it('deals a sum with a carry, a difference with a borrow and a product of 6 to 9', () => {
    fc.assert(
      fc.property(randomSource, (random) => expectFair(dealProblems(random))),
      SEEDED,
    );
  });

  it('deals every product, and a wide range of sums and differences', () => {
    const rounds = fc.sample(randomSource, { ...SEEDED, numRuns: 300 }).map(dealProblems);
    const kinds = (index) => new Set(rounds.map((round) => JSON.stringify(round[index]))).size;
    expect(Math.min(kinds(0), kinds(1))).toBeGreaterThan(100);
    expect(kinds(2)).toBe(16);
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

  it.each(['56', '056', ' 56 ', '５６', '٥٦', '۵۶', '५६', '๕๖', '\u3000５6\u00a0'])(
    'takes "%s" for 56',
    (typed) => {
      expect(submit(0, typed).grade).toBe('right');
    },
  );

  it.each(['57', '560', '5 6', '56.0', '-56', '0x38', '5.6e1', '56a'])(
    'refuses "%s" for 56',
    (typed) => {
      expect(submit(0, typed).grade).toBe('wrong');
    },
  );

  it.each(['', ' ', '\u3000'])('does not read an empty field ("%s") as 0', (typed) => {
    expect(submit(2, typed)).toEqual({ grade: 'empty', problems });
  });

  it.each([1, 3, -1])('changes nothing when position %d has no open problem', (index) => {
    expect(submit(index, '1')).toEqual({ grade: 'empty', problems });
  });

  it('solves the answered problem alone', () => {
    fc.assert(
      fc.property(randomSource, fc.nat(2), (random, index) => {
        const dealt = dealProblems(random);
        expect(submitAnswer(dealt, index, `${solve(dealt[index]!)}`, random)).toEqual({
          grade: 'right',
          problems: dealt.with(index, { ...dealt[index]!, solved: true }),
        });
      }),
      SEEDED,
    );
  });

  it('replaces a wrongly answered problem alone, with another of its kind', () => {
    fc.assert(
      fc.property(randomSource, fc.nat(2), (random, index) => {
        const dealt = dealProblems(random);
        const answer = solve(dealt[index]!);
        const result = submitAnswer(dealt, index, `${answer + 1}`, random);
        expect(result.grade).toBe('wrong');
        expect(solve(result.problems[index]!)).not.toBe(answer);
        expect(result.problems.toSpliced(index, 1)).toEqual(dealt.toSpliced(index, 1));
        expectFair(result.problems);
      }),
      SEEDED,
    );
  });
});
