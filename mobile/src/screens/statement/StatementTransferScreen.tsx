import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/client';
import { useClaimStatementTransfer, useStatement } from '../../api/statements';
import { TransferView } from '../../components/payments/TransferView';
import { useNavigator, useParams } from '../../navigation/hooks';
import { InvalidStatement } from './InvalidStatement';
import { StatementTitleBar } from './StatementTitleBar';

export default function StatementTransferScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { token, ...params } = useParams<'StatementTransfer'>();
  const statement = useStatement(token);
  const claimTransfer = useClaimStatementTransfer();
  if (isRefusal(statement.error, 'statementLinkInvalid')) return <InvalidStatement />;

  const openStatement = () => navigator.popTo('Statement', { token });
  return (
    <TransferView
      header={<StatementTitleBar title={t('pay.transfer.title')} onBack={openStatement} />}
      read={statement}
      params={params}
      isClaiming={claimTransfer.isPending}
      onClaim={chargeIds =>
        claimTransfer.send({ token, chargeIds }, ({ id }) =>
          navigator.replace('StatementPayment', { token, paymentId: id }),
        )
      }
      onBack={openStatement}
    />
  );
}
