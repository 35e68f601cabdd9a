import type { NoticeCategory } from '@benchpot/domain/rules/notices';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Gavel from 'lucide-react-native/icons/gavel';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Users from 'lucide-react-native/icons/users';
import { IconTile } from '../ui/Icon';

const ICON_PROPS = {
  fines: { icon: Gavel, colour: 'orange' },
  events: { icon: CalendarDays, colour: 'lime' },
  rounds: { icon: Users, colour: 'yellow' },
  reminders: { icon: BellRing, colour: 'red' },
  duties: { icon: ClipboardList, colour: 'purple' },
  other: { icon: Megaphone, colour: 'tint' },
} as const;

export function CategoryIcon({ category }: { category: NoticeCategory | null }) {
  return <IconTile {...ICON_PROPS[category ?? 'other']} />;
}
