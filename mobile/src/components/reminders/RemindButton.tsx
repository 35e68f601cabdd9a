import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useSendReminders } from '../../api/reminders';
import { showSuccess } from '../../feedback/toasts';
import { useTeam } from '../../stores/team';
import { Button } from '../ui/Button';

interface Props {
  memberIds: readonly string[];
  label?: string;
}

/** Renders only for an admin, and only if `memberIds` has another active member with an account. */
export function RemindButton({ memberIds, label }: Props) {
  const { t } = useTranslation();
  const team = useTeam();
  const sendReminders = useSendReminders();
  const recipientIds = team.members
    .filter(member => member.hasAccount && member.id !== team.me.id)
    .map(member => member.id)
    .filter(memberId => memberIds.includes(memberId));
  if (!team.isAdmin || recipientIds.length === 0) return null;

  function showResult({ remindedMemberIds }: { remindedMemberIds: string[] }) {
    const [name] = remindedMemberIds.map(memberId => team.member(memberId).shortName);
    showSuccess(t('notices.reminded', { count: remindedMemberIds.length, name }));
  }

  return (
    <Button
      look="plain"
      icon={BellRing}
      label={label ?? t('notices.remind')}
      busy={sendReminders.isPending}
      onPress={() => sendReminders.send({ memberIds: recipientIds }, showResult)}
    />
  );
}
