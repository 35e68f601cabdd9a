import type { accountContract } from '@benchpot/domain/contract/account';
import type { ParsedInputOf } from '@benchpot/domain/contract/endpoint';
import { isLastAdmin } from '@benchpot/domain/rules/members';
import { withSystemRights } from '../../db/asSystem';
import type { AccountScope } from '../../db/scope';
import { conflict } from '../../refusals';
import { requireCurrentPassword } from '../../services/accounts/passwords';
import { activeMembers } from '../../services/members';
import { removeMember } from '../../services/membership';
import { lockMemberships } from './memberships';

/** Ends each membership but keeps its row, which the team's money lines reference. */
async function eraseMemberships(scope: AccountScope) {
  for (const membership of await lockMemberships(scope)) {
    const { team, actor } = membership;
    // A deleted team needs no admin, so the last-admin rule does not apply to it.
    const member = team.deletedAt ? { ...actor, role: 'member' as const } : actor;
    if (isLastAdmin(member, await activeMembers(membership))) {
      throw conflict('accountIsLastAdmin', { team: team.name });
    }
    await removeMember(membership, member);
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
