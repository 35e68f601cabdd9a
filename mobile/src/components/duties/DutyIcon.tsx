import type { DutyType } from '@benchpot/domain/contract/duties';
import type { DutyIconName } from '@benchpot/domain/rules/duties';
import Apple from 'lucide-react-native/icons/apple';
import Beer from 'lucide-react-native/icons/beer';
import Car from 'lucide-react-native/icons/car';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flag from 'lucide-react-native/icons/flag';
import Shirt from 'lucide-react-native/icons/shirt';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import type { Colour } from '../../theme';
import { IconTile, type Glyph } from '../ui/Icon';

export const DUTY_ICONS: Record<DutyIconName, { icon: Glyph; colour: Colour }> = {
  car: { icon: Car, colour: 'purple' },
  shirt: { icon: Shirt, colour: 'lime' },
  flag: { icon: Flag, colour: 'orange' },
  drinks: { icon: Beer, colour: 'yellow' },
  food: { icon: Apple, colour: 'red' },
  equipment: { icon: TrafficCone, colour: 'green' },
  other: { icon: ClipboardList, colour: 'purple' },
};

export const toDutyTypeOption = ({ id, name, icon }: DutyType) => ({
  value: id,
  label: name,
  icon: DUTY_ICONS[icon].icon,
});

export function DutyIcon({ icon, size }: { icon: DutyIconName; size?: number }) {
  return <IconTile {...DUTY_ICONS[icon]} size={size} />;
}
