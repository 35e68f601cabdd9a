import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import FileUp from 'lucide-react-native/icons/file-up';
import Gavel from 'lucide-react-native/icons/gavel';
import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { RowGroup } from '../ui/ListRow';
import { MenuRow } from '../ui/MenuRow';
import { Section } from '../ui/Section';

const MEMBER_LINKS = [
  { route: 'Absences', icon: Plane, colour: 'yellow' },
  { route: 'Attendance', icon: ChartBar, colour: 'green' },
  { route: 'CalendarFeed', icon: CalendarSync, colour: 'purple' },
] as const;

const ADMIN_LINKS = [
  ...MEMBER_LINKS,
  { route: 'ImportFixtures', icon: FileUp, colour: 'lime' },
  { route: 'RollCallRules', icon: Gavel, colour: 'orange' },
] as const;

export function CalendarLinks() {
  const { t } = useTranslation();
  const { isAdmin } = useTeam();
  const navigator = useNavigator();
  return (
    <Section title={t('calendar.linksTitle')}>
      <RowGroup>
        {(isAdmin ? ADMIN_LINKS : MEMBER_LINKS).map(({ route, ...tile }) => (
          <MenuRow
            key={route}
            title={t(`calendar.links.${route}.title`)}
            detail={t(`calendar.links.${route}.detail`)}
            {...tile}
            onPress={() => navigator.navigate(route)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
