import type { PaymentMethod } from '@benchpot/domain/rules/payments';
import { useTranslation } from 'react-i18next';
import { useReversePayment } from '../../api/bookkeeping';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { useWriteForm } from '../form/useWriteForm';
import { ReversalSheet } from '../ledger/ReversalSheet';
import { Hint } from '../ui/Callout';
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
    <ReversalSheet
      title={t('ledger.reverse.title')}
      form={form}
      amount={params.amount}
      onClose={onClose}
    >
      <Text>{t(`ledger.reverse.effects.${effect}`, params)}</Text>
      {method === 'link' && <Hint>{t('ledger.reverse.refundHint')}</Hint>}
    </ReversalSheet>
  );
}
