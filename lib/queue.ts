export type Queue = <Value>(job: () => Promise<Value>) => Promise<Value>;

/** Runs jobs one at a time, in order. A job's failure goes to its own caller and holds up no other. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = Promise.allSettled([result]);
    return result;
  };
}
