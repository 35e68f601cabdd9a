import { chargesContract } from '@benchpot/domain/contract/charges';
import type { TeamScope } from '../../db/scope';
import type { ChargeRow } from '../../db/tables/money';
import { findMember } from '../../services/members';
import { correctCharge, voidCharge } from '../../services/money/chargeChanges';
import { findCharge } from '../../services/money/charges';
import { payStraightToPayer } from '../../services/money/payments';
import { notify, type Notice } from '../../services/notices/notify';
import { handle } from '../handler';

const notifyChargeChange = (
  scope: TeamScope,
  charge: ChargeRow,
  {
    kind,
    params,
    to = [charge.memberId],
  }: Pick<Notice, 'kind' | 'params' | 'namedMembers'> & { to?: string[] },
) =>
  notify(scope, {
    kind,
    to,
    category: charge.kind === 'fine' ? 'fines' : 'rounds',
    params: { reason: charge.reason, ...params },
    path: `charges/${charge.id}`,
  });

export const voidOpenCharge = handle(chargesContract.void, async (scope, input) => {
  const charge = await findCharge(scope, input.chargeId);
  await voidCharge(scope, charge, input);
  await notifyChargeChange(scope, charge, {
    kind: 'chargeVoided',
    params: { amount: charge.amountCents },
  });
  return {};
});

export const correctOpenCharge = handle(chargesContract.correct, async (scope, input) => {
  const charge = await findCharge(scope, input.chargeId);
  await correctCharge(scope, charge, input.amountCents, input);
  if (input.amountCents !== charge.amountCents) {
    await notifyChargeChange(scope, charge, {
      kind: 'chargeCorrected',
      params: { amount: input.amountCents, previous: charge.amountCents },
    });
  }
  return {};
});

export const payShareDirectly = handle(chargesContract.payDirectly, async (scope, { chargeId }) => {
  const share = await findCharge(scope, chargeId);
  const payment = await payStraightToPayer(scope, share);
  const member = await findMember(scope, payment.memberId);
  const payee = await findMember(scope, payment.payeeId);
  await notifyChargeChange(scope, share, {
    kind: 'sharePaidDirectly',
    to: [member.id, payee.id],
    params: { amount: payment.amountCents },
    namedMembers: { member, payee },
  });
  return payment;
});
