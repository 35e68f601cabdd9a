import type { PaymentMethod } from '@benchpot/domain/rules/payments';
import { useTranslation } from 'react-i18next';
import { useReversePayment } from '../../api/bookkeeping';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { SubmitButton } from '../form/FormFooter';
import { TextField } from '../form/TextField';
import { useWriteForm } from '../form/useWriteForm';
import { Hint } from '../ui/Callout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  payment: { id: string; memberId: string; amountCents: number; method: PaymentMethod };
  onClose: () => void;
}

export function ReversePaymentSheet({ payment, onClose }: Props) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  const form = useWriteForm(useReversePayment(), {
    defaultValues: { paymentId: payment.id, reason: '' },
    onSaved() {
      onClose();
      showSuccess(t('ledger.reverse.done'));
    },
  });
  const { method } = payment;
  const params = {
    name: team.member(payment.memberId).label,
    amount: formatMoney(payment.amountCents),
  };
  const effect = method === 'credit' || method === 'direct' ? method : 'pot';
  return (
    <Sheet
      title={t('ledger.reverse.title')}
      onClose={onClose}
      footer={<SubmitButton form={form} look="danger" label={t('ledger.reverse.submit', params)} />}
    >
      <Text>{t(`ledger.reverse.effects.${effect}`, params)}</Text>
      {method === 'link' && <Hint>{t('ledger.reverse.refundHint')}</Hint>}
      <TextField
        form={form}
        name="reason"
        label={t('ledger.reverse.reason')}
        hint={t('ledger.reverse.reasonHint')}
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
