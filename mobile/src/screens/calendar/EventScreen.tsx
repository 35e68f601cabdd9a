import type { EventDetail } from '@benchpot/domain/contract/events';
import { may } from '@benchpot/domain/rules/permissions';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Gavel from 'lucide-react-native/icons/gavel';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/client';
import { useEventDuties } from '../../api/duties';
import { useEvent } from '../../api/events';
import { AnswersSection } from '../../components/attendance/AnswersSection';
import { MyAnswerSection } from '../../components/attendance/MyAnswerSection';
import { RollCallSection } from '../../components/attendance/RollCallSection';
import { EventActions } from '../../components/calendar/EventActions';
import { EventHero } from '../../components/calendar/EventHero';
import { ShareEventButton } from '../../components/calendar/ShareEventButton';
import { TimeZoneHint } from '../../components/calendar/TimeZoneHint';
import { EventDuties } from '../../components/duties/EventDuties';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Inline } from '../../components/ui/Stack';
import { useNavigator, useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

const MONEY_ACTIONS = [
  { route: 'GiveFine', permission: 'giveFines', icon: Gavel },
  { route: 'NewReceipt', permission: 'addReceipts', icon: ReceiptText },
] as const;

function MoneySection({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const { standing } = useTeam();
  const navigator = useNavigator();
  const actions = MONEY_ACTIONS.filter(action => may(standing, action.permission));
  if (actions.length === 0) return null;
  return (
    <Section title={t('calendar.event.money')}>
      <Inline wrap>
        {actions.map(({ route, icon }) => (
          <Button
            key={route}
            label={t(`calendar.event.${route}`)}
            icon={icon}
            look="plain"
            compact
            grow
            onPress={() => navigator.navigate(route, { eventId })}
          />
        ))}
      </Inline>
    </Section>
  );
}

function EventContent({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  return (
    <>
      <EventHero event={event} />
      <TimeZoneHint />
      {event.isCancelled && (
        <Callout
          icon={CalendarX}
          colour="red"
          title={t('calendar.cancelled')}
          message={event.cancellationReason ?? t('errors.eventIsCancelled')}
        />
      )}
      {event.hasRollCall && <RollCallSection event={event} />}
      {!event.isCancelled && <MyAnswerSection event={event} />}
      {!!event.note && <Callout icon={StickyNote} message={event.note} />}
      <AnswersSection event={event} />
      <EventDuties eventId={event.id} />
      <MoneySection eventId={event.id} />
    </>
  );
}

export default function EventScreen() {
  const { t } = useTranslation();
  const { isAdmin, today } = useTeam();
  const navigator = useNavigator();
  const { eventId } = useParams<'Event'>();
  const eventRead = useEvent(eventId);
  // Starts the request of `EventDuties` in parallel, before that component mounts.
  useEventDuties(eventId);
  const event = isRefusal(eventRead.error, 'notFound') ? undefined : eventRead.data;
  const hasNamedType = !!event && event.type !== 'other';
  return (
    <Screen
      title={hasNamedType ? t(`calendar.types.${event.type}`) : t('calendar.event.title')}
      actions={
        event && (
          <>
            <ShareEventButton event={event} />
            {isAdmin && <EventActions event={event} />}
          </>
        )
      }
      footer={
        isAdmin &&
        event?.isCancelled === false && (
          <Button
            icon={ClipboardCheck}
            look={event.startsOn > today ? 'plain' : 'primary'}
            label={t(event.hasRollCall ? 'attendance.rollCall.edit' : 'attendance.rollCall.open')}
            onPress={() => navigator.navigate('RollCall', { eventId })}
          />
        )
      }
    >
      <Loaded read={eventRead} skeleton={{ cards: [116, 48], rows: 4 }}>
        {loadedEvent => <EventContent event={loadedEvent} />}
      </Loaded>
    </Screen>
  );
}
