import { sql } from 'kysely';
import type { TeamScope } from '../../db/scope';

const selectParamNames = (memberId: string) =>
  sql`select key from jsonb_each_text(member_ids_by_param) where value = ${memberId}`;

// The condition on `user_id` lets a statement use the inbox's index.
const namesMember = (teamId: string, memberId: string) => sql`
  user_id in (select user_id from members where team_id = ${teamId})
  and team_id = ${teamId} and exists (${selectParamNames(memberId)})`;

/** Removes the member's name from the team's notices, which then read "Former member". */
export async function eraseMemberName({ db, team }: TeamScope, memberId: string) {
  await sql`
    update notices set params = params - array(${selectParamNames(memberId)})
    where ${namesMember(team.id, memberId)}`.execute(db);
}

/** Makes `eraseMemberName` for `targetId` cover the notices that name `sourceId`. */
export async function reassignMemberName(
  { db, team }: TeamScope,
  sourceId: string,
  targetId: string,
) {
  await sql`
    update notices set member_ids_by_param = member_ids_by_param || (
      select jsonb_object_agg(key, ${targetId}::text) from (${selectParamNames(sourceId)}) as names)
    where ${namesMember(team.id, sourceId)}`.execute(db);
}
