import { getLastListedDay, type Schedule } from '@benchpot/domain/rules/events';
import { getDayPart, getTimePart } from '@benchpot/domain/rules/wallTime';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/formats';
import { useTeam } from '../../stores/team';

const isSingleDay = (schedule: Schedule) =>
  getLastListedDay(schedule) === getDayPart(schedule.start);

export function useScheduleFormat() {
  const { t } = useTranslation();
  const { today } = useTeam();
  const dates = useDates();

  /** "Sat 9 Jan", followed by the year outside the current one. */
  function formatDay(dayOrWallTime: string) {
    const year = dayOrWallTime.slice(0, 4);
    const text = dates.day(getDayPart(dayOrWallTime), 'withWeekday');
    return today.startsWith(year) ? text : `${text} ${year}`;
  }

  const formatWallTime = (wallTime: string) => `${formatDay(wallTime)}, ${getTimePart(wallTime)}`;

  /** For use beside the start date: "14:30–16:15", "All day" or "Until Sun 10 Jan". */
  function formatTimes(schedule: Schedule) {
    const { start, end, allDay } = schedule;
    if (isSingleDay(schedule))
      return allDay ? t('calendar.allDay') : `${getTimePart(start)}–${getTimePart(end)}`;
    return allDay
      ? t('calendar.until', { day: formatDay(end) })
      : `${getTimePart(start)} – ${formatWallTime(end)}`;
  }

  function formatSchedule(schedule: Schedule) {
    const { start, end, allDay } = schedule;
    if (isSingleDay(schedule))
      return `${formatDay(start)}${allDay ? ' · ' : ', '}${formatTimes(schedule)}`;
    const formatBound = allDay ? formatDay : formatWallTime;
    return `${formatBound(start)} – ${formatBound(end)}`;
  }

  return { formatDay, formatWallTime, formatTimes, formatSchedule };
}
