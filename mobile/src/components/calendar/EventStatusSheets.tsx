import type { EventDetail } from '@benchpot/domain/contract/events';
import { useTranslation } from 'react-i18next';
import { useCancelEvent, useDeleteEvent, useRestoreEvent } from '../../api/events';
import { showSuccess } from '../../feedback/toasts';
import { useNavigator } from '../../navigation/hooks';
import { SubmitButton } from '../form/FormFooter';
import { TextField } from '../form/TextField';
import { useWriteForm } from '../form/useWriteForm';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { AppliesToField, countSelectedEvents } from './AppliesToField';

interface Props {
  event: EventDetail;
  onClose: () => void;
}

const getMessageParams = (event: EventDetail) => ({ title: event.title, day: event.startsOn });

export function CancelEventSheet({ event, onClose }: Props) {
  const { t } = useTranslation();
  const form = useWriteForm(useCancelEvent(), {
    defaultValues: { eventId: event.id, appliesTo: 'one', reason: '' },
    onSaved({ eventCount }) {
      onClose();
      showSuccess(t('calendar.cancel.done', { count: eventCount }));
    },
  });
  const count = countSelectedEvents(event, form.watch('appliesTo'));
  return (
    <Sheet
      title={t('calendar.cancel.title')}
      onClose={onClose}
      footer={
        <SubmitButton form={form} look="danger" label={t('calendar.cancel.submit', { count })} />
      }
    >
      <Text>{t('calendar.cancel.message', getMessageParams(event))}</Text>
      <AppliesToField form={form} name="appliesTo" event={event} />
      <TextField
        form={form}
        name="reason"
        label={t('attendance.reason')}
        placeholder={t('calendar.cancel.reasonPlaceholder')}
      />
    </Sheet>
  );
}

export function RestoreEventSheet({ event, onClose }: Props) {
  const { t } = useTranslation();
  const form = useWriteForm(useRestoreEvent(), {
    defaultValues: { eventId: event.id, appliesTo: 'one' },
    onSaved() {
      onClose();
      showSuccess(t('calendar.restore.done'));
    },
  });
  return (
    <Sheet
      title={t('calendar.restore.title')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('calendar.restore.submit')} />}
    >
      <Text>{t('calendar.restore.message', getMessageParams(event))}</Text>
      <AppliesToField form={form} name="appliesTo" event={event} />
    </Sheet>
  );
}

export function DeleteEventSheet({ event, onClose }: Props) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const form = useWriteForm(useDeleteEvent(), {
    defaultValues: { eventId: event.id, appliesTo: 'one' },
    onSaved({ eventCount }) {
      onClose();
      navigator.popTo('Tabs', {
        screen: 'Calendar',
        params: { month: event.startsOn.slice(0, 7) },
      });
      showSuccess(t('calendar.delete.done', { count: eventCount }));
    },
  });
  const count = countSelectedEvents(event, form.watch('appliesTo'));
  return (
    <Sheet
      title={t('calendar.delete.title')}
      onClose={onClose}
      footer={
        <SubmitButton form={form} look="danger" label={t('calendar.delete.submit', { count })} />
      }
    >
      <Text>{t('calendar.delete.message', getMessageParams(event))}</Text>
      <AppliesToField form={form} name="appliesTo" event={event} />
    </Sheet>
  );
}
