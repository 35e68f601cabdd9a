import { sumOf } from '@benchpot/domain/rules/amounts';
import { unpaidCents } from '@benchpot/domain/rules/charges';
import type { TeamScope } from '../../db/scope';
import type { ChargeRow } from '../../db/tables/money';
import { notify, type Notice } from '../notices/notify';

export const REMINDER_COLUMNS = [
  'id',
  'memberId',
  'reason',
  'status',
  'amountCents',
  'paidCents',
] as const;

export type RemindedCharge = Pick<ChargeRow, (typeof REMINDER_COLUMNS)[number]>;

/** Sends each member one notice that covers all of their `charges`. Returns the member ids. */
export async function sendChargeReminders(
  scope: TeamScope,
  kind: 'chargesOverdue' | 'remindedByAdmin',
  charges: readonly RemindedCharge[],
) {
  const memberIds = [...new Set(charges.map(charge => charge.memberId))];
  const notices = memberIds.map((memberId): Notice => {
    const memberCharges = charges.filter(charge => charge.memberId === memberId);
    return {
      kind,
      to: [memberId],
      category: 'reminders',
      important: true,
      params: {
        count: memberCharges.length,
        amount: sumOf(memberCharges, unpaidCents),
        reason: memberCharges[0]?.reason ?? '',
      },
      path: 'pay',
      chargeIds: memberCharges.map(charge => charge.id),
    };
  });
  await notify(scope, ...notices);
  return memberIds;
}
