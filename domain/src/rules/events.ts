import type { Problem } from '../i18n/problems';
import { daysBetween } from './days';
import {
  addWallDays,
  addWallMinutes,
  countWallMinutes,
  getDayPart,
  getTimePart,
  joinWallTime,
  MINUTES_PER_DAY,
} from './wallTime';

export const EVENT_TYPES = ['match', 'training', 'social', 'other'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const MAX_EVENT_DAYS = 92;
export const MAX_SERIES_EVENTS = 110;
export const EVENT_TEXT_LIMITS = { title: 120, location: 200, note: 1000, reason: 80 };

/** When an event takes place, in wall times. An all-day event includes the date of `end`. */
export interface Schedule {
  start: string;
  end: string;
  allDay: boolean;
  /** `HH:mm` on the date of `start`. */
  meetTime: string | null;
  answerBy: string | null;
}

/** Returns the first problem of `schedule` with the name of its input field. */
export function findScheduleProblem(schedule: Schedule): (Problem & { field: string }) | undefined {
  const { start, end, allDay, meetTime, answerBy } = schedule;
  const dayCount = daysBetween(getDayPart(start), getDayPart(end)) + 1;
  if (allDay ? dayCount < 1 : end <= start) return { field: 'endsAt', code: 'endBeforeStart' };
  if (dayCount > MAX_EVENT_DAYS)
    return { field: 'endsAt', code: 'eventTooLong', params: { max: MAX_EVENT_DAYS } };
  if (meetTime && !allDay && meetTime > getTimePart(start))
    return { field: 'meetTime', code: 'meetAfterStart' };
  if (answerBy && answerBy > (allDay ? `${getDayPart(start)}T23:59` : start))
    return { field: 'answerBy', code: 'answerByAfterStart' };
  return undefined;
}

/** The last date that lists an event. One that only runs past midnight stays on its start date. */
export function getLastListedDay({ start, end, allDay }: Schedule) {
  const isUnderOneDay = countWallMinutes(start, end) < MINUTES_PER_DAY;
  return getDayPart(!allDay && isUnderOneDay ? start : end);
}

export const shiftSchedule = (schedule: Schedule, dayCount: number): Schedule => ({
  ...schedule,
  start: addWallDays(schedule.start, dayCount),
  end: addWallDays(schedule.end, dayCount),
  answerBy: schedule.answerBy && addWallDays(schedule.answerBy, dayCount),
});

/** The number of events from `firstDay` up to and including `lastDay`. */
export const countOccurrences = (firstDay: string, lastDay: string, intervalWeeks: number) =>
  Math.floor(daysBetween(firstDay, lastDay) / (7 * intervalWeeks)) + 1;

/** Returns `target` with the meeting and answer-by times of `source`, as far ahead of the start. */
export function carryOverLeadTimes(source: Schedule, target: Schedule): Schedule {
  const sourceDay = getDayPart(source.start);
  const targetDay = getDayPart(target.start);
  const shift = (wallTime: string) =>
    source.allDay || target.allDay
      ? addWallDays(wallTime, daysBetween(sourceDay, targetDay))
      : addWallMinutes(wallTime, countWallMinutes(source.start, target.start));
  const meeting = source.meetTime && shift(joinWallTime(sourceDay, source.meetTime));
  return {
    ...target,
    meetTime: meeting && getDayPart(meeting) === targetDay ? getTimePart(meeting) : null,
    answerBy: source.answerBy && shift(source.answerBy),
  };
}
