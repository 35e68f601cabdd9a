import DoorOpen from 'lucide-react-native/icons/door-open';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../api/startScreens';
import { ProfileCard } from '../../components/account/ProfileCard';
import { SignOutRow } from '../../components/account/SignOutRows';
import { LeaveTeamSheet } from '../../components/members/LeaveTeamSheet';
import { TabScreen } from '../../components/team/TabScreen';
import { RowGroup } from '../../components/ui/ListRow';
import { MenuRow } from '../../components/ui/MenuRow';
import { Pill } from '../../components/ui/Pill';
import { Section } from '../../components/ui/Section';
import { Stack } from '../../components/ui/Stack';
import { openPath } from '../../navigation/container';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { useIsWide } from '../../theme/layout';
import { MENU, type MenuGroupName } from './menu';

function MenuGroup({ name }: { name: MenuGroupName }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { isAdmin } = useTeam();
  const items = MENU[name].filter(item => isAdmin || !item.isAdminOnly);
  if (items.length === 0) return null;
  return (
    <Section title={t(`more.groups.${name}`)}>
      <RowGroup>
        {items.map(({ route, icon, colour }) => (
          <MenuRow
            key={route}
            icon={icon}
            colour={colour}
            title={t(`more.items.${route}.title`)}
            detail={t(`more.items.${route}.detail`)}
            onPress={() => navigator.navigate(route)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function ExitGroup() {
  const { t } = useTranslation();
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <>
      <RowGroup>
        <MenuRow icon={LayoutGrid} title={t('common.allTeams')} onPress={() => openPath('/')} />
        <MenuRow icon={DoorOpen} title={t('more.leaveTeam')} onPress={() => setIsLeaving(true)} />
        <SignOutRow />
      </RowGroup>
      {isLeaving && <LeaveTeamSheet onClose={() => setIsLeaving(false)} />}
    </>
  );
}

export default function MoreScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { me } = useTeam();
  const account = useAccount().data;
  const isWide = useIsWide();
  return (
    <TabScreen title={t('common.tabs.More')} wide={isWide}>
      <ProfileCard
        person={me}
        email={account?.email}
        trailing={<Pill label={t(`common.roles.${me.role}`)} />}
        onPress={() => navigator.navigate('Account')}
      />
      <Stack gap={16} style={isWide && styles.columns}>
        <Stack gap={16} grow={isWide}>
          <MenuGroup name="team" />
          <MenuGroup name="money" />
        </Stack>
        <Stack gap={16} grow={isWide}>
          <MenuGroup name="files" />
          <MenuGroup name="settings" />
          <ExitGroup />
        </Stack>
      </Stack>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', gap: 24 } });
