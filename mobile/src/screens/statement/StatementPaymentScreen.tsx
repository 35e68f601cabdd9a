import type { PaymentDetail } from '@benchpot/domain/contract/payments';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/client';
import { useCancelStatementPayment, useStatementPayment } from '../../api/statements';
import {
  canRetryPayment,
  PAYMENT_SKELETON,
  PaymentDetails,
} from '../../components/payments/PaymentDetails';
import { PendingPaymentButtons } from '../../components/payments/PendingPaymentButtons';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useNavigator, useParams } from '../../navigation/hooks';
import { InvalidStatement } from './InvalidStatement';
import { StatementTitleBar } from './StatementTitleBar';

export default function StatementPaymentScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { token, paymentId } = useParams<'StatementPayment'>();
  const paymentRead = useStatementPayment(token, paymentId);
  const cancelPayment = useCancelStatementPayment();
  if (isRefusal(paymentRead.error, 'statementLinkInvalid')) return <InvalidStatement />;

  const openStatement = () => navigator.popTo('Statement', { token });
  const renderFooter = (payment: PaymentDetail) =>
    payment.status === 'pending' ? (
      <PendingPaymentButtons
        payment={payment}
        onCancel={() => cancelPayment.run({ token, paymentId })}
        onDone={openStatement}
      />
    ) : (
      <Button
        label={t(canRetryPayment(payment) ? 'pay.payment.retry' : 'pay.statement.back')}
        onPress={openStatement}
      />
    );

  return (
    <Screen
      title={t('pay.payment.title')}
      header={<StatementTitleBar title={t('pay.payment.title')} onBack={openStatement} />}
      footer={paymentRead.data && renderFooter(paymentRead.data)}
    >
      <Loaded read={paymentRead} skeleton={PAYMENT_SKELETON}>
        {payment => <PaymentDetails payment={payment} />}
      </Loaded>
    </Screen>
  );
}
