import { roundsContract } from '@benchpot/domain/contract/rounds';
import { defineAction, pickAmount, pickSubset } from './action';
import type { MoneyModel } from './model';
import { excuseSourceCharges, hasPendingPayment, listSourceCharges } from './sources';

export function createRoundActions() {
  const amountsByOpenRoundId = new Map<string, number>();
  const listOpenRoundIds = () => [...amountsByOpenRoundId.keys()];
  const listClosableRoundIds = (model: MoneyModel) =>
    listOpenRoundIds().filter(roundId => !hasPendingPayment(model, roundId));

  function addRoundCharge(model: MoneyModel, roundId: string, memberId: string) {
    const amountCents = amountsByOpenRoundId.get(roundId);
    model.addCharge({ memberId, kind: 'round', amountCents, sourceId: roundId });
  }

  return [
    defineAction({
      name: 'start a round',
      weight: 3,
      listTargets: model => [model.listActiveMemberIds()],
      async run({ admin, model, random }, activeIds) {
        const input = {
          title: 'New kit',
          amountCents: pickAmount(random, 6000),
          memberIds: pickSubset(random, activeIds),
        };
        const { id } = await admin.call(roundsContract.create, input);
        amountsByOpenRoundId.set(id, input.amountCents);
        for (const memberId of input.memberIds) addRoundCharge(model, id, memberId);
      },
    }),

    defineAction({
      name: 'add a member to a round',
      listTargets: model =>
        listOpenRoundIds().flatMap(roundId => {
          const chargedIds = listSourceCharges(model, roundId).map(charge => charge.memberId);
          const otherIds = model.listActiveMemberIds().filter(id => !chargedIds.includes(id));
          return otherIds.map(memberId => ({ roundId, memberId }));
        }),
      async run({ admin, model }, { roundId, memberId }) {
        await admin.call(roundsContract.addMembers, { roundId, memberIds: [memberId] });
        addRoundCharge(model, roundId, memberId);
      },
    }),

    defineAction({
      name: 'excuse a member from a round',
      listTargets: model =>
        listOpenRoundIds()
          .flatMap(roundId => listSourceCharges(model, roundId))
          .filter(charge => !model.findPendingPayment(charge)),
      async run({ admin, model }, charge) {
        const { sourceId: roundId, memberId } = charge;
        await admin.call(roundsContract.excuseMember, { roundId, memberId });
        model.excuseCharge(charge);
      },
    }),

    defineAction({
      name: 'close a round',
      listTargets: listClosableRoundIds,
      async run({ admin, model, random }, roundId) {
        const unpaid = random.pick(['keep', 'void'] as const);
        await admin.call(roundsContract.close, { roundId, unpaid });
        amountsByOpenRoundId.delete(roundId);
        if (unpaid === 'keep') return;
        for (const charge of listSourceCharges(model, roundId)) {
          const paidCents = model.getPaidCents(charge);
          if (paidCents === 0) charge.isVoid = true;
          else charge.amountCents = paidCents;
        }
      },
    }),

    defineAction({
      name: 'cancel a round',
      listTargets: listClosableRoundIds,
      async run({ admin, model }, roundId) {
        await admin.call(roundsContract.cancel, { roundId });
        amountsByOpenRoundId.delete(roundId);
        excuseSourceCharges(model, roundId);
      },
    }),
  ];
}
