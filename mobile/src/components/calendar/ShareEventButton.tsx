import type { EventDetail } from '@benchpot/domain/contract/events';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { shareText } from '../../feedback/sharing';
import { platform } from '../../platform';
import { useTeam } from '../../stores/team';
import { IconButton } from '../ui/Button';
import { useScheduleFormat } from './useScheduleFormat';

export function ShareEventButton({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const team = useTeam();
  const { formatSchedule } = useScheduleFormat();

  function shareEvent() {
    const lines = [
      event.title,
      formatSchedule(event.schedule),
      event.isCancelled ? t('calendar.cancelled') : event.location,
      `${platform().serverUrl}/teams/${team.id}/events/${event.id}`,
    ];
    shareText(lines.filter(Boolean).join('\n'));
  }

  return <IconButton icon={Share2} label={t('common.share')} onPress={shareEvent} />;
}
