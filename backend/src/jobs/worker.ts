import { parseCronItems, run, runOnce, type RunnerOptions } from 'graphile-worker';
import type { Runtime } from '../runtime';
import { queueLogger } from '../support/queueLogger';
import { jobs } from '.';

const CONCURRENCY = 4;

const optionsFor = (runtime: Runtime): RunnerOptions => ({
  connectionString: runtime.settings.DATABASE_URL,
  maxPoolSize: CONCURRENCY,
  noHandleSignals: true,
  logger: queueLogger(runtime.logger),
  taskList: Object.fromEntries(
    jobs.map(job => [job.name, (payload: unknown) => job.run(runtime, payload)]),
  ),
});

/** Works through the queue until stopped, and starts the scheduled jobs unless told not to. */
export function startWorker(runtime: Runtime, { scheduled = true } = {}) {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    scheduled && schedule ? { task: name, match: schedule, options: { maxAttempts: 1 } } : [],
  );
  return run({
    ...optionsFor(runtime),
    concurrency: CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs what is in the queue now, then returns. */
export const drainQueue = (runtime: Runtime) => runOnce(optionsFor(runtime));
