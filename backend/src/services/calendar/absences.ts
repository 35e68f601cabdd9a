import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';

/**
 * Regenerates the No answers that absences imply for `eventIds`, after those events or the absences
 * changed. Explicit answers are left as they are.
 */
export async function syncAbsenceAnswers(
  { db, team, now }: TeamScope,
  eventIds: readonly string[],
) {
  await db
    .deleteFrom('rsvps')
    .where(isAnyOf('eventId', eventIds))
    .where('absenceId', 'is not', null)
    .execute();
  await sql`
    insert into rsvps (team_id, event_id, member_id, answer, reason, absence_id, updated_at)
    select events.team_id, events.id, member_id, 'no', reason, absences.id, ${now}
    from events join absences on absences.team_id = events.team_id
      and events.starts_on between absences.starts_on and absences.ends_on
    where events.team_id = ${team.id} and ${isAnyOf('events.id', eventIds)}
    on conflict do nothing`.execute(db);
}
