import { isLastAdmin } from '@benchpot/domain/rules/members';
import { useTranslation } from 'react-i18next';
import { useLeaveTeam } from '../../api/members';
import { openPath } from '../../navigation/container';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { BalanceWarning } from './BalanceWarning';

export function LeaveTeamSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const team = useTeam();
  const navigator = useNavigator();
  const leave = useLeaveTeam();

  async function leaveTeam() {
    await leave.run({});
    openPath('/');
  }

  if (isLastAdmin(team.me, team.members)) {
    return (
      <ConfirmSheet
        title={t('members.lastAdminTitle')}
        message={t('members.lastAdminMessage')}
        confirmLabel={t('members.chooseAdmin')}
        onConfirm={() => navigator.navigate('Members', undefined, { pop: true })}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t('members.leave.title', { team: team.name })}
      message={t('members.leave.message')}
      confirmLabel={t('members.leave.action')}
      look="danger"
      onConfirm={leaveTeam}
      successMessage={t('members.leave.success', { team: team.name })}
      onClose={onClose}
    >
      <BalanceWarning memberId={team.me.id} />
    </ConfirmSheet>
  );
}
