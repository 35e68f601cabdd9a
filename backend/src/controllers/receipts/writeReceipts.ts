import { receiptsContract, type ReceiptInput } from '@benchpot/domain/contract/receipts';
import type { ActivityAction } from '@benchpot/domain/rules/activity';
import { mayEnterReceipt } from '@benchpot/domain/rules/receipts';
import { splitReceipt } from '@benchpot/domain/rules/splits';
import { isDeepStrictEqual } from 'node:util';
import type { MemberScope } from '../../db/scope';
import type { ReceiptRow } from '../../db/tables/costs';
import { conflict, forbidden, invalidField } from '../../refusals';
import { findEvent } from '../../services/calendar/events';
import { logActivity } from '../../services/money/activity';
import { reverseCashFrom } from '../../services/money/cashBook';
import { excuseCharges } from '../../services/money/chargeChanges';
import { listChargesBySource, relabelCharges } from '../../services/money/charges';
import { dayUpToToday, requireWithinLimit, stampOf } from '../../services/money/lines';
import { notify } from '../../services/notices/notify';
import { handle } from '../handler';
import {
  buildReceiptNotice,
  postParts,
  postSpending,
  setPayerCredit,
  type ReceiptState,
} from './postings';
import {
  buildSplit,
  findChangeableReceipt,
  getLinkedEventId,
  hasPayment,
  listParts,
} from './queries';

const listInvolvedMemberIds = ({ receipt, parts }: ReceiptState) => [
  ...(receipt.paidBy ? [receipt.paidBy] : []),
  ...parts.map(part => part.memberId),
];

/** A removed member is accepted only in the role that they have in `previous`. */
async function validateReceipt(scope: MemberScope, input: ReceiptInput, previous?: ReceiptState) {
  const { title, totalCents, paidBy, eventId, split } = input;
  const splitMode = split.mode;
  if (!mayEnterReceipt(scope, { paidBy, splitMode })) throw forbidden('onlyOwnReceipts');
  requireWithinLimit(scope, totalCents, 'totalCents');
  const paidOn = dayUpToToday(scope, input.paidOn ?? previous?.receipt.paidOn, 'paidOn');
  if (eventId) await findEvent(scope, eventId);

  const members = await scope.db
    .selectFrom('members')
    .select(['id', 'name', 'seq', 'status'])
    .where('teamId', '=', scope.team.id)
    .execute();
  const activeIds = new Set(members.filter(row => row.status === 'active').map(row => row.id));
  if (paidBy && !activeIds.has(paidBy) && paidBy !== previous?.receipt.paidBy) {
    throw invalidField('paidBy', 'memberUnavailable');
  }
  const previousIds = new Set(previous?.parts.map(part => part.memberId));
  if (!split.memberIds.every(id => activeIds.has(id) || previousIds.has(id))) {
    throw invalidField('split.memberIds', 'memberUnavailable');
  }
  const participants = members.filter(member => split.memberIds.includes(member.id));
  return {
    values: { title, totalCents, paidBy, paidOn, splitMode },
    parts: splitReceipt(input, participants),
  };
}

async function loadUnlockedReceipt(scope: MemberScope, receiptId: string) {
  const receipt = await findChangeableReceipt(scope, receiptId);
  if (receipt.isVoid) throw conflict('receiptVoided');
  const charges = await listChargesBySource(scope, receiptId);
  if (charges.some(hasPayment)) throw conflict('receiptLocked');
  const parts = await listParts(scope, receiptId);
  return { receipt, charges, parts, eventId: getLinkedEventId(charges) };
}

const logReceiptActivity = (scope: MemberScope, action: ActivityAction, receipt: ReceiptRow) =>
  logActivity(scope, {
    action,
    memberId: receipt.paidBy,
    subjectId: receipt.id,
    subject: receipt.title,
    amountCents: receipt.totalCents,
  });

const getSplitTerms = ({ receipt, parts, eventId }: ReceiptState) => [
  eventId,
  receipt.totalCents,
  receipt.paidBy,
  buildSplit(receipt.splitMode, parts),
];

const getSpendingTerms = ({ receipt }: ReceiptState) => [
  receipt.totalCents,
  receipt.paidBy,
  receipt.paidOn,
  receipt.title,
];

export const createReceipt = handle(receiptsContract.create, async (scope, input) => {
  const { values, parts } = await validateReceipt(scope, input);
  const receipt = await scope.db
    .insertInto('receipts')
    .values({ ...values, ...stampOf(scope) })
    .returningAll()
    .executeTakeFirstOrThrow();
  await logReceiptActivity(scope, 'receipt_added', receipt);
  await postParts(scope, { receipt, parts, eventId: input.eventId });
  await postSpending(scope, receipt);
  return receipt;
});

export const updateReceipt = handle(receiptsContract.update, async (scope, input) => {
  const { db, team } = scope;
  const previous = await loadUnlockedReceipt(scope, input.receiptId);
  const { values, parts } = await validateReceipt(scope, input, previous);
  const receipt = await db
    .updateTable('receipts')
    .set(values)
    .where('id', '=', input.receiptId)
    .returningAll()
    .executeTakeFirstOrThrow();
  const updated = { receipt, parts, eventId: input.eventId };
  await logReceiptActivity(scope, 'receipt_edited', receipt);
  await relabelCharges(scope, receipt.id, { reason: receipt.title });

  if (!isDeepStrictEqual(getSplitTerms(previous), getSplitTerms(updated))) {
    await excuseCharges(scope, previous.charges);
    await db
      .deleteFrom('receiptParts')
      .where('teamId', '=', team.id)
      .where('receiptId', '=', receipt.id)
      .execute();
    if (previous.receipt.paidBy !== receipt.paidBy)
      await setPayerCredit(scope, previous.receipt, 0);
    await postParts(scope, updated);
    const remainingIds = listInvolvedMemberIds(updated);
    const droppedIds = listInvolvedMemberIds(previous).filter(id => !remainingIds.includes(id));
    await notify(scope, buildReceiptNotice(receipt, { kind: 'receiptWithdrawn', to: droppedIds }));
  }
  if (!isDeepStrictEqual(getSpendingTerms(previous), getSpendingTerms(updated))) {
    await reverseCashFrom(scope, receipt.id, null);
    await postSpending(scope, receipt);
  }
  return receipt;
});

export const voidReceipt = handle(receiptsContract.void, async (scope, { receiptId }) => {
  const state = await loadUnlockedReceipt(scope, receiptId);
  const { receipt, charges } = state;
  await scope.db
    .updateTable('receipts')
    .set({ isVoid: true })
    .where('id', '=', receiptId)
    .execute();
  await excuseCharges(scope, charges);
  await setPayerCredit(scope, receipt, 0);
  await reverseCashFrom(scope, receiptId, null);
  await logReceiptActivity(scope, 'receipt_voided', receipt);
  const memberIds = listInvolvedMemberIds(state);
  await notify(scope, buildReceiptNotice(receipt, { kind: 'receiptWithdrawn', to: memberIds }));
  return {};
});
