import { useTranslation } from 'react-i18next';
import { useRejectTransfer } from '../../api/payments';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { SubmitButton } from '../form/FormFooter';
import { TextField } from '../form/TextField';
import { useWriteForm } from '../form/useWriteForm';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import type { PaymentSheetProps } from './CancelPaymentSheet';

export function RejectTransferSheet({ payment, onClose }: PaymentSheetProps) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const amount = formatMoney(payment.amountCents);
  const name = useTeam().member(payment.memberId).label;
  const form = useWriteForm(useRejectTransfer(), {
    defaultValues: { paymentId: payment.id, reason: '' },
    onSaved() {
      onClose();
      showSuccess(t('pay.toConfirm.rejected'));
    },
  });
  return (
    <Sheet
      title={t('pay.toConfirm.rejectTitle')}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          look="danger"
          label={t('pay.toConfirm.rejectAmount', { amount })}
        />
      }
    >
      <Text>{t('pay.toConfirm.rejectMessage', { name, amount })}</Text>
      <TextField
        form={form}
        name="reason"
        label={t('pay.toConfirm.reason')}
        placeholder={t('pay.toConfirm.reasonPlaceholder')}
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
