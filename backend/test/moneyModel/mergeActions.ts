import { membersContract } from '@benchpot/domain/contract/members';
import { expect } from 'vitest';
import { defineAction } from './action';
import type { ModelCharge, MoneyModel } from './model';

interface MergeInput {
  memberId: string;
  targetMemberId: string;
}

/** The charges that a member owes once per round, or once per goal and period. */
function listPerMemberCharges(model: MoneyModel, memberId: string) {
  const receiptIds = [...model.cashEntries].map(entry => entry.receiptId);
  return model.charges
    .filter(charge => charge.memberId === memberId && !charge.isVoid)
    .filter(charge => charge.kind === 'round' || charge.kind === 'contribution')
    .filter(charge => !receiptIds.includes(charge.sourceId));
}

const isSameObligation = (first: ModelCharge, second: ModelCharge) =>
  first.sourceId === second.sourceId &&
  (first.kind === 'round' || first.chargedOn === second.chargedOn);

function listChargesToVoid(model: MoneyModel, { memberId, targetMemberId }: MergeInput) {
  const targetCharges = listPerMemberCharges(model, targetMemberId);
  return listPerMemberCharges(model, memberId).flatMap(sourceCharge => {
    const targetCharge = targetCharges.find(charge => isSameObligation(charge, sourceCharge));
    if (!targetCharge) return [];
    const isTargetPaidLess = model.getPaidCents(targetCharge) < model.getPaidCents(sourceCharge);
    return isTargetPaidLess ? targetCharge : sourceCharge;
  });
}

function listMergeInputs(model: MoneyModel) {
  const memberId = model.memberIdWithoutAccount;
  if (!memberId) return [];
  return model
    .listActiveAccountMemberIds()
    .map(targetMemberId => ({ memberId, targetMemberId }))
    .filter(input => !listChargesToVoid(model, input).some(model.findPendingPayment));
}

export const mergeActions = [
  defineAction({
    name: 'add a member by name',
    weight: 6,
    listTargets: model => (model.memberIdWithoutAccount ? [] : [model]),
    async run({ admin, model }) {
      // The name sorts last, which keeps `model.memberIds` in alphabetical order.
      const { id } = await admin.call(membersContract.add, { name: 'Zoe' });
      model.memberIds.push(id);
      model.joinDatesByMemberId.set(id, model.today);
      model.memberIdWithoutAccount = id;
    },
  }),

  defineAction({
    name: 'merge a member',
    listTargets: listMergeInputs,
    async run({ admin, model }, input) {
      const { merged } = await admin.call(membersContract.previewMerge, input);
      await admin.call(membersContract.merge, input);
      for (const charge of listChargesToVoid(model, input)) model.excuseCharge(charge);
      model.mergeMember(input.memberId, input.targetMemberId);
      expect(merged, 'preview').toEqual({
        balanceCents: model.getBalanceCents(input.targetMemberId),
        creditCents: model.getCreditCents(input.targetMemberId),
      });
    },
  }),
];
