import { useTranslation } from 'react-i18next';
import { useMyTeams } from '../../api/teams';
import { Avatar } from '../../components/ui/Avatar';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Loaded } from '../../components/ui/Loaded';
import { Logo } from '../../components/ui/Logo';
import { Screen } from '../../components/ui/Screen';
import { TitleBar } from '../../components/ui/TopBar';
import { useNavigator } from '../../navigation/hooks';

export default function TeamsScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const teams = useMyTeams();
  return (
    <Screen
      title={t('teams.title')}
      header={<TitleBar title={t('teams.title')} leading={<Logo size={34} />} />}
    >
      <Loaded read={teams}>
        {({ items }) => (
          <RowGroup>
            {items.map(team => (
              <ListRow
                key={team.id}
                leading={<Avatar of={team} square />}
                title={team.name}
                detail={t('teams.about', { sport: team.sport, count: team.memberCount })}
                onPress={() => navigator.navigate('Team', { teamId: team.id })}
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Screen>
  );
}
