import type { EventDetail } from '@benchpot/domain/contract/events';
import { PRESENCES } from '@benchpot/domain/rules/attendance';
import { useTranslation } from 'react-i18next';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { PRESENCE_COLOURS } from '../calendar/appearance';
import { Section } from '../ui/Section';
import { NameGroups } from './NameGroups';

export function RollCallSection({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const { isAdmin } = useTeam();
  const navigator = useNavigator();
  const finesAction = {
    label: t('attendance.fines.open'),
    onPress: () => navigator.navigate('RollCallFines', { eventId: event.id }),
  };
  return (
    <Section
      title={t('attendance.rollCall.title')}
      action={isAdmin && !event.isCancelled && finesAction}
    >
      <NameGroups
        groups={PRESENCES.map(presence => ({
          label: t(`attendance.presences.${presence}`),
          colour: PRESENCE_COLOURS[presence],
          participants: event.participants.filter(participant => participant.presence === presence),
        }))}
      />
    </Section>
  );
}
