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
  const title = t('calendar.form.duplicateTitle');
  return (
    <AdminEventScreen title={title} skeleton={{ fields: 6, rows: 0 }}>
      {event => (
        <CreateEventForm
          title={title}
          initialValues={toFormValues(event, getCopyDayOffset(event.startsOn, today))}
        />
      )}
    </AdminEventScreen>
  );
}
