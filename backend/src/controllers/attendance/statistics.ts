import type { AttendanceCounts } from '@benchpot/domain/contract/attendance';
import { seasonOf } from '@benchpot/domain/rules/days';
import { sql } from 'kysely';
import type { TeamScope } from '../../db/scope';

/** Counts the season's started events. For an event without a roll call, the answers count. */
export async function getAttendanceStatistics({ db, team, now, today }: TeamScope, day = today) {
  const { from, to } = seasonOf(day, team.seasonStart);
  const { rows } = await sql<AttendanceCounts>`
    with attendance as (
      select members.id as member_id, events.type,
        case when has_roll_call then presence
          when answer = 'yes' then 'present'
          when answer = 'no' then 'absent' end as presence
      from events
      join members on members.team_id = events.team_id and members.status = 'active'
      left join rsvps on rsvps.team_id = events.team_id
        and rsvps.event_id = events.id and rsvps.member_id = members.id
      left join roll_call_entries as entries on entries.team_id = events.team_id
        and entries.event_id = events.id and entries.member_id = members.id
      where events.team_id = ${team.id} and starts_on between ${from} and ${to}
        and cancelled_at is null and (starts_at <= ${now} or has_roll_call)
        and (joined_at < greatest(ends_at, events.created_at)
          or answer is not null or presence is not null)
    )
    select member_id, type, count(*) as event_count,
      count(*) filter (where presence = 'present') as present_count,
      count(*) filter (where presence = 'late') as late_count,
      count(*) filter (where presence = 'absent') as absent_count
    from attendance group by member_id, type`.execute(db);
  return { items: rows };
}
