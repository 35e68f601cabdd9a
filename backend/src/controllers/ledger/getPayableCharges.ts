import { MAX_SELECTED_CHARGES } from '@benchpot/domain/contract/bookkeeping';
import { ledgerContract } from '@benchpot/domain/contract/ledger';
import { findMember } from '../../services/members';
import { listPayableCharges } from '../../services/money/charges';
import { handle } from '../handler';
import { selectPayments } from '../../services/money/queries';

export const getPayableCharges = handle(ledgerContract.getPayableCharges, async (scope, input) => {
  const member = await findMember(scope, input.memberId);
  const charges = await listPayableCharges(scope, member.id);
  return {
    charges: charges.slice(0, MAX_SELECTED_CHARGES),
    pendingPayments: await selectPayments(scope)
      .where('memberId', '=', member.id)
      .where('status', '=', 'pending')
      .orderBy('seq')
      .execute(),
  };
});
