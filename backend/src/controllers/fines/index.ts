import { finesContract } from '@benchpot/domain/contract/fines';
import { mayFine } from '@benchpot/domain/rules/permissions';
import { forbidden } from '../../refusals';
import { requireActiveMembers } from '../../services/members';
import { createCharges } from '../../services/money/charges';
import { notify } from '../../services/notices/notify';
import { handle } from '../handler';

export const finesHandlers = [
  handle(finesContract.give, async (scope, { memberIds, ...fine }) => {
    if (!memberIds.every(memberId => mayFine(scope, memberId)))
      throw forbidden('cannotFineYourself');
    await requireActiveMembers(scope, memberIds);
    const charges = await createCharges(
      scope,
      memberIds.map(memberId => ({ ...fine, memberId, kind: 'fine' })),
    );
    await notify(scope, {
      kind: 'fineGiven',
      category: 'fines',
      to: memberIds,
      params: { amount: fine.amountCents, reason: fine.reason },
      path: 'fines',
    });
    return { chargeIds: charges.map(charge => charge.id) };
  }),
];
