import { matchesSearch } from '@benchpot/domain/rules/names';
import Link from 'lucide-react-native/icons/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberships } from '../../api/members';
import { MemberRow } from '../../components/members/MemberRow';
import { MergeSuggestions } from '../../components/members/MergeSuggestions';
import { Button } from '../../components/ui/Button';
import { Empty } from '../../components/ui/Empty';
import { SearchBox } from '../../components/ui/Input';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { Inline } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function AdminActions() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <Inline>
      <Button
        grow
        look="plain"
        icon={UserPlus}
        label={t('members.addByName')}
        onPress={() => navigator.navigate('AddMembers')}
      />
      <Button
        grow
        icon={Link}
        label={t('invites.team.title')}
        onPress={() => navigator.navigate('Invite')}
      />
    </Inline>
  );
}

export default function MembersScreen() {
  const { t } = useTranslation();
  const team = useTeam();
  const { data, error, refetch } = useMemberships();
  const [search, setSearch] = useState('');
  const membershipsById = new Map(data?.items.map(membership => [membership.id, membership]));
  const rows = [...team.members, ...team.formerMembers]
    .filter(member => matchesSearch(member.name, search))
    .flatMap(member => membershipsById.get(member.id) ?? []);

  return (
    <Screen title={t('members.title')} scrolls={false} footer={team.isAdmin && <AdminActions />}>
      <PagedList
        list={{ data: data && rows, error, refetch }}
        header={
          team.members.length > 1 ? (
            <>
              <SearchBox label={t('common.findMember')} value={search} onChangeText={setSearch} />
              {!search && <MergeSuggestions />}
            </>
          ) : (
            <Empty
              icon={Users}
              title={t('members.aloneTitle')}
              message={t('members.aloneMessage')}
            />
          )
        }
        headingOf={({ removedOn }) =>
          removedOn
            ? t('members.formerMembers')
            : t('members.count', { count: team.members.length })
        }
        renderRow={membership => <MemberRow membership={membership} />}
        empty={<Text colour="muted">{t('common.noMatches')}</Text>}
      />
    </Screen>
  );
}
