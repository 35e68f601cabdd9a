import { daysBetween } from '@benchpot/domain/rules/days';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../stores/team';
import { useDates } from './formats';

const MAX_AGE_DAYS_WITHOUT_YEAR = 180;

/** Returns a formatter for the headings of a list that is grouped by past days. */
export function useDayHeading() {
  const { t } = useTranslation();
  const { today } = useTeam();
  const dates = useDates();
  return (day: string) => {
    if (day === today) return t('common.today');
    return dates.day(
      day,
      daysBetween(day, today) > MAX_AGE_DAYS_WITHOUT_YEAR ? 'withYear' : 'long',
    );
  };
}
