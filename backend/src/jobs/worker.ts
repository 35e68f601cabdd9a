import { parseCronItems, run, runOnce, type RunnerOptions } from 'graphile-worker';
import type { Runtime } from '../runtime';
import { HIGH_PRIORITY } from '../services/queue';
import { queueLogger } from '../support/queueLogger';
import { jobs } from '.';

const CONCURRENCY = 4;

// A scheduled job is not retried, because its next run processes whatever is still due.
const SCHEDULED_JOB_OPTIONS = { maxAttempts: 1, priority: HIGH_PRIORITY };

const optionsFor = (runtime: Runtime): RunnerOptions => ({
  connectionString: runtime.settings.DATABASE_URL,
  maxPoolSize: CONCURRENCY,
  noHandleSignals: true,
  logger: queueLogger(runtime.logger),
  taskList: Object.fromEntries(
    jobs.map(job => [job.name, (payload: unknown) => job.run(runtime, payload)]),
  ),
});

/** Runs queued jobs until it is stopped, and scheduled jobs too if `scheduled` is true. */
export function startWorker(runtime: Runtime, { scheduled = true } = {}) {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    scheduled && schedule ? { task: name, match: schedule, options: SCHEDULED_JOB_OPTIONS } : [],
  );
  return run({
    ...optionsFor(runtime),
    concurrency: CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs what is in the queue now, then returns. */
export const drainQueue = (runtime: Runtime) => runOnce(optionsFor(runtime));
