import type { TeamScope } from '../../db/scope';
import type { EventRow } from '../../db/tables/calendar';

/** The active members with their answer and presence, except those who joined after the event. */
export const listParticipants = ({ db, team }: TeamScope, event: EventRow) =>
  db
    .selectFrom('members')
    .leftJoin('rsvps', join =>
      join.onRef('rsvps.memberId', '=', 'members.id').on('rsvps.eventId', '=', event.id),
    )
    .leftJoin('rollCallEntries as entries', join =>
      join.onRef('entries.memberId', '=', 'members.id').on('entries.eventId', '=', event.id),
    )
    .select(['members.id as memberId', 'userId', 'joinedAt', 'answer', 'reason', 'presence'])
    .where('members.teamId', '=', team.id)
    .where('status', '=', 'active')
    .where(eb =>
      eb.or([
        eb('joinedAt', '<', event.endsAt > event.createdAt ? event.endsAt : event.createdAt),
        eb('answer', 'is not', null),
        eb('presence', 'is not', null),
      ]),
    )
    .orderBy('seq')
    .execute();
