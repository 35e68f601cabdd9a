import type { Membership } from '@benchpot/domain/contract/members';
import { mayFine } from '@benchpot/domain/rules/permissions';
import Gavel from 'lucide-react-native/icons/gavel';
import UserX from 'lucide-react-native/icons/user-x';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useMemberships } from '../../api/members';
import { MemberCard } from '../../components/members/MemberCard';
import { MembershipActions } from '../../components/members/MembershipActions';
import { MergeSuggestions } from '../../components/members/MergeSuggestions';
import { NoAccountActions } from '../../components/members/NoAccountActions';
import { useFiguresFormat } from '../../components/members/useFiguresFormat';
import { Empty } from '../../components/ui/Empty';
import { RowGroup } from '../../components/ui/ListRow';
import { Loaded } from '../../components/ui/Loaded';
import { MenuRow } from '../../components/ui/MenuRow';
import { Screen } from '../../components/ui/Screen';
import { useNavigator, useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function MemberDetails({ membership }: { membership: Membership }) {
  const { t } = useTranslation();
  const team = useTeam();
  const navigator = useNavigator();
  const formatFigures = useFiguresFormat();
  const memberId = membership.id;
  const member = team.member(memberId);
  const isAddedByName = !member.hasAccount && !membership.isAccountDeleted;
  return (
    <>
      <MemberCard membership={membership} />
      <MergeSuggestions memberId={memberId} />
      <RowGroup>
        <MenuRow
          icon={Wallet}
          colour="yellow"
          title={formatFigures(membership)}
          detail={t('members.ledger')}
          onPress={() => navigator.navigate('Ledger', { memberId })}
        />
        {member.status === 'active' && mayFine(team.standing, memberId) && (
          <MenuRow
            icon={Gavel}
            colour="orange"
            title={t('members.giveFine')}
            onPress={() => navigator.navigate('GiveFine', { memberId })}
          />
        )}
      </RowGroup>
      {team.isAdmin && isAddedByName && <NoAccountActions member={member} />}
      <MembershipActions membership={membership} />
    </>
  );
}

export default function MemberScreen() {
  const { t } = useTranslation();
  const { memberId } = useParams<'Member'>();
  const navigator = useNavigator();
  const memberships = useMemberships();
  const membership = memberships.data?.items.find(item => item.id === memberId);
  return (
    <Screen title={t('members.memberTitle')}>
      <Loaded read={memberships} skeleton={{ cards: [96], rows: 4 }}>
        {() =>
          membership ? (
            <MemberDetails membership={membership} />
          ) : (
            <Empty
              icon={UserX}
              title={t('members.unknownTitle')}
              message={t('members.unknownMessage')}
              action={{ label: t('members.showAll'), onPress: () => navigator.popTo('Members') }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
