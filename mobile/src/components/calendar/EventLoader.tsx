import type { EventDetail } from '@benchpot/domain/contract/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvent } from '../../api/events';
import { useParams } from '../../navigation/hooks';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';

/** Shows a loading or failed screen until the event in the route's parameters is available. */
export function EventLoader({ children }: { children: (event: EventDetail) => ReactNode }) {
  const { t } = useTranslation();
  const eventRead = useEvent(useParams<'Event'>().eventId);
  if (eventRead.data) return children(eventRead.data);
  return (
    <Screen title={t('calendar.event.title')}>
      <Loaded read={eventRead}>{children}</Loaded>
    </Screen>
  );
}
