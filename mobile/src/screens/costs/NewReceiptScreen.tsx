import type { EventOption } from '@benchpot/domain/contract/events';
import { may } from '@benchpot/domain/rules/permissions';
import { useTranslation } from 'react-i18next';
import { useEventOptions, type EventOptionsRead } from '../../api/events';
import { ReceiptForm } from '../../components/receipts/ReceiptForm';
import { AdminOnly } from '../../components/team/AdminOnly';
import { LoadedScreen } from '../../components/ui/LoadedScreen';
import { useNavigator, useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

interface FormProps {
  eventOptions: EventOptionsRead;
  event?: EventOption;
}

/** Starts with the attendees of `event`, or else with the whole team. */
function NewReceiptForm({ eventOptions, event }: FormProps) {
  const navigator = useNavigator();
  const { me, members, today } = useTeam();
  const memberIds = event?.attendeeIds ?? members.map(member => member.id);
  return (
    <ReceiptForm
      defaultValues={{
        title: '',
        paidBy: me.id,
        paidOn: today,
        eventId: event?.id ?? null,
        split: { mode: 'equal', memberIds, amounts: {}, weights: {} },
      }}
      eventOptions={eventOptions}
      onSaved={receiptId => navigator.replace('Receipt', { receiptId })}
    />
  );
}

export default function NewReceiptScreen() {
  const { t } = useTranslation();
  const { eventId } = useParams<'NewReceipt'>();
  const eventOptions = useEventOptions({ includeId: eventId });
  const canAdd = may(useTeam().standing, 'addReceipts');
  if (!canAdd) return <AdminOnly title={t('costs.receipts.new')}>{null}</AdminOnly>;
  if (!eventId) return <NewReceiptForm eventOptions={eventOptions} />;
  return (
    <LoadedScreen title={t('costs.receipts.new')} read={eventOptions} skeleton={{ fields: 4 }}>
      {({ items }) => (
        <NewReceiptForm
          eventOptions={eventOptions}
          event={items.find(event => event.id === eventId)}
        />
      )}
    </LoadedScreen>
  );
}
