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

/** The provider redirects here. With a session it forwards to the Payment screen. */
export default function PaymentReturnScreen() {
  const { t } = useTranslation();
  const { token } = useParams<'PaymentReturn'>();
  const isSignedIn = useSession(state => !!state.session);
  const paymentRead = usePaymentReturn(token);
  const paymentPath =
    paymentRead.data && `teams/${paymentRead.data.teamId}/payments/${paymentRead.data.id}`;

  useEffect(() => {
    if (isSignedIn && paymentPath) openPath(`/${paymentPath}`);
  }, [isSignedIn, paymentPath]);

  function openApp() {
    platform().systemBrowser.openUrl(`benchpot://${paymentPath}`).catch(showFailure);
  }

  const footer = !isSignedIn && !!paymentPath && (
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
                message={payment.status === 'pending' ? t('pay.return.pendingMessage') : undefined}
              />
              <Hint>{t('pay.return.hint')}</Hint>
            </>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
