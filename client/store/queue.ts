export type Queue<Result> = (job: () => Promise<Result>) => Promise<Result>;

/**
 * Runs one job at a time. A job reads the latest state when it starts, so all who ask while one is
 * waiting for its turn share that run and its result.
 */
export function createQueue<Result>(): Queue<Result> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | null = null;
  return (job) => {
    const start = () => {
      waiting = null;
      return job();
    };
    waiting ??= last.then(start, start);
    last = waiting;
    return waiting;
  };
}
