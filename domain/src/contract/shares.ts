import * as z from 'zod';
import { charge } from './charges';

/** One member's charge in a receipt or a round. */
const share = charge.pick({
  id: true,
  memberId: true,
  status: true,
  amountCents: true,
  paidCents: true,
  overdueFrom: true,
  contest: true,
});
export type Share = z.infer<typeof share>;

/** The removed members' lines as one sum, for callers who are not admins. Otherwise null. */
export const formerMembersTotal = z.object({ amountCents: z.int(), paidCents: z.int() }).nullable();
export type FormerMembersTotal = z.infer<typeof formerMembersTotal>;

export const shareList = { shares: z.array(share), formerMembers: formerMembersTotal };

/** Counts and sums over the shares that are not void. */
export const shareProgress = z.object({
  shareCount: z.int(),
  paidCount: z.int(),
  chargedCents: z.int(),
  paidCents: z.int(),
});
export type ShareProgress = z.infer<typeof shareProgress>;
