import { SUM_LIMIT } from '@benchpot/domain/rules/currencies';
import { LEFTOVER_USES } from '@benchpot/domain/rules/payments';
import { useTranslation } from 'react-i18next';
import { useConfirmTransfer } from '../../api/payments';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { AmountField } from '../form/AmountField';
import { ChoiceField } from '../form/ChoiceFields';
import { SubmitButton } from '../form/FormFooter';
import { useWriteForm } from '../form/useWriteForm';
import { Hint } from '../ui/Callout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import type { PaymentSheetProps } from './CancelPaymentSheet';

export function ConfirmTransferSheet({ payment, onClose }: PaymentSheetProps) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const name = useTeam().member(payment.memberId).label;
  const form = useWriteForm(useConfirmTransfer(), {
    defaultValues: { paymentId: payment.id, amountCents: payment.amountCents, leftover: 'credit' },
    onSaved() {
      onClose();
      showSuccess(t('pay.toConfirm.confirmed'));
    },
  });
  // The field holds null while it is empty and NaN while it is unreadable.
  const receivedCents = form.watch('amountCents');
  const differenceCents = receivedCents ? receivedCents - payment.amountCents : 0;
  const submitLabel = receivedCents
    ? t('pay.toConfirm.confirmAmount', { amount: formatMoney(receivedCents) })
    : t('pay.toConfirm.confirm');

  return (
    <Sheet
      title={t('pay.toConfirm.confirmTitle')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      <Text>{t('pay.toConfirm.claim', { name, amount: formatMoney(payment.amountCents) })}</Text>
      <AmountField
        form={form}
        name="amountCents"
        label={t('pay.toConfirm.amountReceived')}
        limit={SUM_LIMIT}
      />
      {differenceCents < 0 && (
        <Hint>{t('pay.toConfirm.shortfall', { name, amount: formatMoney(-differenceCents) })}</Hint>
      )}
      {differenceCents > 0 && (
        <ChoiceField
          form={form}
          name="leftover"
          label={t('pay.toConfirm.leftover', { amount: formatMoney(differenceCents) })}
          options={LEFTOVER_USES.map(value => ({
            value,
            label: t(`pay.toConfirm.leftoverUses.${value}`),
          }))}
        />
      )}
    </Sheet>
  );
}
