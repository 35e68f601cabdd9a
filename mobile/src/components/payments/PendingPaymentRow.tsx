import type { PaymentSummary } from '@benchpot/domain/contract/payments';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** Only links and transfers can be pending. */
export const getPendingMethod = ({ method }: Pick<PaymentSummary, 'method'>) =>
  method === 'link' ? 'link' : 'transfer';

export function PendingPaymentRow({
  payment,
  onPress,
}: {
  payment: PaymentSummary;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const formatMoney = useMoney(payment.currency);
  const method = getPendingMethod(payment);
  return (
    <ListRow
      leading={<IconTile icon={Hourglass} colour="yellow" />}
      title={t(`kitty.pendingPayment.${method}.title`)}
      detail={t(`kitty.pendingPayment.${method}.detail`)}
      amount={formatMoney(payment.amountCents)}
      chevron
      onPress={onPress}
    />
  );
}
