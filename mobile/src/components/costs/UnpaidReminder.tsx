import { useTranslation } from 'react-i18next';
import { useTeam } from '../../stores/team';
import { RemindButton } from '../reminders/RemindButton';
import { Hint } from '../ui/Callout';

/** For admins: a button that reminds the members in `unpaid`, and how many it cannot reach. */
export function UnpaidReminder({ unpaid }: { unpaid: readonly { memberId: string }[] }) {
  const { t } = useTranslation();
  const { isAdmin, members } = useTeam();
  const memberIds = unpaid.map(item => item.memberId);
  const unreachableCount = members.filter(
    member => !member.hasAccount && memberIds.includes(member.id),
  ).length;
  if (!isAdmin) return null;
  return (
    <>
      <RemindButton memberIds={memberIds} label={t('costs.rounds.remindUnpaid')} />
      {unreachableCount > 0 && (
        <Hint>{t('costs.rounds.withoutAccount', { count: unreachableCount })}</Hint>
      )}
    </>
  );
}
