export interface Queue<Result, Reason = void> {
  run(job: (reasons: Set<Reason>) => Promise<Result>, reason: Reason): Promise<Result>;
  hasWaiting(): boolean;
}

/**
 * Runs one job at a time. A job reads the latest state when it starts, so calls made while one is
 * waiting share that run and its result. The job receives the reasons of all of them.
 */
export function createQueue<Result, Reason = void>(): Queue<Result, Reason> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: { result: Promise<Result>; reasons: Set<Reason> } | null = null;
  return {
    hasWaiting: () => waiting !== null,
    run(job, reason) {
      const reasons = new Set<Reason>();
      const start = () => {
        waiting = null;
        return job(reasons);
      };
      waiting ??= { result: last.then(start, start), reasons };
      waiting.reasons.add(reason);
      last = waiting.result;
      return waiting.result;
    },
  };
}
