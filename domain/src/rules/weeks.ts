import { addDays, daysBetween, monthOf, toDate } from './days';

/** Weeks start on Monday. */
export const getWeekStart = (day: string) => addDays(day, -((toDate(day).getDay() + 6) % 7));

/** The whole weeks that cover the month of `day`, each as seven dates. */
export function listMonthWeeks(day: string) {
  const month = monthOf(day);
  const firstDay = getWeekStart(month.from);
  const weekCount = Math.floor(daysBetween(firstDay, month.to) / 7) + 1;
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) => addDays(firstDay, weekIndex * 7 + dayIndex)),
  );
}
