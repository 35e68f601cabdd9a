import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { cashBookContract } from '@benchpot/domain/contract/cashBook';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { finesContract } from '@benchpot/domain/contract/fines';
import { kittyContract } from '@benchpot/domain/contract/kitty';
import { ledgerContract } from '@benchpot/domain/contract/ledger';
import { createReceipt } from './costs';
import { createUniqueName, getFirst } from './fixture';
import { defineEmptyInputs, defineInput } from './sample';

const INCOME = { kind: 'income', title: 'Sponsor', amountCents: 5000 } as const;
const buildRule = () => ({ name: createUniqueName('Rule'), defaultAmountCents: 250 });

export const moneySamples = [
  ...defineEmptyInputs(
    kittyContract.get,
    ledgerContract.listActivity,
    cashBookContract.list,
    cashBookContract.getSummary,
    finesContract.getCounts,
    finesContract.getStatistics,
    finesContract.listRules,
  ),
  defineInput(chargesContract.list, () => ({ kind: 'fine' as const })),
  defineInput(chargesContract.void, async fixture => ({ chargeId: await fixture.createCharge() })),
  defineInput(chargesContract.correct, async fixture => ({
    chargeId: await fixture.createCharge(),
    amountCents: 100,
  })),
  defineInput(chargesContract.payDirectly, async fixture => {
    const { receiptId } = await createReceipt(fixture);
    const { items } = await fixture.admin.call(chargesContract.list, { sourceId: receiptId });
    return { chargeId: getFirst(items).id };
  }),

  defineInput(ledgerContract.list, ({ member }) => ({ memberId: member.memberId })),
  defineInput(ledgerContract.getPayableCharges, ({ member }) => ({ memberId: member.memberId })),
  defineInput(ledgerContract.getCharge, async fixture => ({
    chargeId: await fixture.createCharge(),
  })),
  defineInput(ledgerContract.getBreakdown, () => ({ figure: 'collected' as const })),

  defineInput(cashBookContract.add, () => INCOME),
  defineInput(cashBookContract.reverse, async ({ admin }) => ({
    entryId: (await admin.call(cashBookContract.add, INCOME)).id,
    reason: 'Entered twice',
  })),
  defineInput(bookkeepingContract.recordPayment, ({ member }) => ({
    memberId: member.memberId,
    amountCents: 500,
  })),
  defineInput(bookkeepingContract.reversePayment, async fixture => ({
    paymentId: await fixture.createOverpayment(),
    reason: 'Wrong member',
  })),
  defineInput(bookkeepingContract.payWithCredit, async fixture => {
    await fixture.createOverpayment();
    return { memberId: fixture.admin.memberId, chargeIds: [await fixture.createCharge()] };
  }),
  defineInput(bookkeepingContract.payBack, async fixture => {
    await fixture.createOverpayment();
    return { memberId: fixture.admin.memberId, amountCents: 100 };
  }),

  defineInput(finesContract.give, ({ member }) => ({
    memberIds: [member.memberId],
    reason: 'Late',
    amountCents: 250,
  })),
  defineInput(finesContract.contest, async fixture => ({
    chargeId: await fixture.createCharge(),
    message: 'I was on time',
  })),
  defineInput(finesContract.uphold, async fixture => {
    const chargeId = await fixture.createCharge(fixture.member.memberId);
    await fixture.member.call(finesContract.contest, { chargeId, message: 'I was on time' });
    return { chargeId };
  }),
  defineInput(finesContract.addRule, buildRule),
  defineInput(finesContract.addRules, () => ({ rules: [buildRule(), buildRule()] })),
  defineInput(finesContract.updateRule, async fixture => ({
    ruleId: await fixture.createRule(),
    archived: true,
  })),
];
