import { sql } from 'kysely';
import type { TeamScope } from '../../db/scope';

/** Removes the member's name from the team's notices, which then read "Former member". */
export async function eraseMemberName({ db, team }: TeamScope, memberId: string) {
  const paramNames = sql`select key from jsonb_each_text(member_ids_by_param) where value = ${memberId}`;
  // The condition on `user_id` lets the statement use the inbox's index.
  await sql`
    update notices set params = params - array(${paramNames})
    where user_id in (select user_id from members where team_id = ${team.id})
      and team_id = ${team.id} and exists (${paramNames})`.execute(db);
}
