import type { PaymentDetail } from '@benchpot/domain/contract/payments';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelPayment, usePayment } from '../../api/payments';
import { CancelPaymentSheet } from '../../components/payments/CancelPaymentSheet';
import {
  canRetryPayment,
  PAYMENT_SKELETON,
  PaymentDetails,
} from '../../components/payments/PaymentDetails';
import { PendingPaymentButtons } from '../../components/payments/PendingPaymentButtons';
import { ReversePaymentSheet } from '../../components/payments/ReversePaymentSheet';
import { TransferReviewButtons } from '../../components/payments/TransferReviewButtons';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useNavigator, useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function getClosedByKey({ status, method }: PaymentDetail) {
  if (status === 'rejected') return 'rejectedBy';
  if (status === 'cancelled') return 'cancelledBy';
  return method === 'transfer' ? 'confirmedBy' : 'recordedBy';
}

export default function PaymentScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const { paymentId } = useParams<'Payment'>();
  const paymentRead = usePayment(paymentId);
  const cancelPayment = useCancelPayment();
  const [openSheet, setOpenSheet] = useState<'cancel' | 'reverse'>();
  const closeSheet = () => setOpenSheet(undefined);
  const openKitty = () => navigator.popTo('Tabs', { screen: 'Kitty' });
  const isPayer = paymentRead.data?.memberId === team.myMemberId;

  function listMemberRows(payment: PaymentDetail) {
    const rows = [
      { key: 'payee', memberId: payment.payeeId },
      { key: getClosedByKey(payment), memberId: payment.closedBy },
      { key: 'reversedBy', memberId: payment.reversedBy },
    ] as const;
    return rows.flatMap(({ key, memberId }) =>
      memberId ? { label: t(`pay.payment.${key}`), value: team.member(memberId).label } : [],
    );
  }

  function renderPendingFooter(payment: PaymentDetail) {
    if (!isPayer && !team.isAdmin) return null;
    return (
      <>
        {team.isAdmin && payment.method === 'transfer' && (
          <TransferReviewButtons payment={payment} />
        )}
        {isPayer && (
          <PendingPaymentButtons
            payment={payment}
            onCancel={() => cancelPayment.run({ paymentId })}
            onDone={openKitty}
          />
        )}
        {!isPayer && payment.method === 'link' && (
          <Button
            look="plain"
            label={t('pay.cancel.link.action')}
            onPress={() => setOpenSheet('cancel')}
          />
        )}
      </>
    );
  }

  function renderFooter(payment: PaymentDetail) {
    if (payment.status === 'pending') return renderPendingFooter(payment);
    if (!isPayer) return null;
    return canRetryPayment(payment) ? (
      <Button label={t('pay.payment.retry')} onPress={() => navigator.popTo('Pay')} />
    ) : (
      <Button label={t('pay.payment.backToKitty')} onPress={openKitty} />
    );
  }

  return (
    <Screen
      title={t('pay.payment.title')}
      footer={paymentRead.data && renderFooter(paymentRead.data)}
    >
      <Loaded read={paymentRead} skeleton={PAYMENT_SKELETON}>
        {payment => (
          <>
            <PaymentDetails
              payment={payment}
              payerName={isPayer ? undefined : team.member(payment.memberId).label}
              memberRows={listMemberRows(payment)}
              onOpenCharge={chargeId => navigator.navigate('Charge', { chargeId })}
            />
            {team.isAdmin && payment.status === 'succeeded' && (
              <Button
                look="plain"
                icon={Undo2}
                label={t('pay.payment.reverse')}
                onPress={() => setOpenSheet('reverse')}
              />
            )}
            {openSheet === 'reverse' && (
              <ReversePaymentSheet payment={payment} onClose={closeSheet} />
            )}
            {openSheet === 'cancel' && (
              <CancelPaymentSheet payment={payment} onClose={closeSheet} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
