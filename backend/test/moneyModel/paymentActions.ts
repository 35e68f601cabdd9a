import { submitCheckout } from '@benchpot/dev/standIns/payments';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { defineAction, pickAmount, pickSubset, type ActionContext } from './action';
import { sum, type ModelPayment, type MoneyModel } from './model';

const listPayers = (model: MoneyModel) =>
  model.listActiveAccountMemberIds().filter(memberId => model.listOpenCharges(memberId).length > 0);

const listPendingPayments = (model: MoneyModel, method?: ModelPayment['method']) =>
  model.payments.filter(
    payment => payment.status === 'pending' && (!method || payment.method === method),
  );

function pickSelection({ model, players, random }: ActionContext, memberId: string) {
  const charges = pickSubset(random, model.listOpenCharges(memberId));
  return {
    payer: players.find(player => player.memberId === memberId),
    chargeIds: charges.map(charge => charge.id),
    paymentFields: { memberId, charges, amountCents: sum(charges.map(model.getUnpaidCents)) },
  };
}

export function createPaymentActions() {
  const urlByPaymentId = new Map<string, string>();
  return [
    defineAction({
      name: 'create a payment link',
      weight: 2,
      listTargets: listPayers,
      async run(context, memberId) {
        const { payer, chargeIds, paymentFields } = pickSelection(context, memberId);
        const { id, url } = await payer.call(paymentsContract.createLink, { chargeIds });
        urlByPaymentId.set(id, url);
        context.model.addPayment({ ...paymentFields, id, method: 'link' });
      },
    }),

    // Targets links in every status, which covers late, repeated and out-of-order webhooks.
    defineAction({
      name: 'deliver a webhook',
      weight: 3,
      listTargets: model => model.payments.filter(payment => payment.method === 'link').slice(-4),
      async run({ model, random }, payment) {
        const outcome = random.pick(['succeeded', 'succeeded', 'failed', 'expired'] as const);
        await submitCheckout(urlByPaymentId.get(payment.id), outcome);
        if (payment.status === 'succeeded' || payment.status === 'reversed') return;
        if (outcome === 'succeeded') model.settlePayment(payment);
        else payment.status = 'abandoned';
      },
    }),

    defineAction({
      name: 'claim a transfer',
      listTargets: listPayers,
      async run(context, memberId) {
        const { payer, chargeIds, paymentFields } = pickSelection(context, memberId);
        const { id } = await payer.call(paymentsContract.claimTransfer, { chargeIds });
        context.model.addPayment({ ...paymentFields, id, method: 'transfer' });
      },
    }),

    defineAction({
      name: 'confirm a transfer',
      weight: 2,
      listTargets: model => listPendingPayments(model, 'transfer'),
      async run({ admin, model, random }, payment) {
        const amountCents = random.pick([
          payment.amountCents,
          pickAmount(random, payment.amountCents * 2),
        ]);
        const leftover = random.pick(['credit', 'donation'] as const);
        await admin.call(paymentsContract.confirmTransfer, {
          paymentId: payment.id,
          amountCents,
          leftover,
        });
        payment.amountCents = amountCents;
        model.settlePayment(payment, leftover);
      },
    }),

    defineAction({
      name: 'reject a transfer',
      listTargets: model => listPendingPayments(model, 'transfer'),
      async run({ admin }, payment) {
        await admin.call(paymentsContract.rejectTransfer, {
          paymentId: payment.id,
          reason: 'Not received',
        });
        payment.status = 'abandoned';
      },
    }),

    defineAction({
      name: 'cancel a pending payment',
      listTargets: model => listPendingPayments(model),
      async run({ admin }, payment) {
        await admin.call(paymentsContract.cancel, { paymentId: payment.id });
        payment.status = 'abandoned';
      },
    }),
  ];
}
