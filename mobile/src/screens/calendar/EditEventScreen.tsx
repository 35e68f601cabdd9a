import type { EventDetail } from '@benchpot/domain/contract/events';
import { useTranslation } from 'react-i18next';
import { useUpdateEvent } from '../../api/events';
import { AppliesToField, countSelectedEvents } from '../../components/calendar/AppliesToField';
import { AdminEventScreen } from '../../components/calendar/AdminEventScreen';
import { EventFields } from '../../components/calendar/form/EventFields';
import { toFormValues } from '../../components/calendar/form/formValues';
import { FormFooter } from '../../components/form/FormFooter';
import { useWriteForm } from '../../components/form/useWriteForm';
import { Hint } from '../../components/ui/Callout';
import { Screen } from '../../components/ui/Screen';
import { showSuccess } from '../../feedback/toasts';
import { useNavigator } from '../../navigation/hooks';

function EditEventForm({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const form = useWriteForm(useUpdateEvent(), {
    defaultValues: { ...toFormValues(event), eventId: event.id, appliesTo: 'one' },
    followsDefaults: true,
    onSaved() {
      showSuccess(t('common.saved'));
      navigator.popTo('Event', { eventId: event.id });
    },
  });
  const count = countSelectedEvents(event, form.watch('appliesTo'));
  return (
    <Screen
      title={t('calendar.form.editTitle')}
      footer={<FormFooter form={form} label={t('calendar.form.save', { count })} />}
    >
      <AppliesToField form={form} name="appliesTo" event={event} />
      <EventFields form={form} />
      {!event.hasEnded && !event.isCancelled && <Hint>{t('calendar.form.editHint')}</Hint>}
    </Screen>
  );
}

export default function EditEventScreen() {
  const { t } = useTranslation();
  return (
    <AdminEventScreen title={t('calendar.form.editTitle')} skeleton={{ fields: 6, rows: 0 }}>
      {event => <EditEventForm event={event} />}
    </AdminEventScreen>
  );
}
