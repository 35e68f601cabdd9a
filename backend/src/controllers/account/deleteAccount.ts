import type { accountContract } from '@benchpot/domain/contract/account';
import type { ParsedInputOf } from '@benchpot/domain/contract/endpoint';
import { isLastAdmin } from '@benchpot/domain/rules/members';
import { withSystemRights } from '../../db/asSystem';
import type { AccountScope, TeamScope } from '../../db/scope';
import { conflict } from '../../refusals';
import { requireCurrentPassword } from '../../services/accounts/passwords';
import { listActiveMembers } from '../../services/members';
import { removeMember } from '../../services/membership';
import { eraseMemberName } from '../../services/notices/memberNames';
import { lockMemberships } from './memberships';

/** Erases reasons for not coming, and the former name that the log of a merge holds. */
async function erasePersonalText({ db, team }: TeamScope, memberId: string) {
  const filter = { teamId: team.id, memberId };
  await db
    .deleteFrom('absences')
    .where(builder => builder.and(filter))
    .execute();
  await db
    .updateTable('rsvps')
    .set({ reason: null })
    .where(builder => builder.and(filter))
    .execute();
  await db
    .updateTable('activities')
    .set({ subject: null })
    .where(builder => builder.and({ ...filter, action: 'members_merged' }))
    .execute();
}

/** Ends each membership but keeps its row, which the team's money lines reference. */
async function eraseMemberships(scope: AccountScope) {
  for (const membership of await lockMemberships(scope)) {
    const { team, actor } = membership;
    // A deleted team needs no admin, so the last-admin rule does not apply to it.
    const member = team.deletedAt ? { ...actor, role: 'member' as const } : actor;
    if (isLastAdmin(member, await listActiveMembers(membership))) {
      throw conflict('accountIsLastAdmin', { team: team.name });
    }
    await removeMember(membership, member);
    await eraseMemberName(membership, member.id);
    await erasePersonalText(membership, member.id);
  }
  await scope.db
    .updateTable('members')
    .set({ erasedAt: scope.now, avatarUrl: null })
    .where('userId', '=', scope.user.id)
    .execute();
}

export async function deleteAccount(
  scope: AccountScope,
  { currentPassword }: ParsedInputOf<typeof accountContract.delete>,
) {
  const { db, user } = scope;
  await requireCurrentPassword(scope, currentPassword);
  await withSystemRights(scope, async () => {
    await eraseMemberships(scope);
    await db.deleteFrom('signInTokens').where('email', '=', user.email).execute();
    await db.deleteFrom('users').where('id', '=', user.id).execute();
  });
  return {};
}
