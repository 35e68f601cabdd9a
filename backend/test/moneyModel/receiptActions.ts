import { receiptsContract } from '@benchpot/domain/contract/receipts';
import { defineAction, pickAmount, pickSubset, type ActionContext } from './action';
import { sum, type MoneyModel } from './model';
import { excuseSourceCharges, hasPendingPayment, listSourceCharges } from './sources';

function pickReceipt({ model, random }: ActionContext) {
  const activeIds = model.listActiveMemberIds();
  const mode = random.pick(['equal', 'custom', 'shares', 'kitty'] as const);
  const memberIds = mode === 'kitty' ? [] : pickSubset(random, activeIds);
  const pickPerMember = (max: number) =>
    Object.fromEntries(memberIds.map(id => [id, pickAmount(random, max)]));
  const amounts = pickPerMember(3000);
  return {
    title: 'Drinks',
    totalCents: mode === 'custom' ? sum(Object.values(amounts)) : pickAmount(random, 9000),
    paidBy: random.pick([null, ...activeIds]),
    split: { mode, memberIds, amounts, weights: pickPerMember(mode === 'shares' ? 5 : 1) },
  };
}

type ReceiptInput = ReturnType<typeof pickReceipt>;

/** The amounts charged, as `[memberId, cents]`. `memberIds` is in alphabetical order. */
function calculateShares({ totalCents, paidBy, split }: ReceiptInput): [string, number][] {
  const chargedIds = split.memberIds.filter(id => id !== paidBy);
  if (split.mode === 'custom') return chargedIds.map(id => [id, split.amounts[id]]);
  const totalWeight = sum(Object.values(split.weights));
  const getFloorCents = (id: string) => Math.floor((totalCents * split.weights[id]) / totalWeight);
  const remainderCents = totalCents - sum(split.memberIds.map(getFloorCents));
  return chargedIds.map((id, index) => [id, getFloorCents(id) + (index < remainderCents ? 1 : 0)]);
}

/** Adds the shares and any spending, and returns the credit that is due to the payer. */
function postReceipt(model: MoneyModel, receiptId: string, input: ReceiptInput) {
  const { totalCents, paidBy, split } = input;
  const shares = calculateShares(input).filter(([, amountCents]) => amountCents > 0);
  for (const [memberId, amountCents] of shares) {
    const kind = paidBy ? 'receipt_share' : 'round';
    model.addCharge({ memberId, kind, amountCents, sourceId: receiptId, payeeId: paidBy });
  }
  if (!paidBy) {
    model.cashEntries.add({ id: receiptId, receiptId, kind: 'spending', amountCents: -totalCents });
    return 0;
  }
  const coveredCents = split.mode === 'kitty' ? totalCents : 0;
  model.coveredCents += coveredCents;
  return coveredCents + sum(shares.map(([, amountCents]) => amountCents));
}

/** The inverse of `postReceipt`. Returns the credit that the payer still had from the receipt. */
function unpostReceipt(model: MoneyModel, receiptId: string, input: ReceiptInput) {
  const chargedCents = sum(listSourceCharges(model, receiptId).map(share => share.amountCents));
  let coveredCents = input.paidBy && input.split.mode === 'kitty' ? input.totalCents : 0;
  for (const share of model.charges.filter(charge => charge.sourceId === receiptId)) {
    coveredCents += share.coveredCents ?? 0;
    share.coveredCents = 0;
  }
  model.coveredCents -= coveredCents;
  excuseSourceCharges(model, receiptId);
  for (const entry of model.cashEntries) {
    if (entry.receiptId === receiptId) model.cashEntries.delete(entry);
  }
  return chargedCents + coveredCents;
}

/** The payer now, who differs from `paidBy` after a merge. */
const getPayerId = (model: MoneyModel, { paidBy }: ReceiptInput) =>
  model.mergeTargetIds.get(paidBy) ?? paidBy;

export function createReceiptActions() {
  const receiptsById = new Map<string, ReceiptInput>();
  const listUnlockedReceipts = (model: MoneyModel) =>
    [...receiptsById].filter(
      ([id]) =>
        !hasPendingPayment(model, id) &&
        sum(listSourceCharges(model, id).map(model.getPaidCents)) === 0,
    );

  return [
    defineAction({
      name: 'split a receipt',
      weight: 3,
      listTargets: model => [model],
      async run(context, model) {
        const input = pickReceipt(context);
        const { id } = await context.admin.call(receiptsContract.create, input);
        const creditCents = postReceipt(model, id, input);
        if (input.paidBy) model.changeCredit(input.paidBy, creditCents);
        receiptsById.set(id, input);
      },
    }),

    defineAction({
      name: 'edit a receipt',
      listTargets: listUnlockedReceipts,
      async run(context, [receiptId, previous]) {
        const { admin, model } = context;
        const input = pickReceipt(context);
        await admin.call(receiptsContract.update, { ...input, receiptId });
        const previousCreditCents = unpostReceipt(model, receiptId, previous);
        const previousPayerId = getPayerId(model, previous);
        const hasSamePayer = previousPayerId === input.paidBy;
        if (previousPayerId && !hasSamePayer) {
          model.changeCredit(previousPayerId, -previousCreditCents);
        }
        const creditCents = postReceipt(model, receiptId, input);
        if (input.paidBy) {
          model.changeCredit(input.paidBy, creditCents - (hasSamePayer ? previousCreditCents : 0));
        }
        receiptsById.set(receiptId, input);
      },
    }),

    defineAction({
      name: 'void a receipt',
      listTargets: listUnlockedReceipts,
      async run({ admin, model }, [receiptId, input]) {
        await admin.call(receiptsContract.void, { receiptId });
        const creditCents = unpostReceipt(model, receiptId, input);
        if (input.paidBy) model.changeCredit(getPayerId(model, input), -creditCents);
        receiptsById.delete(receiptId);
      },
    }),
  ];
}
