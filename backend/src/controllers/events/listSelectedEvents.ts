import type { EventSelection } from '@benchpot/domain/contract/events';
import type { TeamScope } from '../../db/scope';
import type { EventRow } from '../../db/tables/calendar';
import { findEvent, selectEvents } from '../../services/calendar/events';

/** Returns the event, then the later events of its series if `appliesTo` is `following`. */
export async function listSelectedEvents(
  scope: TeamScope,
  { eventId, appliesTo }: EventSelection,
): Promise<[EventRow, ...EventRow[]]> {
  const event = await findEvent(scope, eventId);
  if (appliesTo === 'one' || !event.seriesId) return [event];
  const followingEvents = await selectEvents(scope)
    .where('seriesId', '=', event.seriesId)
    .where('startsAt', '>', event.startsAt)
    .execute();
  return [event, ...followingEvents];
}
