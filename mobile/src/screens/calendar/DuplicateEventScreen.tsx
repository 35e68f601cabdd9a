import { countOccurrences } from '@benchpot/domain/rules/events';
import { useTranslation } from 'react-i18next';
import { AdminEventScreen } from '../../components/calendar/AdminEventScreen';
import { CreateEventForm } from '../../components/calendar/form/CreateEventForm';
import { toFormValues } from '../../components/calendar/form/formValues';
import { useTeam } from '../../stores/team';

/** The days from `startsOn` to the same weekday after both `startsOn` and `today`. */
const getCopyDayOffset = (startsOn: string, today: string) =>
  7 * Math.max(1, countOccurrences(startsOn, today, 1));

export default function DuplicateEventScreen() {
  const { t } = useTranslation();
  const { today } = useTeam();
  return (
    <AdminEventScreen>
      {event => (
        <CreateEventForm
          title={t('calendar.form.duplicateTitle')}
          initialValues={toFormValues(event, getCopyDayOffset(event.startsOn, today))}
        />
      )}
    </AdminEventScreen>
  );
}
