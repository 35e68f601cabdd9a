import type { Scope } from '../../db/scope';
import { getPreferences } from './preferences';

/** Returns undefined if the notice was deleted or read, or its recipient has left the team. */
export async function findDeliverableNotice(scope: Scope, noticeId: string) {
  const notice = await scope.db
    .selectFrom('notices')
    .innerJoin('users', 'users.id', 'notices.userId')
    .innerJoin('teams', 'teams.id', 'notices.teamId')
    .innerJoin('members', join =>
      join.onRef('members.userId', '=', 'users.id').onRef('members.teamId', '=', 'teams.id'),
    )
    .selectAll('notices')
    .select(['email', 'emailConfirmedAt', 'language'])
    .select(['teams.name as teamName', 'members.id as memberId'])
    .where('notices.id', '=', noticeId)
    .where('readAt', 'is', null)
    .where('members.status', '=', 'active')
    .executeTakeFirst();
  return notice && { ...notice, preferences: await getPreferences(scope, notice) };
}

export type DeliverableNotice = NonNullable<Awaited<ReturnType<typeof findDeliverableNotice>>>;
