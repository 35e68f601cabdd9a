import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { usePayWithCredit } from '../../api/bookkeeping';
import { useCancelPayment, useCreatePaymentLink, usePayOverview } from '../../api/payments';
import { PayView } from '../../components/payments/PayView';
import { IconButton } from '../../components/ui/Button';
import { useNavigator, useParams } from '../../navigation/hooks';
import { platform } from '../../platform';
import { useTeam } from '../../stores/team';

export default function PayScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const { chargeId } = useParams<'Pay'>();
  const overview = usePayOverview();
  const createLink = useCreatePaymentLink();
  const payWithCredit = usePayWithCredit();
  const cancelPayment = useCancelPayment();

  const payByLink = (chargeIds: string[]) =>
    createLink.send({ chargeIds }, async link => {
      await platform().systemBrowser.openUrl(link.url);
      navigator.replace('Payment', { paymentId: link.id });
    });

  const screenProps = {
    title: t('pay.title'),
    actions: (
      <IconButton
        icon={ReceiptText}
        label={t('pay.history.open')}
        onPress={() => navigator.navigate('Payments')}
      />
    ),
  };
  return (
    <PayView
      screenProps={screenProps}
      read={overview}
      initialChargeIds={chargeId ? [chargeId] : undefined}
      connectAction={
        team.isAdmin && {
          label: t('pay.providerAccount.connect'),
          onPress: () => navigator.navigate('ProviderAccount'),
        }
      }
      settledAction={{
        label: t('pay.payment.backToKitty'),
        onPress: () => navigator.popTo('Tabs', { screen: 'Kitty' }),
      }}
      isCreatingLink={createLink.isPending}
      onPayByLink={payByLink}
      onPayByTransfer={transferParams => navigator.navigate('Transfer', transferParams)}
      onPayWithCredit={chargeIds => payWithCredit.run({ memberId: team.myMemberId, chargeIds })}
      onCancelPayment={paymentId => cancelPayment.run({ paymentId })}
      onOpenPayment={paymentId => navigator.navigate('Payment', { paymentId })}
    />
  );
}
