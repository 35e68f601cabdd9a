import type { PendingPayment } from '@benchpot/domain/contract/payments';
import { inGroupsOfFour } from '@benchpot/domain/rules/creditorReference';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePendingPayments } from '../../api/startScreens';
import { formatPaymentTitle, PaymentRow } from '../../components/payments/PaymentRow';
import { TransferReviewButtons } from '../../components/payments/TransferReviewButtons';
import { AdminOnly } from '../../components/team/AdminOnly';
import { Avatar } from '../../components/ui/Avatar';
import { Callout } from '../../components/ui/Callout';
import { Empty } from '../../components/ui/Empty';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useDates, useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

const isTransfer = (payment: PendingPayment) => payment.method === 'transfer';

function QueueRow({ payment }: { payment: PendingPayment }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const formatMoney = useMoney();
  const dates = useDates();
  const payer = useTeam().member(payment.memberId);
  const openPayment = () => navigator.navigate('Payment', { paymentId: payment.id });
  if (!isTransfer(payment))
    return <PaymentRow payment={payment} payerName={payer.label} onPress={openPayment} />;

  const detailLines = [
    `${dates.day(payment.paidOn)} · ${formatPaymentTitle(t, payment)}`,
    inGroupsOfFour(payment.reference),
  ];
  return (
    <>
      <ListRow
        leading={<Avatar of={payer} />}
        title={payer.label}
        detail={detailLines.join('\n')}
        amount={formatMoney(payment.amountCents)}
        chevron
        onPress={openPayment}
      />
      <View style={styles.buttons}>
        {/* The list recycles rows. The key keeps an open sheet from moving to another payment. */}
        <TransferReviewButtons key={payment.id} payment={payment} />
      </View>
    </>
  );
}

export default function ToConfirmScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { data, error, refetch } = usePendingPayments();
  const transfers = data?.items.filter(isTransfer) ?? [];
  const links = data?.items.filter(payment => !isTransfer(payment)) ?? [];
  const historyAction = {
    label: t('pay.history.open'),
    onPress: () => navigator.navigate('Payments'),
  };

  const listHeader =
    transfers.length > 0 ? (
      <Callout
        message={t('pay.toConfirm.hint')}
        action={{
          label: t('more.items.ImportStatement.title'),
          onPress: () => navigator.navigate('ImportStatement'),
        }}
      />
    ) : (
      <Empty
        icon={ListChecks}
        colour="green"
        title={t('pay.toConfirm.emptyTitle')}
        message={t('pay.toConfirm.emptyMessage')}
        action={historyAction}
      />
    );
  return (
    <AdminOnly title={t('pay.toConfirm.title')}>
      <Screen title={t('pay.toConfirm.title')} scrolls={false}>
        <PagedList
          list={{ data: data && [...transfers, ...links], error, refetch }}
          header={data && listHeader}
          headingOf={payment =>
            t(isTransfer(payment) ? 'pay.toConfirm.transfers' : 'pay.toConfirm.links')
          }
          renderRow={payment => <QueueRow payment={payment} />}
          empty={null}
        />
      </Screen>
    </AdminOnly>
  );
}

const styles = StyleSheet.create({ buttons: { paddingHorizontal: 12, paddingBottom: 12 } });
