import type { Fixture } from '@benchpot/domain/contract/fixtures';
import type { DayRange } from '@benchpot/domain/rules/days';
import { EVENT_TEXT_LIMITS, MAX_EVENT_DAYS } from '@benchpot/domain/rules/events';
import { MAX_FIXTURES } from '@benchpot/domain/rules/fixtures';
import { addWallDays } from '@benchpot/domain/rules/wallTime';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { createHash } from 'node:crypto';
import { invalidField } from '../../refusals';
import { decodeText } from '../files/decodeText';
import { runIcsProcess, type Occurrence } from './runIcsProcess';
import { toInstant, toWallTime } from './schedule';

const DEFAULT_DURATION_MS = 2 * millisecondsInHour;
const MAX_DURATION_MS = (MAX_EVENT_DAYS - 2) * millisecondsInDay;

const FAILURE_CODES = {
  unreadable: 'calendarUnreadable',
  tooMany: 'tooManyFixtures',
  killed: 'calendarTooComplex',
} as const;

interface ReadOptions extends DayRange {
  teamId: string;
  timeZone: string;
  /** The title of an event without a SUMMARY. */
  defaultTitle: string;
}

function decodeCalendar(bytes: Buffer) {
  // A fold can split a multi-byte character, so lines are unfolded before decoding.
  const unfolded = Buffer.from(bytes.toString('latin1').replace(/\r?\n[ \t]/g, ''), 'latin1');
  const text = decodeText(unfolded)
    .split(/[\r\n]+/)
    .map(line => line.trimEnd())
    .join('\n')
    .trimStart();
  if (!text.startsWith('BEGIN:VCALENDAR')) throw invalidField('file', 'notACalendar');
  if (!text.includes('END:VCALENDAR')) throw invalidField('file', 'calendarUnreadable');
  return text;
}

// The round trip through UTF-8 replaces a surrogate that `slice` separated from its pair.
const sanitiseText = (text: string, maxLength: number) =>
  Buffer.from(text.replaceAll('\0', '').trim().slice(0, maxLength)).toString().trim() || null;

function getTimes({ startMs, endMs, allDay }: Occurrence, timeZone: string) {
  const startsAt = new Date(startMs).toISOString();
  const start = toWallTime(timeZone, startsAt);
  if (allDay) {
    const dayCount = Math.max(1, Math.round((endMs - startMs) / millisecondsInDay));
    return { startsAt, endsAt: toInstant(timeZone, addWallDays(start, dayCount - 1)) };
  }
  const endsAt = new Date(Math.max(startMs, endMs)).toISOString();
  const defaultEnd = new Date(startMs + DEFAULT_DURATION_MS).toISOString();
  return { startsAt, endsAt: toWallTime(timeZone, endsAt) > start ? endsAt : defaultEnd };
}

function getImportKey({ uid, recurrenceMs, summary, startMs }: Occurrence) {
  const identity = uid ? [uid, recurrenceMs] : [summary, startMs];
  return createHash('sha256').update(JSON.stringify(identity)).digest('base64url');
}

function toFixture(occurrence: Occurrence, { timeZone, defaultTitle }: ReadOptions): Fixture {
  const { summary, location, description, status, allDay } = occurrence;
  return {
    ...getTimes(occurrence, timeZone),
    importKey: getImportKey(occurrence),
    title: sanitiseText(summary.replace(/\s+/g, ' '), EVENT_TEXT_LIMITS.title) ?? defaultTitle,
    location: sanitiseText(location.trim().replace(/\n+/g, ', '), EVENT_TEXT_LIMITS.location),
    note: sanitiseText(description, EVENT_TEXT_LIMITS.note),
    isCancelled: status.toUpperCase() === 'CANCELLED',
    allDay,
  };
}

/** Reads the events of an .ics file that start between `from` and `to`, earliest first. */
export async function readFixtures(bytes: Buffer, options: ReadOptions) {
  const text = decodeCalendar(bytes);
  const result = await runIcsProcess({ ...options, text, maxOccurrences: MAX_FIXTURES });
  if ('failure' in result)
    throw invalidField('file', FAILURE_CODES[result.failure], { max: MAX_FIXTURES });

  const fixtures = result.occurrences
    .filter(({ startMs, endMs }) => endMs - startMs <= MAX_DURATION_MS)
    .sort((a, b) => a.startMs - b.startMs)
    .map(occurrence => toFixture(occurrence, options));
  const tooLongCount = result.occurrences.length - fixtures.length;
  const fixturesByKey = new Map(fixtures.map(fixture => [fixture.importKey, fixture]));
  return {
    fixtures: [...fixturesByKey.values()],
    unreadableCount: result.undatedCount + tooLongCount,
  };
}
