import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Car from 'lucide-react-native/icons/car';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { Glyph } from '../../components/ui/Icon';
import type { more } from '../../i18n/en/more';
import type { Colour } from '../../theme';

interface MenuItem {
  /** The route to open, and the key of the row's texts. */
  route: keyof typeof more.items;
  icon: Glyph;
  colour?: Colour;
  isAdminOnly?: boolean;
}

export type MenuGroupName = keyof typeof more.groups;

export const MENU: Record<MenuGroupName, MenuItem[]> = {
  team: [
    { route: 'Duties', icon: Car, colour: 'purple' },
    { route: 'Members', icon: Users, colour: 'orange' },
    { route: 'Invite', icon: UserPlus, colour: 'yellow', isAdminOnly: true },
    { route: 'Attendance', icon: ClipboardCheck, colour: 'green' },
    { route: 'CalendarFeed', icon: CalendarSync, colour: 'lime' },
  ],
  money: [
    { route: 'ToConfirm', icon: BadgeCheck, colour: 'yellow', isAdminOnly: true },
    { route: 'Payments', icon: CreditCard, colour: 'green' },
    { route: 'Goals', icon: Target, colour: 'lime' },
    { route: 'CashBook', icon: BookOpen, colour: 'purple' },
    { route: 'Activity', icon: ScrollText, colour: 'orange' },
  ],
  files: [
    { route: 'ImportStatement', icon: Landmark, isAdminOnly: true },
    { route: 'ImportRoster', icon: FileSpreadsheet, isAdminOnly: true },
    { route: 'ImportFixtures', icon: CalendarPlus, isAdminOnly: true },
    { route: 'Exports', icon: Download, isAdminOnly: true },
  ],
  settings: [
    { route: 'NotificationSettings', icon: Bell },
    { route: 'TeamSettings', icon: Settings, isAdminOnly: true },
    { route: 'Premium', icon: Crown, colour: 'yellow' },
    { route: 'Account', icon: UserRound },
  ],
};
