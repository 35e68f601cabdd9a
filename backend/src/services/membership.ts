import { isLastAdmin } from '@benchpot/domain/rules/members';
import type { Updateable } from 'kysely';
import type { TeamScope } from '../db/scope';
import type { MemberRow, TeamsTables } from '../db/tables/teams';
import { conflict, invalidField } from '../refusals';
import { deletePlannedDuties } from './duties';
import { listActiveMembers, findMember, requireCapacity } from './members';

export const updateMember = (
  { db, team }: TeamScope,
  memberId: string,
  changes: Updateable<TeamsTables['members']>,
) =>
  db
    .updateTable('members')
    .set(changes)
    .where('teamId', '=', team.id)
    .where('id', '=', memberId)
    .execute();

/** Throws a 404 for an unknown `memberId`, and an error under `field` for a removed member. */
export async function findActiveMember(scope: TeamScope, memberId: string, field = 'memberId') {
  const member = await findMember(scope, memberId);
  if (member.status !== 'active') throw invalidField(field, 'memberUnavailable');
  return member;
}

/** Throws unless `member` was added by name and has never had an account. */
export function requireNoAccount(member: MemberRow) {
  if (member.userId || member.erasedAt) throw conflict('memberHasAccount');
}

/** Throws if `member` is the only admin. The team lock serialises concurrent role changes. */
export async function requireAnotherAdmin(scope: TeamScope, member: MemberRow) {
  if (isLastAdmin(member, await listActiveMembers(scope))) throw conflict('lastAdmin');
}

export const revokePersonalInvites = ({ db, team }: TeamScope, memberId: string) =>
  db
    .updateTable('invites')
    .set({ revoked: true })
    .where('teamId', '=', team.id)
    .where('memberId', '=', memberId)
    .execute();

/** If `member` is the caller, row-level security hides the team for the rest of the transaction. */
export async function removeMember(scope: TeamScope, member: MemberRow) {
  if (member.status === 'removed') return;
  await requireAnotherAdmin(scope, member);
  await deletePlannedDuties(scope, member.id);
  await revokePersonalInvites(scope, member.id);
  await updateMember(scope, member.id, { status: 'removed', role: 'member', removedAt: scope.now });
}

/** Resets `joinedAt`, so that no contribution is charged for the periods of the absence. */
export async function restoreMember(scope: TeamScope, member: MemberRow) {
  await requireCapacity(scope, 1);
  await updateMember(scope, member.id, { status: 'active', removedAt: null, joinedAt: scope.now });
}
