import { useTranslation } from 'react-i18next';
import { useEventOptions } from '../../api/events';
import { useReceipt } from '../../api/receipts';
import { ReceiptForm } from '../../components/receipts/ReceiptForm';
import { AdminOnly } from '../../components/team/AdminOnly';
import { LoadedScreen } from '../../components/ui/LoadedScreen';
import { useGoBack, useParams } from '../../navigation/hooks';

export default function EditReceiptScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { receiptId } = useParams<'EditReceipt'>();
  const read = useReceipt(receiptId);
  const eventOptions = useEventOptions({ receiptId });
  return (
    <LoadedScreen title={t('costs.receipts.edit')} read={read} skeleton={{ fields: 4 }}>
      {receipt => {
        const { title, totalCents, paidBy, paidOn, eventId, split } = receipt;
        return split ? (
          <ReceiptForm
            receipt={receipt}
            defaultValues={{ receiptId, title, totalCents, paidBy, paidOn, eventId, split }}
            eventOptions={eventOptions}
            onSaved={goBack}
          />
        ) : (
          <AdminOnly title={t('costs.receipts.edit')}>{null}</AdminOnly>
        );
      }}
    </LoadedScreen>
  );
}
