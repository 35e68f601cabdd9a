import type { EventDetail } from '@benchpot/domain/contract/events';
import type { ReactNode } from 'react';
import { useEvent } from '../../api/events';
import { useParams } from '../../navigation/hooks';
import { AdminOnly } from '../team/AdminOnly';
import { LoadedScreen } from '../ui/LoadedScreen';
import type { SkeletonShape } from '../ui/Skeleton';

interface Props {
  title: string;
  skeleton: SkeletonShape;
  children: (event: EventDetail) => ReactNode;
}

/** Loads the event in the route's parameters for a screen that only admins may open. */
export function AdminEventScreen({ title, skeleton, children }: Props) {
  const eventRead = useEvent(useParams<'Event'>().eventId);
  return (
    <AdminOnly title={title}>
      <LoadedScreen title={title} read={eventRead} skeleton={skeleton}>
        {children}
      </LoadedScreen>
    </AdminOnly>
  );
}
