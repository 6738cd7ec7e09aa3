/** [PHONE=ios] npm run soak -- [--lives 20000] [--seed 1] [--jobs 2]. Job n uses seed + n. */
import { fork } from 'node:child_process';
import { parseArgs } from 'node:util';

import * as fc from 'fast-check';

import { live } from './live';
import type { Counts } from './oracle/verdicts';
import { type Life, lives } from './steps';

interface Share {
  lived: number;
  counts: Counts;
  /** The breach, with the shortest life found to show it. */
  report?: string;
}

const { values } = parseArgs({
  options: {
    lives: { type: 'string', default: '20000' },
    seed: { type: 'string', default: String(Date.now() % 1e9) },
    jobs: { type: 'string', default: '2' },
  },
});
const [total, seed, jobs] = [values.lives, values.seed, values.jobs].map(Number);

const describe = ({ episodes, ...beginning }: Life) =>
  [beginning, ...episodes.flat()]
    .map((step) => JSON.stringify(step).replaceAll('"', ''))
    .join('\n');

const breachIn = (life: Life) => live(life, {}).catch((error) => error);

/** Drops each step that the breach does not need. fast-check's own shrinking takes many minutes. */
async function shorten(life: Life) {
  let steps = life.episodes.flat();
  for (let index = steps.length - 1; index >= 0; index--) {
    for (const simpler of [
      steps.toSpliced(index, 1),
      steps.with(index, { ...steps[index], mishap: undefined }),
    ]) {
      if (!(await breachIn({ ...life, episodes: [simpler] }))) continue;
      steps = simpler;
      break;
    }
  }
  return { ...life, episodes: [steps] };
}

async function liveShare(): Promise<Share> {
  const counts: Counts = {};
  const property = fc.asyncProperty(lives, (life) => live(life, counts));
  const { numRuns, counterexample } = await fc.check(property, {
    seed,
    numRuns: total,
    endOnFailure: true,
  });
  const life = counterexample && (await shorten(counterexample[0]));
  return { lived: numRuns, counts, report: life && `${describe(life)}\n${await breachIn(life)}` };
}

const startJob = (index: number) =>
  new Promise<Share>((resolve, reject) => {
    const args = [`--lives=${Math.ceil(total / jobs)}`, `--seed=${seed + index}`];
    fork(process.argv[1], args, { env: { ...process.env, NODE_ENV: 'production', SOAK_JOB: '1' } })
      .on('message', resolve)
      .on('close', (code) => reject(new Error(`Job ${index} ended with code ${code}`)));
  });

async function soak() {
  console.log(`Living ${total} lives from seed ${seed} in ${jobs} jobs`);
  const shares = await Promise.all(Array.from({ length: jobs }, (_, index) => startJob(index)));
  const sum = (of: (share: Share) => number) => shares.reduce((all, one) => all + of(one), 0);
  for (const name of [...new Set(shares.flatMap(({ counts }) => Object.keys(counts)))].sort()) {
    console.log(String(sum(({ counts }) => counts[name] ?? 0)).padStart(9), name);
  }
  const reports = shares.flatMap(({ report }) => report ?? []);
  reports.forEach((report) => console.error(report));
  const seconds = Math.round(process.uptime());
  console.log(`${sum(({ lived }) => lived)} lives, ${reports.length} breaches, ${seconds} s`);
  process.exitCode = reports.length > 0 ? 1 : 0;
}

void (process.env.SOAK_JOB ? liveShare().then((share) => process.send!(share)) : soak());
