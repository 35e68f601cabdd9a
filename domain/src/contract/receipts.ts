import * as z from 'zod';
import { getUnassignedCents, MAX_WEIGHT, SPLIT_MODES } from '../rules/splits';
import { teamEndpoint } from './endpoint';
import {
  amountCents,
  created,
  cursor,
  day,
  id,
  MAX_MEMBERS,
  nothing,
  pageOf,
  problem,
  text,
} from './fields';
import { shareList, shareProgress } from './shares';

export const MAX_PHOTO_BYTES = 10_000_000;

const splitInput = z
  .object({
    mode: z.enum(SPLIT_MODES),
    memberIds: z
      .array(id)
      .max(MAX_MEMBERS)
      .overwrite(ids => [...new Set(ids)])
      .default([]),
    amounts: z.record(id, amountCents).optional(),
    weights: z.record(id, z.int().min(1).max(MAX_WEIGHT)).optional(),
  })
  .refine(split => split.mode === 'kitty' || split.memberIds.length > 0, {
    ...problem('pickSomeone'),
    path: ['memberIds'],
  });

const receiptInput = z
  .object({
    title: text(80),
    totalCents: amountCents,
    /** Null when the kitty paid. */
    paidBy: id.nullable(),
    paidOn: day.optional(),
    /** Links the shares to an event. */
    eventId: id.nullable().default(null),
    split: splitInput,
  })
  .refine(
    ({ totalCents, split }) =>
      split.mode !== 'custom' || getUnassignedCents(totalCents, split) === 0,
    { ...problem('splitMismatch'), path: ['split', 'amounts'] },
  );
export type ReceiptInput = z.output<typeof receiptInput>;

const receiptSummary = z.object({
  id,
  title: z.string(),
  totalCents: z.int(),
  paidBy: id.nullable(),
  paidOn: day,
  splitMode: z.enum(SPLIT_MODES),
  participantCount: z.int(),
  /** Changes whenever the photo is replaced. */
  photoId: id.nullable(),
  isVoid: z.boolean(),
  createdBy: id.nullable(),
});
export type ReceiptSummary = z.infer<typeof receiptSummary>;

const receipt = receiptSummary.extend({
  ...shareList,
  progress: shareProgress,
  eventId: id.nullable(),
  /** As entered. Null unless the caller may change the receipt. */
  split: z
    .object({
      mode: z.enum(SPLIT_MODES),
      memberIds: z.array(id),
      amounts: z.record(id, z.int()),
      weights: z.record(id, z.int()),
    })
    .nullable(),
  ownShareCents: z.int(),
  /** The payer's credit from this receipt, less the waived shares that they bore. */
  creditedCents: z.int(),
  /** The part of `creditedCents` that members paid straight to the payer. */
  paidDirectCents: z.int(),
  /** The part of `creditedCents` that the payer has not yet received or used. */
  openCreditCents: z.int(),
  /** True once a share is part paid, paid or processing. */
  isLocked: z.boolean(),
  /** True when a share was voided or lowered after the split. */
  hasAdjustedShares: z.boolean(),
});
export type Receipt = z.infer<typeof receipt>;

const receiptParams = z.object({ receiptId: id });
const INPUT_ERRORS = [
  'onlyOwnReceipts',
  'memberUnavailable',
  'amountTooLarge',
  'dateInFuture',
] as const;

export const receiptsContract = {
  list: teamEndpoint({
    summary: 'Receipts, newest first',
    method: 'GET',
    path: '/receipts',
    permission: 'member',
    input: z.object({ cursor }),
    output: pageOf(receiptSummary),
  }),
  get: teamEndpoint({
    summary: 'A receipt with its shares',
    method: 'GET',
    path: '/receipts/:receiptId',
    permission: 'member',
    input: receiptParams,
    output: receipt,
  }),
  create: teamEndpoint({
    summary: 'Split a receipt, charging the participants and crediting the payer',
    method: 'POST',
    path: '/receipts',
    permission: 'addReceipts',
    input: receiptInput,
    output: created,
    errors: INPUT_ERRORS,
  }),
  update: teamEndpoint({
    summary: 'Edit a receipt on which nothing is paid or processing',
    method: 'PUT',
    path: '/receipts/:receiptId',
    permission: 'addReceipts',
    input: receiptInput.safeExtend(receiptParams.shape),
    output: created,
    errors: [...INPUT_ERRORS, 'receiptLocked', 'receiptVoided'],
  }),
  void: teamEndpoint({
    summary: 'Void a receipt on which nothing is paid or processing',
    method: 'POST',
    path: '/receipts/:receiptId/void',
    permission: 'addReceipts',
    input: receiptParams,
    output: nothing,
    errors: ['receiptLocked', 'receiptVoided'],
  }),
  setPhoto: teamEndpoint({
    summary: 'Attach or replace the photo of a receipt (premium)',
    method: 'PUT',
    path: '/receipts/:receiptId/photo',
    permission: 'addReceipts',
    upload: { maxBytes: MAX_PHOTO_BYTES },
    input: receiptParams,
    output: z.object({ photoId: id }),
    errors: ['photoNeedsPremium', 'notAPicture', 'pictureTooLarge', 'receiptVoided'],
  }),
  deletePhoto: teamEndpoint({
    summary: 'Delete the photo of a receipt',
    method: 'DELETE',
    path: '/receipts/:receiptId/photo',
    permission: 'addReceipts',
    input: receiptParams,
    output: nothing,
  }),
};
