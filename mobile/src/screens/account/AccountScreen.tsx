import type { Account } from '@benchpot/domain/contract/account';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useCancelEmailChange, useDownloadMyData } from '../../api/account';
import { useAccount } from '../../api/startScreens';
import { EmailConfirmationCallout } from '../../components/account/EmailConfirmationCallout';
import { ProfileCard } from '../../components/account/ProfileCard';
import { ProfileSection } from '../../components/account/ProfileSection';
import { SignOutEverywhereRow, SignOutRow } from '../../components/account/SignOutRows';
import { RowGroup } from '../../components/ui/ListRow';
import { Loaded } from '../../components/ui/Loaded';
import { MenuRow } from '../../components/ui/MenuRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useNavigator } from '../../navigation/hooks';

function SignInSection({ account }: { account: Account }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const cancelEmailChange = useCancelEmailChange();
  return (
    <Section title={t('account.signingIn')}>
      <RowGroup>
        <MenuRow
          icon={Mail}
          title={t('account.email.title')}
          detail={account.email}
          onPress={() => navigator.navigate('ChangeEmail')}
        />
        {!!account.pendingEmail && (
          <MenuRow
            icon={Undo2}
            title={t('account.email.cancelChange')}
            onPress={() => cancelEmailChange.send({})}
          />
        )}
        <MenuRow
          icon={KeyRound}
          title={t(account.hasPassword ? 'account.password.change' : 'account.password.set')}
          detail={account.hasPassword ? null : t('account.password.none')}
          onPress={() => navigator.navigate('ChangePassword')}
        />
        <SignOutRow />
        <SignOutEverywhereRow />
      </RowGroup>
    </Section>
  );
}

function DataSection() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const download = useDownloadMyData();
  return (
    <Section title={t('account.yourData')}>
      <RowGroup>
        <MenuRow
          icon={Download}
          colour="green"
          title={t('account.download.action')}
          detail={t(download.isPending ? 'account.download.preparing' : 'account.download.detail')}
          disabled={download.isPending}
          onPress={() => download.mutate(t('account.download.fileName'))}
        />
        <MenuRow
          icon={Trash}
          colour="red"
          title={t('account.delete.action')}
          onPress={() => navigator.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
}

export default function AccountScreen() {
  const { t } = useTranslation();
  const accountRead = useAccount();
  return (
    <Screen title={t('account.title')}>
      <Loaded read={accountRead} skeleton={{ cards: [88] }}>
        {account => (
          <>
            <ProfileCard person={{ ...account, name: account.displayName }} email={account.email} />
            <EmailConfirmationCallout account={account} />
            <ProfileSection account={account} />
            <SignInSection account={account} />
            <DataSection />
          </>
        )}
      </Loaded>
      {!accountRead.data && accountRead.isFetched && (
        <RowGroup>
          <SignOutRow />
        </RowGroup>
      )}
    </Screen>
  );
}
