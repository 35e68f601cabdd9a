import type { PaymentSummary } from '@benchpot/domain/contract/payments';
import type { PaymentStatus } from '@benchpot/domain/rules/payments';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import type { Glyph } from '../ui/Icon';
import { ResultPanel } from '../ui/ResultPanel';
import { STATUS_COLOURS } from './PaymentStatusPill';
import { getPendingMethod } from './PendingPaymentRow';

const STATUS_ICONS: Record<PaymentStatus, Glyph> = {
  pending: Hourglass,
  succeeded: Check,
  failed: X,
  rejected: X,
  expired: TimerOff,
  cancelled: Ban,
  reversed: Undo2,
};

interface Props {
  payment: Pick<PaymentSummary, 'method' | 'status' | 'amountCents' | 'currency'>;
  /** Only the payer gets confetti. */
  isPayer: boolean;
  /** Replaces the default message, which addresses the payer. */
  message?: string;
}

export function PaymentStatusPanel({ payment, isPayer, message }: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney(payment.currency);
  const { status } = payment;
  const state = status === 'pending' ? (`${getPendingMethod(payment)}Pending` as const) : status;
  return (
    <ResultPanel
      icon={STATUS_ICONS[status]}
      colour={STATUS_COLOURS[status]}
      title={t(`pay.payment.states.${state}.title`)}
      amount={formatMoney(payment.amountCents)}
      messages={[message ?? t(`pay.payment.states.${state}.message`)]}
      hasConfetti={isPayer && status === 'succeeded'}
    />
  );
}
