import { chargesContract } from '@benchpot/domain/contract/charges';
import { finesContract } from '@benchpot/domain/contract/fines';
import { defineAction, pickAmount, pickSubset } from './action';
import type { ModelCharge, MoneyModel } from './model';

const BEARERS = ['payer', 'kitty'] as const;

const isShare = (charge: ModelCharge) =>
  charge.kind === 'receipt_share' || charge.kind === 'owed_back';

function applyShareReduction(
  model: MoneyModel,
  share: ModelCharge,
  reductionCents: number,
  bearer: string,
) {
  if (share.payeeId && bearer === 'payer') {
    model.changeCredit(share.payeeId, -reductionCents);
  } else {
    model.coveredCents += reductionCents;
    share.coveredCents = (share.coveredCents ?? 0) + reductionCents;
  }
}

export const chargeActions = [
  defineAction({
    name: 'give fines',
    weight: 4,
    listTargets: model => [model.listActiveMemberIds()],
    async run({ admin, model, random }, activeMemberIds) {
      const memberIds = pickSubset(random, activeMemberIds);
      const amountCents = pickAmount(random, 2000);
      await admin.call(finesContract.give, { memberIds, amountCents, reason: 'Late' });
      for (const memberId of memberIds) model.addCharge({ memberId, kind: 'fine', amountCents });
    },
  }),

  defineAction({
    name: 'void a charge',
    listTargets: model =>
      model.listOpenCharges().filter(charge => model.getPaidCents(charge) === 0),
    async run({ admin, model, random }, charge) {
      const bearer = random.pick(BEARERS);
      await admin.call(chargesContract.void, { chargeId: charge.id, bearer });
      charge.isVoid = true;
      if (isShare(charge)) applyShareReduction(model, charge, charge.amountCents, bearer);
    },
  }),

  defineAction({
    name: 'correct a charge',
    listTargets: model => model.listOpenCharges(),
    async run({ admin, model, random }, charge) {
      const bearer = random.pick(BEARERS);
      const maxCents = isShare(charge) ? charge.amountCents : charge.amountCents + 500;
      const amountCents = Math.max(pickAmount(random, maxCents), model.getPaidCents(charge));
      await admin.call(chargesContract.correct, { chargeId: charge.id, amountCents, bearer });
      if (isShare(charge))
        applyShareReduction(model, charge, charge.amountCents - amountCents, bearer);
      charge.amountCents = amountCents;
    },
  }),

  defineAction({
    name: 'pay a share straight to the payer',
    listTargets: model => model.listOpenCharges().filter(charge => charge.payeeId),
    async run({ admin, model }, share) {
      const { id } = await admin.call(chargesContract.payDirectly, { chargeId: share.id });
      const amountCents = model.getUnpaidCents(share);
      model.settlePayment(
        model.addPayment({
          id,
          memberId: share.memberId,
          method: 'direct',
          amountCents,
          charges: [share],
        }),
      );
      model.changeCredit(share.payeeId, -amountCents, id);
    },
  }),
];
