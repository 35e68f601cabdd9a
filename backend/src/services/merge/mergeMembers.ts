import type { TeamScope } from '../../db/scope';
import type { MemberRow } from '../../db/tables/teams';
import { revokePersonalInvites, updateMember } from '../membership';
import { logActivity } from '../money/activity';
import { excuseCharges } from '../money/chargeChanges';
import { reassignMemberName } from '../notices/memberNames';
import { revokeStatementLink } from '../statementLinks';
import { listDuplicateCharges } from './duplicateCharges';
import { reassignMemberReferences } from './memberReferences';

/**
 * Moves the history of `source`, a member without an account, to `target` and deletes `source`.
 * Needs system rights, because the request role cannot update every referencing table.
 */
export async function mergeMembers(scope: TeamScope, source: MemberRow, target: MemberRow) {
  await excuseCharges(scope, await listDuplicateCharges(scope, source.id, target.id));
  await revokePersonalInvites(scope, source.id);
  await revokeStatementLink(scope, source.id);
  await reassignMemberReferences(scope, source.id, target.id);
  await reassignMemberName(scope, source.id, target.id);
  await scope.db.deleteFrom('members').where('id', '=', source.id).execute();
  const hasJoinedEarlier = source.status === 'active' && source.joinedAt < target.joinedAt;
  await updateMember(scope, target.id, {
    paymentReferences: [...target.paymentReferences, ...source.paymentReferences],
    joinedAt: hasJoinedEarlier ? source.joinedAt : target.joinedAt,
  });
  await logActivity(scope, { action: 'members_merged', memberId: target.id, subject: source.name });
}
