import { membersContract } from '@benchpot/domain/contract/members';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { unpaidCents } from '@benchpot/domain/rules/charges';
import { withSystemRights } from '../../db/asSystem';
import type { TeamScope } from '../../db/scope';
import { found, invalidField } from '../../refusals';
import { findMember } from '../../services/members';
import { findActiveMember, requireNoAccount } from '../../services/membership';
import { listDuplicateCharges } from '../../services/merge/duplicateCharges';
import { mergeMembers } from '../../services/merge/mergeMembers';
import { handle } from '../handler';
import { listMembers } from './listMembers';

async function findMergePair(
  scope: TeamScope,
  { memberId, targetMemberId }: { memberId: string; targetMemberId: string },
) {
  const source = await findMember(scope, memberId);
  const target = await findActiveMember(scope, targetMemberId, 'targetMemberId');
  requireNoAccount(source);
  if (source.id === target.id) throw invalidField('targetMemberId', 'mergeSameMember');
  return { source, target };
}

export const mergeHandlers = [
  handle(membersContract.previewMerge, async (scope, input) => {
    const pair = await findMergePair(scope, input);
    const duplicates = await listDuplicateCharges(scope, pair.source.id, pair.target.id);
    const members = await listMembers(scope);
    const source = found(members.find(member => member.id === pair.source.id));
    const target = found(members.find(member => member.id === pair.target.id));
    const voidedCents = sumOf(duplicates, unpaidCents);
    const refundedCents = sumOf(duplicates, charge => charge.paidCents);
    return {
      source,
      target,
      merged: {
        balanceCents: source.balanceCents + target.balanceCents - voidedCents,
        creditCents: source.creditCents + target.creditCents + refundedCents,
      },
      duplicateCharges: duplicates.map(charge => ({ ...charge, isHeld: charge.heldBy !== null })),
    };
  }),

  handle(membersContract.merge, async (scope, input) => {
    const { source, target } = await findMergePair(scope, input);
    await withSystemRights(scope, () => mergeMembers(scope, source, target));
    return {};
  }),
];
