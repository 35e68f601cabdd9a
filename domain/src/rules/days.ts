import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// A day is `YYYY-MM-DD` text on the team's calendar, so it reads the same on every device.

/** That day at midnight on this device, for date-fns and pickers. */
export const toDate = (day: string) => parseISO(day);

export const toDay = (date: Date) => formatISO(date, { representation: 'date' });

export const addDays = (day: string, count: number) => toDay(addDaysToDate(toDate(day), count));

export const addMonths = (day: string, count: number) => toDay(addMonthsToDate(toDate(day), count));

export const daysBetween = (from: string, to: string) =>
  differenceInCalendarDays(toDate(to), toDate(from));

/** Both ends are included. */
export interface DayRange {
  from: string;
  to: string;
}

export function monthOf(day: string): DayRange {
  const from = `${day.slice(0, 7)}-01`;
  return { from, to: addDays(addMonths(from, 1), -1) };
}

/** @param seasonStart `MM-DD` */
export function seasonOf(day: string, seasonStart: string): DayRange {
  const startThisYear = `${day.slice(0, 4)}-${seasonStart}`;
  const from = startThisYear <= day ? startThisYear : addMonths(startThisYear, -12);
  return { from, to: addDays(addMonths(from, 12), -1) };
}
