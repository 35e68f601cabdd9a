import { useTranslation } from 'react-i18next';
import { useClaimTransfer, usePayOverview } from '../../api/payments';
import { TransferView } from '../../components/payments/TransferView';
import { useGoBack, useNavigator, useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

export default function TransferScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const goBack = useGoBack();
  const team = useTeam();
  const params = useParams<'Transfer'>();
  const overview = usePayOverview();
  const claimTransfer = useClaimTransfer();
  return (
    <TransferView
      read={overview}
      params={params}
      addDetailsAction={
        team.isAdmin && {
          label: t('pay.transfer.addDetails'),
          onPress: () => navigator.navigate('BankDetails'),
        }
      }
      isClaiming={claimTransfer.isPending}
      onClaim={chargeIds =>
        claimTransfer.send({ chargeIds }, ({ id }) =>
          navigator.replace('Payment', { paymentId: id }),
        )
      }
      onBack={goBack}
    />
  );
}
