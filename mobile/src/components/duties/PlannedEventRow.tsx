import type { PlannedEvent } from '@benchpot/domain/contract/duties';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { TickRow } from '../ui/Choices';
import { Text } from '../ui/Text';

interface Props {
  event: PlannedEvent;
  isIncluded: boolean;
  onChange: (isIncluded: boolean) => void;
}

export function PlannedEventRow({ event, isIncluded, onChange }: Props) {
  const { t } = useTranslation();
  const team = useTeam();
  const dates = useDates();
  const formatNames = (memberIds: string[]) =>
    memberIds.map(memberId => team.member(memberId).shortName).join(', ');

  function getDetail() {
    const assigned = formatNames(event.assignedMemberIds);
    const suggested = formatNames(event.suggestedMemberIds);
    if (!isIncluded) return t('duties.planSkipped');
    if (assigned && suggested) return t('duties.planAdded', { assigned, suggested });
    if (assigned) return t('duties.planAssigned', { assigned });
    return suggested || t('duties.planNobody');
  }

  return (
    <TickRow
      title={event.title}
      detail={getDetail()}
      badge={<Text variant="small">{dates.day(event.date)}</Text>}
      checked={isIncluded}
      onChange={onChange}
    />
  );
}
