/** Returns a function that runs each task once the previous one has settled. */
export function createSerialQueue() {
  let previousRun: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>) => {
    const run = previousRun.then(task);
    // Mapped to undefined, so that the queue does not keep the last result in memory.
    previousRun = Promise.allSettled([run]).then(() => undefined);
    return run;
  };
}
