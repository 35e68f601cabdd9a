import { day as daySchema } from '@benchpot/domain/contract/fields';
import { addDays } from '@benchpot/domain/rules/days';
import { EVENT_TYPES } from '@benchpot/domain/rules/events';
import { useTranslation } from 'react-i18next';
import { CreateEventForm } from '../../components/calendar/form/CreateEventForm';
import { createBlankValues } from '../../components/calendar/form/formValues';
import { AdminOnly } from '../../components/team/AdminOnly';
import { useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

export default function NewEventScreen() {
  const { t } = useTranslation();
  const { today } = useTeam();
  const params = useParams<'NewEvent'>();
  const day = daySchema.safeParse(params.day).data ?? addDays(today, 1);
  const type = EVENT_TYPES.find(eventType => eventType === params.type) ?? 'training';
  const title = t('calendar.form.newTitle');
  return (
    <AdminOnly title={title}>
      <CreateEventForm title={title} initialValues={createBlankValues(day, type)} />
    </AdminOnly>
  );
}
