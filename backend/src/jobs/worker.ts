import { parseCronItems, run, runOnce, type Runner, type RunnerOptions } from 'graphile-worker';
import { setTimeout as delay } from 'node:timers/promises';
import type pg from 'pg';
import { jobs } from '.';
import { buildClientConfig, createPool } from '../db/connect';
import type { Runtime } from '../runtime';
import { HIGH_PRIORITY } from '../services/queue';
import { queueLogger } from '../support/queueLogger';

const CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;
const SAVE_RESULTS_TIMEOUT_MS = 2000;

// A scheduled job is not retried, because its next run processes whatever is still due.
const SCHEDULED_JOB_OPTIONS = { maxAttempts: 1, priority: HIGH_PRIORITY };

const buildRunnerOptions = (runtime: Runtime, pgPool?: pg.Pool): RunnerOptions => ({
  ...(pgPool ? { pgPool } : { connectionString: runtime.settings.DATABASE_URL }),
  maxPoolSize: CONCURRENCY,
  noHandleSignals: true,
  // Without batching, nothing awaits the saving of a job's result or handles its failure.
  preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  logger: queueLogger(runtime.logger),
  taskList: Object.fromEntries(
    jobs.map(job => [job.name, (payload: unknown) => job.run(runtime, payload)]),
  ),
});

/** Runs queued jobs until it is stopped, and scheduled jobs too if `scheduled` is true. */
export function startWorker(
  runtime: Runtime,
  { scheduled = true, pgPool }: { scheduled?: boolean; pgPool?: pg.Pool } = {},
) {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    scheduled && schedule ? { task: name, match: schedule, options: SCHEDULED_JOB_OPTIONS } : [],
  );
  return run({
    ...buildRunnerOptions(runtime, pgPool),
    concurrency: CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/**
 * Once Graphile Worker 0.17 has failed to save a job's result, its shutdown never settles
 * `worker.promise`. So this also resolves shortly after the running jobs have ended.
 */
function waitUntilStopped(worker: Runner) {
  const jobsEnded = new Promise(resolve => {
    worker.events.once('pool:gracefulShutdown:complete', resolve);
    worker.events.once('pool:gracefulShutdown:error', resolve);
  });
  return Promise.race([worker.promise, jobsEnded.then(() => delay(SAVE_RESULTS_TIMEOUT_MS))]);
}

/** Graphile Worker stops itself after some database errors. This restarts it until `signal` aborts. */
export async function runWorkerUntilAborted(runtime: Runtime, signal: AbortSignal) {
  const logError = (error: unknown) => runtime.logger.error({ err: error }, 'job worker failed');
  // A runner removes its own pool's error handlers as it stops, while connections can still fail.
  const poolConfig = { ...buildClientConfig(runtime.settings), max: CONCURRENCY };
  const pgPool = createPool(poolConfig, runtime.logger);

  async function runUntilStopped() {
    const worker = await startWorker(runtime, { pgPool });
    const stopWorker = () => void worker.stop().catch(logError);
    if (signal.aborted) stopWorker();
    signal.addEventListener('abort', stopWorker);
    await waitUntilStopped(worker).finally(() => signal.removeEventListener('abort', stopWorker));
  }

  while (!signal.aborted) {
    await runUntilStopped().catch(logError);
    if (!signal.aborted) await delay(RESTART_DELAY_MS);
  }
  await pgPool.end();
}

/** Runs the jobs that are in the queue now, then returns. */
export const drainQueue = (runtime: Runtime) => runOnce(buildRunnerOptions(runtime));
