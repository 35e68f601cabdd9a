import type { PaymentSummary } from '@benchpot/domain/contract/payments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelPayment } from '../../api/payments';
import { useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { Hint } from '../ui/Callout';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { getPendingMethod } from './PendingPaymentRow';

export interface PaymentSheetProps {
  payment: Pick<PaymentSummary, 'id' | 'memberId' | 'amountCents' | 'method'>;
  onClose: () => void;
}

interface ConfirmationProps {
  payment: Pick<PaymentSummary, 'method' | 'amountCents' | 'currency'>;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Needs no open team, so a statement page can use it. */
export function CancelConfirmationSheet({ payment, ...sheetProps }: ConfirmationProps) {
  const { t } = useTranslation();
  const formatMoney = useMoney(payment.currency);
  const method = getPendingMethod(payment);
  return (
    <ConfirmSheet
      {...sheetProps}
      look="danger"
      title={t(`pay.cancel.${method}.title`)}
      message={t(`pay.cancel.${method}.message`, { amount: formatMoney(payment.amountCents) })}
      confirmLabel={t(`pay.cancel.${method}.action`)}
      successMessage={t(`pay.cancel.${method}.done`)}
    />
  );
}

export function CancelPaymentSheet({ payment, onClose }: PaymentSheetProps) {
  const { t } = useTranslation();
  const team = useTeam();
  const cancelPayment = useCancelPayment();
  return (
    <CancelConfirmationSheet
      payment={{ ...payment, currency: team.currency }}
      onConfirm={() => cancelPayment.run({ paymentId: payment.id })}
      onClose={onClose}
    >
      {payment.memberId !== team.myMemberId && (
        <Hint>{t('pay.cancel.payerNotified', { name: team.member(payment.memberId).label })}</Hint>
      )}
    </CancelConfirmationSheet>
  );
}
