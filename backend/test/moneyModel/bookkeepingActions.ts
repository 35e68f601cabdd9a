import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { cashBookContract } from '@benchpot/domain/contract/cashBook';
import { defineAction, pickAmount, pickSubset, type ActionContext } from './action';
import { sum, type ModelPayment, type MoneyModel } from './model';

/** Half of the time selects a subset; otherwise omits `chargeIds`, which means all open charges. */
function pickCharges({ model, random }: ActionContext, memberId: string) {
  const openCharges = model.listOpenCharges(memberId);
  if (openCharges.length === 0 || random.below(2) === 0) return { charges: openCharges };
  const charges = pickSubset(random, openCharges);
  return { charges, chargeIds: charges.map(charge => charge.id) };
}

function restorePayeeCredit(model: MoneyModel, payment: ModelPayment) {
  const owedBack = model
    .listOpenCharges()
    .find(charge => charge.sourceId === payment.id && model.getPaidCents(charge) === 0);
  if (owedBack) owedBack.isVoid = true;
  model.changeCredit(
    payment.charges[0].payeeId,
    payment.amountCents - (owedBack?.amountCents ?? 0),
  );
}

const listMembersWithCredit = (model: MoneyModel) =>
  model.memberIds.filter(memberId => model.getCreditCents(memberId) > 0);

export const bookkeepingActions = [
  defineAction({
    name: 'record a payment',
    weight: 4,
    listTargets: model => model.memberIds,
    async run(context, memberId) {
      const { admin, model, random } = context;
      const { charges, chargeIds } = pickCharges(context, memberId);
      const unpaidCents = sum(charges.map(model.getUnpaidCents));
      const amountCents = random.pick([unpaidCents || 1, pickAmount(random, unpaidCents + 1500)]);
      const method = random.pick(['cash', 'transfer'] as const);
      const leftover = random.pick(['credit', 'donation'] as const);
      const fields = { memberId, amountCents, method };
      const { id } = await admin.call(bookkeepingContract.recordPayment, {
        ...fields,
        chargeIds,
        leftover,
      });
      model.settlePayment(model.addPayment({ ...fields, id, charges }), leftover);
    },
  }),

  defineAction({
    name: 'reverse a payment',
    weight: 2,
    listTargets: model => model.listSucceededPayments(),
    async run({ admin, model }, payment) {
      await admin.call(bookkeepingContract.reversePayment, {
        paymentId: payment.id,
        reason: 'Mistake',
      });
      const creditGainedCents =
        payment.amountCents - sum(payment.allocations.values()) - payment.donatedCents;
      const creditSpentCents = payment.method === 'credit' ? payment.amountCents : 0;
      payment.status = 'reversed';
      payment.allocations.clear();
      model.changeCredit(payment.memberId, creditSpentCents - creditGainedCents);
      if (payment.method === 'direct') restorePayeeCredit(model, payment);
    },
  }),

  defineAction({
    name: 'use credit',
    listTargets: model =>
      listMembersWithCredit(model).filter(memberId => model.listOpenCharges(memberId).length > 0),
    async run(context, memberId) {
      const { admin, model } = context;
      const { charges, chargeIds } = pickCharges(context, memberId);
      const { id } = await admin.call(bookkeepingContract.payWithCredit, { memberId, chargeIds });
      const amountCents = Math.min(
        model.getCreditCents(memberId),
        sum(charges.map(model.getUnpaidCents)),
      );
      model.settlePayment(
        model.addPayment({ id, memberId, method: 'credit', amountCents, charges }),
      );
      model.changeCredit(memberId, -amountCents);
    },
  }),

  defineAction({
    name: 'pay back credit',
    listTargets: listMembersWithCredit,
    async run({ admin, model, random }, memberId) {
      const creditCents = model.getCreditCents(memberId);
      const amountCents = random.pick([creditCents, pickAmount(random, creditCents)]);
      const { id } = await admin.call(bookkeepingContract.payBack, { memberId, amountCents });
      model.cashEntries.add({ id, kind: 'payback', amountCents: -amountCents, memberId });
      model.changeCredit(memberId, -amountCents);
    },
  }),

  defineAction({
    name: 'add a cash-book entry',
    listTargets: (): ('opening' | 'income' | 'spending')[] => ['opening', 'income', 'spending'],
    async run({ admin, model, random }, kind) {
      const amountCents = pickAmount(random, 20_000);
      const { id } = await admin.call(cashBookContract.add, { kind, amountCents, title: 'Entry' });
      model.cashEntries.add({
        id,
        kind,
        amountCents: kind === 'spending' ? -amountCents : amountCents,
      });
    },
  }),

  defineAction({
    name: 'reverse a cash-book entry',
    listTargets: model => [...model.cashEntries].filter(entry => !entry.receiptId),
    async run({ admin, model }, entry) {
      await admin.call(cashBookContract.reverse, { entryId: entry.id, reason: 'Mistake' });
      model.cashEntries.delete(entry);
      if (entry.kind === 'payback') model.changeCredit(entry.memberId, -entry.amountCents);
    },
  }),
];
