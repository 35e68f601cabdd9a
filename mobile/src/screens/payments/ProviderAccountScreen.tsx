import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisconnectProviderAccount, useProviderAccount } from '../../api/payments';
import { ProviderAccountSheet } from '../../components/payments/ProviderAccountSheet';
import { AdminOnly } from '../../components/team/AdminOnly';
import { Button } from '../../components/ui/Button';
import { Callout, Hint } from '../../components/ui/Callout';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { DetailRow } from '../../components/ui/DetailRow';
import { Empty } from '../../components/ui/Empty';
import { RowGroup } from '../../components/ui/ListRow';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useNavigator } from '../../navigation/hooks';

function ConnectionStatus({ account }: { account: string | null }) {
  const { t } = useTranslation();
  const state = account ? 'connected' : 'disconnected';
  return (
    <>
      <Callout
        icon={CreditCard}
        colour={account ? 'green' : 'tint'}
        title={t(`pay.providerAccount.${state}`)}
        message={t(`pay.providerAccount.${state}Message`)}
      />
      {account !== null && (
        <RowGroup>
          <DetailRow label={t('pay.providerAccount.account')} value={account} copyValue={account} />
        </RowGroup>
      )}
      <Hint>{t('pay.providerAccount.auditHint')}</Hint>
    </>
  );
}

function ProviderAccountSettings() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const accountRead = useProviderAccount();
  const disconnectAccount = useDisconnectProviderAccount();
  const [openSheet, setOpenSheet] = useState<'connect' | 'disconnect'>();
  const closeSheet = () => setOpenSheet(undefined);
  const account = accountRead.data?.account ?? null;

  const footer = accountRead.data?.hasProvider && (
    <>
      <Button
        label={t(account ? 'pay.providerAccount.change' : 'pay.providerAccount.connect')}
        onPress={() => setOpenSheet('connect')}
      />
      {account !== null && (
        <Button
          look="plain"
          label={t('pay.providerAccount.disconnect')}
          onPress={() => setOpenSheet('disconnect')}
        />
      )}
    </>
  );
  return (
    <Screen title={t('pay.providerAccount.title')} footer={footer}>
      <Loaded read={accountRead} skeleton={{ cards: [96], rows: 1 }}>
        {({ hasProvider }) =>
          hasProvider ? (
            <ConnectionStatus account={account} />
          ) : (
            <Empty
              icon={Landmark}
              title={t('pay.providerAccount.noProviderTitle')}
              message={t('pay.providerAccount.noProviderMessage')}
              action={{
                label: t('pay.providerAccount.bankDetails'),
                onPress: () => navigator.navigate('BankDetails'),
              }}
            />
          )
        }
      </Loaded>
      {openSheet === 'connect' && <ProviderAccountSheet account={account} onClose={closeSheet} />}
      {openSheet === 'disconnect' && (
        <ConfirmSheet
          look="danger"
          title={t('pay.providerAccount.disconnectTitle')}
          message={t('pay.providerAccount.disconnectMessage', { account })}
          confirmLabel={t('pay.providerAccount.disconnect')}
          successMessage={t('pay.providerAccount.disconnectDone')}
          onConfirm={() => disconnectAccount.run({})}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export default function ProviderAccountScreen() {
  const { t } = useTranslation();
  return (
    <AdminOnly title={t('pay.providerAccount.title')}>
      <ProviderAccountSettings />
    </AdminOnly>
  );
}
