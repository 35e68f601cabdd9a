import { isAdmin } from '@benchpot/domain/rules/permissions';
import { sql } from 'kysely';
import type { MemberScope } from '../../db/scope';

/** False where `column` references a removed member and the actor is not an admin. */
export function isMemberVisible(scope: MemberScope, column: string) {
  if (isAdmin(scope)) return sql<boolean>`true`;
  return sql<boolean>`(${sql.ref(column)} in (
    select id from members where team_id = ${scope.team.id} and status = 'removed')) is not true`;
}
