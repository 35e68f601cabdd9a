import type { DayRange } from '@benchpot/domain/rules/days';
import * as z from 'zod';
import { createParserQueue } from '../files/parserQueue';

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

export const getIcsParserOptions = (teamId: string, timeZone: string) => ({
  entryPoint: new URL('./icsProcess.js', import.meta.url),
  timeoutMs: 5000,
  heapLimitMegabytes: 96,
  env: { TZ: timeZone },
  // A file could corrupt the state of its process, so no process serves two teams.
  teamId,
});

const parseFile = createParserQueue();

/** Expands an iCalendar text in a child process: a recurrence rule can take any time and memory. */
export async function runIcsProcess(request: IcsRequest) {
  const options = getIcsParserOptions(request.teamId, request.timeZone);
  return resultSchema.parse(await parseFile(options, request));
}
