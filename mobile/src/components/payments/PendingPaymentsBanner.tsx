import { sumOf } from '@benchpot/domain/rules/amounts';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { usePendingPayments } from '../../api/startScreens';
import { useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { IconTile } from '../ui/Icon';
import { ListRow, RowGroup } from '../ui/ListRow';
import { PendingPaymentRow } from './PendingPaymentRow';

export function PendingPaymentsBanner() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const formatMoney = useMoney();
  const payments = usePendingPayments().data?.items ?? [];
  const transfersToConfirm = payments.filter(
    payment => team.isAdmin && payment.method === 'transfer',
  );
  const ownPayments = payments.filter(
    payment => payment.memberId === team.myMemberId && !transfersToConfirm.includes(payment),
  );
  if (transfersToConfirm.length + ownPayments.length === 0) return null;

  return (
    <RowGroup>
      {ownPayments.map(payment => (
        <PendingPaymentRow
          key={payment.id}
          payment={payment}
          onPress={() => navigator.navigate('Payment', { paymentId: payment.id })}
        />
      ))}
      {transfersToConfirm.length > 0 && (
        <ListRow
          leading={<IconTile icon={ListChecks} colour="yellow" />}
          title={t('kitty.toConfirm.title', { count: transfersToConfirm.length })}
          detail={t('kitty.toConfirm.detail')}
          amount={formatMoney(sumOf(transfersToConfirm, payment => payment.amountCents))}
          chevron
          onPress={() => navigator.navigate('ToConfirm')}
        />
      )}
    </RowGroup>
  );
}
