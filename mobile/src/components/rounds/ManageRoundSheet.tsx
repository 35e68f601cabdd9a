import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../stores/team';
import { RowGroup } from '../ui/ListRow';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { CancelRoundSheet, CloseRoundSheet } from './RoundEndSheets';
import {
  AddMembersSheet,
  EditRoundSheet,
  ExcuseMemberSheet,
  listAddableMembers,
  type RoundSheetProps,
} from './RoundFormSheets';

const ACTIONS = [
  { name: 'edit', icon: Pencil, colour: 'tint', ActionSheet: EditRoundSheet },
  { name: 'add', icon: UserPlus, colour: 'tint', ActionSheet: AddMembersSheet },
  { name: 'excuse', icon: UserMinus, colour: 'tint', ActionSheet: ExcuseMemberSheet },
  { name: 'close', icon: Archive, colour: 'yellow', ActionSheet: CloseRoundSheet },
  { name: 'cancel', icon: Ban, colour: 'red', ActionSheet: CancelRoundSheet },
] as const;

/** The admin's menu for an open round. Choosing an action replaces it with that action's sheet. */
export function ManageRoundSheet({ round, onClose }: RoundSheetProps) {
  const { t } = useTranslation();
  const team = useTeam();
  const [selected, setSelected] = useState<(typeof ACTIONS)[number]>();
  if (selected) return <selected.ActionSheet round={round} onClose={onClose} />;

  const canAdd = listAddableMembers(team, round).length > 0;
  return (
    <Sheet title={t('costs.rounds.manage')} onClose={onClose}>
      <RowGroup>
        {ACTIONS.filter(action => action.name !== 'add' || canAdd).map(action => (
          <MenuRow
            key={action.name}
            icon={action.icon}
            colour={action.colour}
            title={t(`costs.rounds.${action.name}.action`)}
            detail={t(`costs.rounds.${action.name}.detail`)}
            onPress={() => setSelected(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
