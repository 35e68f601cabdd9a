import { monthOf } from '@benchpot/domain/rules/days';
import { useTranslation } from 'react-i18next';
import { useEvents } from '../../api/events';
import { useTeam } from '../../stores/team';
import { Section } from '../ui/Section';
import { EventCard } from './EventCard';

/** The team's next event for screens outside the calendar. Renders nothing without one. */
export default function NextEventCard() {
  const { t } = useTranslation();
  const { today } = useTeam();
  const event = useEvents(monthOf(today)).data?.next;
  if (!event) return null;
  return (
    <Section title={t('calendar.nextUp')}>
      <EventCard event={event} isFeatured />
    </Section>
  );
}
