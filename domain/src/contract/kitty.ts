import * as z from 'zod';
import { CHARGE_KINDS } from '../rules/charges';
import { teamEndpoint } from './endpoint';
import { id, nothing } from './fields';

export const memberBalance = z.object({
  id,
  name: z.string(),
  balanceCents: z.int(),
  creditCents: z.int(),
  /** The number of open and processing charges. */
  unpaidCount: z.int(),
  processingCount: z.int(),
  /** The earliest `overdueFrom` among the open, uncontested charges. May be in the future. */
  overdueFrom: z.string().nullable(),
});
export type MemberBalance = z.infer<typeof memberBalance>;

const kitty = z.object({
  collectedCents: z.int(),
  outstandingCents: z.int(),
  /** The sum of all members' credit. */
  creditCents: z.int(),
  potCents: z.int(),
  spentCents: z.int(),
  /** Active members. For an admin, also removed members with a balance or credit. */
  members: z.array(memberBalance),
  /** The totals of the removed members that `members` omits. */
  formerMembers: memberBalance.pick({ balanceCents: true, creditCents: true }),
  myUnpaidCounts: z.array(z.object({ kind: z.enum(CHARGE_KINDS), count: z.int() })),
  /** True until the team has a fine rule or has collected something. */
  needsFineRules: z.boolean(),
  /** True while the team has no opening balance, or only a reversed one. */
  needsOpeningBalance: z.boolean(),
  /** Null once the team has a charge. */
  setup: z.object({ hasOpeningBalance: z.boolean(), hasFineRules: z.boolean() }).nullable(),
});
export type Kitty = z.infer<typeof kitty>;

export const kittyContract = {
  get: teamEndpoint({
    summary: "The team's totals and every member's balance",
    method: 'GET',
    path: '/kitty',
    permission: 'member',
    input: nothing,
    output: kitty,
  }),
};
