import type { DayRange } from '@benchpot/domain/rules/days';
import * as z from 'zod';
import { IcsParser } from './IcsParser';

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
  teamId: string;
  timeZone: string;
  maxOccurrences: number;
}

let parser: IcsParser | undefined;
let previousRun: Promise<unknown> = Promise.resolve();

async function parseInProcess(request: IcsRequest) {
  const { teamId, timeZone } = request;
  if (!parser?.canServe(teamId, timeZone)) {
    parser?.killProcess();
    parser = new IcsParser(teamId, timeZone);
  }
  const result = resultSchema.parse(await parser.parseFile(request));
  if ('failure' in result) parser.killProcess();
  return result;
}

/**
 * Expands an iCalendar text in a child process, because a recurrence rule can take unbounded time
 * and memory. Runs are serialised, so concurrent uploads cost one process.
 */
export function runIcsProcess(request: IcsRequest) {
  const run = Promise.allSettled([previousRun]).then(() => parseInProcess(request));
  previousRun = run;
  return run;
}
