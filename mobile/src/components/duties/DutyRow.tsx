import type { Duty } from '@benchpot/domain/contract/duties';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../stores/team';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { DutyIcon } from './DutyIcon';

function DutyStatusPill({ duty }: { duty: Duty }) {
  const { t } = useTranslation();
  const team = useTeam();
  const openAssignments = duty.assignments.filter(assignment => !assignment.done);
  const total = duty.assignments.length;
  const doneCount = total - openAssignments.length;

  if (duty.isCancelled) return <Pill label={t('duties.cancelled')} />;
  if (doneCount === total) return <Pill label={t('common.done')} colour="green" />;
  if (openAssignments.some(assignment => assignment.memberId === team.me.id)) {
    return <Pill label={t('duties.yourTurn')} colour="purple" />;
  }
  return doneCount > 0 ? <Pill label={t('duties.partlyDone', { doneCount, total })} /> : null;
}

export function DutyRow({ duty, onPress }: { duty: Duty; onPress: () => void }) {
  const team = useTeam();
  const names = duty.assignments.map(assignment => team.member(assignment.memberId).shortName);
  return (
    <ListRow
      leading={<DutyIcon icon={duty.icon} />}
      title={duty.name}
      detail={names.join(', ')}
      struck={duty.isCancelled}
      badge={<DutyStatusPill duty={duty} />}
      onPress={onPress}
    />
  );
}
