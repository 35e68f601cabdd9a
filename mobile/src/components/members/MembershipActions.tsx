import type { Membership } from '@benchpot/domain/contract/members';
import { isLastAdmin } from '@benchpot/domain/rules/members';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveMember, useRestoreMember, useSetMemberRole } from '../../api/members';
import { useTeam, type OpenTeam } from '../../stores/team';
import { Hint } from '../ui/Callout';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { RowGroup } from '../ui/ListRow';
import { MenuRow } from '../ui/MenuRow';
import { Section } from '../ui/Section';
import { BalanceWarning } from './BalanceWarning';
import { LeaveTeamSheet } from './LeaveTeamSheet';

const ACTION_ICONS = {
  promote: { icon: ShieldCheck, colour: 'green' },
  demote: { icon: ShieldOff, colour: 'yellow' },
  remove: { icon: UserMinus, colour: 'red' },
  restore: { icon: UserCheck, colour: 'green' },
  leave: { icon: LogOut, colour: 'red' },
} as const;

type ActionName = keyof typeof ACTION_ICONS;

function listAllowedActions(team: OpenTeam, membership: Membership): ActionName[] {
  const member = team.member(membership.id);
  if (member.id === team.me.id) {
    return team.isAdmin && !isLastAdmin(member, team.members) ? ['demote', 'leave'] : ['leave'];
  }
  if (!team.isAdmin || membership.isAccountDeleted) return [];
  if (member.status === 'removed') return ['restore'];
  if (!member.hasAccount) return ['remove'];
  return [member.role === 'admin' ? 'demote' : 'promote', 'remove'];
}

interface SheetProps {
  action: Exclude<ActionName, 'leave'>;
  memberId: string;
  onClose: () => void;
}

function ActionSheet({ action, memberId, onClose }: SheetProps) {
  const { t } = useTranslation();
  const { label: name } = useTeam().member(memberId);
  const setRole = useSetMemberRole();
  const remove = useRemoveMember();
  const restore = useRestoreMember();
  const requests = {
    promote: () => setRole.run({ memberId, role: 'admin' }),
    demote: () => setRole.run({ memberId, role: 'member' }),
    remove: () => remove.run({ memberId }),
    restore: () => restore.run({ memberId }),
  };
  return (
    <ConfirmSheet
      title={t(`members.${action}.title`, { name })}
      message={t(`members.${action}.message`)}
      confirmLabel={t(`members.${action}.action`)}
      successMessage={t(`members.${action}.success`, { name })}
      look={action === 'remove' ? 'danger' : 'primary'}
      onConfirm={requests[action]}
      onClose={onClose}
    >
      {action === 'remove' && <BalanceWarning memberId={memberId} />}
    </ConfirmSheet>
  );
}

export function MembershipActions({ membership }: { membership: Membership }) {
  const { t } = useTranslation();
  const team = useTeam();
  const [openAction, setOpenAction] = useState<ActionName>();
  const actions = listAllowedActions(team, membership);
  const closeSheet = () => setOpenAction(undefined);

  if (membership.isAccountDeleted) return <Hint>{t('errors.memberAccountDeleted')}</Hint>;
  if (actions.length === 0) return null;
  return (
    <Section title={t('members.membership')}>
      <RowGroup>
        {actions.map(action => (
          <MenuRow
            key={action}
            {...ACTION_ICONS[action]}
            title={t(`members.${action}.action`)}
            onPress={() => setOpenAction(action)}
          />
        ))}
      </RowGroup>
      {openAction === 'leave' && <LeaveTeamSheet onClose={closeSheet} />}
      {openAction && openAction !== 'leave' && (
        <ActionSheet action={openAction} memberId={membership.id} onClose={closeSheet} />
      )}
    </Section>
  );
}
