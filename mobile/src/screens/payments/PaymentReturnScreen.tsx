import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/client';
import { usePaymentReturn } from '../../api/payments';
import { PaymentStatusPanel } from '../../components/payments/PaymentStatusPanel';
import { Button } from '../../components/ui/Button';
import { Hint } from '../../components/ui/Callout';
import { Empty } from '../../components/ui/Empty';
import { Loaded } from '../../components/ui/Loaded';
import { Logo } from '../../components/ui/Logo';
import { Screen } from '../../components/ui/Screen';
import { TitleBar } from '../../components/ui/TopBar';
import { showFailure } from '../../feedback/toasts';
import { openPath } from '../../navigation/container';
import { useParams } from '../../navigation/hooks';
import { platform } from '../../platform';
import { useSession } from '../../stores/session';
import { useStatementCheckout } from '../../stores/statementCheckout';

/** The provider redirects here. It forwards to the payment's own screen if this device can open it. */
export default function PaymentReturnScreen() {
  const { t } = useTranslation();
  const { token } = useParams<'PaymentReturn'>();
  const isSignedIn = useSession(state => !!state.session);
  const paymentRead = usePaymentReturn(token);
  const paymentPath =
    paymentRead.data && `teams/${paymentRead.data.teamId}/payments/${paymentRead.data.id}`;

  const statementPath = useStatementCheckout(
    ({ paymentId, statementToken }) =>
      paymentId === paymentRead.data?.id && `statement/${statementToken}/payments/${paymentId}`,
  );
  const isFromStatement = paymentRead.data?.isFromStatement;
  const forwardPath = isFromStatement ? statementPath : isSignedIn && paymentPath;

  useEffect(() => {
    if (forwardPath) openPath(`/${forwardPath}`);
  }, [forwardPath]);

  function openApp() {
    platform().systemBrowser.openUrl(`benchpot://${paymentPath}`).catch(showFailure);
  }

  const footer = !isSignedIn && !isFromStatement && !!paymentPath && (
    <>
      <Button label={t('pay.return.openApp')} onPress={openApp} />
      <Button
        look="plain"
        label={t('pay.return.useBrowser')}
        onPress={() => openPath(`/${paymentPath}`)}
      />
    </>
  );
  return (
    <Screen
      title={t('pay.payment.title')}
      header={<TitleBar title={t('common.appName')} leading={<Logo size={34} />} />}
      footer={footer}
    >
      {isRefusal(paymentRead.error, 'notFound') ? (
        <Empty
          icon={SearchX}
          title={t('pay.return.invalidTitle')}
          message={t('pay.return.invalidMessage')}
          action={{ label: t('common.goHome'), onPress: () => openPath('/') }}
        />
      ) : (
        <Loaded read={paymentRead} skeleton={{ cards: [220], rows: 0 }}>
          {payment => (
            <>
              <PaymentStatusPanel
                isPayer
                payment={payment}
                message={
                  payment.status === 'pending' && !isFromStatement
                    ? t('pay.return.pendingMessage')
                    : undefined
                }
              />
              <Hint>{t(isFromStatement ? 'pay.return.statementHint' : 'pay.return.hint')}</Hint>
            </>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
