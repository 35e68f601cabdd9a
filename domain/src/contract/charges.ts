import * as z from 'zod';
import { CHARGE_KINDS, CHARGE_STATUSES } from '../rules/charges';
import { teamEndpoint } from './endpoint';
import { cursor, day, id, pageOf, text } from './fields';

export const charge = z.object({
  id,
  memberId: id,
  kind: z.enum(CHARGE_KINDS),
  /** The rule, round, receipt or goal behind it. */
  sourceId: id.nullable(),
  status: z.enum(CHARGE_STATUSES),
  amountCents: z.int(),
  paidCents: z.int(),
  reason: z.string(),
  times: z.int(),
  note: z.string().nullable(),
  chargedOn: day,
  dueOn: day.nullable(),
  overdueFrom: z.string().nullable(),
  eventId: id.nullable(),
  /** Who fronted the receipt that this is a share of. */
  payeeId: id.nullable(),
  /** What the member said, while their fine is contested. */
  contest: z.string().nullable(),
  createdBy: id.nullable(),
});
export type Charge = z.infer<typeof charge>;

export const chargesContract = {
  list: teamEndpoint({
    summary: 'Charges, newest first',
    method: 'GET',
    path: '/charges',
    permission: 'member',
    input: z.object({
      memberId: id.optional(),
      kind: z.enum(CHARGE_KINDS).optional(),
      sourceId: id.optional(),
      status: z.enum([...CHARGE_STATUSES, 'unpaid', 'contested']).optional(),
      from: day.optional(),
      to: day.optional(),
      search: text(80, 0).optional(),
      cursor,
    }),
    output: pageOf(charge),
  }),
};
