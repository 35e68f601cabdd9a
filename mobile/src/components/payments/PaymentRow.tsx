import type { PaymentSummary } from '@benchpot/domain/contract/payments';
import type { PaymentMethod } from '@benchpot/domain/rules/payments';
import type { TFunction } from 'i18next';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useDates, useMoney } from '../../i18n/formats';
import { chargeTitle } from '../charges/chargeLook';
import { IconTile, type Glyph } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { PaymentStatusPill, STATUS_COLOURS } from './PaymentStatusPill';

const METHOD_ICONS: Record<PaymentMethod, Glyph> = {
  link: CreditCard,
  transfer: Landmark,
  cash: Banknote,
  credit: Wallet,
  direct: ArrowLeftRight,
};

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
