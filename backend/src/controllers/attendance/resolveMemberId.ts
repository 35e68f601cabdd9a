import { mayActFor } from '@benchpot/domain/rules/permissions';
import type { MemberScope } from '../../db/scope';
import { forbidden } from '../../refusals';
import { requireActiveMembers } from '../../services/members';

/** Returns `memberId`, or the actor's id without one. Only an admin may name another member. */
export async function resolveMemberId(scope: MemberScope, memberId = scope.actor.id) {
  if (!mayActFor(scope, memberId)) throw forbidden();
  if (memberId !== scope.actor.id) await requireActiveMembers(scope, [memberId], 'memberId');
  return memberId;
}
