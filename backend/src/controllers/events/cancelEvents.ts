import type { EventSelection } from '@benchpot/domain/contract/events';
import { isAnyOf } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import { updateEvents } from '../../services/calendar/events';
import { listSelectedEvents } from './listSelectedEvents';
import { notifyOfEvents } from './notifyOfEvents';

export async function cancelEvents(
  scope: TeamScope,
  { reason, ...selection }: EventSelection & { reason: string | null },
) {
  const events = (await listSelectedEvents(scope, selection))
    .filter(event => !event.cancelledAt)
    .map(event => ({ ...event, cancelledAt: scope.now.toISOString(), cancellationReason: reason }));
  await updateEvents(scope, events);
  await notifyOfEvents(scope, events, {
    kind: 'eventCancelled',
    seriesKind: 'seriesCancelled',
    important: true,
  });
  return { eventCount: events.length };
}

export async function restoreEvents(scope: TeamScope, selection: EventSelection) {
  const events = (await listSelectedEvents(scope, selection))
    .filter(event => event.cancelledAt)
    .map(event => ({ ...event, cancelledAt: null, cancellationReason: null }));
  await updateEvents(scope, events);
  await notifyOfEvents(scope, events, {
    kind: 'eventRestored',
    seriesKind: 'seriesRestored',
    important: true,
  });
  return { eventCount: events.length };
}

export async function deleteEvents(scope: TeamScope, selection: EventSelection) {
  const eventIds = (await listSelectedEvents(scope, selection)).map(event => event.id);
  await scope.db.deleteFrom('events').where(isAnyOf('id', eventIds)).execute();
  return { eventCount: eventIds.length };
}
