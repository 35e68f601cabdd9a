import type { DayRange } from '@benchpot/domain/rules/days';
import { fork } from 'node:child_process';
import * as z from 'zod';

const ENTRY_POINT = new URL('./icsProcess.js', import.meta.url);
const TIMEOUT_MS = 5000;
const HEAP_LIMIT_MEGABYTES = 96;

const occurrenceSchema = z.object({
  uid: z.string(),
  /** The original start of an occurrence of a recurring event. */
  recurrenceMs: z.number().nullable(),
  summary: z.string(),
  location: z.string(),
  description: z.string(),
  status: z.string(),
  startMs: z.number(),
  endMs: z.number(),
  allDay: z.boolean(),
});
export type Occurrence = z.infer<typeof occurrenceSchema>;

const resultSchema = z.union([
  z.object({ occurrences: z.array(occurrenceSchema), undatedCount: z.int() }),
  z.object({ failure: z.enum(['unreadable', 'tooMany', 'killed']) }),
]);

interface IcsRequest extends DayRange {
  text: string;
  timeZone: string;
  maxOccurrences: number;
}

const forkParser = (request: IcsRequest) =>
  new Promise<unknown>((resolve, reject) => {
    const child = fork(ENTRY_POINT, {
      env: { TZ: request.timeZone },
      execArgv: [`--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`],
      stdio: 'ignore',
      timeout: TIMEOUT_MS,
    });
    child.once('message', resolve);
    child.on('error', reject);
    child.once('close', (exitCode, signal) => {
      // The timeout and the heap limit both end the process with a signal.
      if (signal) resolve({ failure: 'killed' });
      else reject(new Error(`icsProcess.js exited with code ${exitCode} and no result.`));
    });
    child.send(request);
  });

let previousRun: Promise<unknown> = Promise.resolve();

/**
 * Expands an iCalendar text in a child process, because a recurrence rule can take unbounded time
 * and memory. Runs are serialised, so concurrent uploads cost one process.
 */
export async function runIcsProcess(request: IcsRequest) {
  const run = Promise.allSettled([previousRun]).then(() => forkParser(request));
  previousRun = run;
  return resultSchema.parse(await run);
}
