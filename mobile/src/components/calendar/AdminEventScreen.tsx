import type { EventDetail } from '@benchpot/domain/contract/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvent } from '../../api/events';
import { useParams } from '../../navigation/hooks';
import { AdminOnly } from '../team/AdminOnly';
import { LoadedScreen } from '../ui/LoadedScreen';

/** Loads the event in the route's parameters for a screen that only admins may open. */
export function AdminEventScreen({ children }: { children: (event: EventDetail) => ReactNode }) {
  const { t } = useTranslation();
  const eventRead = useEvent(useParams<'Event'>().eventId);
  const title = t('calendar.event.title');
  return (
    <AdminOnly title={title}>
      <LoadedScreen title={title} read={eventRead}>
        {children}
      </LoadedScreen>
    </AdminOnly>
  );
}
