import { finesContract } from '@benchpot/domain/contract/fines';
import { giveFines } from '../../services/fines';
import { handle } from '../handler';

export const giveFine = handle(finesContract.give, async (scope, fine) => {
  const charges = await giveFines(scope, fine);
  return { chargeIds: charges.map(charge => charge.id) };
});
