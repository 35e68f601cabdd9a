import type { ParsedEventInput } from '@benchpot/domain/contract/events';
import { addDays } from '@benchpot/domain/rules/days';
import { getLastListedDay, type Schedule } from '@benchpot/domain/rules/events';
import { addWallMinutes, getDayPart, joinWallTime } from '@benchpot/domain/rules/wallTime';
import { tz, tzOffset } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import type { EventRow } from '../../db/tables/calendar';

const WALL_TIME_LENGTH = 'YYYY-MM-DDTHH:mm'.length;
const UTC_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

type ScheduleInput = Pick<ParsedEventInput, 'startsAt' | 'endsAt' | 'allDay'> &
  Partial<Pick<ParsedEventInput, 'meetTime' | 'answerBy'>>;

type ScheduleColumns = Pick<
  EventRow,
  'startsAt' | 'endsAt' | 'startsOn' | 'endsOn' | 'allDay' | 'meetTime' | 'answerBy'
>;

/** Converts `dateTime` to a wall time in `timeZone`. A value without an offset already is one. */
export function toWallTime(timeZone: string, dateTime: string) {
  if (!UTC_OFFSET.test(dateTime)) return dateTime.slice(0, WALL_TIME_LENGTH);
  const instant = new Date(dateTime);
  const utcWallTime = instant.toISOString().slice(0, WALL_TIME_LENGTH);
  return addWallMinutes(utcWallTime, tzOffset(timeZone, instant));
}

export const toInstant = (timeZone: string, wallTime: string) =>
  new Date(parseISO(wallTime, { in: tz(timeZone) })).toISOString();

const toMidnight = (day: string) => joinWallTime(day, '00:00');

export function parseSchedule(timeZone: string, input: ScheduleInput): Schedule {
  const parseBound = (dateTime: string) => {
    const wallTime = toWallTime(timeZone, dateTime);
    return input.allDay ? toMidnight(getDayPart(wallTime)) : wallTime;
  };
  return {
    start: parseBound(input.startsAt),
    end: parseBound(input.endsAt),
    allDay: input.allDay,
    meetTime: input.meetTime ?? null,
    answerBy: input.answerBy ? toWallTime(timeZone, input.answerBy) : null,
  };
}

export function getSchedule(timeZone: string, event: ScheduleColumns): Schedule {
  const dates = { startsAt: toMidnight(event.startsOn), endsAt: toMidnight(event.endsOn) };
  return parseSchedule(timeZone, event.allDay ? { ...event, ...dates } : event);
}

export function toScheduleColumns(timeZone: string, schedule: Schedule): ScheduleColumns {
  const { start, end, allDay, meetTime, answerBy } = schedule;
  const endsOn = getLastListedDay(schedule);
  const startsAt = toInstant(timeZone, start);
  const endsAt = toInstant(timeZone, allDay ? toMidnight(addDays(endsOn, 1)) : end);
  return {
    startsAt,
    // A start inside a daylight-saving gap moves an hour forward, possibly past the end.
    endsAt: endsAt < startsAt ? startsAt : endsAt,
    startsOn: getDayPart(start),
    endsOn,
    allDay,
    meetTime,
    answerBy: answerBy && toInstant(timeZone, answerBy),
  };
}
