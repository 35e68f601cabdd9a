import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayments } from '../../api/payments';
import { PaymentRow } from '../../components/payments/PaymentRow';
import { Empty } from '../../components/ui/Empty';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { Segmented } from '../../components/ui/Segmented';
import { useDates } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

const VIEWS = ['mine', 'team'] as const;

export default function PaymentsScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const dates = useDates();
  const [view, setView] = useState<(typeof VIEWS)[number]>('mine');
  const payments = usePayments(view);
  return (
    <Screen title={t('pay.history.title')} scrolls={false}>
      <PagedList
        list={payments}
        header={
          team.isAdmin && (
            <Segmented
              label={t('pay.history.view')}
              options={VIEWS.map(value => ({ value, label: t(`pay.history.${value}`) }))}
              value={view}
              onChange={setView}
            />
          )
        }
        headingOf={payment => dates.day(payment.paidOn, 'monthAndYear')}
        renderRow={payment => (
          <PaymentRow
            payment={payment}
            payerName={view === 'team' ? team.member(payment.memberId).label : undefined}
            onPress={() => navigator.navigate('Payment', { paymentId: payment.id })}
          />
        )}
        empty={
          <Empty
            icon={Wallet}
            title={t('pay.history.emptyTitle')}
            message={t('pay.history.emptyMessage')}
            action={{ label: t('pay.history.emptyAction'), onPress: () => navigator.popTo('Pay') }}
          />
        }
      />
    </Screen>
  );
}
