import type { PaymentSummary } from '@benchpot/domain/contract/payments';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useDates, useMoney } from '../../i18n/formats';
import { chargeTitle } from '../charges/chargeLook';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { METHOD_ICONS } from './methodIcons';
import { PaymentStatusPill, STATUS_COLOURS } from './PaymentStatusPill';

export function formatPaymentTitle(t: TFunction, { firstCharge, chargeCount }: PaymentSummary) {
  if (!firstCharge) return t('pay.payment.title');
  const title = chargeTitle(t, firstCharge);
  return chargeCount > 1 ? t('pay.moreCharges', { title, count: chargeCount - 1 }) : title;
}

interface Props {
  payment: PaymentSummary;
  /** Replaces the title in a list of several members' payments. */
  payerName?: string;
  onPress: () => void;
}

export function PaymentRow({ payment, payerName, onPress }: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney(payment.currency);
  const dates = useDates();
  const { method, status } = payment;
  return (
    <ListRow
      leading={<IconTile icon={METHOD_ICONS[method]} colour={STATUS_COLOURS[status]} />}
      title={payerName ?? formatPaymentTitle(t, payment)}
      detail={`${t(`pay.methods.${method}`)} · ${dates.day(payment.paidOn)}`}
      badge={<PaymentStatusPill status={status} />}
      amount={formatMoney(payment.amountCents)}
      onPress={onPress}
    />
  );
}
