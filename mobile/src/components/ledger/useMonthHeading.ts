import { useDates } from '../../i18n/formats';
import { useTeam } from '../../stores/team';

/** Returns a formatter for the month of a day. It adds the year unless that is the current one. */
export function useMonthHeading() {
  const dates = useDates();
  const currentYear = useTeam().today.slice(0, 4);
  return (day: string) => dates.day(day, day.startsWith(currentYear) ? 'month' : 'monthAndYear');
}
