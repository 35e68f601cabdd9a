import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useTranslation } from 'react-i18next';
import { useOpenTeam } from '../api/openTeam';
import { Empty } from '../components/ui/Empty';
import { Loaded } from '../components/ui/Loaded';
import { Screen } from '../components/ui/Screen';
import { KittyScreen } from '../screens/kitty/KittyScreen';
import { TeamContext } from '../stores/team';
import { openPath } from './container';
import { createLazyScreens, createScreen } from './createScreens';
import { useParams } from './hooks';
import { tabRoutes, teamRoutes } from './routes';
import { BottomTabs, WithSidebar, type SidebarProps } from './TeamTabs';
import { useTeamPrefetch } from './useTeamPrefetch';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const tabScreens = [createScreen('Kitty', <KittyScreen />), ...createLazyScreens(tabRoutes)];
const teamScreens = createLazyScreens(teamRoutes);

const renderBottomTabs = (props: BottomTabBarProps) => <BottomTabs {...props} />;
const renderSidebar = (props: SidebarProps) => <WithSidebar {...props} />;

function Tabs() {
  return (
    <Tab.Navigator
      tabBar={renderBottomTabs}
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
    >
      {tabScreens.map(screen => (
        <Tab.Screen key={screen.name} {...screen} />
      ))}
    </Tab.Navigator>
  );
}

export function TeamNavigator() {
  const { t } = useTranslation();
  const { teamId } = useParams<'Team'>();
  const team = useOpenTeam(teamId);
  useTeamPrefetch(teamId);

  if (!team.data) {
    return (
      <Screen title={t('common.appName')}>
        {team.isGone ? (
          <Empty
            icon={DoorClosed}
            title={t('common.teamGoneTitle')}
            message={t('common.teamGoneMessage')}
            action={{ label: t('common.allTeams'), onPress: () => openPath('/') }}
          />
        ) : (
          <Loaded read={team} skeleton={{ cards: [104, 64] }}>
            {() => null}
          </Loaded>
        )}
      </Screen>
    );
  }
  return (
    <TeamContext value={team.data}>
      <Stack.Navigator layout={renderSidebar} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {teamScreens.map(screen => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
    </TeamContext>
  );
}
