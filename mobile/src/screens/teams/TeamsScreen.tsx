import type { Account } from '@benchpot/domain/contract/account';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import Shirt from 'lucide-react-native/icons/shirt';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount, useMyTeams } from '../../api/startScreens';
import { EmailConfirmationCallout } from '../../components/account/EmailConfirmationCallout';
import { DeletedTeams } from '../../components/teams/DeletedTeams';
import { TeamCard } from '../../components/teams/TeamCard';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Empty } from '../../components/ui/Empty';
import { Icon } from '../../components/ui/Icon';
import { Loaded } from '../../components/ui/Loaded';
import { Logo } from '../../components/ui/Logo';
import { Press } from '../../components/ui/Press';
import { Screen } from '../../components/ui/Screen';
import { Inline } from '../../components/ui/Stack';
import { TitleBar } from '../../components/ui/TopBar';
import { useNavigator } from '../../navigation/hooks';

function AccountButton({ account }: { account: Account | undefined }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <Press
      aria-label={t('account.title')}
      onPress={() => navigator.navigate('Account')}
      style={styles.accountButton}
    >
      {account ? (
        <Avatar of={{ ...account, name: account.displayName }} />
      ) : (
        <Icon icon={UserRound} size={22} />
      )}
    </Press>
  );
}

function TeamActions() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <Inline wrap>
      <Button
        look="plain"
        grow
        icon={Link}
        label={t('teams.join')}
        onPress={() => navigator.navigate('JoinWithLink')}
      />
      <Button
        grow
        icon={Plus}
        label={t('teams.create')}
        onPress={() => navigator.navigate('CreateTeam')}
      />
    </Inline>
  );
}

export function TeamsScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const teams = useMyTeams();
  const account = useAccount().data;
  return (
    <Screen
      title={t('teams.title')}
      header={
        <TitleBar
          title={t('teams.title')}
          leading={<Logo size={34} />}
          actions={<AccountButton account={account} />}
        />
      }
      footer={<TeamActions />}
    >
      <Loaded read={teams} skeleton={{ cards: [124, 124], rows: 0 }}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty icon={Shirt} title={t('teams.emptyTitle')} message={t('teams.emptyMessage')} />
          ) : (
            items.map(team => (
              <TeamCard
                key={team.id}
                team={team}
                onPress={() => navigator.navigate('Team', { teamId: team.id })}
              />
            ))
          )
        }
      </Loaded>
      <DeletedTeams />
      {account && <EmailConfirmationCallout account={account} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  accountButton: { width: 58, height: 48, alignItems: 'center', justifyContent: 'center' },
});
